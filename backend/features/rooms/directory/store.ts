import { and, eq, inArray, lte, ne, not, notExists, or, sql } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { newestFirst } from '@/backend/db/paging';
import { onlyRow } from '@/backend/db/rows';
import type { Page } from '@/schemas/paging';
import type { ListedRoom, RoomListQuery } from '@/schemas/rooms';

import { personColumns } from '../../accounts';
import { profiles } from '../../accounts/tables';
import { blockedEitherWay } from '../../safety';
import { toRoom } from '../roster';
import { isSeated } from '../seats/store';
import { roomMembers, rooms, type RoomRow } from '../tables';

const PAGE_SIZE = 20;

const isListed = sql`${rooms.type} = 'group' and ${rooms.state} <> 'closed'`;

export function insertRoom(db: Database, room: typeof rooms.$inferInsert): Promise<RoomRow> {
  return db.insert(rooms).values(room).returning().then(onlyRow);
}

function isOpenTo(db: Database, viewerId: string) {
  const isInTheWay = or(
    and(isSeated, blockedEitherWay(viewerId, roomMembers.userId)),
    and(eq(roomMembers.userId, viewerId), eq(roomMembers.leftReason, 'removed'))
  );
  const obstacles = db
    .select({ id: roomMembers.id })
    .from(roomMembers)
    .where(and(eq(roomMembers.roomId, rooms.id), isInTheWay));
  return and(not(blockedEitherWay(viewerId, rooms.hostId)), notExists(obstacles));
}

function peopleIn(db: Database, roomIds: string[]) {
  return db
    .select({ roomId: roomMembers.roomId, person: personColumns })
    .from(roomMembers)
    .innerJoin(profiles, eq(profiles.id, roomMembers.userId))
    .where(and(inArray(roomMembers.roomId, roomIds), isSeated))
    .orderBy(roomMembers.joinedRevision);
}

export async function listRooms(
  db: Database,
  viewerId: string,
  { lang, cursor }: RoomListQuery
): Promise<Page<ListedRoom>> {
  const page = newestFirst({ time: rooms.createdAt, id: rooms.id, cursor, size: PAGE_SIZE });
  const rows = await db
    .select({ room: rooms, host: personColumns })
    .from(rooms)
    .innerJoin(profiles, and(eq(profiles.id, rooms.hostId), eq(profiles.status, 'active')))
    .where(and(isListed, eq(rooms.lang, lang), isOpenTo(db, viewerId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const { items, nextCursor } = page.toPage(rows, ({ room }) => [room.createdAt, room.id]);
  const members = await peopleIn(
    db,
    items.map(({ room }) => room.id)
  );
  const listed = items.map(({ room, host }) => ({
    ...toRoom(room),
    host,
    people: members.filter(({ roomId }) => roomId === room.id).map(({ person }) => person),
  }));
  return { items: listed, nextCursor };
}

/** Only a group room has a host. Asking for `isListed` would invite a scan of the whole list. */
export function listedRoomsHostedBy(db: Database, hostId: string): Promise<{ roomId: string }[]> {
  return db
    .select({ roomId: rooms.id })
    .from(rooms)
    .where(and(eq(rooms.hostId, hostId), ne(rooms.state, 'closed')));
}

export function countLiveRooms(db: Database): Promise<number> {
  return db.$count(rooms, eq(rooms.state, 'live'));
}

export function roomsVisitedBy(db: Database, userId: string) {
  const { roomId, joinedAt, leftAt } = roomMembers;
  return db
    .select({ roomId, type: rooms.type, lang: rooms.lang, topic: rooms.topic, joinedAt, leftAt })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomId))
    .where(eq(roomMembers.userId, userId))
    .orderBy(joinedAt);
}

export async function deleteTracesOf(db: Database, userId: string): Promise<void> {
  await db.update(rooms).set({ topic: null, creatorId: null }).where(eq(rooms.creatorId, userId));
  await db.delete(roomMembers).where(eq(roomMembers.userId, userId));
}

/** Their stays and their chat go too. */
export async function deleteRoomsClosedBy(db: Database, time: Date): Promise<void> {
  await db.delete(rooms).where(and(eq(rooms.state, 'closed'), lte(rooms.closesAt, time)));
}
