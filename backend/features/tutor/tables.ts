import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { cefrLevel, instant, langCode } from '@/backend/db/columns';
import { learnerRef } from '@/backend/features/accounts/tables';
import { CORRECTION_CATEGORIES } from '@/schemas/corrections';
import type { LineHelp } from '@/schemas/lineHelp';
import { INPUT_MODES, SESSION_KINDS, type Hint } from '@/schemas/tutor';

export const sessionKind = pgEnum('session_kind', SESSION_KINDS);
export const messageRole = pgEnum('message_role', ['user', 'tutor']);
export const inputMode = pgEnum('input_mode', INPUT_MODES);
export const correctionCategory = pgEnum('correction_category', CORRECTION_CATEGORIES);

export const aiSessions = pgTable(
  'ai_sessions',
  {
    id: uuid().primaryKey(),
    userId: learnerRef().notNull(),
    kind: sessionKind().notNull(),
    lang: langCode().notNull(),
    level: cefrLevel().notNull(),
    explainLang: langCode(),
    situation: text(),
    lessonModuleId: uuid(),
    /** Waits here until the first turn stores it as a message, under the session's own id. */
    opener: text(),
    openerHelp: jsonb().$type<LineHelp>(),
    latestHints: jsonb().$type<{ lineId: string; hints: Hint[] }>(),
    startedAt: instant().notNull(),
    lastActiveAt: instant().notNull(),
    endedAt: instant(),
    voiceSeconds: integer().notNull().default(0),
    messageCount: integer().notNull().default(0),
  },
  (table) => [
    // One for each way of filtering History, so that a rare language or kind is found as quickly.
    index('ai_sessions_newest').on(table.userId, table.startedAt, table.id),
    index('ai_sessions_by_lang').on(table.userId, table.lang, table.startedAt, table.id),
    index('ai_sessions_by_kind').on(table.userId, table.kind, table.startedAt, table.id),
    index('ai_sessions_by_both').on(
      table.userId,
      table.lang,
      table.kind,
      table.startedAt,
      table.id
    ),
    // `lastActiveAt` changes every second of a call, and is far cheaper to write if no index has it.
    index('ai_sessions_open')
      .on(table.userId)
      .where(sql`${table.endedAt} is null`),
    index('ai_sessions_unused')
      .on(table.id)
      .where(sql`${table.messageCount} = 0`),
  ]
);

export const aiMessages = pgTable(
  'ai_messages',
  {
    id: uuid().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => aiSessions.id, { onDelete: 'cascade' }),
    /** The opener is turn 0. In each later turn the learner's line comes before Wren's. */
    turn: integer().notNull(),
    role: messageRole().notNull(),
    text: text().notNull(),
    /** Stays empty: a line is spoken afresh when it is replayed. */
    audioUrl: text(),
    help: jsonb().$type<LineHelp>(),
    createdAt: instant().notNull(),
    // The rest is set on the learner's lines only.
    clientId: text(),
    inputMode: inputMode(),
    reasonLang: langCode(),
    checked: boolean(),
    howToSay: text(),
    task: text(),
  },
  (table) => [
    uniqueIndex('ai_messages_in_order').on(table.sessionId, table.turn, table.role),
    uniqueIndex('ai_messages_sent_once')
      .on(table.sessionId, table.clientId)
      .where(sql`${table.clientId} is not null`),
  ]
);

export const corrections = pgTable(
  'corrections',
  {
    id: uuid().primaryKey(),
    /** The learner's message that holds the mistake. */
    messageId: uuid()
      .notNull()
      .references(() => aiMessages.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    original: text().notNull(),
    corrected: text().notNull(),
    reason: text().notNull(),
    category: correctionCategory().notNull(),
    dismissed: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex('corrections_in_order').on(table.messageId, table.position)]
);

/** Says that a server is asking the model for something, so that no other asks for it too. */
export const modelClaims = pgTable('model_claims', {
  key: text().primaryKey(),
  holderId: uuid().notNull(),
  expiresAt: instant().notNull(),
});
