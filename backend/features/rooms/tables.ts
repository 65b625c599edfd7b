import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { cefrLevel, instant, langCode } from '@/backend/db/columns';
import { LEAVING_REASONS, ROOM_MODES } from '@/schemas/rooms';

import { learnerRef } from '../accounts/tables';

export const GROUP_SEATS = 8;

export const roomType = pgEnum('room_type', ['one_on_one', 'group']);
export const roomMode = pgEnum('room_mode', ROOM_MODES);
export const roomState = pgEnum('room_state', ['open', 'live', 'closed']);
export const leavingReason = pgEnum('leaving_reason', LEAVING_REASONS);

export const rooms = pgTable(
  'rooms',
  {
    id: uuid().primaryKey().defaultRandom(),
    type: roomType().notNull(),
    mode: roomMode().notNull(),
    lang: langCode().notNull(),
    topic: text(),
    level: cefrLevel(),
    creatorId: learnerRef(),
    hostId: learnerRef(),
    maxParticipants: smallint().notNull(),
    state: roomState().notNull().default('open'),
    /** Counts the changes to the room and its seats, which puts news from any server in order. */
    revision: integer().notNull().default(0),
    /** Until then, the creator is host without having come in. */
    hostHeldUntil: instant(),
    /** When the room will close if it stays empty, or when it did close. */
    closesAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('rooms_listed')
      .on(table.lang, table.createdAt, table.id)
      .where(sql`${table.type} = 'group' and ${table.state} <> 'closed'`),
    index().on(table.state, table.closesAt),
    index().on(table.hostHeldUntil),
    index().on(table.hostId),
    index().on(table.creatorId),
  ]
);

function roomRef() {
  return uuid().references(() => rooms.id, { onDelete: 'cascade' });
}

/** The column's value, or null once the member has left. */
export function whileSeated(column: SQLWrapper): SQL {
  return sql`(case when left_at is null then ${column} end)`;
}

/** One stay in a room. Someone who leaves and comes back has two. */
export const roomMembers = pgTable(
  'room_members',
  {
    id: uuid().primaryKey(),
    roomId: roomRef().notNull(),
    userId: learnerRef().notNull(),
    seat: smallint().notNull(),
    muted: boolean().notNull(),
    joinedAt: instant().notNull(),
    joinedRevision: integer().notNull(),
    /** When a device last took the seat. Null while a matched learner is only expected. */
    takenRevision: integer(),
    clientId: text(),
    connectionId: uuid(),
    /** When a server last vouched for the connection. */
    seenAt: instant().notNull(),
    heldUntil: instant(),
    /** The start of the peer time that has not been recorded yet. */
    inCompanySince: instant(),
    /** Peer time has been recorded in this room, which has thereby counted toward the badges. */
    hadCompany: boolean().notNull(),
    leftAt: instant(),
    leftReason: leavingReason(),
  },
  // None is partial on being seated. After a quiet hour the planner takes such an index to be
  // empty, and reads all of it to find one seat, just when a crowd has gathered.
  (table) => [
    uniqueIndex('one_member_a_seat').on(table.roomId, whileSeated(table.seat)),
    uniqueIndex('one_seat_a_member').on(whileSeated(table.userId), table.roomId),
    check('seat_exists', sql`${table.seat} between 0 and ${sql.raw(`${GROUP_SEATS - 1}`)}`),
    index('seats_by_connection').on(table.connectionId),
    index('seats_by_deadline').on(whileSeated(table.heldUntil), whileSeated(table.seenAt)),
    index().on(table.roomId, table.leftAt),
    index().on(table.userId, table.roomId),
  ]
);

export const roomMessages = pgTable(
  'room_messages',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    roomId: roomRef().notNull(),
    /** The room's revision when it was sent, which tells who had come in by then. */
    revision: integer().notNull(),
    senderId: learnerRef().notNull(),
    clientId: text().notNull(),
    text: text().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.senderId, table.roomId, table.clientId),
    index().on(table.roomId, table.revision, table.seq),
  ]
);

export type RoomRow = typeof rooms.$inferSelect;
export type Stay = typeof roomMembers.$inferSelect;
