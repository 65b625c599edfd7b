import type { AudioSessionOptions, CallAudio } from '@/lib/ports/callAudio';

import { createPcm16Reader } from './pcm';

/** What an OpenAI-compatible speech server sends for `response_format: 'pcm'`. */
const CLIP_SAMPLE_RATE_HZ = 24_000;

export type ClipOutcome = 'played' | 'stopped';

export interface ClipPlayer {
  /** Plays mono PCM16 behind the clips before it, with no gap. A clip may be cut anywhere. */
  enqueue(pcm16: Uint8Array): Promise<ClipOutcome>;
  /** Falls silent at once, and settles every waiting clip as `stopped`. */
  stop(): void;
  close(): Promise<void>;
}

/** Takes the audio session for a call in which the speech recogniser holds the microphone. */
export async function openClipPlayer(
  callAudio: CallAudio,
  { onInterruption }: Pick<AudioSessionOptions, 'onInterruption'>
): Promise<ClipPlayer> {
  const session = await callAudio.open({ sampleRateHz: CLIP_SAMPLE_RATE_HZ, onInterruption });
  const waiting = new Set<(outcome: ClipOutcome) => void>();
  let readSamples = createPcm16Reader();
  let lastOutcome = Promise.resolve<ClipOutcome>('played');
  let isClosed = false;

  function stop(): void {
    if (isClosed) return;
    session.stopPlayback();
    readSamples = createPcm16Reader();
    waiting.forEach((settle) => settle('stopped'));
    waiting.clear();
    lastOutcome = Promise.resolve('played');
  }

  return {
    enqueue(pcm16) {
      if (isClosed) return Promise.resolve('stopped');
      const samples = readSamples(pcm16);
      // Devices refuse an empty buffer.
      if (samples.length === 0) return lastOutcome;
      lastOutcome = new Promise((settle) => {
        waiting.add(settle);
        session.play(samples, () => {
          waiting.delete(settle);
          settle('played');
        });
      });
      return lastOutcome;
    },
    stop,
    async close() {
      if (isClosed) return;
      stop();
      isClosed = true;
      await session.close();
    },
  };
}
