import { useEffect } from 'react';

import type { Cancel } from '@/domain/clock';
import { useProfile } from '@/hooks/useProfile';
import { cancelAll } from '@/lib/cancelAll';
import { usePorts, type Ports } from '@/lib/ports';
import { trpc } from '@/state/server';

import { startCourier } from '../logic/courier';
import { catchUpRecentChats, keepMessage, keepReading } from './chats';
import { useFriends, useRequests } from './friends';
import { outbox } from './outbox';
import { receipts } from './reading';
import { reread } from './reread';

// A message and the word that it was read come close together, and need only one new count.
const RECOUNT_DELAY_MS = 300;

function followEvents({ realtime, clock }: Ports, learnerId: string): Cancel {
  let cancelRecount: Cancel | undefined;

  function recountSoon(): void {
    cancelRecount ??= clock.after(RECOUNT_DELAY_MS, () => {
      cancelRecount = undefined;
      void reread(trpc.friends.list.pathKey());
      void reread(trpc.friends.waiting.pathKey());
    });
  }

  return cancelAll(
    () => cancelRecount?.(),
    receipts.followUp(realtime),
    realtime.on('dm.sent', (message) => {
      keepMessage(message.toId, message);
      recountSoon();
    }),
    realtime.on('dm.message', (message) => {
      keepMessage(message.fromId, message);
      recountSoon();
    }),
    realtime.on('dm.read', (reading) => {
      keepReading(reading.readerId === learnerId ? reading.senderId : reading.readerId, reading);
      recountSoon();
    }),
    realtime.on('friends.changed', () => void reread(trpc.friends.pathKey())),
    realtime.on('invitations.changed', () => void reread(trpc.invitations.pathKey()))
  );
}

/** Sends what is queued, and keeps friends and their chats current for the next time offline. */
export function useFriendSync(): void {
  const ports = usePorts();
  const learnerId = useProfile().id;
  const latestFriends = useFriends().data?.pages[0]?.items;
  useRequests();

  useEffect(
    () => cancelAll(followEvents(ports, learnerId), startCourier(outbox, ports)),
    [ports, learnerId]
  );
  useEffect(() => catchUpRecentChats(latestFriends ?? []), [latestFriends]);
}
