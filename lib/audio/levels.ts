import type { Samples } from '@/lib/ports/callAudio';

const LIMITER_KNEE = 0.8;
const LIMITER_HEADROOM = 1 - LIMITER_KNEE;

/** About -54 dB below full scale: nothing quieter is taken for a voice. */
export const SILENCE_LEVEL = 0.002;

/** The root mean square. */
export function levelOf(samples: Samples): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return Math.sqrt(energy / samples.length);
}

/** Leaves ordinary sound alone, and rounds off the peaks of several voices instead of clipping. */
export function limit(sample: number): number {
  const overshoot = Math.abs(sample) - LIMITER_KNEE;
  if (overshoot <= 0) return sample;
  const rounded = LIMITER_HEADROOM * Math.tanh(overshoot / LIMITER_HEADROOM);
  return Math.sign(sample) * (LIMITER_KNEE + rounded);
}
