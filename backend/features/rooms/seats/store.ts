import { and, desc, eq, inArray, isNull, lte, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import { everyColumnAnew } from '@/backend/db/columns';
import type { Database } from '@/backend/db/database';

import { blocksAmong } from '../../safety';
import { roomMembers, rooms, whileSeated, type RoomRow, type Stay } from '../tables';
import type { Seating } from './seating';

export const isSeated = isNull(roomMembers.leftAt);
const seatHeldUntil = whileSeated(roomMembers.heldUntil);

const EVERY_COLUMN_ANEW = everyColumnAnew(roomMembers);

/** Every change to a room, and every message in it, waits its turn here. */
export async function lockSeating(
  db: Database,
  roomId: string,
  visitorId?: string
): Promise<Seating | undefined> {
  const [room] = await db.select().from(rooms).where(eq(rooms.id, roomId)).for('no key update');
  if (!room) return undefined;

  const stays = await db
    .select()
    .from(roomMembers)
    .where(and(eq(roomMembers.roomId, roomId), isSeated))
    .orderBy(roomMembers.joinedRevision, roomMembers.seat);
  const people = [...stays.map((stay) => stay.userId), room.hostId ?? [], visitorId ?? []].flat();
  return { room, stays, blocks: await blocksAmong(db, people) };
}

export async function saveRoom(db: Database, room: RoomRow): Promise<void> {
  const { state, revision, hostId, hostHeldUntil, closesAt } = room;
  await db
    .update(rooms)
    .set({ state, revision, hostId, hostHeldUntil, closesAt })
    .where(eq(rooms.id, room.id));
}

export async function saveStays(db: Database, stays: Stay[]): Promise<void> {
  if (stays.length === 0) return;
  await db
    .insert(roomMembers)
    .values(stays)
    .onConflictDoUpdate({ target: roomMembers.id, set: EVERY_COLUMN_ANEW });
}

export async function lastStayIn(db: Database, roomId: string, userId: string) {
  const [stay] = await db
    .select()
    .from(roomMembers)
    .where(and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId)))
    .orderBy(desc(roomMembers.joinedRevision))
    .limit(1);
  return stay;
}

export async function markLastStayRemoved(db: Database, roomId: string, userId: string) {
  const stay = await lastStayIn(db, roomId, userId);
  if (stay) await saveStays(db, [{ ...stay, leftReason: 'removed' }]);
}

/** In the order in which their rooms must be locked. */
export function seatsOf(db: Database, userIds: string[]): Promise<Stay[]> {
  return db
    .select()
    .from(roomMembers)
    .where(inArray(whileSeated(roomMembers.userId), userIds))
    .orderBy(roomMembers.roomId);
}

// These seats' rooms are not locked, so waiting for a row here could deadlock with a room's change.
async function updateUnlockedSeats(db: Database, which: SQL | undefined, changes: Partial<Stay>) {
  const unlocked = db
    .select({ id: roomMembers.id })
    .from(roomMembers)
    .where(and(isSeated, which))
    .for('update', { skipLocked: true });
  await db.update(roomMembers).set(changes).where(inArray(roomMembers.id, unlocked));
}

export function vouchForSeats(db: Database, connectionIds: string[], now: Date): Promise<void> {
  const connected = inArray(roomMembers.connectionId, connectionIds);
  return updateUnlockedSeats(db, connected, { seenAt: now, heldUntil: null });
}

export function holdSeatsUnseenSince(db: Database, since: Date, heldUntil: Date): Promise<void> {
  const unseen = and(isNull(seatHeldUntil), lte(whileSeated(roomMembers.seenAt), since));
  return updateUnlockedSeats(db, unseen, { heldUntil });
}

export function roomsWithPassedDeadlines(db: Database, now: Date): Promise<{ id: string }[]> {
  return union(
    db.select({ id: roomMembers.roomId }).from(roomMembers).where(lte(seatHeldUntil, now)),
    db.select({ id: rooms.id }).from(rooms).where(lte(rooms.hostHeldUntil, now)),
    db
      .select({ id: rooms.id })
      .from(rooms)
      .where(and(eq(rooms.state, 'open'), lte(rooms.closesAt, now)))
  );
}
