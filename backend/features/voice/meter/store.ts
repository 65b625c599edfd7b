import { and, eq, lte } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { voiceMeters } from '../tables';

export type Meter = typeof voiceMeters.$inferSelect;

export async function lockMeter(db: Database, learnerId: string): Promise<Meter | undefined> {
  const isOwn = eq(voiceMeters.learnerId, learnerId);
  const [meter] = await db.select().from(voiceMeters).where(isOwn).for('update');
  return meter;
}

export async function saveMeter(db: Database, meter: Meter): Promise<void> {
  await db
    .insert(voiceMeters)
    .values(meter)
    .onConflictDoUpdate({ target: voiceMeters.learnerId, set: meter });
}

/** The learner's meter, provided that it has the other fields that are given. */
export interface MeterKey {
  learnerId: string;
  sessionId?: string;
  connectionId?: string;
}

export function removeMeter(db: Database, key: MeterKey): Promise<Meter[]> {
  const hasKey = and(
    eq(voiceMeters.learnerId, key.learnerId),
    key.sessionId ? eq(voiceMeters.sessionId, key.sessionId) : undefined,
    key.connectionId ? eq(voiceMeters.connectionId, key.connectionId) : undefined
  );
  return db.delete(voiceMeters).where(hasKey).returning();
}

export function removeExpiredMeters(db: Database, now: Date): Promise<Meter[]> {
  return db.delete(voiceMeters).where(lte(voiceMeters.expiresAt, now)).returning();
}
