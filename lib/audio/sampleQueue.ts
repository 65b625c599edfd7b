import type { Samples } from '@/lib/ports/callAudio';

interface SampleQueue {
  size(): number;
  push: (samples: Samples) => void;
  /** The oldest `count` samples, made up with silence if there are fewer. */
  take(count: number): Samples;
}

export function createSampleQueue(): SampleQueue {
  const pieces: Samples[] = [];
  let size = 0;

  return {
    size: () => size,
    push(samples) {
      pieces.push(samples);
      size += samples.length;
    },
    take(count) {
      const taken = new Float32Array(count);
      let filled = 0;
      while (filled < count) {
        const piece = pieces.shift();
        if (!piece) break;
        const used = piece.subarray(0, count - filled);
        if (used.length < piece.length) pieces.unshift(piece.subarray(used.length));
        taken.set(used, filled);
        filled += used.length;
      }
      size -= filled;
      return taken;
    },
  };
}
