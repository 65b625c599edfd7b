import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Platform } from '@/backend/platform';
import type { InputMode, LearnerLine, Turn } from '@/schemas/tutor';

import type { TutorTurn } from '../model';
import type { SavedTurn } from '../transcripts/store';

/** Bounds a transcript, which is always read whole. */
export const MAX_TURNS_PER_SESSION = 1000;
const MAX_SECONDS_PER_TURN = 60;

export interface TurnRequest {
  sessionId: string;
  clientId: string;
  text: string;
  inputMode: InputMode;
  /** With `seconds` the caller meters them, and records them as practice. Never from a client. */
  paidWith: 'message' | 'seconds';
  /** Lets new text under the last turn's `clientId` take that turn's place. */
  mayReplace?: boolean;
  /** For asking ahead, while the learner may yet go on: the turn is saved only after this. */
  confirmed?: Promise<void>;
  /** In a lesson, what the text is meant to do. Wren then also judges whether it does. */
  task?: string;
  /** Wren's answer, where it is known without the model. */
  readyAnswer?: TutorTurn;
  /** Runs in the transaction that saves the turn. */
  onSaved?: (tx: Platform, line: LearnerLine, answer: TutorTurn) => Promise<void>;
  onDelta?: (text: string) => void;
  signal?: AbortSignal;
}

export function claimNameOf(learnerId: string, sessionId: string, clientId: string): string {
  return `turn:${learnerId}:${sessionId}:${clientId}`;
}

export function toTurn({ learnerLine, tutorLine }: SavedTurn): Turn {
  const { corrections, checked, howToSay } = learnerLine;
  return {
    reply: tutorLine.text,
    corrections,
    checked,
    howToSay,
    messages: [learnerLine, tutorLine],
  };
}

/** A server that ignores the schema may give no verdict on the task, which then is not checked. */
export function uncheckedIfUnjudged(answer: TutorTurn, { task }: TurnRequest): TutorTurn {
  const isJudged = answer.doesTask !== undefined || answer.howToSay !== null;
  return task === undefined || isJudged ? answer : { ...answer, checked: false };
}

export function replaces(request: TurnRequest, earlier: SavedTurn, turnCount: number): boolean {
  const isNewText = request.text !== earlier.learnerLine.text;
  return request.mayReplace === true && earlier.number === turnCount && isNewText;
}

/** The time spent on a message, with a cap so that a chat left open earns nothing. */
export function chatSeconds(lastActiveAt: Date, now: Date): number {
  const seconds = differenceInSeconds(now, lastActiveAt, { roundingMethod: 'round' });
  return Math.min(Math.max(seconds, 0), MAX_SECONDS_PER_TURN);
}
