import { and, eq, lte, sql } from 'drizzle-orm';

import { everyColumnAnew } from '@/backend/db/columns';
import type { Database } from '@/backend/db/database';
import { placeholders, preparedOnce } from '@/backend/db/prepared';

import { voiceMeters } from '../tables';

export type Meter = typeof voiceMeters.$inferSelect;

const lockedMeter = preparedOnce((db) =>
  db
    .select()
    .from(voiceMeters)
    .where(eq(voiceMeters.learnerId, sql.placeholder('learnerId')))
    .for('update')
    .prepare('locked_meter')
);

export async function lockMeter(db: Database, learnerId: string): Promise<Meter | undefined> {
  const [meter] = await lockedMeter(db).execute({ learnerId });
  return meter;
}

const putMeter = preparedOnce((db) =>
  db
    .insert(voiceMeters)
    .values({
      ...placeholders('learnerId', 'sessionId', 'kind', 'lang', 'connectionId', 'state'),
      ...placeholders('meteredMs', 'meteredUntil', 'turns', 'drafts', 'isLowOnCredit', 'expiresAt'),
    })
    .onConflictDoUpdate({ target: voiceMeters.learnerId, set: everyColumnAnew(voiceMeters) })
    .prepare('put_meter')
);

export async function saveMeter(db: Database, meter: Meter): Promise<void> {
  await putMeter(db).execute(meter);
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
