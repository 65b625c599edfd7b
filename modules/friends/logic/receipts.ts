import * as z from 'zod';

import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import type { Realtime } from '@/lib/ports/realtime';
import type { Reading } from '@/schemas/friends';
import type { StoredValue } from '@/state/accountStorage';

export const receiptsSchema = z.array(z.object({ userId: z.string(), upToSeq: z.number() }));

export type Receipt = z.infer<typeof receiptsSchema>[number];

/** How far each chat has been read, kept and sent again until the server has confirmed it. */
export function createReceipts({ get, set }: StoredValue<Receipt[]>) {
  // If this is not kept, the worst is a chat that has to be opened again.
  const save = (receipts: Receipt[]) => void set(receipts).catch(() => {});

  function confirm({ senderId, upToSeq }: Reading): void {
    const open = get().filter((sent) => sent.userId !== senderId || sent.upToSeq > upToSeq);
    if (open.length < get().length) save(open);
  }

  return {
    send(realtime: Realtime, receipt: Receipt): void {
      save([...get().filter(({ userId }) => userId !== receipt.userId), receipt]);
      realtime.send({ type: 'dm.read', ...receipt });
    },
    followUp(realtime: Realtime): Cancel {
      function sendAll(): void {
        for (const receipt of get()) realtime.send({ type: 'dm.read', ...receipt });
      }
      sendAll();
      return cancelAll(realtime.on('ready', sendAll), realtime.on('dm.read', confirm));
    },
  };
}
