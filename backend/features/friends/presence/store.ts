import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, eq, gt, inArray, lte, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';

import { UNVOUCHED_MS } from '../../rooms';
import { presences, presenceServers } from '../tables';

export function isOnline(learner: string | SQLWrapper, now: Date) {
  const isAlive = gt(presenceServers.seenAt, subMilliseconds(now, UNVOUCHED_MS));
  return sql<boolean>`exists (
    select from ${presences} join ${presenceServers} on ${eq(presenceServers.id, presences.serverId)}
    where ${eq(presences.userId, learner)} and ${isAlive}
  )`;
}

export async function isOnlineNow(db: Database, learnerId: string, now: Date): Promise<boolean> {
  const { rows } = await db.execute<{ online: boolean }>(
    sql`select ${isOnline(learnerId, now)} as online`
  );
  return onlyRow(rows).online;
}

export async function vouchForServer(db: Database, id: string, seenAt: Date): Promise<void> {
  await db
    .insert(presenceServers)
    .values({ id, seenAt })
    .onConflictDoUpdate({ target: presenceServers.id, set: { seenAt } });
}

export async function insertPresences(
  db: Database,
  serverId: string,
  userIds: string[]
): Promise<void> {
  if (userIds.length === 0) return;
  await db
    .insert(presences)
    .values(userIds.map((userId) => ({ userId, serverId })))
    .onConflictDoNothing();
}

export async function deletePresences(
  db: Database,
  serverId: string,
  userIds: string[]
): Promise<void> {
  if (userIds.length === 0) return;
  await db
    .delete(presences)
    .where(and(eq(presences.serverId, serverId), inArray(presences.userId, userIds)));
}

export async function deleteServersUnseenSince(db: Database, since: Date): Promise<void> {
  await db.delete(presenceServers).where(lte(presenceServers.seenAt, since));
}
