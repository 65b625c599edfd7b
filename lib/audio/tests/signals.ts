import { seededRandom } from '@/tests/support/audio/link';

import { levelOf } from '../levels';
import { ROOM_SAMPLE_RATE_HZ, SAMPLES_PER_MS } from '../timing';

export const silence = (durationMs) => new Float32Array(durationMs * SAMPLES_PER_MS);

export function tone(pitchHz, durationMs, { peak = 0.3, rateHz = ROOM_SAMPLE_RATE_HZ } = {}) {
  const samples = new Float32Array((durationMs * rateHz) / 1000);
  return samples.map((_, i) => peak * Math.sin((2 * Math.PI * pitchHz * i) / rateHz));
}

export function noise(peak, durationMs) {
  const random = seededRandom(7);
  return silence(durationMs).map(() => peak * (2 * random() - 1));
}

export const join = (...pieces) => Float32Array.from(pieces.flatMap((piece) => [...piece]));

export function cut(samples, length) {
  const count = Math.ceil(samples.length / length);
  return Array.from({ length: count }, (_, i) => samples.subarray(i * length, (i + 1) * length));
}

export function signalToNoiseDb(original, copy) {
  return (
    20 * Math.log10(levelOf(original) / levelOf(original.map((sample, i) => sample - copy[i])))
  );
}

/** The peak of the part of `samples` that is a tone of this pitch. */
export function strengthAt(pitchHz, samples, rateHz = ROOM_SAMPLE_RATE_HZ) {
  const turn = (2 * Math.PI * pitchHz) / rateHz;
  const along = (wave) => samples.reduce((sum, sample, i) => sum + sample * wave(turn * i), 0);
  return (2 * Math.hypot(along(Math.sin), along(Math.cos))) / samples.length;
}

/** A click is a step far steeper than any in the sound around it. */
export function steepestStep(samples) {
  return samples
    .subarray(1)
    .reduce((most, next, i) => Math.max(most, Math.abs(next - samples[i])), 0);
}
