import { createResampler } from '@/lib/audio/resampler';
import type { MicrophoneAccess, Samples } from '@/lib/ports/callAudio';

/** Pieces are 10 ms long, so nothing is lost when the page is busy for up to a second. */
const MAX_UNREAD_PIECES = 100;

const ACCESS_BY_ERROR_NAME: Record<string, MicrophoneAccess> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

interface Microphone {
  access: MicrophoneAccess;
  track?: MediaStreamTrack;
}

export type DeviceSoundListener = (samples: Samples, deviceRateHz: number) => void;

declare global {
  interface Window {
    /** Only Chromium has it outside a worker. */
    MediaStreamTrackProcessor?: new (options: {
      track: MediaStreamTrack;
      maxBufferSize: number;
    }) => {
      readable: ReadableStream<AudioData>;
    };
  }
}

export async function openMicrophone(): Promise<Microphone> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: true, noiseSuppression: true, autoGainControl: true },
    });
    return { access: 'granted', track: stream.getAudioTracks()[0] };
  } catch (error) {
    const name = error instanceof Error ? error.name : '';
    return { access: ACCESS_BY_ERROR_NAME[name] ?? 'missing' };
  }
}

export function atRate(
  sampleRateHz: number,
  onCaptured: (samples: Samples) => void
): DeviceSoundListener {
  const resamplers = new Map<number, (samples: Samples) => Samples>();

  return (samples, deviceRateHz) => {
    const resample = resamplers.get(deviceRateHz) ?? createResampler(deviceRateHz, sampleRateHz);
    resamplers.set(deviceRateHz, resample);
    onCaptured(resample(samples));
  };
}

/** Reads the track directly where it can: Chromium holds it back 20 ms on its way to a worklet. */
export function capture(
  track: MediaStreamTrack,
  listener: DeviceSoundListener,
  throughWorklet: (track: MediaStreamTrack) => void
): void {
  if (!window.MediaStreamTrackProcessor) return throughWorklet(track);

  function write(sound: AudioData): void {
    const samples = new Float32Array(sound.numberOfFrames);
    sound.copyTo(samples, { planeIndex: 0, format: 'f32-planar' });
    listener(samples, sound.sampleRate);
    sound.close();
  }
  const { readable } = new window.MediaStreamTrackProcessor({
    track,
    maxBufferSize: MAX_UNREAD_PIECES,
  });
  void readable.pipeTo(new WritableStream({ write }));
}
