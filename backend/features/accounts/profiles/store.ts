import { and, eq, inArray, ne } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { Person, Profile } from '@/schemas/accounts';

import { profiles } from '../tables';

type ProfileRow = typeof profiles.$inferSelect;
export type ProfileChanges = Partial<Omit<ProfileRow, 'id' | 'createdAt'>>;

/** Select these in a join with `profiles` to get a `Person`. */
export const personColumns = {
  id: profiles.id,
  displayName: profiles.displayName,
  avatarUrl: profiles.avatarUrl,
  isDeleted: eq(profiles.status, 'deleted').mapWith(Boolean),
} satisfies Record<keyof Person, unknown>;

export function toProfile(row: ProfileRow): Profile {
  return { ...row, email: row.email ?? '', createdAt: row.createdAt.toISOString() };
}

export async function findProfiles(db: Database, ids: string[]): Promise<Profile[]> {
  const rows = await db.select().from(profiles).where(inArray(profiles.id, ids));
  return rows.map(toProfile);
}

export async function findProfile(db: Database, id: string): Promise<Profile | undefined> {
  const [profile] = await findProfiles(db, [id]);
  return profile;
}

export async function findOrCreateProfile(
  db: Database,
  email: string,
  now: Date
): Promise<Profile> {
  const rows = await db
    .insert(profiles)
    .values({ email, createdAt: now })
    .onConflictDoUpdate({ target: profiles.email, set: { email } })
    .returning();
  return toProfile(onlyRow(rows));
}

export async function lockUndeletedProfile(db: Database, id: string): Promise<Profile | undefined> {
  const [row] = await db
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, id), ne(profiles.status, 'deleted')))
    .for('no key update');
  return row && toProfile(row);
}

export async function updateProfile(
  db: Database,
  id: string,
  changes: ProfileChanges
): Promise<Profile> {
  const rows = await db.update(profiles).set(changes).where(eq(profiles.id, id)).returning();
  return toProfile(onlyRow(rows));
}
