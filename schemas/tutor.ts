import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import type { Level } from '@/domain/levels';

import { clientIdSchema, idSchema, langSchema, typedLine, typedText } from './common';
import type { Correction } from './corrections';

export const SESSION_KINDS = ['chat', 'voice', 'lesson'] as const;
export type SessionKind = (typeof SESSION_KINDS)[number];

export const INPUT_MODES = ['typed', 'spoken'] as const;
export type InputMode = (typeof INPUT_MODES)[number];

export const LEARNER_TEXT_MAX = 1000;

export const learnerTextSchema = typedText({
  min: 1,
  max: LEARNER_TEXT_MAX,
  reason: 'tutor:refusals.textLength',
});

export const SITUATION_MAX = 200;

export const situationSchema = typedLine({
  min: 1,
  max: SITUATION_MAX,
  reason: 'tutor:refusals.situationLength',
});

export const sessionKindSchema = z.enum(SESSION_KINDS);

export const startSessionSchema = z.object({
  // A lesson's session is started by its module.
  kind: sessionKindSchema.exclude(['lesson']),
  lang: langSchema,
  /** Null turns bilingual mode off. Left out, the learner's level decides. */
  explainLang: langSchema.nullish(),
  situation: situationSchema.optional(),
  /** Gives back the session of this kind, language and situation that is still open, if any. */
  resume: z.boolean().optional(),
});

export const inSessionSchema = z.object({ sessionId: idSchema });

export const sendSchema = inSessionSchema.extend({
  clientId: clientIdSchema,
  text: learnerTextSchema,
});

export const explainInSchema = inSessionSchema.extend({ explainLang: langSchema.nullable() });

export interface AiSession {
  id: string;
  kind: SessionKind;
  lang: LangCode;
  level: Level;
  /** Null when bilingual mode is off. */
  explainLang: LangCode | null;
  situation: string | null;
  lessonModuleId: string | null;
  startedAt: string;
  endedAt: string | null;
  voiceSeconds: number;
  /** Counts the learner's messages, typed or spoken. */
  messageCount: number;
}

export interface SavedCorrection extends Correction {
  id: string;
  /** The learner has said that they were right, or did not say that. */
  dismissed: boolean;
}

interface Line {
  id: string;
  text: string;
  createdAt: string;
}

export interface TutorLine extends Line {
  role: 'tutor';
}

/** What Wren made of a learner's words. */
interface Feedback {
  corrections: SavedCorrection[];
  /** False when Wren did not judge the words, so that no cards does not mean no mistakes. */
  checked: boolean;
  /** The words in the session's language, when the learner used another. */
  howToSay: string | null;
}

export interface LearnerLine extends Line, Feedback {
  role: 'user';
  clientId: string;
  inputMode: InputMode;
  reasonLang: LangCode;
  /** In a lesson, the prompt that this line answers. */
  task: string | null;
}

export type TranscriptLine = TutorLine | LearnerLine;

export interface Transcript extends AiSession {
  /** Oldest first. */
  messages: TranscriptLine[];
}

export interface Turn extends Feedback {
  reply: string;
  /** What the turn adds to the transcript. */
  messages: [LearnerLine, TutorLine];
}

export interface Hint {
  text: string;
  meaning: string;
}

/** The next piece of the reply to the message that was sent as `clientId`. */
export interface TutorServerEvent {
  type: 'tutor.delta';
  clientId: string;
  text: string;
  /** The length of all the pieces before it, which tells a device whether it has missed one. */
  offset: number;
}
