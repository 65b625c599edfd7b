import type { Samples } from '@/lib/ports/callAudio';

export const PCM16_FULL_SCALE = 32768;
const BYTES_PER_SAMPLE = 2;

/** Reads a stream of little-endian 16-bit samples, which a network may cut in mid-sample. */
export function createPcm16Reader(): (bytes: Uint8Array) => Samples {
  let leftOver = new Uint8Array(0);

  return (bytes) => {
    const joined = new Uint8Array(leftOver.length + bytes.length);
    joined.set(leftOver);
    joined.set(bytes, leftOver.length);

    const view = new DataView(joined.buffer);
    const samples = new Float32Array(Math.floor(joined.length / BYTES_PER_SAMPLE));
    for (let i = 0; i < samples.length; i++) {
      samples[i] = view.getInt16(i * BYTES_PER_SAMPLE, true) / PCM16_FULL_SCALE;
    }
    leftOver = joined.slice(samples.length * BYTES_PER_SAMPLE);
    return samples;
  };
}
