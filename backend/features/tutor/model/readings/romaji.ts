import { toKatakana, toRomaji } from 'wanakana';

import { isSameAnswer } from '@/domain/answers';
import { tidyLine } from '@/domain/text';
import type { Reading } from '@/schemas/lineHelp';

const WORDS = new Intl.Segmenter('ja', { granularity: 'word' });

// The segmenter cuts the endings off verbs, even in the middle of a doubled consonant.
const VERB_ENDING = /^(?:[っん].*|ま[すしせ].*|[たて]|たら|たい)$/;

const JAPANESE = /\P{ASCII}+/gu;
const PARTICLE_WA = /^(こんにち|こんばん|で|に|と)?は$/;

/** Sounds of borrowed words, which the library spells as a keyboard wants them. */
const BORROWED_SOUNDS = {
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  でぃ: 'di',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
};

/** A Japanese line in Latin letters, for a learner who cannot read its furigana yet. */
export function romanise(reading: Reading): string {
  const kana = splitIntoWords(reading).map(asSaid).join(' ');
  const latin = kana.replace(JAPANESE, (run) =>
    toRomaji(toKatakana(run), { customRomajiMapping: BORROWED_SOUNDS })
  );
  return tidyLine(latin).replace(/ (?=[.,!?’)])|(?<=[‘(]) /g, '');
}

export function isRomanisationOf(typed: string, reading: Reading): boolean {
  // を is said "o", and taught as "wo" just as often.
  return isSameAnswer(typed.replace(/\bwo\b/gi, 'o'), romanise(reading));
}

/** In kana. The words are found in the line as it is written, where its kanji show them. */
function splitIntoWords(reading: Reading): string[] {
  const starts = findWordStarts(reading.map(({ text }) => text).join(''));
  let spaced = '';
  let offset = 0;
  for (const piece of reading) {
    for (const text of piece.reading === null ? [...piece.text] : [piece.text]) {
      spaced += (starts.has(offset) ? ' ' : '') + (piece.reading ?? text);
      offset += text.length;
    }
  }
  return spaced.split(' ');
}

function findWordStarts(line: string): Set<number> {
  const words = [...WORDS.segment(line)].filter(
    ({ segment, index }) => !VERB_ENDING.test(segment) && line[index - 1] !== 'っ'
  );
  return new Set(words.map(({ index }) => index));
}

/** Three particles are not said as they are written. */
function asSaid(word: string): string {
  return word.replace(PARTICLE_WA, '$1わ').replace(/^へ$/, 'え').replaceAll('を', 'お');
}
