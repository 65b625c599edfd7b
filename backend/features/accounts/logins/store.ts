import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { preparedOnce } from '@/backend/db/prepared';
import type { Profile } from '@/schemas/accounts';

import { toProfile } from '../profiles/store';
import { logins, profiles } from '../tables';

export interface Login {
  id: string;
  lastUsedAt: Date;
  profile: Profile;
}

export async function insertLogin(db: Database, login: typeof logins.$inferInsert): Promise<void> {
  await db.insert(logins).values(login);
}

const loginByToken = preparedOnce((db) =>
  db
    .select({ id: logins.id, lastUsedAt: logins.lastUsedAt, profile: profiles })
    .from(logins)
    .innerJoin(profiles, eq(profiles.id, logins.userId))
    .where(
      and(
        eq(logins.tokenHash, sql.placeholder('tokenHash')),
        gt(logins.lastUsedAt, sql.placeholder('cutoff'))
      )
    )
    .prepare('login_by_token')
);

export async function findLoginUsedAfter(
  db: Database,
  tokenHash: string,
  cutoff: Date
): Promise<Login | undefined> {
  const [row] = await loginByToken(db).execute({ tokenHash, cutoff });
  return row && { ...row, profile: toProfile(row.profile) };
}

export async function markLoginUsed(db: Database, id: string, now: Date): Promise<void> {
  await db.update(logins).set({ lastUsedAt: now }).where(eq(logins.id, id));
}

export async function deleteLogin(db: Database, id: string): Promise<void> {
  await db.delete(logins).where(eq(logins.id, id));
}

export async function deleteLoginsOf(db: Database, learnerId: string): Promise<void> {
  await db.delete(logins).where(eq(logins.userId, learnerId));
}

export async function deleteLoginsUnusedSince(db: Database, cutoff: Date): Promise<void> {
  await db.delete(logins).where(lte(logins.lastUsedAt, cutoff));
}
