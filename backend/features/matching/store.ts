import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, count, eq, gt, inArray, isNotNull, lte, ne, type SQL } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { LangCode } from '@/domain/languages';
import { WAITING_COUNT_MAX } from '@/schemas/matching';

import { UNVOUCHED_MS } from '../rooms';
import { matchPlaces, matchRequests, type RequestRow } from './tables';

type Ending = Pick<RequestRow, 'state'> & { roomId?: string };

const isWaiting = eq(matchRequests.state, 'waiting');

/** Waiting, on a connection that a server has vouched for lately. */
export function isOnOffer(now: Date): SQL | undefined {
  return and(isWaiting, gt(matchRequests.seenAt, subMilliseconds(now, UNVOUCHED_MS)));
}

/** For statements over many requests, which must not wait for a match that holds some of them. */
function isUnlockedAnd(db: Database, condition: SQL): SQL {
  const unlocked = db
    .select({ id: matchRequests.id })
    .from(matchRequests)
    .where(and(isWaiting, condition))
    .for('update', { skipLocked: true });
  return inArray(matchRequests.id, unlocked);
}

/** Gives nothing if the learner is waiting already. */
export async function insertRequest(
  db: Database,
  request: typeof matchRequests.$inferInsert
): Promise<RequestRow | undefined> {
  const [row] = await db.insert(matchRequests).values(request).onConflictDoNothing().returning();
  return row;
}

export async function takePlaces(db: Database, ticket: number, lanes: string[]): Promise<void> {
  await db.insert(matchPlaces).values(lanes.map((lane) => ({ lane, ticket })));
}

async function endRequests(db: Database, which: SQL, ending: Ending): Promise<RequestRow[]> {
  const ended = await db
    .update(matchRequests)
    .set({ ...ending, seenAt: null, secondLookAt: null, expiresAt: null })
    .where(and(isWaiting, which))
    .returning();
  const tickets = ended.map((request) => request.ticket);
  if (tickets.length > 0) await db.delete(matchPlaces).where(inArray(matchPlaces.ticket, tickets));
  return ended;
}

export function markMatched(db: Database, requestIds: string[], roomId: string) {
  return endRequests(db, inArray(matchRequests.id, requestIds), { state: 'matched', roomId });
}

export function cancelRequestOfLearner(db: Database, userId: string) {
  return endRequests(db, eq(matchRequests.userId, userId), { state: 'cancelled' });
}

export function cancelRequestOfConnection(db: Database, connectionId: string) {
  return endRequests(db, eq(matchRequests.connectionId, connectionId), { state: 'cancelled' });
}

export function expireRequests(db: Database, now: Date) {
  return endRequests(db, isUnlockedAnd(db, lte(matchRequests.expiresAt, now)), {
    state: 'expired',
  });
}

export async function vouchForRequests(db: Database, connectionIds: string[], now: Date) {
  await db
    .update(matchRequests)
    .set({ seenAt: now })
    .where(isUnlockedAnd(db, inArray(matchRequests.connectionId, connectionIds)));
}

export function requestsDueSecondLook(db: Database, now: Date): Promise<RequestRow[]> {
  return db
    .select()
    .from(matchRequests)
    .where(and(isOnOffer(now), lte(matchRequests.secondLookAt, now)))
    .orderBy(matchRequests.ticket);
}

/** False if the request has ended meanwhile, or another server has taken the look. */
export async function claimSecondLook(db: Database, requestId: string): Promise<boolean> {
  const { rowCount } = await db
    .update(matchRequests)
    .set({ secondLookAt: null })
    .where(and(eq(matchRequests.id, requestId), isWaiting, isNotNull(matchRequests.secondLookAt)));
  return rowCount === 1;
}

export async function roomFoundFor(db: Database, userId: string, clientId: string) {
  const [matched] = await db
    .select({ roomId: matchRequests.roomId })
    .from(matchRequests)
    .where(
      and(
        eq(matchRequests.userId, userId),
        eq(matchRequests.clientId, clientId),
        eq(matchRequests.state, 'matched')
      )
    );
  return matched?.roomId;
}

export async function countOthersWaiting(
  db: Database,
  { userId, lang, now }: { userId: string; lang: LangCode; now: Date }
): Promise<{ count: number }> {
  const others = db
    .select({ id: matchRequests.id })
    .from(matchRequests)
    .where(and(isOnOffer(now), eq(matchRequests.lang, lang), ne(matchRequests.userId, userId)))
    .limit(WAITING_COUNT_MAX)
    .as('others');
  return onlyRow(await db.select({ count: count() }).from(others));
}

export function requestsMadeBy(db: Database, userId: string) {
  const { lang, mode, minLevel, maxLevel, sameInterests, state, roomId, createdAt } = matchRequests;
  return db
    .select({ lang, mode, minLevel, maxLevel, sameInterests, state, roomId, createdAt })
    .from(matchRequests)
    .where(eq(matchRequests.userId, userId))
    .orderBy(matchRequests.ticket);
}

export async function deleteRequestsMadeBy(db: Database, userId: string): Promise<void> {
  await db.delete(matchRequests).where(eq(matchRequests.userId, userId));
}

export async function deleteRequestsMadeBefore(db: Database, time: Date): Promise<void> {
  await db.delete(matchRequests).where(lte(matchRequests.createdAt, time));
}
