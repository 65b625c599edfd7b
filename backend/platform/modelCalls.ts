import type { Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

import { ModelError, type ModelFailure, type TutorModel } from '../ports/tutorModel';
import { metrics } from './metrics';

const LONGEST_WAIT_MS = 3 * SECOND_MS;

/** A slot that is given back goes to whoever has waited longest. */
function createSlots(count: number, clock: Clock) {
  const waiting = new Set<() => void>();
  let free = count;

  function waitInLine(signal?: AbortSignal): Promise<void> {
    return new Promise((resolve, reject) => {
      const admit = () => leave();
      const abort = () => leave('aborted');
      const cancelTimeout = clock.after(LONGEST_WAIT_MS, () => leave('busy'));

      function leave(failure?: ModelFailure): void {
        waiting.delete(admit);
        signal?.removeEventListener('abort', abort);
        cancelTimeout();
        if (failure) reject(new ModelError(failure));
        else resolve();
      }

      waiting.add(admit);
      signal?.addEventListener('abort', abort);
    });
  }

  return {
    async take(signal?: AbortSignal): Promise<void> {
      if (free > 0) free -= 1;
      else await waitInLine(signal);
    },
    giveBack(): void {
      const [admitNext] = waiting;
      if (admitNext) admitNext();
      else free += 1;
    },
  };
}

async function* measured(pieces: AsyncIterable<string>): AsyncIterable<string> {
  let stopTimer: (() => void) | undefined = metrics.firstTokenSeconds.startTimer();
  metrics.modelCalls.inc();
  try {
    for await (const piece of pieces) {
      stopTimer?.();
      stopTimer = undefined;
      yield piece;
    }
  } finally {
    metrics.modelCalls.dec();
  }
}

/** A call past `maxInFlight` waits briefly for another to end, and then fails as `busy`. */
export function capModelCalls(model: TutorModel, maxInFlight: number, clock: Clock): TutorModel {
  const slots = createSlots(maxInFlight, clock);

  return {
    async *stream(request) {
      let hasSlot = false;
      try {
        await slots.take(request.signal);
        hasSlot = true;
        yield* measured(model.stream(request));
      } catch (error) {
        if (error instanceof ModelError) metrics.modelFailures.inc({ failure: error.failure });
        throw error;
      } finally {
        if (hasSlot) slots.giveBack();
      }
    },
  };
}
