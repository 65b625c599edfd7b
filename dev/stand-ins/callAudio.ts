import { SECOND_MS } from '@/domain/durations';
import { createSampleQueue } from '@/lib/audio/sampleQueue';
import type {
  AudioSessionOptions,
  CallAudio,
  MicrophoneAccess,
  Samples,
} from '@/lib/ports/callAudio';

interface CallAudioStandIn extends CallAudio {
  /** What the next request for the microphone is told. */
  microphone: MicrophoneAccess;
  /** While set, `open` rejects, as it does during a phone call. */
  isWithheld: boolean;
  isOpen(): boolean;
  /** Lines sound up for the microphone, which is silent otherwise. */
  say(samples: Samples): void;
  /** Runs the microphone and the loudspeaker for a while, and gives what was played. */
  run(durationMs: number): Samples;
  interrupt(phase: 'began' | 'ended'): void;
}

/** A sound device on which time passes only when it is told to. */
export function createCallAudioStandIn(): CallAudioStandIn {
  const unsaid = createSampleQueue();
  let unplayed = createSampleQueue();
  let waiting: { endsAtSample: number; onPlayed: (ranDry: boolean) => void }[] = [];
  let playedSamples = 0;
  let opened: AudioSessionOptions | null = null;

  function stopPlayback(): void {
    unplayed = createSampleQueue();
    waiting = [];
  }

  function playFor(sampleCount: number): Samples {
    const played = unplayed.take(sampleCount);
    playedSamples += sampleCount;
    const last = waiting.at(-1);
    const ended = waiting.filter(({ endsAtSample }) => endsAtSample <= playedSamples);
    waiting = waiting.slice(ended.length);
    ended.forEach((piece) => piece.onPlayed(piece === last));
    return played;
  }

  const standIn: CallAudioStandIn = {
    microphone: 'granted',
    isWithheld: false,
    isOpen: () => opened !== null,
    say: unsaid.push,
    interrupt: (phase) => opened?.onInterruption(phase),
    run(durationMs) {
      const sampleCount = Math.round(((opened?.sampleRateHz ?? 0) * durationMs) / SECOND_MS);
      const said = unsaid.take(sampleCount);
      if (standIn.microphone === 'granted') opened?.onCaptured?.(said);
      return playFor(sampleCount);
    },
    requestMicrophone: async () => standIn.microphone,
    async open(options) {
      if (standIn.isWithheld) throw new Error('The sound is withheld');
      opened = options;
      return {
        microphone: Promise.resolve(options.onCaptured ? standIn.microphone : 'unused'),
        play(samples, onPlayed) {
          unplayed.push(samples);
          waiting.push({ endsAtSample: playedSamples + unplayed.size(), onPlayed });
        },
        stopPlayback,
        async close() {
          if (opened !== options) return;
          stopPlayback();
          opened = null;
        },
      };
    },
  };
  return standIn;
}
