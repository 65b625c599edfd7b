import type { Samples } from '@/lib/ports/callAudio';

/** How far the filter looks each way, in samples of the lower rate: 1 ms of delay at 16 kHz. */
const FILTER_REACH = 16;
/** The share of the lower rate's band that is kept, so that the filter has room to fall off. */
const PASSBAND = 0.92;

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

/** A Hann-windowed sinc, for a point that lies `fraction` of the way between two input samples. */
function lowPassKernel(fraction: number, reach: number, cutoff: number): Samples {
  const kernel = Float32Array.from({ length: 2 * reach }, (_, tap) => {
    const distance = tap + 1 - reach - fraction;
    const angle = Math.PI * cutoff * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (1 + Math.cos((Math.PI * distance) / reach));
  });
  const gain = kernel.reduce((sum, weight) => sum + weight, 0);
  return kernel.map((weight) => weight / gain);
}

function weigh(samples: Samples, start: number, kernel: ArrayLike<number>): number {
  let sum = 0;
  for (let tap = 0; tap < kernel.length; tap++) {
    sum += (samples[start + tap] ?? 0) * (kernel[tap] ?? 0);
  }
  return sum;
}

/** Converts a stream, handed over in pieces of any length, from one sample rate to another. */
export function createResampler(fromHz: number, toHz: number): (piece: Samples) => Samples {
  // Time is counted in ticks so fine that the samples of both rates fall on them.
  const divisor = greatestCommonDivisor(fromHz, toHz);
  const ticksPerInput = toHz / divisor;
  const ticksPerOutput = fromHz / divisor;

  const narrowing = Math.min(1, toHz / fromHz);
  const reach = Math.ceil(FILTER_REACH / narrowing);
  const kernels = Array.from({ length: ticksPerInput }, (_, tick) =>
    lowPassKernel(tick / ticksPerInput, reach, PASSBAND * narrowing)
  );
  let history = new Float32Array(2 * reach - 1);
  let tick = 0;

  return (piece) => {
    const input = new Float32Array(history.length + piece.length);
    input.set(history);
    input.set(piece, history.length);

    const endTick = piece.length * ticksPerInput;
    const output = new Float32Array(Math.ceil((endTick - tick) / ticksPerOutput));
    for (let i = 0; i < output.length; i++, tick += ticksPerOutput) {
      const kernel = kernels[tick % ticksPerInput] ?? [];
      output[i] = weigh(input, Math.floor(tick / ticksPerInput), kernel);
    }
    tick -= endTick;
    history = input.slice(piece.length);
    return output;
  };
}
