import { randomUUID } from 'node:crypto';

import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { Sweep } from '@/backend/jobs';
import { requireUnmuted, spendAllowance, type Platform, type RateLimit } from '@/backend/platform';
import { DAY_MS, HOUR_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';
import { SEAT_HOLD_MS, type NewRoom, type Room } from '@/schemas/rooms';

import { recordMeetings } from '../../safety';
import { toRoom } from '../roster';
import { EMPTY_ROOM_MS } from '../seats/consequences';
import { reserveSeat, type Seating } from '../seats/seating';
import { saveStays } from '../seats/store';
import { GROUP_SEATS } from '../tables';
import { deleteRoomsClosedBy, insertRoom } from './store';

const NEW_ROOMS: RateLimit = { name: 'new rooms', max: 20, perMs: HOUR_MS };
// For as long as its people are under "Recent people", a room's chat may be needed as evidence.
const CLOSED_ROOM_KEPT_MS = 30 * DAY_MS;

export async function openGroupRoom(
  platform: Platform,
  creator: Profile,
  form: NewRoom
): Promise<Room> {
  requireUnmuted(creator);
  await spendAllowance(platform, NEW_ROOMS, creator.id);

  const now = platform.clock.now();
  const room = await insertRoom(platform.db, {
    ...form,
    type: 'group',
    mode: 'voice',
    maxParticipants: GROUP_SEATS,
    creatorId: creator.id,
    hostId: creator.id,
    hostHeldUntil: addMilliseconds(now, SEAT_HOLD_MS),
    closesAt: addMilliseconds(now, EMPTY_ROOM_MS),
    createdAt: now,
  });
  return toRoom(room);
}

interface Pairing extends Pick<Room, 'lang' | 'mode'> {
  learnerIds: [string, string];
}

/** Opens a room that only these two can enter, holds a seat for each, and gives its id. */
export async function openPairRoom(
  tx: Platform,
  { lang, mode, learnerIds }: Pairing
): Promise<string> {
  const now = tx.clock.now();
  const room = await insertRoom(tx.db, {
    type: 'one_on_one',
    lang,
    mode,
    maxParticipants: learnerIds.length,
    createdAt: now,
  });

  let seating: Seating = { room, stays: [], blocks: [] };
  for (const userId of learnerIds) {
    seating = reserveSeat(seating, { id: randomUUID(), userId, hadCompany: false }, now);
  }
  await saveStays(tx.db, seating.stays);

  // Each sees the other's name and picture from here on, and so may already need to report them.
  const gathering = { roomId: room.id, passingIds: learnerIds, everyoneIds: learnerIds };
  await recordMeetings(tx.db, gathering, now);
  return room.id;
}

export const forgetOldRooms: Sweep = {
  name: 'forget old rooms',
  everyMs: HOUR_MS,
  run: ({ db, clock }) =>
    deleteRoomsClosedBy(db, subMilliseconds(clock.now(), CLOSED_ROOM_KEPT_MS)),
};
