import { normalizeAnswer } from '@/domain/answers';
import type { LangCode } from '@/domain/languages';
import { isWrittenWithoutSpaces } from '@/lib/speech/words';

const ENDING_UNITS = 5;
const NEIGHBOURS = [-2, -1, 1, 2];

// Each takes the punctuation after it along, since a recogniser may add that only at the end.
const WORD = /\S+(?:\s+\p{P}+(?!\S))*/gu;
const CHARACTER = /(?:\w+(?: \w+)*|\S)\p{P}*/gu;

/** Words, or characters where a language is written without spaces. */
export function splitUnits(text: string, lang: LangCode): string[] {
  return text.match(isWrittenWithoutSpaces(lang) ? CHARACTER : WORD) ?? [];
}

function keysOf(units: string[]): string[] {
  return units.map(normalizeAnswer);
}

/** For each unit that was heard, the places at which Wren says it. */
function findPlaces(heard: string[], spoken: string, lang: LangCode): number[][] {
  const hers = keysOf(splitUnits(spoken, lang)).filter(Boolean);
  // Part of a word counts, since a recogniser reports words before they are over.
  return keysOf(heard).map((key) =>
    hers.flatMap((word, place) => (word.startsWith(key) ? place : []))
  );
}

/** The learner uses Wren's words too, but only an echo has them in her order. */
function findEchoes(places: number[][]): boolean[] {
  const isAt = (index: number, place: number) => places[index]?.includes(place);
  return places.map((candidates, index) =>
    candidates.some(
      (place) => place === index || NEIGHBOURS.some((step) => isAt(index + step, place + step))
    )
  );
}

/** The length of the beginning in which echoes most outweigh the rest. */
function measureEcho(echoes: boolean[]): number {
  let best = { length: 0, score: 0 };
  let score = 0;
  echoes.forEach((isEcho, index) => {
    score += isEcho ? 1 : -2;
    if (score > best.score) best = { length: index + 1, score };
  });
  return best.length;
}

/**
 * Where the learner's words begin in what was heard while Wren said `spoken`, or null if all of it
 * may be her own voice from the loudspeaker. One stray word is put down to mishearing.
 */
export function findLearnerStart(heard: string[], spoken: string, lang: LangCode): number | null {
  const places = findPlaces(heard, spoken, lang);
  const echoes = findEchoes(places);
  const start = measureEcho(echoes);

  const strayCount = echoes.slice(start).filter((isEcho) => !isEcho).length;
  const hasNewWord = places.slice(start).some((candidates) => candidates.length === 0);
  return hasNewWord && strayCount >= (isWrittenWithoutSpaces(lang) ? 3 : 2) ? start : null;
}

export function isEchoOfEnding(heard: string[], spoken: string, lang: LangCode): boolean {
  const ending = keysOf(splitUnits(spoken, lang)).slice(-ENDING_UNITS);
  return keysOf(heard).every((key) => ending.includes(key));
}
