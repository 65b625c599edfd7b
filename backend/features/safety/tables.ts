import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '@/backend/db/columns';
import { REPORT_REASONS } from '@/schemas/safety';

import { learnerRef } from '../accounts/tables';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: learnerRef().notNull(),
    blockedId: learnerRef().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockedId, table.blockerId] }),
    index().on(table.blockerId, table.createdAt, table.blockedId),
    check('blocks_someone_else', sql`${table.blockerId} <> ${table.blockedId}`),
  ]
);

/** The last time that two people shared a room: one row for each of them. */
export const meetings = pgTable(
  'meetings',
  {
    userId: learnerRef().notNull(),
    otherId: learnerRef().notNull(),
    roomId: uuid().notNull(),
    metAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.otherId, table.userId] }),
    index().on(table.userId, table.metAt, table.otherId),
  ]
);

export interface EvidenceLine {
  senderId: string;
  text: string;
  sentAt: string;
}

export const reportReason = pgEnum('report_reason', REPORT_REASONS);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    reporterId: learnerRef().notNull(),
    targetId: learnerRef().notNull(),
    /** No foreign key: a report outlives its room. */
    roomId: uuid(),
    reason: reportReason().notNull(),
    note: text(),
    /** A copy, oldest first, so that nothing done to the messages afterwards can change it. */
    evidence: jsonb().$type<EvidenceLine[]>().notNull(),
    createdAt: instant().notNull(),
    /** Set when the target's account is erased. */
    forgetAt: instant(),
  },
  (table) => [
    index().on(table.reporterId, table.targetId),
    index().on(table.targetId, table.createdAt),
    index()
      .on(table.forgetAt)
      .where(sql`${table.forgetAt} is not null`),
  ]
);
