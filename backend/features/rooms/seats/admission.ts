import type { JoinRequest, RoomEnding } from '@/schemas/rooms';

import type { Stay } from '../tables';
import { amendStay, keptApartFrom, reserveSeat, seated, stayOf, type Seating } from './seating';

export interface Visitor extends Pick<JoinRequest, 'clientId' | 'muted' | 'rejoin'> {
  userId: string;
  connectionId: string;
  /** The id that the stay gets, if it is a new one. */
  stayId: string;
  /** Their latest stay in this room. */
  lastStay: Stay | undefined;
}

function isKeptOut(seating: Seating, userId: string): boolean {
  return keptApartFrom(seating.blocks, userId).some(
    (otherId) => otherId === seating.room.hostId || stayOf(seating, otherId)
  );
}

export function reasonToRefuse(seating: Seating, visitor: Visitor): RoomEnding | undefined {
  const { room } = seating;
  const { userId, clientId = null, rejoin, lastStay } = visitor;

  const stay = stayOf(seating, userId);
  if (stay) return rejoin && stay.clientId !== clientId ? 'elsewhere' : undefined;

  if (rejoin || room.type === 'one_on_one') return lastStay?.leftReason ?? 'unavailable';
  if (lastStay?.leftReason === 'removed') return 'removed';
  // Before "full", which would tell a blocked learner that the room is still there.
  if (room.state === 'closed' || isKeptOut(seating, userId)) return 'unavailable';
  return seated(seating).length >= room.maxParticipants ? 'full' : undefined;
}

function entersMuted(seating: Seating, { userId, muted, rejoin }: Visitor): boolean {
  if (seating.room.type === 'group' && !rejoin) return true;
  return muted ?? stayOf(seating, userId)?.muted ?? false;
}

/** Gives the visitor's device their seat: the one that they have, or a new one. */
export function admit(seating: Seating, visitor: Visitor, now: Date): Seating {
  const { userId, connectionId, clientId = null, stayId, rejoin, lastStay } = visitor;
  const stay = stayOf(seating, userId);
  const newcomer = { id: stayId, userId, hadCompany: lastStay?.hadCompany ?? false };

  return amendStay(stay ? seating : reserveSeat(seating, newcomer, now), userId, {
    connectionId,
    clientId,
    muted: entersMuted(seating, visitor),
    takenRevision: (rejoin && stay?.takenRevision) ?? seating.room.revision,
    seenAt: now,
    heldUntil: null,
  });
}
