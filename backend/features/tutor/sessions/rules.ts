import { MINUTE_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import { isAtMost } from '@/domain/levels';
import type { Course, Profile } from '@/schemas/accounts';
import type { InputMode } from '@/schemas/tutor';

import type { LearnerContext, PastMistake } from '../model';
import type { Session } from './store';

export const IDLE_CLOSE_MS = 30 * MINUTE_MS;

/** Bilingual mode is on by default up to B1. */
export function defaultExplainLang(spokenLangs: LangCode[], course: Course): LangCode | null {
  if (!isAtMost(course.level, 'B1')) return null;
  return spokenLangs.find((spoken) => spoken !== course.lang) ?? null;
}

export function contextOf(
  learner: Profile,
  session: Session,
  inputMode: InputMode,
  recalled: PastMistake[] = []
): LearnerContext {
  const { lang, level, explainLang, situation } = session;
  const { interests, spokenLangs: knownLangs } = learner;
  const stubbornMistakes = recalled.length > 0 ? recalled : undefined;
  return {
    lang,
    level,
    explainLang,
    situation,
    interests,
    knownLangs,
    inputMode,
    stubbornMistakes,
  };
}
