import { normalizeAnswer } from '@/domain/answers';
import type { LangCode } from '@/domain/languages';
import { isWrittenWithoutSpaces } from '@/lib/speech/words';

const ENDING_UNITS = 5;

/** Words, or characters where a language is written without spaces. */
export function splitUnits(text: string, lang: LangCode): string[] {
  return text.match(isWrittenWithoutSpaces(lang) ? /\w+(?: \w+)*|\S/gu : /\S+/g) ?? [];
}

function keysOf(units: string[]): string[] {
  return units.map(normalizeAnswer);
}

/**
 * Where the learner's words begin in what was heard while Wren said `spoken`, or null if all of it
 * may be her own voice from the loudspeaker. A stray word is put down to mishearing.
 */
export function findLearnerStart(heard: string[], spoken: string, lang: LangCode): number | null {
  const hers = keysOf(splitUnits(spoken, lang));
  // Part of a word counts, since a recogniser reports words before they are over.
  const isHers = keysOf(heard).map((key) => hers.some((word) => word.startsWith(key)));

  // The echo is the beginning in which her words most outweigh the others.
  let start = 0;
  let bestScore = 0;
  let score = 0;
  isHers.forEach((matches, index) => {
    score += matches ? 1 : -2;
    if (score < bestScore) return;
    bestScore = score;
    start = index + 1;
  });

  const otherUnits = isHers.slice(start).filter((matches) => !matches).length;
  return otherUnits >= (isWrittenWithoutSpaces(lang) ? 3 : 2) ? start : null;
}

export function isEchoOfEnding(heard: string[], spoken: string, lang: LangCode): boolean {
  const ending = keysOf(splitUnits(spoken, lang)).slice(-ENDING_UNITS);
  return keysOf(heard).every((key) => ending.includes(key));
}
