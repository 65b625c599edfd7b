export interface Tape {
  sampleRateHz: number;
  /** `bytes` holds 32-bit floats, in base 64. */
  pieces: { arrivedAtMs: number; bytes: string }[];
}

interface Recorder {
  /** The last context that played. */
  context?: AudioContext;
  record(name: string, track: MediaStreamTrack): void;
  /** All that has been recorded since the last call. */
  take(): Record<string, Tape>;
}

declare global {
  interface Window {
    recorder: Recorder;
  }
}

/**
 * Runs in a page, so it may use nothing from outside itself. Whatever the page sends to its
 * loudspeaker through Web Audio is recorded as `played`.
 */
export function installRecorder(): void {
  const TrackProcessor = window.MediaStreamTrackProcessor;
  if (!TrackProcessor) throw new Error('Only Chromium can record a track');
  let tapes: Record<string, Tape> = {};

  function keep(name: string, sound: AudioData): void {
    const samples = new Float32Array(sound.numberOfFrames);
    sound.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
    const bytes = btoa(String.fromCharCode(...new Uint8Array(samples.buffer)));
    tapes[name] ??= { sampleRateHz: sound.sampleRate, pieces: [] };
    tapes[name].pieces.push({ arrivedAtMs: Date.now(), bytes });
    sound.close();
  }

  window.recorder = {
    record(name, track) {
      const { readable } = new TrackProcessor({ track, maxBufferSize: 1000 });
      void readable.pipeTo(new WritableStream({ write: (sound) => keep(name, sound) }));
    },
    take() {
      const taken = tapes;
      tapes = {};
      return taken;
    },
  };

  AudioNode.prototype.connect = new Proxy(AudioNode.prototype.connect, {
    apply(connect, node: AudioNode, args: unknown[]): unknown {
      if (args[0] === node.context.destination && node.context instanceof AudioContext) {
        window.recorder.context = node.context;
        const tap = node.context.createMediaStreamDestination();
        node.connect(tap);
        tap.stream.getTracks().forEach((track) => window.recorder.record('played', track));
      }
      return Reflect.apply(connect, node, args);
    },
  });
}
