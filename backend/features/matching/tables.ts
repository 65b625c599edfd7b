import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { cefrLevel, instant, langCode } from '@/backend/db/columns';

import { learnerRef } from '../accounts/tables';
import { roomMode } from '../rooms/tables';

export const matchState = pgEnum('match_state', ['waiting', 'matched', 'cancelled', 'expired']);

export const matchRequests = pgTable(
  'match_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The order of arrival. */
    ticket: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
    userId: learnerRef().notNull(),
    lang: langCode().notNull(),
    mode: roomMode().notNull(),
    level: cefrLevel().notNull(),
    minLevel: cefrLevel().notNull(),
    maxLevel: cefrLevel().notNull(),
    interests: jsonb().$type<string[]>().notNull(),
    sameInterests: boolean().notNull(),
    state: matchState().notNull().default('waiting'),
    roomId: uuid(),
    clientId: text(),
    connectionId: uuid().notNull(),
    createdAt: instant().notNull(),

    // These three are set only while the request waits.
    /** When a server last vouched for the connection. */
    seenAt: instant(),
    /** When to look once more, among those met lately too. */
    secondLookAt: instant(),
    expiresAt: instant(),
  },
  // None is partial on `waiting`. After a quiet hour the planner takes such an index to be empty,
  // and reads all of it to find one request, just when a crowd has gathered.
  (table) => [
    uniqueIndex('one_waiting_request_a_learner').on(
      sql`(case when ${table.state} = 'waiting' then ${table.userId} end)`
    ),
    index().on(table.userId, table.clientId),
    index('match_requests_by_connection').on(table.connectionId),
    index('match_requests_by_language').on(table.lang, table.seenAt),
    index('match_requests_by_second_look').on(table.secondLookAt),
    index('match_requests_by_expiry').on(table.expiresAt),
    index().on(table.createdAt),
  ]
);

/** A waiting request's place in each lane where a partner might look for it. */
export const matchPlaces = pgTable(
  'match_places',
  {
    lane: text().notNull(),
    ticket: bigint({ mode: 'number' })
      .notNull()
      .references(() => matchRequests.ticket, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.lane, table.ticket] }),
    // It has no order, or the planner might walk the whole queue by ticket to find a lane's first.
    index().using('hash', table.ticket),
  ]
);

export type RequestRow = typeof matchRequests.$inferSelect;
