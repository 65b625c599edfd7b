import { levelOf } from '@/lib/audio/levels';
import { createResampler } from '@/lib/audio/resampler';
import { ROOM_SAMPLE_RATE_HZ } from '@/lib/audio/timing';

/** A voice's waveform lies mostly below 1 kHz, and comparing only that is 64 times quicker. */
const COMPARED_RATE_HZ = 2000;
const SYLLABLE_SAMPLES = 0.15 * COMPARED_RATE_HZ;
/** One of two equally loud voices correlates with their mix at 0.71. */
const MATCHING_CORRELATION = 0.65;

function occursIn(heard, syllable) {
  const least = MATCHING_CORRELATION ** 2 * levelOf(syllable) ** 2 * syllable.length;
  for (let start = 0; start + syllable.length <= heard.length; start++) {
    let product = 0;
    let energy = 1e-4;
    for (let i = 0; i < syllable.length; i++) {
      product += syllable[i] * heard[start + i];
      energy += heard[start + i] ** 2;
    }
    if (product ** 2 > least * energy) return true;
  }
  return false;
}

/** The share of the syllables of `said` whose waveform is found somewhere in `heard`. */
export function shareHeard(said, heard) {
  const [lowSaid, lowHeard] = [said, heard].map((sound) =>
    createResampler(ROOM_SAMPLE_RATE_HZ, COMPARED_RATE_HZ)(sound)
  );
  const syllables = Array.from({ length: lowSaid.length / SYLLABLE_SAMPLES }, (_, index) =>
    lowSaid.subarray(index * SYLLABLE_SAMPLES, (index + 1) * SYLLABLE_SAMPLES)
  ).filter((syllable) => levelOf(syllable) > levelOf(lowSaid) / 2);
  return syllables.filter((syllable) => occursIn(lowHeard, syllable)).length / syllables.length;
}
