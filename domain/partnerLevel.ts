import { courseIn } from './courses';
import type { LangCode } from './languages';
import type { Level } from './levels';

interface Speaker {
  spokenLangs: LangCode[];
  learning: { lang: LangCode; level: Level }[];
}

/** The level at which someone meets partners. A language that they speak counts as C2. */
export function levelIn({ learning, spokenLangs }: Speaker, lang: LangCode): Level | undefined {
  const course = courseIn(learning, lang);
  if (course) return course.level;
  return spokenLangs.includes(lang) ? 'C2' : undefined;
}

/** The languages in which someone has a level, those that they are learning first. */
export function languagesOf({ learning, spokenLangs }: Speaker): LangCode[] {
  return [...new Set([...learning.map(({ lang }) => lang), ...spokenLangs])];
}
