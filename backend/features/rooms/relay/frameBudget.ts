import type { Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { AUDIO_FRAME_MS } from '@/schemas/audioFrame';

/** A little less than a frame lasts, so that a budget spent on a burst fills again in mid-speech. */
export const FRAME_COST_MS = 0.8 * AUDIO_FRAME_MS;
/** A link that stalled delivers all that it held at once, and one that stalls longer is dropped. */
const MAX_SAVED_MS = 15 * SECOND_MS;

/** Call the result once for each frame of a connection. It says whether the frame may pass. */
export function createFrameBudget(clock: Clock): () => boolean {
  let spentUntilMs = -Infinity;

  return () => {
    const nowMs = clock.now().getTime();
    const wouldBeSpentUntilMs = Math.max(spentUntilMs, nowMs - MAX_SAVED_MS) + FRAME_COST_MS;
    if (wouldBeSpentUntilMs > nowMs) return false;
    spentUntilMs = wouldBeSpentUntilMs;
    return true;
  };
}
