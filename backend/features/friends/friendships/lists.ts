import { and, desc, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, unionAll, type PgColumn } from 'drizzle-orm/pg-core';

import type { Database } from '@/backend/db/database';
import { newestFirst } from '@/backend/db/paging';
import { onlyRow } from '@/backend/db/rows';
import type { Person } from '@/schemas/accounts';
import { COUNT_MAX, type Friend } from '@/schemas/friends';
import type { Page } from '@/schemas/paging';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { toMessage } from '../messages/store';
import { isOnline } from '../presence/store';
import { directMessages, friendships } from '../tables';

const FRIENDS_PER_PAGE = 20;
const REQUESTS_PER_PAGE = 5;

type Cursor = string | null | undefined;

const { id, requesterId, addresseeId, state, activeAt, lastSeq } = friendships;
const lastMessage = alias(directMessages, 'last_message');

function countOf(rows: SQLWrapper) {
  return sql<number>`(select count(*)::int from ${rows} as counted)`;
}

function isUnreadBy(learnerId: string) {
  return and(eq(directMessages.toId, learnerId), isNull(directMessages.readAt));
}

export async function listFriends(
  db: Database,
  learnerId: string,
  { cursor, now }: { cursor?: Cursor; now: Date }
): Promise<Page<Friend>> {
  const page = newestFirst({ time: activeAt, id, cursor, size: FRIENDS_PER_PAGE });
  // A page from each side's index, where one condition for both would sort all of their friends.
  const pageAs = (own: PgColumn, other: PgColumn) =>
    db
      .select({ id, activeAt, lastSeq, friendId: sql`${other}`.as('friend_id') })
      .from(friendships)
      .where(and(eq(own, learnerId), eq(state, 'accepted'), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit);
  const chats = unionAll(pageAs(requesterId, addresseeId), pageAs(addresseeId, requesterId)).as(
    'chats'
  );
  const unread = db
    .select({ toId: directMessages.toId })
    .from(directMessages)
    .where(and(isUnreadBy(learnerId), eq(directMessages.fromId, profiles.id)))
    .limit(COUNT_MAX);

  const rows = await db
    .select({
      id: chats.id,
      activeAt: chats.activeAt,
      person: personColumns,
      isOnline: isOnline(profiles.id, now),
      unreadCount: countOf(unread),
      lastMessage,
    })
    .from(chats)
    .innerJoin(profiles, eq(profiles.id, chats.friendId))
    .leftJoin(
      lastMessage,
      and(eq(lastMessage.friendshipId, chats.id), eq(lastMessage.seq, chats.lastSeq))
    )
    .orderBy(desc(chats.activeAt), desc(chats.id))
    .limit(page.limit);

  const { items, nextCursor } = page.toPage(rows, (row) => [row.activeAt, row.id]);
  const friends = items.map((row) => ({
    person: row.person,
    isOnline: row.isOnline,
    unreadCount: row.unreadCount,
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
  }));
  return { items: friends, nextCursor };
}

function requestsTo(db: Database, learnerId: string, within?: SQLWrapper) {
  return db
    .select({ id, activeAt, person: personColumns })
    .from(friendships)
    .innerJoin(profiles, and(eq(profiles.id, requesterId), eq(profiles.status, 'active')))
    .where(and(eq(addresseeId, learnerId), eq(state, 'pending'), within));
}

export async function listRequests(
  db: Database,
  learnerId: string,
  cursor: Cursor
): Promise<Page<Person>> {
  const page = newestFirst({ time: activeAt, id, cursor, size: REQUESTS_PER_PAGE });
  const rows = await requestsTo(db, learnerId, page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const { items, nextCursor } = page.toPage(rows, (row) => [row.activeAt, row.id]);
  return { items: items.map(({ person }) => person), nextCursor };
}

export async function countWaiting(db: Database, learnerId: string) {
  const requests = requestsTo(db, learnerId).limit(COUNT_MAX);
  const unread = db
    .select({ id })
    .from(directMessages)
    .innerJoin(friendships, and(eq(id, directMessages.friendshipId), eq(state, 'accepted')))
    .where(isUnreadBy(learnerId))
    .limit(COUNT_MAX);

  const { rows } = await db.execute<{ requests: number; unread: number }>(
    sql`select ${countOf(requests)} as requests, ${countOf(unread)} as unread`
  );
  return onlyRow(rows);
}
