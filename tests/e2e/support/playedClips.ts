import { levelOf } from '@/lib/audio/levels';
import { createPcm16Reader } from '@/lib/audio/pcm';
import { ROOM_SAMPLE_RATE_HZ } from '@/lib/audio/timing';
import { soundOf } from '@/tests/support/audio/tapes';

const CLIP_RATE_HZ = 24_000;
const STEPS_PER_SECOND = 100;

function loudnessOf(samples, sampleRateHz) {
  const step = sampleRateHz / STEPS_PER_SECOND;
  return Array.from({ length: samples.length / step }, (_, index) =>
    levelOf(samples.subarray(index * step, (index + 1) * step))
  );
}

function centred(values) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return values.map((value) => value - mean);
}

function correlation(one, other) {
  const [a, b] = [centred(one), centred(other)];
  const product = a.reduce((sum, value, index) => sum + value * b[index], 0);
  return product / (Math.hypot(...a) * Math.hypot(...b)) || 0;
}

/** Takes what a page with `installRecorder` has played, and gives a way to search it. */
export async function playedClipsOf(page) {
  const { played } = await page.evaluate(() => window.recorder.take());
  const recording = loudnessOf(soundOf(played), ROOM_SAMPLE_RATE_HZ);

  /** Where the first 1.5 s of a clip fit best, and how well, up to 1. */
  return function find(pcm16) {
    const clip = loudnessOf(createPcm16Reader()(pcm16), CLIP_RATE_HZ);
    const wanted = clip.slice(0, 1.5 * STEPS_PER_SECOND);
    const fits = recording
      .slice(0, -wanted.length)
      .map((_, start) => correlation(wanted, recording.slice(start, start + wanted.length)));
    const fit = Math.max(...fits);
    return { fit, position: fits.indexOf(fit) };
  };
}
