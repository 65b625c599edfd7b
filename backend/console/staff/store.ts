import { and, eq, gt, lte } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { staffLogins } from '../tables';

export async function insertStaffLogin(db: Database, login: typeof staffLogins.$inferInsert) {
  await db.insert(staffLogins).values(login);
}

export async function findStaffEmail(db: Database, tokenHash: string, now: Date) {
  const [login] = await db
    .select()
    .from(staffLogins)
    .where(and(eq(staffLogins.tokenHash, tokenHash), gt(staffLogins.expiresAt, now)));
  return login?.email;
}

export async function deleteStaffLogin(db: Database, tokenHash: string): Promise<void> {
  await db.delete(staffLogins).where(eq(staffLogins.tokenHash, tokenHash));
}

export async function deleteExpiredStaffLogins(db: Database, now: Date): Promise<void> {
  await db.delete(staffLogins).where(lte(staffLogins.expiresAt, now));
}
