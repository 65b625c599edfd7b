import { eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { preparedOnce } from '@/backend/db/prepared';
import { onlyRow } from '@/backend/db/rows';
import type { Person, Profile } from '@/schemas/accounts';

import { profiles, searchable } from '../tables';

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

const profileById = preparedOnce((db) =>
  db
    .select()
    .from(profiles)
    .where(eq(profiles.id, sql.placeholder('id')))
    .prepare('profile_by_id')
);

export async function findProfile(db: Database, id: string): Promise<Profile | undefined> {
  const [row] = await profileById(db).execute({ id });
  return row && toProfile(row);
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

/** By the start of the name, in any letter case. */
export async function findProfilesNamed(
  db: Database,
  start: string,
  limit: number
): Promise<Profile[]> {
  const pattern = `${start.replace(/[\\%_]/g, '\\$&')}%`;
  const name = searchable(profiles.displayName);
  const rows = await db
    .select()
    .from(profiles)
    .where(sql`${name} like lower(${pattern})`)
    .orderBy(name)
    .limit(limit);
  return rows.map(toProfile);
}

export async function findProfileByEmail(
  db: Database,
  email: string
): Promise<Profile | undefined> {
  const [row] = await db.select().from(profiles).where(eq(profiles.email, email));
  return row && toProfile(row);
}

export async function lockProfile(db: Database, id: string): Promise<Profile | undefined> {
  const [row] = await db.select().from(profiles).where(eq(profiles.id, id)).for('no key update');
  return row && toProfile(row);
}

export async function lockUndeletedProfile(db: Database, id: string): Promise<Profile | undefined> {
  const profile = await lockProfile(db, id);
  return profile?.status === 'deleted' ? undefined : profile;
}

export async function updateProfile(
  db: Database,
  id: string,
  changes: ProfileChanges
): Promise<Profile> {
  const rows = await db.update(profiles).set(changes).where(eq(profiles.id, id)).returning();
  return toProfile(onlyRow(rows));
}
