import { and, desc, eq, gt, gte, isNull, lte, not, or } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { Person } from '@/schemas/accounts';
import { ROOM_MESSAGES_SHOWN, type RoomMessage } from '@/schemas/rooms';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { blockedEitherWay } from '../../safety';
import { roomMembers, roomMessages, type Stay } from '../tables';

type MessageRow = typeof roomMessages.$inferSelect;

export function toMessage(
  { seq, clientId, text, sentAt }: MessageRow,
  sender: Person
): RoomMessage {
  return { seq, clientId, sender, text, sentAt: sentAt.toISOString() };
}

export async function findMessage(
  db: Database,
  { senderId, roomId, clientId }: Pick<MessageRow, 'senderId' | 'roomId' | 'clientId'>
): Promise<MessageRow | undefined> {
  const [row] = await db
    .select()
    .from(roomMessages)
    .where(
      and(
        eq(roomMessages.senderId, senderId),
        eq(roomMessages.roomId, roomId),
        eq(roomMessages.clientId, clientId)
      )
    );
  return row;
}

export function insertMessage(db: Database, message: Omit<MessageRow, 'seq'>): Promise<MessageRow> {
  return db.insert(roomMessages).values(message).returning().then(onlyRow);
}

/** What has been written since the stay began, oldest first. */
export async function messagesFor(
  db: Database,
  stay: Stay,
  afterSeq: number
): Promise<RoomMessage[]> {
  const rows = await db
    .select({ message: roomMessages, sender: personColumns })
    .from(roomMessages)
    .innerJoin(profiles, eq(profiles.id, roomMessages.senderId))
    .where(
      and(
        eq(roomMessages.roomId, stay.roomId),
        gte(roomMessages.revision, stay.joinedRevision),
        gt(roomMessages.seq, afterSeq),
        not(blockedEitherWay(stay.userId, roomMessages.senderId))
      )
    )
    .orderBy(desc(roomMessages.revision), desc(roomMessages.seq))
    .limit(ROOM_MESSAGES_SHOWN);
  return rows.reverse().map(({ message, sender }) => toMessage(message, sender));
}

function writtenInFrontOf(db: Database, readerId: string, senderId: string) {
  const { seq, text, sentAt } = roomMessages;
  return db
    .select({ seq, senderId: roomMessages.senderId, text, sentAt })
    .from(roomMembers)
    .innerJoin(roomMessages, eq(roomMessages.roomId, roomMembers.roomId))
    .where(
      and(
        eq(roomMembers.userId, readerId),
        eq(roomMessages.senderId, senderId),
        gte(roomMessages.revision, roomMembers.joinedRevision),
        or(isNull(roomMembers.leftAt), lte(sentAt, roomMembers.leftAt))
      )
    );
}

/** What either wrote while the other was in the room, oldest first. */
export async function lastMessagesBetween(
  db: Database,
  oneId: string,
  otherId: string,
  limit: number
) {
  const rows = await union(
    writtenInFrontOf(db, oneId, otherId),
    writtenInFrontOf(db, otherId, oneId)
  )
    .orderBy(desc(roomMessages.seq))
    .limit(limit);
  return rows
    .reverse()
    .map(({ senderId, text, sentAt }) => ({ senderId, text, sentAt: sentAt.toISOString() }));
}

export function messagesWrittenBy(db: Database, senderId: string) {
  const { roomId, text, sentAt } = roomMessages;
  return db
    .select({ roomId, text, sentAt })
    .from(roomMessages)
    .where(eq(roomMessages.senderId, senderId))
    .orderBy(roomMessages.seq);
}

export async function deleteMessagesWrittenBy(db: Database, senderId: string): Promise<void> {
  await db.delete(roomMessages).where(eq(roomMessages.senderId, senderId));
}
