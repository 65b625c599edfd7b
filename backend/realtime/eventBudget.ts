import type { Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

const WINDOW_MS = 10 * SECOND_MS;
const EVENTS_PER_WINDOW = 300;
const FLOOD_PER_WINDOW = 3000;

type Verdict = { kind: 'allowed' } | { kind: 'wait'; waitMs: number } | { kind: 'flood' };

/** Counts one socket's events. Call the result once for each. */
export function createEventBudget(clock: Clock): () => Verdict {
  let windowEndsMs = 0;
  let events = 0;

  return () => {
    const nowMs = clock.now().getTime();
    if (nowMs >= windowEndsMs) {
      windowEndsMs = nowMs + WINDOW_MS;
      events = 0;
    }

    events += 1;
    if (events > FLOOD_PER_WINDOW) return { kind: 'flood' };
    if (events > EVENTS_PER_WINDOW) return { kind: 'wait', waitMs: windowEndsMs - nowMs };
    return { kind: 'allowed' };
  };
}
