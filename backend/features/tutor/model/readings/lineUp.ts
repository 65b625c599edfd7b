import type { Reading, ReadingLang } from '@/schemas/lineHelp';

import { lineUpKana } from './furigana';

const HAN = /\p{Script=Han}/gu;
const DEVANAGARI = /\p{Script=Devanagari}/gu;
const LETTER = /\p{L}/gu;
const WORD = /[\p{L}\p{M}]+/gu;
const VOWEL_RUN = /[aeiouv][aeiou\p{M}]*/giu;
const ONLY_LATIN = /^[\p{Script=Latin}\p{Script=Inherited}\s\p{P}]+$/u;
const OUTER_PUNCTUATION = /^[\s\p{P}]+|[\s\p{P}]+$/gu;

interface Script {
  /** The characters that a beginner needs a reading for. */
  unread: RegExp;
  lineUpWord: (text: string, reading: string) => Reading | null;
}

const SCRIPTS: Record<ReadingLang, Script> = {
  zh: { unread: HAN, lineUpWord: inLatinLetters(hasSyllableForEachCharacter) },
  ja: { unread: HAN, lineUpWord: lineUpKana },
  hi: { unread: DEVANAGARI, lineUpWord: inLatinLetters(hasSoundForEachLetter) },
};

/** Null unless the words are the line's own, in order, with none left out and each read in full. */
export function lineUp(
  line: string,
  words: readonly { text: string; reading: string }[],
  lang: ReadingLang
): Reading | null {
  const { unread, lineUpWord } = SCRIPTS[lang];
  const pieces: Reading = [];
  let rest = line;

  for (const word of words) {
    const text = word.text.replace(OUTER_PUNCTUATION, '');
    if (count(unread, text) === 0) continue;

    const start = rest.indexOf(text);
    const read = start >= 0 && lineUpWord(text, word.reading.replace(OUTER_PUNCTUATION, ''));
    if (!read) return null;
    pieces.push({ text: rest.slice(0, start), reading: null }, ...read);
    rest = rest.slice(start + text.length);
  }
  pieces.push({ text: rest, reading: null });

  const isWhole = pieces.every(({ text, reading }) => reading || count(unread, text) === 0);
  return isWhole ? pieces.filter(({ text }) => text !== '') : null;
}

/** The line as someone who cannot write its script would type it. */
export function spellOut(reading: Reading): string {
  return reading.map((piece) => piece.reading ?? piece.text).join('');
}

function inLatinLetters(fits: (text: string, reading: string) => boolean): Script['lineUpWord'] {
  return (text, reading) =>
    ONLY_LATIN.test(reading) && fits(text, reading) ? [{ text, reading }] : null;
}

function hasSyllableForEachCharacter(text: string, pinyin: string): boolean {
  const syllables = count(VOWEL_RUN, pinyin.normalize('NFD'));
  const characters = count(HAN, text);
  // As in 哪儿, nǎr, a 儿 may only colour the syllable before it.
  return syllables <= characters && syllables >= characters - count(/儿/g, text);
}

function hasSoundForEachLetter(text: string, latin: string): boolean {
  return count(WORD, latin) === count(WORD, text) && count(LETTER, latin) >= count(LETTER, text);
}

function count(pattern: RegExp, text: string): number {
  return text.match(pattern)?.length ?? 0;
}
