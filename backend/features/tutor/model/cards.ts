import { isSameAnswer } from '@/domain/answers';
import { markChanges } from '@/domain/changedWords';
import { tidyLine } from '@/domain/text';
import type { Correction } from '@/schemas/corrections';

import { NO_MISTAKE, type Entry } from './entries';
import type { LearnerContext } from './learner';
import { toPlainText } from './plainText';
import { findQuote } from './quote';
import { differsOnlyInStyle } from './style';

/** Keeps the entries that are about words the learner really used, and that fix a mistake in them. */
export function selectCards(
  entries: readonly Entry[],
  text: string,
  { lang, inputMode }: LearnerContext
): Correction[] {
  const cards = entries
    .filter(({ original, corrected }) => tidyLine(original) !== tidyLine(corrected))
    .flatMap((entry) => toCard(entry, text) ?? [])
    .filter((card) => !differsOnlyInStyle(text, withFix(text, card), lang))
    .filter((card) => inputMode === 'typed' || isAudible(card));
  return cards.filter((card, index) => index === cards.findIndex((other) => isSame(card, other)));
}

/** Whether a card keeps none of the words of a whole text. */
export function replacesText({ original, corrected }: Correction, text: string): boolean {
  const isPhrase = /\s/.test(original) && isSameAnswer(original, text);
  const runs = markChanges(original.toLowerCase(), corrected.toLowerCase()).original;
  return isPhrase && runs.every((run) => run.isChanged || !/\p{L}/u.test(run.text));
}

function toCard(entry: Entry, text: string): Correction | null {
  if (entry.category === NO_MISTAKE) return null;
  const original = findQuote(entry, text);
  const corrected = tidyLine(toPlainText(entry.corrected));
  const reason = toPlainText(entry.reason);
  if (!original || !corrected || !reason) return null;
  return { original, corrected, reason, category: entry.category };
}

// A card may quote a few words, and only the whole text shows whether they start a sentence.
function withFix(text: string, { original, corrected }: Correction): string {
  return text.replaceAll(original, () => corrected);
}

// In a spoken turn the recogniser chose the spelling, case and punctuation.
function isAudible({ original, corrected, category }: Correction): boolean {
  return category !== 'spelling' && !isSameAnswer(original, corrected);
}

function isSame(one: Correction, other: Correction): boolean {
  return one.original === other.original && one.corrected === other.corrected;
}
