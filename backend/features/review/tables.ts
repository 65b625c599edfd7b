import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, langCode } from '@/backend/db/columns';
import type { Memory } from '@/domain/reviewSchedule';
import { FIX_STATES } from '@/schemas/review';

import { learnerRef } from '../accounts/tables';
import { aiMessages, corrections } from '../tutor/tables';

export const fixState = pgEnum('fix_state', FIX_STATES);

export const partnerFixes = pgTable(
  'partner_fixes',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A room or a friendship. No foreign key: a fix that is in Review outlives its room. */
    chatId: uuid().notNull(),
    seq: bigint({ mode: 'number' }).notNull(),
    authorId: learnerRef().notNull(),
    receiverId: learnerRef().notNull(),
    lang: langCode(),
    original: text().notNull(),
    corrected: text().notNull(),
    note: text().notNull(),
    state: fixState().notNull().default('offered'),
    createdAt: instant().notNull(),
    /** Set in a room, whose chat is not kept for good. */
    expiresAt: instant(),
  },
  (table) => [
    uniqueIndex('one_fix_a_message').on(table.chatId, table.seq, table.authorId),
    index().on(table.authorId, table.receiverId, table.createdAt),
    index().on(table.receiverId, table.state, table.createdAt),
    index('fixes_not_in_review')
      .on(table.expiresAt)
      .where(sql`${table.state} <> 'added'`),
  ]
);

/** Holds no text, so that nothing of a deleted session can stay on it. */
export const reviewCards = pgTable(
  'review_cards',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: learnerRef().notNull(),
    lang: langCode().notNull(),
    /** From the SQL function `mistake_key`: the same for repeats of one mistake. */
    mistakeKey: uuid().notNull(),
    dueAt: instant().notNull(),
    round: integer().notNull().default(0),
    memory: jsonb().$type<Memory>(),
    isMastered: boolean().notNull().default(false),
    /** The times that the mistake was made, in conversation or in Review. */
    slips: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('one_card_a_mistake').on(table.userId, table.lang, table.mistakeKey),
    index('cards_by_due_date').on(table.userId, table.dueAt, table.id),
    index('cards_by_stubbornness')
      .on(table.userId, table.lang, table.slips, table.createdAt)
      .where(sql`not ${table.isMastered}`),
  ]
);

/** Each time that a card's mistake was made. A trigger deletes the card with the last of them. */
export const mistakes = pgTable(
  'mistakes',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    cardId: uuid()
      .notNull()
      .references(() => reviewCards.id, { onDelete: 'cascade' }),
    correctionId: uuid().references(() => corrections.id, { onDelete: 'cascade' }),
    fixId: uuid().references(() => partnerFixes.id, { onDelete: 'cascade' }),
  },
  ({ seq, cardId, correctionId, fixId }) => [
    index().on(cardId, seq),
    uniqueIndex().on(correctionId),
    uniqueIndex().on(fixId),
    check('mistake_has_one_source', sql`num_nonnulls(${correctionId}, ${fixId}) = 1`),
  ]
);

/** The lines that Wren checked, which the rate of mistakes is measured against. */
export const checkedLines = pgTable(
  'checked_lines',
  {
    messageId: uuid()
      .primaryKey()
      .references(() => aiMessages.id, { onDelete: 'cascade' }),
    userId: learnerRef().notNull(),
    /** The Monday of the learner's week at the time. */
    week: date().notNull(),
    words: integer().notNull(),
  },
  (table) => [index().on(table.userId, table.week)]
);

export type CardRow = typeof reviewCards.$inferSelect;
export type FixRow = typeof partnerFixes.$inferSelect;
