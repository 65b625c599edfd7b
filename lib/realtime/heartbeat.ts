import type { Cancel, Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

const RESTING_INTERVAL_MS = 5 * SECOND_MS;
const QUICK_INTERVAL_MS = SECOND_MS;

/** Calls `beat` at a resting pace, or at a quick one for as long as anyone asks for that. */
export function createHeartbeat(clock: Clock, beat: () => void) {
  const quickeners = new Set<symbol>();
  let cancelBeats: Cancel | null = null;

  function stop(): void {
    cancelBeats?.();
    cancelBeats = null;
  }

  function start(): void {
    stop();
    cancelBeats = clock.every(quickeners.size > 0 ? QUICK_INTERVAL_MS : RESTING_INTERVAL_MS, beat);
  }

  function changePace(): void {
    if (cancelBeats) start();
  }

  function quicken(): Cancel {
    const quickener = Symbol();
    quickeners.add(quickener);
    changePace();
    return () => {
      if (quickeners.delete(quickener)) changePace();
    };
  }

  return { start, stop, quicken };
}
