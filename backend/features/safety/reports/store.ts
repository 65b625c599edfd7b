import { and, eq, isNull, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';

import { reports } from '../tables';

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

export async function limitReportsAgainst(db: Database, targetId: string, forgetAt: Date) {
  await db
    .update(reports)
    .set({ forgetAt })
    .where(and(eq(reports.targetId, targetId), isNull(reports.forgetAt)));
}

export async function deleteReportsDueBy(db: Database, now: Date): Promise<void> {
  await db.delete(reports).where(lte(reports.forgetAt, now));
}
