import { eq, inArray, ne, and } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { profiles } from '../../accounts/tables';
import { reviewNotices } from '../tables';

export async function insertNotices(db: Database, reporterIds: string[]): Promise<void> {
  const reporters = db
    .select({ reporterId: profiles.id })
    .from(profiles)
    .where(and(inArray(profiles.id, reporterIds), ne(profiles.status, 'deleted')))
    .orderBy(profiles.id);
  await db.insert(reviewNotices).select(reporters).onConflictDoNothing();
}

export async function hasNotice(db: Database, reporterId: string): Promise<boolean> {
  return (await db.$count(reviewNotices, eq(reviewNotices.reporterId, reporterId))) > 0;
}

export async function deleteNotice(db: Database, reporterId: string): Promise<void> {
  await db.delete(reviewNotices).where(eq(reviewNotices.reporterId, reporterId));
}
