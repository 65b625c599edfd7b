import { randomUUID } from 'node:crypto';

import {
  inTransaction,
  requireUnmuted,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import { MINUTE_MS } from '@/domain/durations';
import type { RoomPost } from '@/schemas/rooms';

import { asPerson } from '../../accounts';
import { roomTopic } from '../roster';
import { keptApartFrom } from '../seats/seating';
import { lockAsMember } from '../seats/service';
import { findMessage, insertMessage, toMessage } from './store';

const MESSAGES: RateLimit = { name: 'room messages', max: 30, perMs: MINUTE_MS };

export async function postMessage(
  platform: Platform,
  connection: Connection,
  { roomId, clientId = randomUUID(), text }: RoomPost
): Promise<void> {
  const sender = asPerson(connection.learner);
  const identity = { senderId: sender.id, roomId, clientId };

  await inTransaction(platform, async (tx) => {
    const { room, stays, blocks } = await lockAsMember(tx, connection, roomId);
    const repeated = await findMessage(tx.db, identity);
    if (repeated) {
      connection.send({ type: 'room.message', roomId, ...toMessage(repeated, sender) });
      return;
    }

    requireUnmuted(connection.learner);
    await spendAllowance(tx, MESSAGES, sender.id);
    const { revision } = room;
    const row = await insertMessage(tx.db, { ...identity, revision, text, sentAt: tx.clock.now() });
    const keptApart = keptApartFrom(blocks, sender.id);
    roomTopic.publish(tx, roomId, {
      kind: 'message',
      revision,
      message: toMessage(row, sender),
      readerIds: stays.map((stay) => stay.userId).filter((id) => !keptApart.includes(id)),
    });
  });
}
