import { normalizeAnswer } from '@/domain/answers';

import { readEntries } from './entries';
import { findJsonObject } from './output';
import { findQuote } from './quote';
import type { TurnInput } from './turnPrompt';

const REPEATS_IN_A_LOOP = 3;

/**
 * A small model may write its entry for the last sentence over and over, until its tokens run out.
 * Once it does, this gives the output as it should have ended. Until then, null.
 */
export function closeIfLooping(outputSoFar: string, { text, learner }: TurnInput): string | null {
  const closed = `${outputSoFar.slice(0, outputSoFar.lastIndexOf('}'))}}]}`;
  const entries = readEntries(findJsonObject(closed), learner.lang) ?? [];
  const last = entries.at(-1);
  if (!last) return null;

  const repeats = entries.filter(
    ({ original, corrected }) => original === last.original && corrected === last.corrected
  );
  if (repeats.length < REPEATS_IN_A_LOOP) return null;
  const quote = findQuote(last, text);
  return quote && standsOnlyAtEnd(quote, text) ? closed : null;
}

// A learner who repeats a sentence rightly gets the same entry for each.
function standsOnlyAtEnd(quote: string, text: string): boolean {
  const bareQuote = normalizeAnswer(quote);
  const bareText = normalizeAnswer(text);
  return bareText.indexOf(bareQuote) === bareText.length - bareQuote.length;
}
