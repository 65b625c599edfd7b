import { normalizeAnswer } from '@/domain/answers';
import { FINAL_FULL_STOP, tidyLine } from '@/domain/text';

import type { Entry } from './entries';

const APOSTROPHE = /['’]/g;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|/]/g;

// Chinese and Japanese put no space between words, so a quote of theirs may start anywhere.
const SPACED_LETTER = '[\\p{Script=Latin}\\p{Script=Devanagari}]';
const NOT_INSIDE_WORD = `(?!(?<=${SPACED_LETTER})${SPACED_LETTER})`;

const WORDS_PER_MISQUOTE = 5;

/** Models tidy what they quote. This gives the words back as the learner wrote them. */
export function findQuote(entry: Entry, text: string): string | undefined {
  return findSameWords(entry.original, text) ?? findHalfFixedWords(entry, text);
}

function findSameWords(quote: string, text: string): string | undefined {
  const tidied = tidyLine(quote);
  const pattern = tidied
    .replace(REGEXP_SYNTAX, '\\$&')
    .replace(APOSTROPHE, APOSTROPHE.source)
    .replaceAll(' ', '\\s+');
  const optionalStop = FINAL_FULL_STOP.test(tidied) ? '?' : '';
  const wholeWords = NOT_INSIDE_WORD + pattern + optionalStop + NOT_INSIDE_WORD;
  const match = new RegExp(wholeWords, 'u').exec(text) ?? new RegExp(wholeWords, 'iu').exec(text);
  return match?.[0];
}

/** A model may fix a word while it still quotes. An invented mistake is not in the fix. */
function findHalfFixedWords({ original, corrected }: Entry, text: string): string | undefined {
  const quoted = toBareWords(original);
  const fixed = new Set(toBareWords(corrected));
  const written = toBareWords(text);

  for (let start = 0; start + quoted.length <= written.length; start += 1) {
    const misquoted = quoted.filter((word, index) => word !== written[start + index]);
    const isClose = misquoted.length * WORDS_PER_MISQUOTE <= quoted.length;
    if (isClose && misquoted.every((word) => fixed.has(word))) {
      return toSpacedWords(text)
        .slice(start, start + quoted.length)
        .join('')
        .trimEnd();
    }
  }
  return undefined;
}

function toSpacedWords(text: string): string[] {
  return text.match(/\S+\s*/g) ?? [];
}

function toBareWords(text: string): string[] {
  return toSpacedWords(text).map(normalizeAnswer);
}
