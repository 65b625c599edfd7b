import type { LangCode } from '@/domain/languages';
import type { Level } from '@/domain/levels';

/** Prompts name a language in English, which small models follow better than a code. */
export const ENGLISH_NAMES = {
  en: 'English',
  es: 'Spanish',
  hi: 'Hindi',
  de: 'German',
  zh: 'Chinese',
  fr: 'French',
  ja: 'Japanese',
} as const satisfies Record<LangCode, string>;

export interface PastMistake {
  original: string;
  corrected: string;
}

export interface LearnerContext {
  lang: LangCode;
  level: Level;
  interests: readonly string[];
  knownLangs: readonly LangCode[];
  /** Null when bilingual mode is off: reasons are then in `lang`. */
  explainLang: LangCode | null;
  inputMode: 'typed' | 'spoken';
  /** A scene for Wren to play, such as "at the doctor". */
  situation?: string | null;
  /** Left out when there are none. */
  stubbornMistakes?: readonly PastMistake[];
}

export interface HistoryLine {
  role: 'user' | 'tutor';
  text: string;
}

/** The facts that every conversational task starts its input with. */
export function describeLearner(learner: LearnerContext) {
  return {
    language: ENGLISH_NAMES[learner.lang],
    explainIn: ENGLISH_NAMES[learner.explainLang ?? learner.lang],
    knows: learner.knownLangs.map((lang) => ENGLISH_NAMES[lang]),
    interests: learner.interests,
    situation: learner.situation ?? undefined,
    stubbornMistakes: learner.stubbornMistakes,
  };
}

/** A meaning in a line's own language would only repeat it, even with bilingual mode off. */
export function meaningLang({
  lang,
  explainLang,
  knownLangs,
}: Pick<LearnerContext, 'lang' | 'explainLang' | 'knownLangs'>): LangCode {
  return explainLang ?? knownLangs.find((known) => known !== lang) ?? lang;
}
