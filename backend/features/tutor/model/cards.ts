import { isSameAnswer } from '@/domain/answers';
import { FINAL_FULL_STOP, tidyLine } from '@/domain/text';
import type { Correction } from '@/schemas/corrections';

import type { LearnerContext } from './learner';
import { toPlainText } from './plainText';

const APOSTROPHE = /['’]/g;
const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|/]/g;

// Chinese and Japanese put no space between words, so a quote of theirs may start anywhere.
const SPACED_LETTER = '[\\p{Script=Latin}\\p{Script=Devanagari}]';
const NOT_INSIDE_WORD = `(?!(?<=${SPACED_LETTER})${SPACED_LETTER})`;

/** Keeps the corrections that are about words the learner really used, and that change them. */
export function selectCards(
  proposed: readonly Correction[],
  text: string,
  inputMode: LearnerContext['inputMode']
): Correction[] {
  const cards = proposed
    .filter(changesSomething)
    .flatMap((correction) => toCard(correction, text) ?? [])
    .filter(changesSomething)
    .filter((card) => inputMode === 'typed' || isAudible(card));
  return cards.filter((card, index) => index === cards.findIndex((other) => isSame(card, other)));
}

function toCard(correction: Correction, text: string): Correction | null {
  const original = findQuote(correction.original, text);
  const corrected = tidyLine(toPlainText(correction.corrected));
  const reason = toPlainText(correction.reason);
  if (!original || !corrected || !reason) return null;
  return { original, corrected, reason, category: correction.category };
}

/** Models tidy what they quote. This gives the words back as the learner wrote them. */
function findQuote(quote: string, text: string): string | undefined {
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

function changesSomething({ original, corrected }: Correction): boolean {
  return withoutTypography(original) !== withoutTypography(corrected);
}

// Nobody ends a chat message with a full stop, and the keyboard chooses the apostrophe.
function withoutTypography(text: string): string {
  return tidyLine(text).replace(FINAL_FULL_STOP, '').replace(APOSTROPHE, "'");
}

// In a spoken turn the recogniser chose the spelling, case and punctuation.
function isAudible({ original, corrected, category }: Correction): boolean {
  return category !== 'spelling' && !isSameAnswer(original, corrected);
}

function isSame(one: Correction, other: Correction): boolean {
  return one.original === other.original && one.corrected === other.corrected;
}
