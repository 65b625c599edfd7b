import { and, eq, isNotNull, lte } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import type { Standing } from '../../accounts';
import { isInGoodStanding } from '../standing';
import { departures } from '../tables';

export async function insertDeparture(
  db: Database,
  departure: typeof departures.$inferInsert
): Promise<void> {
  await db.insert(departures).values(departure);
}

export async function findHeldAccountId(
  db: Database,
  emailHash: string
): Promise<string | undefined> {
  const [held] = await db.select().from(departures).where(eq(departures.emailHash, emailHash));
  return held?.userId;
}

export async function findHeldStanding(
  db: Database,
  userId: string
): Promise<Standing | undefined> {
  const [standing] = await db
    .select({ isMuted: departures.isMuted, suspensionReason: departures.suspensionReason })
    .from(departures)
    .where(and(eq(departures.userId, userId), isNotNull(departures.emailHash)));
  return standing;
}

/** Once nothing is held against it, the address is let go. */
export async function updateHeldStanding(db: Database, userId: string, standing: Standing) {
  await db
    .update(departures)
    .set(isInGoodStanding(standing) ? { ...standing, emailHash: null } : standing)
    .where(eq(departures.userId, userId));
}

export async function takeDeparturesDueBy(db: Database, now: Date): Promise<string[]> {
  const due = await db.delete(departures).where(lte(departures.forgetAt, now)).returning();
  return due.map(({ userId }) => userId);
}
