import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import type { BadgeCode } from '@/schemas/progress';

import { tallies, userBadges } from '../tables';
import type { Tally } from './rules';

const tallyColumns = { name: tallies.name, total: tallies.total };

function mergeTallies(db: Database, userId: string, given: Tally[], total: SQL): Promise<Tally[]> {
  return db
    .insert(tallies)
    .values(given.map((tally) => ({ userId, ...tally })))
    .onConflictDoUpdate({ target: [tallies.userId, tallies.name], set: { total } })
    .returning(tallyColumns);
}

export function increaseTallies(db: Database, learnerId: string, by: Tally[]): Promise<Tally[]> {
  return mergeTallies(db, learnerId, by, sql`greatest(0, ${tallies.total} + excluded.total)`);
}

export function raiseTallyTo(db: Database, learnerId: string, to: Tally): Promise<Tally[]> {
  return mergeTallies(db, learnerId, [to], sql`greatest(${tallies.total}, excluded.total)`);
}

export function findTallies(db: Database, learnerId: string): Promise<Tally[]> {
  return db.select(tallyColumns).from(tallies).where(eq(tallies.userId, learnerId));
}

/** Gives those that the learner did not have yet. */
export async function insertBadges(
  db: Database,
  userId: string,
  codes: BadgeCode[],
  earnedAt: Date
): Promise<BadgeCode[]> {
  const added = await db
    .insert(userBadges)
    .values(codes.map((code) => ({ userId, code, earnedAt })))
    .onConflictDoNothing()
    .returning();
  return added.map((badge) => badge.code);
}

/** Oldest first. */
export function findBadges(db: Database, learnerId: string) {
  const { userId, code, earnedAt, isCelebrated } = userBadges;
  return db
    .select({ code, earnedAt, isCelebrated })
    .from(userBadges)
    .where(eq(userId, learnerId))
    .orderBy(earnedAt, code);
}

export async function markCelebrated(
  db: Database,
  learnerId: string,
  code: BadgeCode
): Promise<void> {
  await db
    .update(userBadges)
    .set({ isCelebrated: true })
    .where(and(eq(userBadges.userId, learnerId), eq(userBadges.code, code)));
}

export async function deleteBadgesAndTalliesOf(db: Database, learnerId: string): Promise<void> {
  await db.delete(userBadges).where(eq(userBadges.userId, learnerId));
  await db.delete(tallies).where(eq(tallies.userId, learnerId));
}
