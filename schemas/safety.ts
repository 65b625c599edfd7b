import * as z from 'zod';

import type { Person } from './accounts';
import { idSchema, typedText } from './common';

export const REPORT_NOTE_MAX = 500;

export const REPORT_REASONS = [
  'harassment',
  'sexual',
  'hate',
  'threat',
  'spam',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const aboutPersonSchema = z.object({ userId: idSchema });

export const reportSchema = z.object({
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS, 'safety:refusals.reasonNeeded'),
  note: typedText({
    min: 0,
    max: REPORT_NOTE_MAX,
    reason: 'safety:refusals.noteLength',
  }).optional(),
  roomId: idSchema.optional(),
  alsoBlock: z.boolean().default(false),
});
export type ReportForm = z.infer<typeof reportSchema>;

export interface RecentPerson {
  person: Person;
  roomId: string;
  metAt: string;
  /** By the learner who asks. A block the other way is never told. */
  isBlocked: boolean;
}

export const SUSPENSION_REASON_MAX = 500;

export const suspensionSchema = z.object({
  reason: typedText({
    min: 1,
    max: SUSPENSION_REASON_MAX,
    reason: 'safety:refusals.suspensionReason',
  }),
});

export type SafetyServerEvent = { type: 'report.reviewed' };
