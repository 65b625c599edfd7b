// A voice repeats itself, so a whole period can be cut out or played again almost unnoticed.
import type { Samples } from '@/lib/ports/callAudio';

import { levelOf, SILENCE_LEVEL } from './levels';
import { FRAME_SAMPLES, SAMPLES_PER_MS } from './timing';

/** The stretch that is compared to find a period, and cross-faded to hide a cut. */
export const SEAM_SAMPLES = 5 * SAMPLES_PER_MS;

const SEAM_START = FRAME_SAMPLES - SEAM_SAMPLES;
const SHORTEST_PERIOD = 2.5 * SAMPLES_PER_MS;
const CLEAN_CUT_SIMILARITY = 0.85;
/** Repeated for longer, a period starts to buzz. */
const CONCEALMENT_FADE_SAMPLES = 60 * SAMPLES_PER_MS;

/** From -1 to 1: how like the frame's end is the sound `period` samples before it. */
function similarityAt(frame: Samples, period: number): number {
  let product = 0;
  let energy = Number.EPSILON;
  for (let i = SEAM_START; i < FRAME_SAMPLES; i++) {
    const later = frame[i] ?? 0;
    const earlier = frame[i - period] ?? 0;
    product += later * earlier;
    energy += later * later + earlier * earlier;
  }
  return (2 * product) / energy;
}

function findPitch(frame: Samples, longestPeriod: number): { period: number; similarity: number } {
  let best = { period: longestPeriod, similarity: -1 };
  for (let period = longestPeriod; period >= SHORTEST_PERIOD; period--) {
    const similarity = similarityAt(frame, period);
    if (similarity > best.similarity) best = { period, similarity };
  }
  return best;
}

/** `to`, with its start faded in over the whole of `from`. */
export function crossFade(from: Samples, to: Samples): Samples {
  const faded = to.slice();
  from.forEach((sample, i) => {
    const share = (i + 1) / (from.length + 1);
    faded[i] = sample * (1 - share) + (to[i] ?? 0) * share;
  });
  return faded;
}

/** The frame less one period of at most `spareSamples`, or all of it if a cut would be heard. */
export function shorten(frame: Samples, spareSamples: number): Samples {
  const { period, similarity } = findPitch(frame, Math.min(SEAM_START, spareSamples));
  if (similarity < CLEAN_CUT_SIMILARITY && levelOf(frame) > SILENCE_LEVEL) return frame;

  const shortened = frame.slice(0, FRAME_SAMPLES - period);
  const seam = crossFade(shortened.subarray(-SEAM_SAMPLES), frame.subarray(SEAM_START));
  shortened.set(seam, SEAM_START - period);
  return shortened;
}

/** Makes up, piece by piece, what may have followed a frame: its last period, dying away. */
export function continueAfter(frame: Samples): (sampleCount: number) => Samples {
  const lastPeriod = frame.subarray(-findPitch(frame, SEAM_START).period);
  let position = 0;

  return (sampleCount) => {
    const piece = new Float32Array(sampleCount);
    for (let i = 0; i < sampleCount && position < CONCEALMENT_FADE_SAMPLES; i++, position++) {
      const gain = 1 - position / CONCEALMENT_FADE_SAMPLES;
      piece[i] = (lastPeriod[position % lastPeriod.length] ?? 0) * gain;
    }
    return piece;
  };
}
