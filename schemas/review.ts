import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import type { Memory } from '@/domain/reviewSchedule';

import type { Person } from './accounts';
import { idSchema, langSchema, typedLine, typedText } from './common';
import type { Correction, CorrectionCategory } from './corrections';
import type { InputMode } from './tutor';

/** How many cards a device holds at a time. */
export const CARDS_HELD = 50;
export const RESULTS_PER_CALL = 100;
export const FIX_MAX = 1000;
export const NOTE_MAX = 200;

export type MistakeSource = InputMode | 'partner';

/** A card shows the latest time that its mistake was made. */
export interface ReviewCard extends Correction {
  id: string;
  /** Of Wren's correction, or of the partner's fix. */
  correctionId: string;
  source: MistakeSource;
  lang: LangCode;
  reasonLang: LangCode | null;
  dueAt: string;
  /** How many times it has been answered. */
  round: number;
  memory: Memory | null;
}

export interface DueCards {
  /** The longest overdue first. */
  items: ReviewCard[];
  /** The next to fall due, so that a device that stays offline has them too. */
  upcoming: ReviewCard[];
  /** Partners' fixes that the learner has neither added nor turned down. */
  offeredFixes: PartnerFix[];
}

const answerSchema = z.object({
  kind: z.literal('answer'),
  cardId: idSchema,
  /** A card takes one answer for each round, however often and from wherever it is sent. */
  round: z.int32().nonnegative(),
  isRight: z.boolean(),
  answeredAt: z.iso.datetime(),
});
export type ReviewAnswer = z.infer<typeof answerSchema>;

export const resultSchema = z.discriminatedUnion('kind', [
  answerSchema,
  z.object({ kind: z.literal('dismissal'), correctionId: idSchema }),
]);
export type ReviewResult = z.infer<typeof resultSchema>;

export const resultsSchema = z.object({ results: z.array(resultSchema).max(RESULTS_PER_CALL) });

export interface MistakeWeek {
  /** The local date of its Monday. */
  startsOn: string;
  words: number;
  mistakes: number;
}

export interface MistakeFigures {
  /** Oldest first, ending with this week. */
  weeks: MistakeWeek[];
  /** Over the same weeks, the commonest first. */
  categories: { category: CorrectionCategory; mistakes: number }[];
  cards: number;
  mastered: number;
}

/** A room, or the direct chat with a friend. */
export const chatSchema = z.union([z.object({ roomId: idSchema }), z.object({ userId: idSchema })]);
export type Chat = z.infer<typeof chatSchema>;

export const fixFormSchema = z.object({
  corrected: typedText({ min: 1, max: FIX_MAX, reason: 'review:refusals.fixLength' }),
  note: typedLine({ min: 0, max: NOTE_MAX, reason: 'review:refusals.noteLength' }).default(''),
});

export const suggestionSchema = fixFormSchema.extend({ chat: chatSchema, seq: z.int().positive() });
export type Suggestion = z.infer<typeof suggestionSchema>;

export const fixChoiceSchema = z.object({
  id: idSchema,
  /** For a fix from a direct chat. Left out, it is the learner's active language. */
  lang: langSchema.optional(),
});
export type FixChoice = z.infer<typeof fixChoiceSchema>;

export const FIX_STATES = ['offered', 'added', 'dismissed'] as const;

export interface PartnerFix {
  id: string;
  /** Of the message that it corrects. */
  seq: number;
  author: Person;
  /** A direct chat has no language of its own. */
  lang: LangCode | null;
  original: string;
  corrected: string;
  note: string;
  /** Its author is only ever told `sent`. */
  state: (typeof FIX_STATES)[number] | 'sent';
}

export type ReviewServerEvent =
  { type: 'review.changed' } | { type: 'review.fixOffered'; authorName: string };
