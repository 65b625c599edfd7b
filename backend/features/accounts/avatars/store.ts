import { eq } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { avatars } from '../tables';

export async function putAvatar(db: Database, avatar: typeof avatars.$inferInsert): Promise<void> {
  await db
    .insert(avatars)
    .values(avatar)
    .onConflictDoUpdate({ target: avatars.userId, set: avatar });
}

export async function findAvatarImage(db: Database, id: string): Promise<Buffer | undefined> {
  const [avatar] = await db.select().from(avatars).where(eq(avatars.id, id));
  return avatar?.image;
}

export async function deleteAvatarOf(db: Database, learnerId: string): Promise<void> {
  await db.delete(avatars).where(eq(avatars.userId, learnerId));
}
