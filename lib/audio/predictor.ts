import { PCM16_FULL_SCALE } from './pcm';

const WEIGHT_FRACTION_BITS = 13;
const LEARNING_RATE_BITS = 4;

export const PREDICTOR_BYTES = 16;

/**
 * The codec's guess at the next 16-bit sample: a weighted sum of the last four, whose weights learn
 * as it goes. They are fields, not arrays, because this is the hottest code that Hermes runs.
 */
export class Predictor {
  private past0 = 0;
  private past1 = 0;
  private past2 = 0;
  private past3 = 0;
  private weight0 = 0;
  private weight1 = 0;
  private weight2 = -1 << WEIGHT_FRACTION_BITS;
  private weight3 = 2 << WEIGHT_FRACTION_BITS;

  guess(): number {
    const older = this.weight0 * this.past0 + this.weight1 * this.past1;
    const newer = this.weight2 * this.past2 + this.weight3 * this.past3;
    return (older + newer) >> WEIGHT_FRACTION_BITS;
  }

  /** Learns from a correction to its guess, and gives the sample that the two make. */
  advance(guess: number, correction: number): number {
    const sample = Math.max(-PCM16_FULL_SCALE, Math.min(PCM16_FULL_SCALE - 1, guess + correction));
    const nudge = correction >> LEARNING_RATE_BITS;
    this.weight0 += this.past0 < 0 ? -nudge : nudge;
    this.weight1 += this.past1 < 0 ? -nudge : nudge;
    this.weight2 += this.past2 < 0 ? -nudge : nudge;
    this.weight3 += this.past3 < 0 ? -nudge : nudge;
    this.past0 = this.past1;
    this.past1 = this.past2;
    this.past2 = this.past3;
    this.past3 = sample;
    return sample;
  }

  save(view: DataView): void {
    const past = [this.past0, this.past1, this.past2, this.past3];
    const weights = [this.weight0, this.weight1, this.weight2, this.weight3];
    [...past, ...weights].forEach((value, index) => view.setInt16(2 * index, value));
  }

  load(view: DataView): void {
    this.past0 = view.getInt16(0);
    this.past1 = view.getInt16(2);
    this.past2 = view.getInt16(4);
    this.past3 = view.getInt16(6);
    this.weight0 = view.getInt16(8);
    this.weight1 = view.getInt16(10);
    this.weight2 = view.getInt16(12);
    this.weight3 = view.getInt16(14);
  }
}
