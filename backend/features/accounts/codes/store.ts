import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';

import { signInCodes } from '../tables';

export type StoredCode = typeof signInCodes.$inferSelect;

export function findUnexpiredCodes(
  db: Database,
  emailHash: string,
  now: Date
): Promise<StoredCode[]> {
  return db
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.emailHash, emailHash), gt(signInCodes.expiresAt, now)));
}

export function insertCode(
  db: Database,
  code: typeof signInCodes.$inferInsert
): Promise<StoredCode> {
  return db.insert(signInCodes).values(code).returning().then(onlyRow);
}

export async function markCodeUsed(
  db: Database,
  id: string,
  verifyAttemptHash: string
): Promise<void> {
  await db.update(signInCodes).set({ verifyAttemptHash }).where(eq(signInCodes.id, id));
}

export async function countWrongTry(db: Database, emailHash: string): Promise<void> {
  await db
    .update(signInCodes)
    .set({ wrongTries: sql`${signInCodes.wrongTries} + 1` })
    .where(eq(signInCodes.emailHash, emailHash));
}

export async function deleteCodes(db: Database, codes: StoredCode[]): Promise<void> {
  const ids = codes.map(({ id }) => id);
  await db.delete(signInCodes).where(inArray(signInCodes.id, ids));
}

export async function deleteExpiredCodes(db: Database, now: Date): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}
