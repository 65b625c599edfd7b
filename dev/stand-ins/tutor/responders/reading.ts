import Sanscript from '@indic-transliteration/sanscript';
import { pinyin } from 'pinyin-pro';
import * as z from 'zod';

import { KANJI_READINGS } from '../kanji';
import { languageNameSchema } from '../languages';

const inputSchema = z.object({ language: languageNameSchema, line: z.string() });

const KNOWN_KANJI = new RegExp([...KANJI_READINGS.keys()].join('|'), 'g');
const DEVANAGARI_WORD = /\p{Script=Devanagari}+/gu;
// The dot under a borrowed sound, which the library leaves as it is.
const NUKTA = '\u093c';
// Unlike Sanskrit, Hindi does not sound the vowel that ends a longer word.
const SILENT_ENDING = /(?<=[aeiouāīū].+)a$/;

/** From dictionaries, which misread some words in context. */
export function respondToReading(input: unknown) {
  const { language, line } = inputSchema.parse(input);
  switch (language) {
    case 'zh':
      return { words: readChinese(line) };
    case 'ja':
      return { words: readEach(line, KNOWN_KANJI, inKana) };
    default:
      return { words: readEach(line, DEVANAGARI_WORD, inLatinLetters) };
  }
}

export function inKana(japanese: string): string {
  return japanese.replace(KNOWN_KANJI, (kanji) => KANJI_READINGS.get(kanji) ?? kanji);
}

function inLatinLetters(hindiWord: string): string {
  return Sanscript.t(hindiWord.replaceAll(NUKTA, ''), 'devanagari', 'iso').replace(
    SILENT_ENDING,
    ''
  );
}

function readChinese(line: string) {
  return pinyin(line, { type: 'all' }).map((each) => ({ text: each.origin, reading: each.pinyin }));
}

function readEach(line: string, word: RegExp, read: (text: string) => string) {
  return (line.match(word) ?? []).map((text) => ({ text, reading: read(text) }));
}
