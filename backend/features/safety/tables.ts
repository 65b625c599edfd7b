import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '@/backend/db/columns';
import { REPORT_REASONS, type ReportReason } from '@/schemas/safety';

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
    /** Rises with each report, so that a decision can cover just those that had come in. */
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    reporterId: learnerRef().notNull(),
    targetId: learnerRef().notNull(),
    /** No foreign key: a report outlives its room. */
    roomId: uuid(),
    reason: reportReason().notNull(),
    note: text(),
    /** A copy, oldest first, so that nothing done to the messages afterwards can change it. */
    evidence: jsonb().$type<EvidenceLine[]>().notNull(),
    createdAt: instant().notNull(),
    /** Null while the report is open. */
    reviewedAt: instant(),
    /** No longer, once a moderator has lifted the mute that it helped to cause. */
    countsTowardMute: boolean().notNull().default(true),
  },
  (table) => [index().on(table.reporterId, table.targetId), index().on(table.targetId, table.seq)]
);

/** The moderators' queue: one row that sums up the open reports against each person. */
export const openCases = pgTable(
  'open_cases',
  {
    targetId: learnerRef().primaryKey(),
    /** The lower, the more urgent. */
    rank: smallint().notNull(),
    firstReportSeq: bigint({ mode: 'number' }).notNull(),
    lastReportSeq: bigint({ mode: 'number' }).notNull(),
    reportCount: integer().notNull(),
    reporterCount: integer().notNull(),
    reasons: jsonb().$type<ReportReason[]>().notNull(),
    openedAt: instant().notNull(),
  },
  (table) => [index().on(table.rank, table.firstReportSeq)]
);

/** Reporters who have yet to hear that a report of theirs was reviewed. */
export const reviewNotices = pgTable('review_notices', {
  reporterId: learnerRef().primaryKey(),
});

/** An account that was deleted lately, and what was held against it. */
export const departures = pgTable(
  'departures',
  {
    userId: learnerRef().primaryKey(),
    emailHash: text().unique(),
    isMuted: boolean().notNull(),
    suspensionReason: text(),
    forgetAt: instant().notNull(),
  },
  (table) => [
    index().on(table.forgetAt),
    check(
      'hash_only_while_held',
      sql`(${table.emailHash} is not null) = (${table.isMuted} or ${table.suspensionReason} is not null)`
    ),
  ]
);

export const actionKind = pgEnum('moderation_action_kind', [
  'autoMute',
  'carryOver',
  'dismiss',
  'unmute',
  'suspend',
  'reinstate',
  'resetName',
  'resetAvatar',
  'grantPack',
  'delete',
  'closeRoom',
]);

/** Triggers refuse every edit, except the removal of a note about a deleted account. */
export const moderationRecord = pgTable(
  'moderation_record',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    kind: actionKind().notNull(),
    subjectId: learnerRef().notNull(),
    /** Null for what the server did by itself. */
    moderatorEmail: text(),
    /** The moderator's own words. A learner's are never copied here. */
    note: text(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.subjectId, table.seq)]
);

export type OpenCase = typeof openCases.$inferSelect;
