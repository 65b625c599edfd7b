import { and, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { newestFirst } from '@/backend/db/paging';
import type { Person } from '@/schemas/accounts';
import type { Page } from '@/schemas/paging';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import type { Block } from '../hooks';
import { blocks } from '../tables';

const PAGE_SIZE = 30;

function blockExists(blocker: string | SQLWrapper, blocked: string | SQLWrapper): SQL {
  return sql`exists (
    select from ${blocks} where ${blocks.blockerId} = ${blocker} and ${blocks.blockedId} = ${blocked}
  )`;
}

/** A condition for other features' queries: either of the two has blocked the other. */
export function blockedEitherWay(learnerId: string, other: SQLWrapper): SQL {
  return sql`(${blockExists(learnerId, other)} or ${blockExists(other, learnerId)})`;
}

export function blocksAmong(db: Database, learnerIds: string[]): Promise<Block[]> {
  return db
    .select({ blockerId: blocks.blockerId, blockedId: blocks.blockedId })
    .from(blocks)
    .where(and(inArray(blocks.blockerId, learnerIds), inArray(blocks.blockedId, learnerIds)));
}

export async function insertBlock(db: Database, block: Block, now: Date): Promise<void> {
  await db
    .insert(blocks)
    .values({ ...block, createdAt: now })
    .onConflictDoNothing();
}

export async function deleteBlock(db: Database, { blockerId, blockedId }: Block): Promise<boolean> {
  const { rowCount } = await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
  return rowCount === 1;
}

export async function listBlockedPeople(
  db: Database,
  blockerId: string,
  cursor: string | null | undefined
): Promise<Page<Person>> {
  const page = newestFirst({
    time: blocks.createdAt,
    id: blocks.blockedId,
    cursor,
    size: PAGE_SIZE,
  });
  const rows = await db
    .select({ person: personColumns, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const { items, nextCursor } = page.toPage(rows, (row) => [row.createdAt, row.person.id]);
  return { items: items.map(({ person }) => person), nextCursor };
}

export function blocksMadeBy(db: Database, blockerId: string) {
  return db
    .select({ userId: blocks.blockedId, createdAt: blocks.createdAt })
    .from(blocks)
    .where(eq(blocks.blockerId, blockerId));
}

export async function deleteBlocksOf(db: Database, learnerId: string): Promise<void> {
  await db
    .delete(blocks)
    .where(or(eq(blocks.blockerId, learnerId), eq(blocks.blockedId, learnerId)));
}
