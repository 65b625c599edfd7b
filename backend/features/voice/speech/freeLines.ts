import { spendAllowance, type Platform, type RateLimit } from '@/backend/platform';
import { HOUR_MS } from '@/domain/durations';
import { SLOW_SPEECH_RATE, type LineToSay } from '@/schemas/voice';

import { createUtterance, type Utterance } from './utterance';

const FREE_LINES: RateLimit = { name: 'spoken-lines', max: 120, perMs: HOUR_MS };

/** A greeting, a hint or a replay. It costs no credit, so it has a limit of its own. */
export async function utterFreeLine(
  platform: Platform,
  learnerId: string,
  { text, lang, isSlow }: LineToSay
): Promise<Utterance> {
  await spendAllowance(platform, FREE_LINES, learnerId);
  const utterance = createUtterance(platform, lang, isSlow ? SLOW_SPEECH_RATE : 1);
  utterance.write(text);
  utterance.end();
  return utterance;
}
