import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, gt, isNotNull, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { newestFirst } from '@/backend/db/paging';
import { DAY_MS } from '@/domain/durations';
import type { Page } from '@/schemas/paging';
import type { RecentPerson } from '@/schemas/safety';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { blocks, meetings } from '../tables';

const PAGE_SIZE = 30;
const RECENT_FOR_MS = 30 * DAY_MS;

interface Gathering {
  roomId: string;
  /** Those who have just come or gone. Each has met everyone in `everyoneIds`. */
  passingIds: string[];
  everyoneIds: string[];
}

export async function recordMeetings(db: Database, gathering: Gathering, now: Date): Promise<void> {
  const { roomId, passingIds } = gathering;
  // One order for all, so that two transactions cannot each hold a row that the other needs.
  const ids = gathering.everyoneIds.toSorted();
  const rows = ids
    .flatMap((userId) => ids.map((otherId) => ({ userId, otherId, roomId, metAt: now })))
    .filter(({ userId, otherId }) => userId !== otherId)
    .filter(({ userId, otherId }) => passingIds.includes(userId) || passingIds.includes(otherId));
  if (rows.length === 0) return;

  await db
    .insert(meetings)
    .values(rows)
    .onConflictDoUpdate({
      target: [meetings.otherId, meetings.userId],
      set: { roomId, metAt: now },
    });
}

/** A condition for other features' queries. */
export function metSince(learnerId: string, other: SQLWrapper, since: Date): SQL {
  const isTheirs = and(eq(meetings.userId, learnerId), eq(meetings.otherId, other));
  return sql`exists (select from ${meetings} where ${isTheirs} and ${gt(meetings.metAt, since)})`;
}

export function meetingsBetween(db: Database, learnerId: string, otherId: string) {
  return db
    .select({ roomId: meetings.roomId })
    .from(meetings)
    .where(and(eq(meetings.userId, learnerId), eq(meetings.otherId, otherId)));
}

export async function listRecentPeople(
  db: Database,
  learnerId: string,
  { cursor, now }: { cursor?: string | null; now: Date }
): Promise<Page<RecentPerson>> {
  const page = newestFirst({ time: meetings.metAt, id: meetings.otherId, cursor, size: PAGE_SIZE });
  const rows = await db
    .select({
      person: personColumns,
      roomId: meetings.roomId,
      metAt: meetings.metAt,
      isBlocked: isNotNull(blocks.blockedId).mapWith(Boolean),
    })
    .from(meetings)
    .innerJoin(profiles, eq(profiles.id, meetings.otherId))
    .leftJoin(blocks, and(eq(blocks.blockerId, learnerId), eq(blocks.blockedId, meetings.otherId)))
    .where(
      and(
        eq(meetings.userId, learnerId),
        gt(meetings.metAt, subMilliseconds(now, RECENT_FOR_MS)),
        ne(profiles.status, 'deleted'),
        page.where
      )
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const { items, nextCursor } = page.toPage(rows, (row) => [row.metAt, row.person.id]);
  return { items: items.map((row) => ({ ...row, metAt: row.metAt.toISOString() })), nextCursor };
}

export function meetingsOf(db: Database, learnerId: string) {
  return db
    .select({ userId: meetings.otherId, metAt: meetings.metAt })
    .from(meetings)
    .where(eq(meetings.userId, learnerId));
}

export async function deleteMeetingsOf(db: Database, learnerId: string): Promise<void> {
  await db
    .delete(meetings)
    .where(or(eq(meetings.userId, learnerId), eq(meetings.otherId, learnerId)));
}
