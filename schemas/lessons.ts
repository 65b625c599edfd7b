import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import type { Level } from '@/domain/levels';

import { clientIdSchema, idSchema, langSchema } from './common';
import {
  INPUT_MODES,
  learnerTextSchema,
  situationSchema,
  type LearnerLine,
  type TutorLine,
} from './tutor';

export const STARTERS = [
  'food',
  'directions',
  'smallTalk',
  'shopping',
  'hotel',
  'doctor',
  'interview',
  'plans',
] as const;
export type Starter = (typeof STARTERS)[number];

export const MODULE_STATES = ['in_progress', 'completed'] as const;

/** An answer that is `almost` right does the job, with mistakes. Only a `missed` one fails. */
export const VERDICTS = ['right', 'almost', 'missed'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const moduleListSchema = z.object({ lang: langSchema });

export const newModuleSchema = z.object({
  lang: langSchema,
  situation: situationSchema,
  /** With a starter, `situation` is only its title in the learner's language. */
  starter: z.enum(STARTERS).optional(),
  /** As for a chat: null turns bilingual mode off, and left out, the learner's level decides. */
  explainLang: langSchema.nullish(),
});
export type NewModule = z.infer<typeof newModuleSchema>;

export const inModuleSchema = z.object({ id: idSchema });

/** A call names the step that the learner saw, so that a repeat cannot act on the next one. */
export const atStepSchema = inModuleSchema.extend({ step: z.int().nonnegative() });
export type AtStep = z.infer<typeof atStepSchema>;

export const answerSchema = atStepSchema.extend({
  clientId: clientIdSchema,
  text: learnerTextSchema,
  inputMode: z.enum(INPUT_MODES).default('typed'),
});
export type Answer = z.infer<typeof answerSchema>;

export interface ModuleSummary {
  id: string;
  lang: LangCode;
  level: Level;
  situation: string;
  starter: Starter | null;
  state: (typeof MODULE_STATES)[number];
  /** Counts from 0, and equals `stepCount` once the module is completed. */
  currentStep: number;
  stepCount: number;
}

export interface Attempt {
  verdict: Verdict;
  learnerLine: LearnerLine;
  tutorLine: TutorLine;
}

export interface LessonStep {
  /** Also the line id of its target. */
  id: string;
  prompt: string;
  /** The line id of its prompt. */
  promptId: string;
  /** Left out until the step is passed or revealed. */
  target?: string;
  /** Oldest first. They go when their session is deleted, or the module is practised again. */
  attempts: Attempt[];
}

export interface LessonModule extends ModuleSummary {
  promptLang: LangCode;
  steps: LessonStep[];
}
