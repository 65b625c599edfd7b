import {
  and,
  count,
  countDistinct,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { Person } from '@/schemas/accounts';
import type { Page } from '@/schemas/paging';
import type { ReportReason } from '@/schemas/safety';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { pageOf } from '../pageOf';
import { reports } from '../tables';

const PAGE_SIZE = 20;

export type FiledReport = typeof reports.$inferSelect & { reporter: Person };

function isOpenAgainst(targetId: string) {
  return and(eq(reports.targetId, targetId), isNull(reports.reviewedAt));
}

function reportExists(reporter: string | SQLWrapper, target: string | SQLWrapper): SQL {
  return sql`exists (
    select from ${reports} where ${reports.reporterId} = ${reporter} and ${reports.targetId} = ${target}
  )`;
}

/** A condition for other features' queries: either of the two has reported the other. */
export function reportedEitherWay(learnerId: string, other: SQLWrapper): SQL {
  return sql`(${reportExists(learnerId, other)} or ${reportExists(other, learnerId)})`;
}

export function insertReport(db: Database, report: typeof reports.$inferInsert) {
  return db.insert(reports).values(report).returning({ id: reports.id }).then(onlyRow);
}

export function reportsMadeBy(db: Database, reporterId: string) {
  const { targetId, roomId, reason, note, createdAt } = reports;
  return db
    .select({ targetId, roomId, reason, note, createdAt })
    .from(reports)
    .where(eq(reports.reporterId, reporterId));
}

/** The reports stand, with what the other person wrote. The reporter's own words go. */
export async function removeWordsOfReporter(db: Database, reporterId: string): Promise<void> {
  const evidence = sql`jsonb_path_query_array(
    ${reports.evidence}, '$[*] ? (@.senderId != $id)', jsonb_build_object('id', ${reports.reporterId})
  )`;
  await db.update(reports).set({ note: null, evidence }).where(eq(reports.reporterId, reporterId));
}

/** Newest first, which puts the open ones before the reviewed. */
export async function listReportsAgainst(
  db: Database,
  targetId: string,
  beforeSeq?: number
): Promise<Page<FiledReport>> {
  const rows = await db
    .select({ ...getTableColumns(reports), reporter: personColumns })
    .from(reports)
    .innerJoin(profiles, eq(profiles.id, reports.reporterId))
    .where(and(eq(reports.targetId, targetId), beforeSeq ? lt(reports.seq, beforeSeq) : undefined))
    .orderBy(desc(reports.seq))
    .limit(PAGE_SIZE + 1);
  return pageOf(rows, PAGE_SIZE, ({ seq }) => `${seq}`);
}

export async function sumUpOpenReports(db: Database, targetId: string) {
  const [summary] = await db
    .select({
      targetId: reports.targetId,
      firstReportSeq: sql`min(${reports.seq})`.mapWith(Number),
      lastReportSeq: sql`max(${reports.seq})`.mapWith(Number),
      reportCount: count(),
      reporterCount: countDistinct(reports.reporterId),
      reasons: sql<ReportReason[]>`jsonb_agg(distinct ${reports.reason})`,
      openedAt: sql`min(${reports.createdAt})`.mapWith(reports.createdAt),
    })
    .from(reports)
    .where(isOpenAgainst(targetId))
    .groupBy(reports.targetId);
  return summary;
}

/** Only active accounts count, or one person could be three by deleting and signing up again. */
export async function countReportersSince(db: Database, targetId: string, since: Date) {
  const rows = await db
    .select({ reporters: countDistinct(reports.reporterId) })
    .from(reports)
    .innerJoin(profiles, and(eq(profiles.id, reports.reporterId), eq(profiles.status, 'active')))
    .where(
      and(isOpenAgainst(targetId), eq(reports.countsTowardMute, true), gt(reports.createdAt, since))
    );
  return onlyRow(rows).reporters;
}

export async function discountReportsAgainst(db: Database, targetId: string): Promise<void> {
  await db.update(reports).set({ countsTowardMute: false }).where(isOpenAgainst(targetId));
}

/** Gives the ids of those who made them. */
export async function markReportsReviewed(
  db: Database,
  targetId: string,
  upToSeq: number,
  now: Date
): Promise<string[]> {
  const reviewed = await db
    .update(reports)
    .set({ reviewedAt: now })
    .where(and(isOpenAgainst(targetId), lte(reports.seq, upToSeq)))
    .returning({ reporterId: reports.reporterId });
  return [...new Set(reviewed.map(({ reporterId }) => reporterId))];
}

export async function moveOpenReports(db: Database, fromId: string, toId: string): Promise<void> {
  await db.update(reports).set({ targetId: toId }).where(isOpenAgainst(fromId));
}

export async function deleteReviewedReportsAgainst(db: Database, targetId: string): Promise<void> {
  await db
    .delete(reports)
    .where(and(eq(reports.targetId, targetId), isNotNull(reports.reviewedAt)));
}

export async function deleteReportsAgainst(db: Database, targetIds: string[]): Promise<void> {
  await db.delete(reports).where(inArray(reports.targetId, targetIds));
}
