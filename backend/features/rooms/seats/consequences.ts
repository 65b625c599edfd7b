import { addMilliseconds } from 'date-fns/addMilliseconds';
import { max } from 'date-fns/max';

import { MINUTE_MS } from '@/domain/durations';

import type { RoomRow } from '../tables';
import { hasArrived, seated, stayOf, unseat, type Seating } from './seating';

export const EMPTY_ROOM_MS = 2 * MINUTE_MS;

type Rule = (seating: Seating, now: Date) => Seating;

function hasPassed(deadline: Date | null, now: Date): boolean {
  return deadline !== null && deadline <= now;
}

function amendRoom(seating: Seating, changes: Partial<RoomRow>): Seating {
  return { ...seating, room: { ...seating.room, ...changes } };
}

// As of each one's deadline, however late this runs, so that the next deadline is right too.
const heldSeatsLapse: Rule = (seating, now) => {
  const overdue = seated(seating).filter((stay) => hasPassed(stay.heldUntil, now));
  return overdue.reduce(
    (current, stay) => unseat(current, [stay], 'dropped', stay.heldUntil ?? now),
    seating
  );
};

// To the one who was blocked, this looks like any other goodbye.
const blockerLeaves: Rule = (seating, now) => {
  const blockers = seating.blocks.flatMap(({ blockerId }) => stayOf(seating, blockerId) ?? []);
  return unseat(seating, blockers, 'left', now);
};

const pairEndsWhenOneLeaves: Rule = (seating, now) => {
  const remaining = seated(seating);
  const haveMet = seating.stays.every(hasArrived);
  if (remaining.length === seating.room.maxParticipants) {
    return amendRoom(seating, { state: haveMet ? 'live' : 'open' });
  }

  const emptied = unseat(seating, remaining, haveMet ? 'partnerLeft' : 'noShow', now);
  return amendRoom(emptied, { state: 'closed', closesAt: now });
};

// An empty room keeps its last host, so that someone answers for it while it is listed.
const earliestMemberInherits: Rule = (seating, now) => {
  const { hostId, hostHeldUntil } = seating.room;
  const host = stayOf(seating, hostId);
  if (!host && hostHeldUntil && now < hostHeldUntil) return seating;

  const heir = host ?? seated(seating)[0];
  return amendRoom(seating, { hostId: heir?.userId ?? hostId, hostHeldUntil: null });
};

function emptySince({ room, stays }: Seating): Date {
  return max([room.createdAt, ...stays.flatMap(({ leftAt }) => leftAt ?? [])]);
}

const emptyRoomCloses: Rule = (seating, now) => {
  if (seated(seating).length > 0) return amendRoom(seating, { state: 'live', closesAt: null });

  const closesAt = seating.room.closesAt ?? addMilliseconds(emptySince(seating), EMPTY_ROOM_MS);
  return amendRoom(seating, { state: hasPassed(closesAt, now) ? 'closed' : 'open', closesAt });
};

const RULES: Record<RoomRow['type'], Rule[]> = {
  one_on_one: [heldSeatsLapse, blockerLeaves, pairEndsWhenOneLeaves],
  group: [heldSeatsLapse, earliestMemberInherits, emptyRoomCloses],
};

/** Works out what follows from a change, and from the deadlines that have passed. */
export function withConsequences(seating: Seating, now: Date): Seating {
  return RULES[seating.room.type].reduce((current, rule) => rule(current, now), seating);
}
