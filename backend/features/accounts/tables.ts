import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytes, instant, langCode } from '@/backend/db/columns';
import type { LangCode } from '@/domain/languages';
import type { Course } from '@/schemas/accounts';

export const accountStatus = pgEnum('account_status', ['active', 'suspended', 'deleted']);

/** In byte order, so that an index can serve a search for the start of a text. */
export function searchable(column: SQLWrapper): SQL {
  return sql`(lower(${column}) collate "C")`;
}

/** A deleted account leaves a blank row, which other people's chats still point to. */
export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Verified, by a code or by Google: the subject that signs in. */
    email: text().unique(),
    displayName: text().notNull().default(''),
    avatarUrl: text(),
    spokenLangs: jsonb().$type<LangCode[]>().notNull().default([]),
    learning: jsonb().$type<Course[]>().notNull().default([]),
    activeLang: langCode().notNull().default('en'),
    interfaceLang: langCode().notNull().default('en'),
    interests: jsonb().$type<string[]>().notNull().default([]),
    timezone: text().notNull().default('UTC'),
    notificationsOn: boolean().notNull().default(false),
    isOnboarded: boolean().notNull().default(false),
    status: accountStatus().notNull().default('active'),
    suspensionReason: text(),
    isMuted: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    check('email_until_deleted', sql`(${table.email} is null) = (${table.status} = 'deleted')`),
    index('profiles_by_name').on(searchable(table.displayName)),
  ]
);

/** A column that names a learner. */
export function learnerRef() {
  return uuid().references(() => profiles.id);
}

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    emailHash: text().notNull(),
    codeHash: text().notNull(),
    startAttemptHash: text().notNull(),
    /** Set once the code is used. Only that same attempt may present it again. */
    verifyAttemptHash: text(),
    wrongTries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.emailHash), index().on(table.expiresAt)]
);

/** One for each signed-in device. */
export const logins = pgTable(
  'logins',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: learnerRef().notNull(),
    tokenHash: text().notNull().unique(),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)]
);

export const avatars = pgTable('avatars', {
  id: uuid().primaryKey(),
  userId: learnerRef().notNull().unique(),
  image: bytes().notNull(),
});
