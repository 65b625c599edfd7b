import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Level } from '@/domain/levels';
import type { Course } from '@/schemas/accounts';

import { OPEN_ENDINGS } from './openEndings';

export const LONG_SILENCE_MS = 20 * SECOND_MS;

/** About what the model and the speech server need for a first sentence. */
const HEAD_START_MS = 900;
/** Longer than the gap between two words of fluent speech. */
const SHORTEST_PAUSE_MS = 400;

const SILENCE_MS: Record<Level, { finished: number; unfinished: number }> = {
  A1: { finished: 1400, unfinished: 5000 },
  A2: { finished: 1250, unfinished: 4500 },
  B1: { finished: 1100, unfinished: 4000 },
  B2: { finished: 1000, unfinished: 3500 },
  C1: { finished: 900, unfinished: 3200 },
  C2: { finished: 800, unfinished: 3200 },
};

export function soundsFinished(text: string, lang: LangCode): boolean {
  const tidy = text.normalize('NFKC').toLowerCase().replaceAll('’', "'").trim();
  if (/[?!]$/.test(tidy)) return true;
  if (/(?:[,、]|\.\.)$/.test(tidy)) return false;
  // Some recognisers put a full stop after every pause.
  return !OPEN_ENDINGS[lang].test(tidy.replace(/[.。।]$/, ''));
}

/** How long after the last word the turn is over, and when the server should begin to work ahead. */
export function turnTiming(text: string, { lang, level }: Course) {
  const endAfterMs = SILENCE_MS[level][soundsFinished(text, lang) ? 'finished' : 'unfinished'];
  return { endAfterMs, draftAfterMs: Math.max(SHORTEST_PAUSE_MS, endAfterMs - HEAD_START_MS) };
}
