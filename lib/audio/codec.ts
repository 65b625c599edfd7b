// A payload is the body of one mono QOA ("Quite OK Audio") frame: the predictor's state, then slices
// of one 4-bit scale and twenty 3-bit codes. It decodes alone, so a lost frame spoils no other.
import type { Samples } from '@/lib/ports/callAudio';
import { AUDIO_PAYLOAD_BYTES } from '@/schemas/audioFrame';

import { PCM16_FULL_SCALE } from './pcm';
import { Predictor, PREDICTOR_BYTES } from './predictor';
import { FRAME_SAMPLES } from './timing';

const SLICE_SAMPLES = 20;
const SCALE_BITS = 4;
const CODE_BITS = 3;

const STEPS = Array.from({ length: 2 ** SCALE_BITS }, (_, scale) =>
  Math.round((scale + 1) ** 2.75)
);
const STEPS_BY_CODE = [0.75, -0.75, 2.5, -2.5, 4.5, -4.5, 7, -7];
const LARGEST_CODES = 6;
const CORRECTIONS = STEPS.flatMap((step) =>
  STEPS_BY_CODE.map((steps) => Math.sign(steps) * Math.round(Math.abs(steps) * step))
);

interface Slice {
  scale: number;
  codes: number[];
  squaredError: number;
  /** As the decoder's will stand after this slice. */
  predictor: Predictor;
}

function correctionFor(scale: number, code: number): number {
  return CORRECTIONS[(scale << CODE_BITS) + code] ?? 0;
}

/** The bounds lie halfway between the entries of `STEPS_BY_CODE`. */
function nearestCode(steps: number): number {
  if (steps < 0) return nearestCode(-steps) + 1;
  if (steps < 1.625) return 0;
  if (steps < 3.5) return 2;
  return steps < 5.75 ? 4 : LARGEST_CODES;
}

function encodeSlice(samples: Samples, start: DataView, scale: number): Slice {
  const predictor = new Predictor();
  predictor.load(start);
  const step = STEPS[scale] ?? 1;
  const codes: number[] = [];
  let squaredError = 0;
  for (let i = 0; i < SLICE_SAMPLES; i++) {
    const wanted = (samples[i] ?? 0) * PCM16_FULL_SCALE;
    const guess = predictor.guess();
    const code = nearestCode((wanted - guess) / step);
    const error = wanted - predictor.advance(guess, correctionFor(scale, code));
    squaredError += error * error;
    codes.push(code);
  }
  return { scale, codes, squaredError, predictor };
}

// Loudness changes slowly, so walking from the last scale is much less work than trying them all.
function encodeAtBestScale(samples: Samples, start: DataView, lastScale: number): Slice {
  let best = encodeSlice(samples, start, lastScale);
  for (const direction of [-1, 1]) {
    for (let scale = lastScale + direction; scale in STEPS; scale += direction) {
      const slice = encodeSlice(samples, start, scale);
      // Steps far too small for a sudden sound are all equally bad, so the walk must not end there.
      const isStillTooSmall = direction > 0 && slice.codes.some((code) => code >= LARGEST_CODES);
      if (slice.squaredError < best.squaredError) best = slice;
      else if (!isStillTooSmall) break;
    }
  }
  return best;
}

function createBitWriter(bytes: Uint8Array): (value: number, width: number) => void {
  let held = 0;
  let heldWidth = 0;
  let index = 0;
  return (value, width) => {
    held = (held << width) | value;
    heldWidth += width;
    if (heldWidth < 8) return;
    heldWidth -= 8;
    bytes[index++] = held >> heldWidth;
  };
}

function createBitReader(bytes: Uint8Array): (width: number) => number {
  let held = 0;
  let heldWidth = 0;
  let index = 0;
  return (width) => {
    if (heldWidth < width) {
      held = (held << 8) | (bytes[index++] ?? 0);
      heldWidth += 8;
    }
    heldWidth -= width;
    return (held >> heldWidth) & ((1 << width) - 1);
  };
}

export function createEncoder(): (frame: Samples) => Uint8Array {
  const state = new DataView(new ArrayBuffer(PREDICTOR_BYTES));
  new Predictor().save(state);
  let lastScale = 0;

  return (frame) => {
    const payload = new Uint8Array(AUDIO_PAYLOAD_BYTES);
    payload.set(new Uint8Array(state.buffer));
    const writeBits = createBitWriter(payload.subarray(PREDICTOR_BYTES));
    for (let start = 0; start < FRAME_SAMPLES; start += SLICE_SAMPLES) {
      const slice = encodeAtBestScale(frame.subarray(start), state, lastScale);
      writeBits(slice.scale, SCALE_BITS);
      slice.codes.forEach((code) => writeBits(code, CODE_BITS));
      slice.predictor.save(state);
      lastScale = slice.scale;
    }
    return payload;
  };
}

export function decode(payload: Uint8Array): Samples {
  const predictor = new Predictor();
  predictor.load(new DataView(payload.buffer, payload.byteOffset));
  const readBits = createBitReader(payload.subarray(PREDICTOR_BYTES));
  const frame = new Float32Array(FRAME_SAMPLES);
  let scale = 0;
  for (let i = 0; i < FRAME_SAMPLES; i++) {
    if (i % SLICE_SAMPLES === 0) scale = readBits(SCALE_BITS);
    const correction = correctionFor(scale, readBits(CODE_BITS));
    frame[i] = predictor.advance(predictor.guess(), correction) / PCM16_FULL_SCALE;
  }
  return frame;
}
