import { and, eq, gt, inArray, lte, not, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { preparedOnce } from '@/backend/db/prepared';
import type { Balance } from '@/schemas/billing';

import { creditGrants, type Grant } from '../tables';

const grantsExpiringAfter = preparedOnce((db) =>
  db
    .select()
    .from(creditGrants)
    .where(
      and(
        eq(creditGrants.userId, sql.placeholder('learnerId')),
        gt(creditGrants.expiresAt, sql.placeholder('moment'))
      )
    )
    .orderBy(creditGrants.expiresAt, creditGrants.product, creditGrants.id)
    .prepare('grants_expiring_after')
);

/** Soonest expiry first. */
export function findGrantsExpiringAfter(
  db: Database,
  learnerId: string,
  moment: Date
): Promise<Grant[]> {
  return grantsExpiringAfter(db).execute({ learnerId, moment });
}

export async function insertGrant(
  db: Database,
  grant: typeof creditGrants.$inferInsert
): Promise<void> {
  await db.insert(creditGrants).values(grant);
}

const increaseUsed = preparedOnce((db) =>
  db
    .update(creditGrants)
    .set({
      usedSeconds: sql`${creditGrants.usedSeconds} + ${sql.placeholder('voiceSeconds')}`,
      usedMessages: sql`${creditGrants.usedMessages} + ${sql.placeholder('messages')}`,
    })
    .where(eq(creditGrants.id, sql.placeholder('grantId')))
    .prepare('increase_used')
);

export async function addToUsed(
  db: Database,
  grantId: string,
  { voiceSeconds = 0, messages = 0 }: Partial<Balance>
): Promise<void> {
  await increaseUsed(db).execute({ grantId, voiceSeconds, messages });
}

/** Gives the learners whose grants they are. */
export async function claimExpiredGrants(db: Database, now: Date): Promise<Set<string>> {
  const expired = db
    .select({ id: creditGrants.id })
    .from(creditGrants)
    .where(and(not(creditGrants.isExpiryAnnounced), lte(creditGrants.expiresAt, now)))
    .for('no key update', { skipLocked: true });

  const claimed = await db
    .update(creditGrants)
    .set({ isExpiryAnnounced: true })
    .where(inArray(creditGrants.id, expired))
    .returning({ userId: creditGrants.userId });
  return new Set(claimed.map((grant) => grant.userId));
}

/** Their reservations and usage lines go with them. */
export async function deleteGrantsOf(db: Database, learnerId: string): Promise<void> {
  await db.delete(creditGrants).where(eq(creditGrants.userId, learnerId));
}
