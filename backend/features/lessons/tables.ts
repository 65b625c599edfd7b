import { sql } from 'drizzle-orm';
import {
  check,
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
import { aiMessages, aiSessions } from '@/backend/features/tutor/tables';
import { MODULE_STATES, STARTERS, VERDICTS } from '@/schemas/lessons';
import type { LineHelp } from '@/schemas/lineHelp';

export const moduleState = pgEnum('module_state', MODULE_STATES);
export const lessonStarter = pgEnum('lesson_starter', STARTERS);
export const lessonVerdict = pgEnum('lesson_verdict', VERDICTS);

export const lessonModules = pgTable(
  'lesson_modules',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: learnerRef().notNull(),
    lang: langCode().notNull(),
    level: cefrLevel().notNull(),
    explainLang: langCode(),
    situation: text().notNull(),
    starter: lessonStarter(),
    state: moduleState().notNull().default('in_progress'),
    stepCount: integer().notNull(),
    currentStep: integer().notNull().default(0),
    /** The steps that were passed or revealed. Only their targets leave the server. */
    settledSteps: integer().notNull().default(0),
    /** The latest of the sessions in which it was played. */
    sessionId: uuid().references(() => aiSessions.id, { onDelete: 'set null' }),
    /** Those of that session's seconds that have paid for an answer already. */
    answeredSeconds: integer().notNull().default(0),
    lastPlayedAt: instant().notNull(),
    firstCompletedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.lang),
    index().on(table.sessionId),
    check(
      'lesson_modules_in_step',
      sql`${table.settledSteps} between ${table.currentStep} and least(${table.currentStep} + 1, ${table.stepCount})`
    ),
  ]
);

export const lessonSteps = pgTable(
  'lesson_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    moduleId: uuid()
      .notNull()
      .references(() => lessonModules.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    prompt: text().notNull(),
    promptId: uuid().notNull().defaultRandom(),
    promptHelp: jsonb().$type<LineHelp>(),
    target: text().notNull(),
    kana: text(),
    help: jsonb().$type<LineHelp>(),
  },
  (table) => [
    uniqueIndex('lesson_steps_in_order').on(table.moduleId, table.position),
    uniqueIndex().on(table.promptId),
  ]
);

/** What was said stays in its session, so that deleting the session deletes it here too. */
export const lessonAttempts = pgTable(
  'lesson_attempts',
  {
    messageId: uuid()
      .primaryKey()
      .references(() => aiMessages.id, { onDelete: 'cascade' }),
    moduleId: uuid()
      .notNull()
      .references(() => lessonModules.id, { onDelete: 'cascade' }),
    sequence: integer().generatedAlwaysAsIdentity(),
    step: integer().notNull(),
    verdict: lessonVerdict().notNull(),
  },
  (table) => [index().on(table.moduleId, table.sequence)]
);
