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
    /** When a server last vouched for the connection. */
    seenAt: instant().notNull(),
    /** When to look again, among those met lately too. Null once that is done. */
    secondLookAt: instant(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => {
    const isWaiting = sql`${table.state} = 'waiting'`;
    return [
      uniqueIndex('one_search_a_learner').on(table.userId).where(isWaiting),
      index().on(table.connectionId).where(isWaiting),
      index().on(table.lang, table.seenAt).where(isWaiting),
      index().on(table.secondLookAt).where(isWaiting),
      index().on(table.expiresAt).where(isWaiting),
      index().on(table.userId, table.clientId),
      index().on(table.createdAt),
    ];
  }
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
