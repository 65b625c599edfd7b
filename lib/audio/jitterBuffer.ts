import type { Samples } from '@/lib/ports/callAudio';
import { AUDIO_FRAME_MS, SLOT_CYCLE, type AudioFrame } from '@/schemas/audioFrame';

import { decode } from './codec';
import { createLatenessTracker } from './lateness';
import { continueAfter, crossFade, SEAM_SAMPLES, shorten } from './pitch';
import { createSampleQueue } from './sampleQueue';
import { BLOCK_MS, BLOCK_SAMPLES, FRAME_SAMPLES, SAMPLES_PER_MS } from './timing';

/** A longer run of missing frames is a pause in the speech. */
const MAX_LOST_FRAMES = 3;
/** Less than this behind is made up by hurrying; more, by dropping the oldest sound. */
const MAX_BACKLOG_SAMPLES = 300 * SAMPLES_PER_MS;
/** Hurrying cuts at most this share of the speech. */
const MAX_HURRY_SHARE = 0.2;

export interface JitterBuffer {
  push(frame: AudioFrame): void;
  /** The next block to play. Calling it is also what makes time pass here. */
  pull(): Samples;
  /** How long ago the speaker's own sound ran out. */
  idleMs(): number;
}

/** A stretch of made-up sound that stands in for frames that have not come. */
interface Gap {
  next: (sampleCount: number) => Samples;
  sampleCount: number;
}

/**
 * Evens out one speaker's frames. A socket delivers in order, so a late frame is waited for, not
 * skipped, and the delay that this adds is worked off once the link is steady again.
 */
export function createJitterBuffer(): JitterBuffer {
  const queue = createSampleQueue();
  const lateness = createLatenessTracker();
  let lastSlot: number | null = null;
  let lastSamples = new Float32Array(FRAME_SAMPLES);
  let waitedMs = 0;
  let gap: Gap | null = null;
  let cutDebtSamples = 0;

  function conceal(sampleCount: number): void {
    if (sampleCount <= 0) return;
    gap ??= { next: continueAfter(lastSamples), sampleCount: 0 };
    gap.sampleCount += sampleCount;
    queue.push(gap.next(sampleCount));
  }

  function backlogSamples(): number {
    return queue.size() - lateness.wantedReserveMs() * SAMPLES_PER_MS;
  }

  // A pause can be any length unnoticed, which makes it the place to build up the reserve.
  function bridge(missingFrames: number): void {
    const unfilled = missingFrames * FRAME_SAMPLES - (gap?.sampleCount ?? 0);
    conceal(missingFrames > MAX_LOST_FRAMES ? -backlogSamples() : unfilled);
  }

  function hurry(samples: Samples): Samples {
    cutDebtSamples = Math.max(0, cutDebtSamples - FRAME_SAMPLES * MAX_HURRY_SHARE);
    const spareSamples = backlogSamples();
    if (cutDebtSamples > 0 || spareSamples < SEAM_SAMPLES) return samples;
    const shortened = shorten(samples, spareSamples);
    cutDebtSamples = samples.length - shortened.length;
    return shortened;
  }

  return {
    push({ slot, isPreRoll, payload }) {
      const slotsPassed = lastSlot === null ? 1 : (slot - lastSlot + SLOT_CYCLE) % SLOT_CYCLE;
      if (slotsPassed === 0) return;
      lateness.record({ extraWaitMs: waitedMs - slotsPassed * AUDIO_FRAME_MS, isPreRoll });
      lastSlot = slot;
      waitedMs = 0;

      bridge(slotsPassed - 1);
      if (backlogSamples() > MAX_BACKLOG_SAMPLES) queue.take(backlogSamples());

      const samples = decode(payload);
      lastSamples = gap ? crossFade(gap.next(SEAM_SAMPLES), samples) : samples;
      gap = null;
      queue.push(hurry(lastSamples));
    },
    pull() {
      waitedMs += BLOCK_MS;
      conceal(BLOCK_SAMPLES - queue.size());
      return queue.take(BLOCK_SAMPLES);
    },
    idleMs: () => (gap?.sampleCount ?? 0) / SAMPLES_PER_MS,
  };
}
