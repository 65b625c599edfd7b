import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import type { Person } from '@/schemas/accounts';
import type { Page } from '@/schemas/paging';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { pageOf } from '../pageOf';
import { sumUpOpenReports } from '../reports/store';
import { openCases, type OpenCase } from '../tables';

const PAGE_SIZE = 25;
const RANK = { muted: 0, reported: 1 };

export type QueuedCase = OpenCase & { person: Person; isMuted: boolean };
type QueuePosition = [rank: number, firstReportSeq: number];

export async function findCase(db: Database, targetId: string): Promise<OpenCase | undefined> {
  const [openCase] = await db.select().from(openCases).where(eq(openCases.targetId, targetId));
  return openCase;
}

export async function deleteCases(db: Database, targetIds: string[]): Promise<void> {
  await db.delete(openCases).where(inArray(openCases.targetId, targetIds));
}

/** Makes the person's place in the queue agree with their open reports. */
export async function refreshCase(db: Database, targetId: string, isMuted: boolean): Promise<void> {
  const summary = await sumUpOpenReports(db, targetId);
  const rank = isMuted ? RANK.muted : RANK.reported;

  await deleteCases(db, [targetId]);
  if (summary) await db.insert(openCases).values({ ...summary, rank });
}

/** The auto-muted first, and among equals whoever has waited longest. */
export async function listQueue(db: Database, after?: QueuePosition): Promise<Page<QueuedCase>> {
  const { rank, firstReportSeq, targetId } = openCases;
  const rows = await db
    .select({
      ...getTableColumns(openCases),
      person: personColumns,
      isMuted: eq(rank, RANK.muted).mapWith(Boolean),
    })
    .from(openCases)
    .innerJoin(profiles, eq(profiles.id, targetId))
    .where(after && sql`(${rank}, ${firstReportSeq}) > (${after[0]}::bigint, ${after[1]})`)
    .orderBy(rank, firstReportSeq)
    .limit(PAGE_SIZE + 1);
  return pageOf(rows, PAGE_SIZE, (row) => `${row.rank}_${row.firstReportSeq}`);
}
