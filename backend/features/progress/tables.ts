import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { instant } from '@/backend/db/columns';
import type { BadgeCode, TallyName } from '@/schemas/progress';

import { learnerRef } from '../accounts/tables';

export const practiceDays = pgTable(
  'practice_days',
  {
    userId: learnerRef().notNull(),
    date: date().notNull(),
    /** Where the learner was when they first practised on this date. */
    timezone: text().notNull(),
    aiSeconds: integer().notNull().default(0),
    peerSeconds: integer().notNull().default(0),
    aiMessages: integer().notNull().default(0),
    /** The streak as of this day, so that reading it takes one row. 0 until the day counts. */
    streak: integer().notNull().default(0),
    /** When the day after ends, in the westernmost zone that they practised in on this date. */
    nextDayEndsAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index()
      .on(table.userId, table.date)
      .where(sql`${table.streak} > 0`),
    check(
      'practice_not_negative',
      sql`least(${table.aiSeconds}, ${table.peerSeconds}, ${table.aiMessages}) >= 0`
    ),
  ]
);

export const tallies = pgTable(
  'tallies',
  {
    userId: learnerRef().notNull(),
    name: text().$type<TallyName>().notNull(),
    total: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.name] })]
);

export const userBadges = pgTable(
  'user_badges',
  {
    userId: learnerRef().notNull(),
    code: text().$type<BadgeCode>().notNull(),
    earnedAt: instant().notNull(),
    isCelebrated: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.userId, table.code] })]
);

export type PracticeDay = typeof practiceDays.$inferSelect;
