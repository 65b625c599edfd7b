import { AUDIO_FRAME_MS } from '@/schemas/audioFrame';

import { BLOCK_MS } from './timing';

const WINDOW_FRAMES = 20_000 / AUDIO_FRAME_MS;
const TOLERATED_LATE_SHARE = 0.01;
/** A longer wait is an outage, which says nothing of how the link behaves when it works. */
const OUTAGE_MS = 500;
/** Two devices' clocks never quite agree, and their drift must not add up to lateness. */
const DRIFT_MS_PER_FRAME = 0.01;

interface Arrival {
  /** How much longer the wait for this frame was than the time between it and the one before. */
  extraWaitMs: number;
  isPreRoll: boolean;
}

interface LatenessTracker {
  record(arrival: Arrival): void;
  /** How much sound should lie ahead of the newest frame, for nearly all others to be in time. */
  wantedReserveMs(): number;
}

/** Learns how late one speaker's frames come, counted from the quickest of them. */
export function createLatenessTracker(): LatenessTracker {
  const recentBlocksLate: number[] = [];
  const framesByBlocksLate = new Uint16Array(OUTAGE_MS / BLOCK_MS + 1);
  let latenessMs = 0;

  function tally(blocksLate: number, change: number): void {
    framesByBlocksLate[blocksLate] = (framesByBlocksLate[blocksLate] ?? 0) + change;
  }

  function remember(blocksLate: number): void {
    recentBlocksLate.push(blocksLate);
    tally(blocksLate, 1);
    if (recentBlocksLate.length > WINDOW_FRAMES) tally(recentBlocksLate.shift() ?? 0, -1);
  }

  function expectedLatenessMs(): number {
    let tolerated = recentBlocksLate.length * TOLERATED_LATE_SHARE;
    for (let blocksLate = framesByBlocksLate.length - 1; blocksLate > 0; blocksLate--) {
      tolerated -= framesByBlocksLate[blocksLate] ?? 0;
      if (tolerated < 0) return blocksLate * BLOCK_MS;
    }
    return 0;
  }

  return {
    record({ extraWaitMs, isPreRoll }) {
      latenessMs = Math.max(0, latenessMs + extraWaitMs - DRIFT_MS_PER_FRAME);
      if (latenessMs > OUTAGE_MS) latenessMs = 0;
      if (!isPreRoll) remember(Math.round(latenessMs / BLOCK_MS));
    },
    wantedReserveMs: () => Math.max(0, Math.round(expectedLatenessMs() - latenessMs)),
  };
}
