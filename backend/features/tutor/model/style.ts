import type { LangCode } from '@/domain/languages';
import { tidyLine } from '@/domain/text';

const QUOTE_MARK = /["‘’“”„]/g;
const FIRST_LETTER_OF_SENTENCE = /(?<=^|[.!?…] )[¿¡]?\p{L}/gu;
// A mark inside a number, as in 3.5 or 3,5, is part of the number.
const END_MARK = /[.!?…;]+(?!\d)|[。！？।]/g;
const COMMA = /,(?!\d)|[，、]/g;
const SPACE_IN_UNSPACED_SCRIPT = /(?<=[\p{sc=Han}\u3040-\u30ff]) /gu;

type Rewrite = [pattern: RegExp, replacement: string];

/** Pairs of wordings that are both right. */
const FREE_CHOICES: Partial<Record<LangCode, Rewrite[]>> = {
  en: [
    [/\bI\b/g, 'i'],
    [/\bcan't\b/g, 'cannot'],
    [/\bwon't\b/g, 'will not'],
    [/n't\b/g, ' not'],
    // Only before another word: "Yes, I'm" is a mistake.
    [/'m /g, ' am '],
    [/'re /g, ' are '],
    [/'ve /g, ' have '],
    [/'ll /g, ' will '],
    [/'d /g, ' would '],
    [/\b(he|she|it|that|there|here|what|who|where|how)'s /g, '$1 is '],
  ],
  es: [[/^(?:yo|nosotros|nosotras) (?!y |me |nos )/, '']],
  de: [[/\bgerne\b/g, 'gern']],
};

/** Whether two texts differ only as two native speakers' chat messages might. */
export function differsOnlyInStyle(one: string, other: string, lang: LangCode): boolean {
  return withoutStyle(one, lang) === withoutStyle(other, lang);
}

function withoutStyle(text: string, lang: LangCode): string {
  let plain = tidyLine(text)
    .replace(QUOTE_MARK, "'")
    .replace(FIRST_LETTER_OF_SENTENCE, (letter) => letter.toLowerCase());
  for (const [pattern, replacement] of FREE_CHOICES[lang] ?? []) {
    plain = plain.replace(pattern, replacement);
  }
  // A German comma marks a clause, and is taught as grammar.
  if (lang !== 'de') plain = plain.replace(COMMA, ' ');
  return tidyLine(plain.replace(END_MARK, ' ')).replace(SPACE_IN_UNSPACED_SCRIPT, '');
}
