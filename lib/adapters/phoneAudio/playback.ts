import { AudioContext } from 'react-native-audio-api';

import type { Defer } from '@/lib/audio/scope';
import type { AudioSession } from '@/lib/ports/callAudio';

export interface Playback extends Pick<AudioSession, 'play' | 'stopPlayback'> {
  suspend(): Promise<void>;
  /** On iOS this starts the whole engine again, and so the microphone too. */
  resume(): Promise<void>;
}

export async function startPlayback(defer: Defer, sampleRateHz: number): Promise<Playback> {
  const context = new AudioContext({ sampleRate: sampleRateHz });
  defer(() => context.close());
  await context.resume();

  const waiting = new Map<string, (ranDry: boolean) => void>();
  const queue = context.createBufferQueueSource({ pitchCorrection: false });
  queue.onBufferEnded = ({ bufferId, isLastBufferInQueue }) => {
    waiting.get(bufferId)?.(isLastBufferInQueue);
    waiting.delete(bufferId);
  };
  defer(() => {
    waiting.clear();
    queue.onBufferEnded = null;
  });
  queue.connect(context.destination);
  // The library refuses its own default offset.
  queue.start(0, 0);

  return {
    play(samples, onPlayed) {
      const buffer = context.createBuffer(1, samples.length, sampleRateHz);
      // `copyToChannel` would copy all of the memory that `samples` is a view of.
      buffer.getChannelData(0).set(samples);
      waiting.set(queue.enqueueBuffer(buffer), onPlayed);
    },
    stopPlayback() {
      waiting.clear();
      queue.clearBuffers();
    },
    suspend: () => context.suspend(),
    resume: () => context.resume(),
  };
}
