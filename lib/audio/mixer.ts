import type { Samples } from '@/lib/ports/callAudio';
import { readAudioFrame, seatOf, splitAudioFrames } from '@/schemas/audioFrame';

import { createJitterBuffer, type JitterBuffer } from './jitterBuffer';
import { limit } from './levels';
import { BLOCK_SAMPLES } from './timing';

/** Long enough that a late frame does not make a speaker's ring flicker. */
const STILL_SPEAKING_MS = 150;

interface Mixer {
  receive(bytes: Uint8Array): void;
  /** The next block of all the voices together. */
  pull(): Samples;
  speakingSeats(): number[];
  forget: (seat: number) => void;
  forgetAll(): void;
}

export function createMixer(): Mixer {
  const buffersBySeat = new Map<number, JitterBuffer>();
  const isSpeaking = (buffer: JitterBuffer) => buffer.idleMs() < STILL_SPEAKING_MS;

  return {
    receive(bytes) {
      for (const frame of splitAudioFrames(bytes)) {
        const seat = seatOf(frame);
        const buffer = buffersBySeat.get(seat) ?? createJitterBuffer();
        buffersBySeat.set(seat, buffer);
        buffer.push(readAudioFrame(frame));
      }
    },
    pull() {
      let mix = new Float32Array(BLOCK_SAMPLES);
      let voiceCount = 0;
      for (const buffer of buffersBySeat.values()) {
        const block = buffer.pull();
        if (!isSpeaking(buffer)) continue;
        mix = voiceCount === 0 ? block : mix.map((sample, i) => sample + (block[i] ?? 0));
        voiceCount += 1;
      }
      return voiceCount > 1 ? mix.map(limit) : mix;
    },
    speakingSeats: () =>
      [...buffersBySeat].filter(([, buffer]) => isSpeaking(buffer)).map(([seat]) => seat),
    forget: (seat) => buffersBySeat.delete(seat),
    forgetAll: () => buffersBySeat.clear(),
  };
}
