import { lineUpKana, spellOut, toPlainText } from '@/backend/features/tutor';
import { normalizeAnswer } from '@/domain/answers';
import type { LangCode } from '@/domain/languages';
import { countCharacters } from '@/domain/text';

export const MIN_STEPS = 4;
export const MAX_STEPS = 8;
const MAX_LINE_CHARACTERS = 300;

const LATIN = /\p{Script=Latin}/u;
const SCRIPTS: Record<LangCode, RegExp> = {
  en: LATIN,
  es: LATIN,
  hi: /\p{Script=Devanagari}/u,
  de: LATIN,
  zh: /\p{Script=Han}/u,
  fr: LATIN,
  ja: /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u,
};

export interface WrittenStep {
  prompt: string;
  target: string;
  /** A Japanese target without its kanji. */
  kana?: string;
}

export interface ModuleLanguages {
  lang: LangCode;
  promptLang: LangCode;
}

/** The steps as plain text, or null unless they make a module that can be played. */
export function checkSteps(given: WrittenStep[], langs: ModuleLanguages): WrittenStep[] | null {
  if (given.length < MIN_STEPS || given.length > MAX_STEPS) return null;

  const steps = given.map(tidyStep);
  const targets = new Set(steps.map(({ target }) => normalizeAnswer(target)));
  const isSound = targets.size >= MIN_STEPS && steps.every((step) => isPlayable(step, langs));
  return isSound ? steps : null;
}

function tidyStep(step: WrittenStep): WrittenStep {
  const target = toPlainText(step.target);
  const reading = lineUpKana(target, step.kana ?? '');
  return {
    prompt: toPlainText(step.prompt),
    target,
    kana: reading ? spellOut(reading) : undefined,
  };
}

function isPlayable({ prompt, target }: WrittenStep, { lang, promptLang }: ModuleLanguages) {
  const givesItselfAway = normalizeAnswer(prompt).includes(normalizeAnswer(target));
  return isLineIn(promptLang, prompt) && isLineIn(lang, target) && !givesItselfAway;
}

function isLineIn(lang: LangCode, text: string): boolean {
  return SCRIPTS[lang].test(text) && countCharacters(text) <= MAX_LINE_CHARACTERS;
}
