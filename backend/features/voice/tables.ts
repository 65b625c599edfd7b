import { boolean, index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';

import { instant, langCode } from '@/backend/db/columns';
import { learnerRef } from '@/backend/features/accounts/tables';
import { sessionKind } from '@/backend/features/tutor/tables';

/** Neither `waiting` (for the model) nor `paused` is charged. Only `paused` refuses turns. */
export const meterState = pgEnum('meter_state', ['running', 'waiting', 'paused']);

/** The meters of live calls. The key allows an account only one. */
export const voiceMeters = pgTable(
  'voice_meters',
  {
    learnerId: learnerRef().primaryKey(),
    sessionId: uuid().notNull(),
    kind: sessionKind().notNull(),
    lang: langCode().notNull(),
    /** Only this socket moves the meter, so a dead socket or server stops it by doing nothing. */
    connectionId: uuid().notNull(),
    state: meterState().notNull(),
    meteredMs: integer().notNull(),
    meteredUntil: instant().notNull(),
    turns: integer().notNull(),
    drafts: integer().notNull(),
    isLowOnCredit: boolean().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)]
);
