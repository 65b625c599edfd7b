import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant, langCode } from '@/backend/db/columns';
import { PRODUCT_IDS } from '@/domain/plans';
import type { SessionKind } from '@/schemas/tutor';

import { learnerRef } from '../accounts/tables';

export const productId = pgEnum('product_id', PRODUCT_IDS);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is erased. The row stays, so that its receipt stays used. */
    userId: learnerRef(),
    product: productId().notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    at: instant().notNull(),
    storeTxnId: text().notNull().unique(),
  },
  (table) => [index().on(table.userId, table.at, table.id)]
);

export const creditGrants = pgTable(
  'credit_grants',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: learnerRef().notNull(),
    product: productId().notNull(),
    voiceSeconds: integer().notNull(),
    messages: integer().notNull(),
    usedSeconds: integer().notNull().default(0),
    /** Includes those that are reserved. */
    usedMessages: integer().notNull().default(0),
    validFrom: instant().notNull(),
    expiresAt: instant().notNull(),
    isExpiryAnnounced: boolean().notNull().default(false),
    purchaseRef: text().notNull().unique(),
  },
  (table) => [
    index().on(table.userId, table.expiresAt),
    index()
      .on(table.expiresAt)
      .where(sql`not ${table.isExpiryAnnounced}`),
    index()
      .on(table.userId, table.validFrom, table.product)
      .where(sql`${table.product} <> 'instant'`),
    check(
      'seconds_within_allowance',
      sql`${table.usedSeconds} between 0 and ${table.voiceSeconds}`
    ),
    check('messages_within_allowance', sql`${table.usedMessages} between 0 and ${table.messages}`),
    check('expires_after_start', sql`${table.expiresAt} > ${table.validFrom}`),
  ]
);

function grantRef() {
  return uuid()
    .notNull()
    .references(() => creditGrants.id, { onDelete: 'cascade' });
}

/** A message that is set aside while the tutor answers. */
export const reservations = pgTable(
  'message_reservations',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: learnerRef().notNull(),
    sessionId: uuid().notNull(),
    clientId: text().notNull(),
    grantId: grantRef(),
    refundAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.sessionId, table.clientId),
    index().on(table.refundAt),
  ]
);

/** One for each session and grant. No key ties it to the session, which it outlives. */
export const usageLines = pgTable(
  'usage_lines',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: learnerRef().notNull(),
    grantId: grantRef(),
    sessionId: uuid().notNull(),
    kind: text().$type<SessionKind>().notNull(),
    lang: langCode().notNull(),
    voiceSeconds: integer().notNull().default(0),
    messages: integer().notNull().default(0),
    at: instant().notNull(),
  },
  (table) => [
    unique().on(table.grantId, table.sessionId),
    index().on(table.userId, table.at, table.id),
    check('usage_not_negative', sql`${table.voiceSeconds} >= 0 and ${table.messages} >= 0`),
  ]
);

export type Grant = typeof creditGrants.$inferSelect;
