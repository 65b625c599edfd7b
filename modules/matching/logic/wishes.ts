import { courseIn } from '@/domain/courses';
import type { LangCode } from '@/domain/languages';
import { isAtMost, LEVELS, type Level } from '@/domain/levels';
import { levelIn } from '@/domain/partnerLevel';
import type { Profile } from '@/schemas/accounts';
import type { PartnerWishes } from '@/schemas/matching';

type Learner = Pick<Profile, 'activeLang' | 'learning' | 'spokenLangs' | 'interests'>;

/** From one level below the learner's own upwards. Someone who speaks the language takes anyone. */
function usualRange({ learning }: Learner, lang: LangCode): { minLevel: Level; maxLevel: Level } {
  const course = courseIn(learning, lang);
  const oneBelow = course && LEVELS[LEVELS.indexOf(course.level) - 1];
  return { minLevel: oneBelow ?? 'A1', maxLevel: 'C2' };
}

/** What the learner chose last time, as far as their profile still allows it. */
export function wishesFor(learner: Learner, remembered: PartnerWishes | null): PartnerWishes {
  const mode = remembered?.mode ?? 'voice';
  const sameInterests = remembered?.sameInterests === true && learner.interests.length > 0;
  if (remembered && levelIn(learner, remembered.lang)) return { ...remembered, sameInterests };

  const lang = learner.activeLang;
  return { lang, ...usualRange(learner, lang), mode, sameInterests };
}

export function withLanguage(
  wishes: PartnerWishes,
  lang: LangCode,
  learner: Learner
): PartnerWishes {
  return lang === wishes.lang ? wishes : { ...wishes, lang, ...usualRange(learner, lang) };
}

export function withMinLevel(wishes: PartnerWishes, minLevel: Level): PartnerWishes {
  const maxLevel = isAtMost(minLevel, wishes.maxLevel) ? wishes.maxLevel : minLevel;
  return { ...wishes, minLevel, maxLevel };
}

export function withMaxLevel(wishes: PartnerWishes, maxLevel: Level): PartnerWishes {
  const minLevel = isAtMost(wishes.minLevel, maxLevel) ? wishes.minLevel : maxLevel;
  return { ...wishes, minLevel, maxLevel };
}
