import { and, eq, gte, isNull, lt, lte, max } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { DirectMessage, ReadReport } from '@/schemas/friends';

import { directMessages, type Friendship, type MessageRow } from '../tables';

export function toMessage(row: MessageRow): DirectMessage {
  const { id, seq, clientId, fromId, toId, text } = row;
  const readAt = row.readAt?.toISOString() ?? null;
  return { id, seq, clientId, fromId, toId, text, sentAt: row.sentAt.toISOString(), readAt };
}

export async function findMessage(
  db: Database,
  { fromId, clientId }: Pick<MessageRow, 'fromId' | 'clientId'>
): Promise<MessageRow | undefined> {
  const [row] = await db
    .select()
    .from(directMessages)
    .where(and(eq(directMessages.clientId, clientId), eq(directMessages.fromId, fromId)));
  return row;
}

/** The last `count` messages of a chat, or the last before `beforeSeq`, oldest first. */
export async function lastMessagesOf(
  db: Database,
  chat: Friendship,
  count: number,
  beforeSeq = Infinity
): Promise<DirectMessage[]> {
  const { friendshipId, seq } = directMessages;
  const endSeq = Math.min(beforeSeq, chat.lastSeq + 1);
  const rows = await db
    .select()
    .from(directMessages)
    .where(and(eq(friendshipId, chat.id), gte(seq, endSeq - count), lt(seq, endSeq)))
    .orderBy(seq);
  return rows.map(toMessage);
}

/** Gives the `seq` of the last message that this has marked, if it has marked any. */
export async function markRead(
  db: Database,
  readerId: string,
  { userId, upToSeq }: ReadReport,
  now: Date
): Promise<number | null> {
  const { toId, fromId, readAt, seq } = directMessages;
  const wasSeen = upToSeq === undefined ? undefined : lte(seq, upToSeq);
  const marked = db.$with('marked').as(
    db
      .update(directMessages)
      .set({ readAt: now })
      .where(and(eq(toId, readerId), eq(fromId, userId), isNull(readAt), wasSeen))
      .returning({ seq })
  );

  const rows = await db
    .with(marked)
    .select({ lastSeq: max(marked.seq) })
    .from(marked);
  return onlyRow(rows).lastSeq;
}

export function messagesWrittenBy(db: Database, learnerId: string) {
  const { fromId, toId, text, sentAt, readAt, seq } = directMessages;
  return db
    .select({ toId, text, sentAt, readAt })
    .from(directMessages)
    .where(eq(fromId, learnerId))
    .orderBy(sentAt, seq);
}

/** The rows stay, so that the other person's side of each chat keeps its shape. */
export async function blankMessagesWrittenBy(db: Database, learnerId: string): Promise<void> {
  await db.update(directMessages).set({ text: '' }).where(eq(directMessages.fromId, learnerId));
}
