import {
  isRomanisationOf,
  lineUpKana,
  spellOut,
  type Session,
  type TutorTurn,
} from '@/backend/features/tutor';
import { isSameAnswer } from '@/domain/answers';
import type { LangCode } from '@/domain/languages';
import type { Answer, Verdict } from '@/schemas/lessons';
import type { Reading } from '@/schemas/lineHelp';
import { SECONDS_PER_TURN } from '@/schemas/voice';

import type { Module, Step } from '../modules/store';

export const PRAISE: Record<LangCode, string> = {
  en: 'Well said!',
  es: '¡Muy bien dicho!',
  hi: 'बहुत बढ़िया!',
  de: 'Sehr gut gesagt!',
  zh: '说得很好！',
  fr: 'Très bien dit !',
  ja: 'よくできました！',
};

export type Place = Pick<Module, 'state' | 'stepCount' | 'currentStep' | 'settledSteps'>;

function placeAt(stepCount: number, currentStep: number, settledSteps: number): Place {
  const state = currentStep === stepCount ? 'completed' : 'in_progress';
  return { state, stepCount, currentStep, settledSteps };
}

export function isAt({ state, currentStep }: Place, step: number): boolean {
  return state === 'in_progress' && currentStep === step;
}

// Each move gives null where it changes nothing, as when it is repeated.

export function settle(place: Place, step: number): Place | null {
  return isAt(place, step) ? placeAt(place.stepCount, step, step + 1) : null;
}

export function advance(place: Place, step: number): Place | null {
  const canLeave = isAt(place, step) && place.settledSteps > step;
  return canLeave ? placeAt(place.stepCount, step + 1, step + 1) : null;
}

export function restart({ state, stepCount }: Place): Place | null {
  return state === 'completed' ? placeAt(stepCount, 0, 0) : null;
}

function isTarget(text: string, { target, kana, help }: Step, lang: LangCode): boolean {
  const isSpelledOut = (reading: Reading) =>
    isSameAnswer(text, spellOut(reading)) || (lang === 'ja' && isRomanisationOf(text, reading));
  const readings = [help?.reading, kana === null ? null : lineUpKana(target, kana)];
  return isSameAnswer(text, target) || readings.some((reading) => reading && isSpelledOut(reading));
}

/** Wren's answer to the target itself, in its own script or as it is read. */
export function readyAnswerTo(text: string, step: Step, lang: LangCode): TutorTurn | undefined {
  if (!isTarget(text, step, lang)) return undefined;
  return { reply: PRAISE[lang], corrections: [], checked: true, howToSay: null, doesTask: true };
}

export function verdictOn({ doesTask, howToSay, corrections }: TutorTurn): Verdict {
  const isInAnotherLanguage = howToSay !== null;
  if (!doesTask || isInAnotherLanguage) return 'missed';
  return corrections.length === 0 ? 'right' : 'almost';
}

/** An answer counts as spoken only if the meter has run for it since the last one. */
export function wasMetered({ inputMode }: Answer, module: Module, session: Session): boolean {
  return (
    inputMode === 'spoken' && session.voiceSeconds - module.answeredSeconds >= SECONDS_PER_TURN
  );
}
