import { and, eq, lte } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { modelClaims } from '../tables';

export interface Claim {
  key: string;
  holderId: string;
}

function isHeld({ key, holderId }: Claim) {
  return and(eq(modelClaims.key, key), eq(modelClaims.holderId, holderId));
}

/** False while someone else holds the key. */
export async function takeClaim(
  db: Database,
  claim: Claim,
  { now, expiresAt }: { now: Date; expiresAt: Date }
): Promise<boolean> {
  const taken = await db
    .insert(modelClaims)
    .values({ ...claim, expiresAt })
    .onConflictDoUpdate({
      target: modelClaims.key,
      set: { holderId: claim.holderId, expiresAt },
      setWhere: lte(modelClaims.expiresAt, now),
    })
    .returning();
  return taken.length > 0;
}

export async function extendClaim(db: Database, claim: Claim, expiresAt: Date): Promise<void> {
  await db.update(modelClaims).set({ expiresAt }).where(isHeld(claim));
}

export async function deleteClaim(db: Database, claim: Claim): Promise<void> {
  await db.delete(modelClaims).where(isHeld(claim));
}

export async function deleteExpiredClaims(db: Database, now: Date): Promise<void> {
  await db.delete(modelClaims).where(lte(modelClaims.expiresAt, now));
}
