import { SECOND_MS } from '@/domain/durations';
import { createResampler } from '@/lib/audio/resampler';
import { createSampleQueue } from '@/lib/audio/sampleQueue';
import { ROOM_SAMPLE_RATE_HZ } from '@/lib/audio/timing';
import type { Samples } from '@/lib/ports/callAudio';

import type { Tape } from './pageRecorder';

/** Arrival times are no finer than this, so a smaller slip is not one. */
const LEAST_SLIP_MS = 3;

/**
 * A tape's sound at the rooms' rate, from `originMs` by the wall clock. A busy page notes a piece
 * late but never early, so each piece ended no later than any piece after it allows.
 */
export function soundOf(
  { sampleRateHz, pieces }: Tape,
  originMs = pieces[0]?.arrivedAtMs ?? 0
): Samples {
  const samplesPerMs = sampleRateHz / SECOND_MS;
  let start = Infinity;
  const placed = pieces.toReversed().map(({ arrivedAtMs, bytes }) => {
    const samples = new Float32Array(Uint8Array.from(Buffer.from(bytes, 'base64')).buffer);
    start = Math.min(start, Math.round((arrivedAtMs - originMs) * samplesPerMs)) - samples.length;
    return { start, samples };
  });

  const sound = createSampleQueue();
  for (const piece of placed.toReversed().filter((piece) => piece.start >= 0)) {
    const slip = piece.start - sound.size();
    const isFirst = sound.size() === 0;
    if (isFirst || slip > LEAST_SLIP_MS * samplesPerMs) sound.push(new Float32Array(slip));
    sound.push(piece.samples);
  }
  return createResampler(sampleRateHz, ROOM_SAMPLE_RATE_HZ)(sound.take(sound.size()));
}
