import { addMilliseconds } from 'date-fns/addMilliseconds';

import { SEAT_HOLD_MS, type LeavingReason } from '@/schemas/rooms';

import type { Block } from '../../safety';
import type { RoomRow, Stay } from '../tables';

/** All that the rules need to know about one room. They return a new one, and store nothing. */
export interface Seating {
  room: RoomRow;
  /** Earliest first. Those who leave during a change stay listed until it is stored. */
  stays: Stay[];
  blocks: Block[];
}

export function seated({ stays }: Seating): Stay[] {
  return stays.filter((stay) => stay.leftAt === null);
}

export function stayOf(seating: Seating, userId: string | null): Stay | undefined {
  return seated(seating).find((stay) => stay.userId === userId);
}

export function hasArrived(stay: Stay): boolean {
  return stay.takenRevision !== null;
}

/** Those whom the learner has blocked, or is blocked by. */
export function keptApartFrom(blocks: Block[], userId: string): string[] {
  return blocks
    .filter(({ blockerId, blockedId }) => blockerId === userId || blockedId === userId)
    .map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId));
}

export function amendStay(seating: Seating, userId: string, changes: Partial<Stay>): Seating {
  const amended = stayOf(seating, userId);
  const stays = seating.stays.map((stay) => (stay === amended ? { ...stay, ...changes } : stay));
  return { ...seating, stays };
}

export function unseat(
  seating: Seating,
  leavers: Stay[],
  reason: LeavingReason,
  now: Date
): Seating {
  const stays = seating.stays.map((stay) =>
    leavers.includes(stay) ? { ...stay, leftAt: now, leftReason: reason } : stay
  );
  return { ...seating, stays };
}

export function holdSeat(seating: Seating, connectionId: string, now: Date): Seating {
  const dropped = seated(seating).find((stay) => stay.connectionId === connectionId);
  if (!dropped) return seating;

  const heldUntil = addMilliseconds(now, SEAT_HOLD_MS);
  return amendStay(seating, dropped.userId, { connectionId: null, seenAt: now, heldUntil });
}

function firstFreeSeat(seating: Seating): number {
  const taken = seated(seating).map((stay) => stay.seat);
  let seat = 0;
  while (taken.includes(seat)) seat += 1;
  return seat;
}

/** Sets a seat aside for someone whose device has yet to take it. */
export function reserveSeat(
  seating: Seating,
  newcomer: Pick<Stay, 'id' | 'userId' | 'hadCompany'>,
  now: Date
): Seating {
  const stay: Stay = {
    ...newcomer,
    roomId: seating.room.id,
    seat: firstFreeSeat(seating),
    muted: false,
    joinedAt: now,
    joinedRevision: seating.room.revision,
    takenRevision: null,
    clientId: null,
    connectionId: null,
    seenAt: now,
    heldUntil: addMilliseconds(now, SEAT_HOLD_MS),
    inCompanySince: null,
    leftAt: null,
    leftReason: null,
  };
  return { ...seating, stays: [...seating.stays, stay] };
}
