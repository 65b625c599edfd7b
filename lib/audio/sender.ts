import type { Samples } from '@/lib/ports/callAudio';
import { SLOT_CYCLE, writeAudioFrame } from '@/schemas/audioFrame';

import { createEncoder } from './codec';
import { createSampleQueue } from './sampleQueue';
import { FRAME_SAMPLES } from './timing';
import { createVoiceDetector } from './voiceActivity';

/** A word can begin too softly to be noticed, as with an "f" or an "h". */
const PRE_ROLL_FRAMES = 2;

interface Sender {
  capture(samples: Samples): void;
  /** Lets time pass unheard. Nothing of it is ever sent, even as pre-roll. */
  skip(sampleCount: number): void;
  isSpeaking(): boolean;
}

interface CapturedFrame {
  slot: number;
  samples: Samples;
}

/** Cuts the microphone's sound into frames, and sends those that hold speech. */
export function createSender(sendFrame: (bytes: Uint8Array) => void): Sender {
  const unframed = createSampleQueue();
  const isSpeech = createVoiceDetector();
  const encode = createEncoder();
  let preRoll: CapturedFrame[] = [];
  let nextSlot = 0;
  let isSpeaking = false;

  function cutFrames(samples: Samples): CapturedFrame[] {
    unframed.push(samples);
    const frames = [];
    while (unframed.size() >= FRAME_SAMPLES) {
      frames.push({ slot: nextSlot, samples: unframed.take(FRAME_SAMPLES) });
      nextSlot = (nextSlot + 1) % SLOT_CYCLE;
    }
    return frames;
  }

  function send({ slot, samples }: CapturedFrame, isPreRoll: boolean): void {
    sendFrame(writeAudioFrame({ slot, isPreRoll, payload: encode(samples) }));
  }

  function sendIfSpeech(frame: CapturedFrame): void {
    isSpeaking = isSpeech(frame.samples);
    if (isSpeaking) {
      preRoll.splice(0).forEach((earlier) => send(earlier, true));
      send(frame, false);
    } else {
      preRoll = [...preRoll, frame].slice(-PRE_ROLL_FRAMES);
    }
  }

  return {
    capture: (samples) => cutFrames(samples).forEach(sendIfSpeech),
    skip(sampleCount) {
      cutFrames(new Float32Array(sampleCount));
      preRoll = [];
      isSpeaking = false;
    },
    isSpeaking: () => isSpeaking,
  };
}
