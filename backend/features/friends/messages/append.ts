import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, desc, eq, gt, notExists, sql, type SQL } from 'drizzle-orm';
import { DatabaseError } from 'pg';

import type { Database } from '@/backend/db/database';
import { preparedOnce } from '@/backend/db/prepared';
import { MINUTE_MS } from '@/domain/durations';

import { isBetween } from '../friendships/store';
import { directMessages, friendships, ONCE_PER_CLIENT_ID, type MessageRow } from '../tables';

const MESSAGES_PER_MINUTE = 300;

type NewMessage = Pick<MessageRow, 'fromId' | 'toId' | 'clientId' | 'text' | 'sentAt'>;

/** Finds a row only if the sender is at the limit. The messages are their own count: no write. */
function messageThatFillsLimit(db: Database, fromId: string | SQL, since: Date | SQL) {
  return db
    .select({ sentAt: directMessages.sentAt })
    .from(directMessages)
    .where(and(eq(directMessages.fromId, fromId), gt(directMessages.sentAt, since)))
    .orderBy(desc(directMessages.sentAt))
    .offset(MESSAGES_PER_MINUTE - 1)
    .limit(1);
}

function given(name: keyof NewMessage | 'since', type: 'uuid' | 'text' | 'timestamptz'): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(type)}`;
}

// The friendship's row lock numbers the messages, and puts each before or after a block.
const appendStatement = preparedOnce((db) => {
  const fromId = given('fromId', 'uuid');
  const toId = given('toId', 'uuid');
  const sentAt = given('sentAt', 'timestamptz');
  const isWithinLimit = notExists(messageThatFillsLimit(db, fromId, given('since', 'timestamptz')));

  const chat = db.$with('chat').as(
    db
      .update(friendships)
      .set({ lastSeq: sql`${friendships.lastSeq} + 1`, activeAt: sentAt })
      .where(and(isBetween(fromId, toId), sql`${friendships.state} = 'accepted'`, isWithinLimit))
      .returning({ id: friendships.id, lastSeq: friendships.lastSeq })
  );
  const message = db
    .select({
      id: sql`gen_random_uuid()`.as('message_id'),
      friendshipId: chat.id,
      seq: chat.lastSeq,
      fromId: fromId.as('from_id'),
      toId: toId.as('to_id'),
      clientId: given('clientId', 'text').as('client_id'),
      text: given('text', 'text').as('text'),
      sentAt: sentAt.as('sent_at'),
      readAt: sql`null`.as('read_at'),
      isOverdue: sql`false`.as('is_overdue'),
    })
    .from(chat);

  return db
    .with(chat)
    .insert(directMessages)
    .select(message)
    .returning()
    .prepare('append_direct_message');
});

function isRepeat(error: unknown): boolean {
  const cause = error instanceof Error && error.cause;
  return cause instanceof DatabaseError && cause.constraint === ONCE_PER_CLIENT_ID;
}

/** One statement. It stores nothing for a repeat, past the limit, or unless the two are friends. */
export async function appendMessage(
  db: Database,
  message: NewMessage
): Promise<MessageRow | undefined> {
  try {
    const since = subMilliseconds(message.sentAt, MINUTE_MS);
    const [row] = await appendStatement(db).execute({ ...message, since });
    return row;
  } catch (error) {
    if (isRepeat(error)) return undefined;
    throw error;
  }
}

export async function msUntilWithinLimit(
  db: Database,
  { fromId, sentAt }: NewMessage
): Promise<number> {
  const since = subMilliseconds(sentAt, MINUTE_MS);
  const [oldest] = await messageThatFillsLimit(db, fromId, since);
  return oldest ? oldest.sentAt.getTime() - since.getTime() : 0;
}
