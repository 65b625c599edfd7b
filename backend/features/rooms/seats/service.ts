import { randomUUID } from 'node:crypto';

import {
  inTransaction,
  Refusal,
  requireUnmuted,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import { MINUTE_MS } from '@/domain/durations';
import type { JoinRequest, LeavingReason, RoomEnding, RoomMessage } from '@/schemas/rooms';

import { messagesFor } from '../chat/store';
import type { Roster } from '../roster';
import type { Stay } from '../tables';
import { admit, reasonToRefuse, type Visitor } from './admission';
import { applyChange, changeRoom, type Change } from './change';
import { amendStay, hasArrived, holdSeat, seated, stayOf, unseat, type Seating } from './seating';
import { lastStayIn, lockSeating, markLastStayRemoved, seatsOf } from './store';

const JOINS: RateLimit = { name: 'room joins', max: 60, perMs: MINUTE_MS };

export interface Welcome {
  roster: Roster;
  messages: RoomMessage[];
  elapsedMs: number;
}

export async function joinRoom(
  platform: Platform,
  { id: connectionId, learner: { id: userId } }: Connection,
  request: JoinRequest
): Promise<Welcome | { refused: RoomEnding }> {
  const { roomId } = request;
  await spendAllowance(platform, JOINS, userId);

  return inTransaction(platform, async (tx) => {
    const seating = await lockSeating(tx.db, roomId, userId);
    if (!seating) return { refused: 'unavailable' };

    const lastStay = await lastStayIn(tx.db, roomId, userId);
    const visitor: Visitor = { ...request, userId, connectionId, stayId: randomUUID(), lastStay };
    const refused = reasonToRefuse(seating, visitor);
    if (refused) return { refused };

    const roster = await applyChange(tx, seating, (next, now) => admit(next, visitor, now));
    const stay = stayOf(seating, userId);
    if (!stay) return { roster, messages: [], elapsedMs: 0 };

    const messages = await messagesFor(tx.db, stay, request.rejoin?.afterSeq ?? 0);
    return { roster, messages, elapsedMs: tx.clock.now().getTime() - stay.joinedAt.getTime() };
  });
}

/** Locks the room for something that only the device in one of its seats may do. */
export async function lockAsMember(
  tx: Platform,
  connection: Connection,
  roomId: string
): Promise<Seating> {
  const seating = await lockSeating(tx.db, roomId);
  if (seating?.stays.some((stay) => stay.connectionId === connection.id)) return seating;
  throw new Refusal('FORBIDDEN', 'rooms:refusals.notInRoom');
}

async function changeAsMember(
  platform: Platform,
  connection: Connection,
  roomId: string,
  change: Change
) {
  await inTransaction(platform, async (tx) => {
    await applyChange(tx, await lockAsMember(tx, connection, roomId), change);
  });
}

function leaving(userId: string, reason: LeavingReason): Change {
  return (seating, now) => {
    const stays = seated(seating).filter((stay) => stay.userId === userId);
    return unseat(seating, stays, reason, now);
  };
}

export function leaveRoom(platform: Platform, connection: Connection, roomId: string) {
  return changeAsMember(platform, connection, roomId, leaving(connection.learner.id, 'left'));
}

export async function setMuted(
  platform: Platform,
  connection: Connection,
  { roomId, muted }: { roomId: string; muted: boolean }
): Promise<void> {
  if (!muted) requireUnmuted(connection.learner);
  await changeAsMember(platform, connection, roomId, (seating) =>
    amendStay(seating, connection.learner.id, { muted })
  );
}

export function removeMember(
  platform: Platform,
  connection: Connection,
  { roomId, userId }: { roomId: string; userId: string }
): Promise<void> {
  return inTransaction(platform, async (tx) => {
    const seating = await lockAsMember(tx, connection, roomId);
    const { hostId } = seating.room;
    if (hostId !== connection.learner.id || hostId === userId) {
      throw new Refusal('FORBIDDEN', 'rooms:refusals.hostOnly');
    }

    // Otherwise one could slip out before each removal, and come back.
    if (!stayOf(seating, userId)) return markLastStayRemoved(tx.db, roomId, userId);
    await applyChange(tx, seating, leaving(userId, 'removed'));
  });
}

export function holdSeatOf(platform: Platform, connection: Connection, roomId: string) {
  return changeRoom(platform, roomId, (seating, now) => holdSeat(seating, connection.id, now));
}

export async function giveUpSeats(
  platform: Platform,
  learnerId: string,
  { reason, only = () => true }: { reason: LeavingReason; only?: (stay: Stay) => boolean }
): Promise<void> {
  const stays = await seatsOf(platform.db, [learnerId]);
  for (const { roomId } of stays.filter(only)) {
    await changeRoom(platform, roomId, leaving(learnerId, reason));
  }
}

/** The learner will not come to the 1:1 room that awaits them, so their partner need not wait. */
export function declineReservedSeats(platform: Platform, learnerId: string): Promise<void> {
  return giveUpSeats(platform, learnerId, { reason: 'left', only: (stay) => !hasArrived(stay) });
}

/** Sends everyone out of a group room, for good. Tells whether there was an open one to close. */
export async function closeGroupRoom(tx: Platform, roomId: string): Promise<boolean> {
  const seating = await lockSeating(tx.db, roomId);
  if (seating?.room.type !== 'group' || seating.room.state === 'closed') return false;

  await applyChange(tx, seating, (next, now) => {
    const emptied = unseat(next, seated(next), 'closed', now);
    return { ...emptied, room: { ...next.room, closesAt: now } };
  });
  return true;
}
