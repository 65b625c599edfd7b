// Measures a call from outside, by lining up the loudness of what was said and what was heard.
import { median } from '@/bench/support/measure';
import { levelOf } from '@/lib/audio/levels';
import { SAMPLES_PER_MS } from '@/lib/audio/timing';
import type { Samples } from '@/lib/ports/callAudio';

const STEP_MS = 2;
const WINDOW_MS = 10;
/** These two are counted from the level of the recording's vowels. */
const FLOOR_DB = -40;
const SPEECH_DB = -25;
const LOST_DB = 12;
/** How much better, in dB summed over steps, another delay must fit before it is believed. */
const DELAY_CHANGE_COST = 80;
const LONGEST_BLIP_MS = 60;

/** A moment of speech, and how it came out. */
interface Moment {
  saidAtMs: number;
  delayMs: number;
  /** Time for which the listener was kept waiting here, or heard next to nothing. */
  gapMs: number;
}

function loudnessDb(samples: Samples): number[] {
  const stepCount = Math.floor((samples.length / SAMPLES_PER_MS - WINDOW_MS) / STEP_MS);
  const levels = Float32Array.from({ length: stepCount }, (_, step) => {
    const start = step * STEP_MS * SAMPLES_PER_MS;
    return levelOf(samples.subarray(start, start + WINDOW_MS * SAMPLES_PER_MS));
  });
  // Each level is weighted by itself, so that any amount of silence counts for nothing.
  const voiceLevel = levelOf(levels.map((level) => level * level)) / levelOf(levels) || 1;
  return Array.from(levels, (level) => Math.max(FLOOR_DB, 20 * Math.log10(level / voiceLevel)));
}

/** The delay of each step of `said`, in steps, that fits best over all (Viterbi's algorithm). */
function bestDelays(said: number[], heard: number[], delayCount: number): number[] {
  const costs = new Float64Array(delayCount);
  let cheapest = 0;

  const trail = said.map((saidDb, step) => {
    const changedFrom = cheapest;
    const changeCost = (costs[cheapest] ?? 0) + DELAY_CHANGE_COST;
    const changed = new Uint8Array(delayCount);
    let leastCost = Infinity;
    for (let delay = 0; delay < delayCount; delay++) {
      const stayCost = costs[delay] ?? 0;
      const misfit = saidDb - (heard[step + delay] ?? FLOOR_DB);
      const cost =
        (changeCost < stayCost ? changeCost : stayCost) + (misfit < 0 ? -misfit : misfit);
      changed[delay] = changeCost < stayCost ? 1 : 0;
      costs[delay] = cost;
      if (cost < leastCost) [leastCost, cheapest] = [cost, delay];
    }
    return { changed, changedFrom };
  });

  const delays = trail.reverse().map(({ changed, changedFrom }) => {
    const delay = cheapest;
    if (changed[delay]) cheapest = changedFrom;
    return delay;
  });
  return delays.reverse();
}

// A lost syllable always fits somewhere else, but only for as long as it lasts.
function withoutBlips(delays: number[]): number[] {
  const reach = LONGEST_BLIP_MS / STEP_MS;
  return delays.map((_, step) => median(delays.slice(Math.max(0, step - reach), step + reach + 1)));
}

/** Both recordings are at the rooms' rate, and start at the same time. */
export function alignSpeech(said: Samples, heard: Samples, maxDelayMs = 1000): Moment[] {
  const [saidDb, heardDb] = [loudnessDb(said), loudnessDb(heard)];
  const delays = withoutBlips(bestDelays(saidDb, heardDb, maxDelayMs / STEP_MS));

  return saidDb.flatMap((levelDb, step) => {
    if (levelDb < SPEECH_DB) return [];
    const delay = delays[step] ?? 0;
    const waitedSteps = Math.max(0, delay - (delays[step - 1] ?? delay));
    const isLost = (heardDb[step + delay] ?? FLOOR_DB) < levelDb - LOST_DB;
    const gapMs = (waitedSteps + Number(isLost)) * STEP_MS;
    return { saidAtMs: step * STEP_MS, delayMs: delay * STEP_MS, gapMs };
  });
}

export function gapShare(moments: Moment[]): number {
  return moments.reduce((sum, { gapMs }) => sum + gapMs, 0) / (moments.length * STEP_MS);
}

export function medianDelayMs(moments: Moment[]): number {
  return median(moments.filter(({ gapMs }) => gapMs === 0).map(({ delayMs }) => delayMs));
}
