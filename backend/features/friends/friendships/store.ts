import { and, eq, ne, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';

import { friendships, type Friendship } from '../tables';
import type { Bond } from './rules';

const { requesterId, addresseeId } = friendships;

export function isBetween(one: string | SQL, other: string | SQL): SQL {
  const pair = sql`${one}::uuid, ${other}::uuid`;
  return sql`least(${requesterId}, ${addresseeId}) = least(${pair})
    and greatest(${requesterId}, ${addresseeId}) = greatest(${pair})`;
}

function involves(learnerId: string) {
  return or(eq(requesterId, learnerId), eq(addresseeId, learnerId));
}

export async function findFriendship(
  db: Database,
  oneId: string,
  otherId: string
): Promise<Friendship | undefined> {
  const [friendship] = await db.select().from(friendships).where(isBetween(oneId, otherId));
  return friendship;
}

export async function saveBond(db: Database, id: string | undefined, bond: Bond): Promise<void> {
  const values = {
    requesterId: bond.requesterId,
    addresseeId: bond.addresseeId,
    state: bond.state,
    activeAt: bond.activeAt,
    isOverdue: false,
    ...(bond.state === 'accepted' && { wasEverAccepted: true }),
  };
  if (id) await db.update(friendships).set(values).where(eq(friendships.id, id));
  else await db.insert(friendships).values(values);
}

export function friendshipsOf(db: Database, learnerId: string): Promise<Friendship[]> {
  return db.select().from(friendships).where(involves(learnerId));
}

export function endFriendshipsOf(db: Database, learnerId: string): Promise<Friendship[]> {
  return db
    .update(friendships)
    .set({ state: 'ended' })
    .where(and(involves(learnerId), ne(friendships.state, 'ended')))
    .returning();
}
