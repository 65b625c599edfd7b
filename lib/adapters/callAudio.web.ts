import { systemClock } from '@/domain/clock';
import { createResampler } from '@/lib/audio/resampler';
import type {
  AudioSession,
  AudioSessionOptions,
  CallAudio,
  MicrophoneAccess,
  Samples,
} from '@/lib/ports/callAudio';

const WORKLET_URL = '/call-audio-worklet.js';
/** A browser that wants a tap first does not say so: it only leaves `resume()` unanswered. */
const START_WAIT_MS = 1000;

const ACCESS_BY_ERROR_NAME: Record<string, MicrophoneAccess> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

interface Microphone {
  access: MicrophoneAccess;
  tracks: MediaStreamTrack[];
}

type WorkletReport =
  { type: 'captured'; samples: Samples } | { type: 'played'; id: number; ranDry: boolean };

async function openMicrophone(): Promise<Microphone> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { echoCancellation: true, noiseSuppression: true, autoGainControl: true },
    });
    return { access: 'granted', tracks: stream.getTracks() };
  } catch (error) {
    const name = error instanceof Error ? error.name : '';
    return { access: ACCESS_BY_ERROR_NAME[name] ?? 'missing', tracks: [] };
  }
}

async function loadWorklet(context: AudioContext): Promise<AudioWorkletNode> {
  try {
    await context.audioWorklet.addModule(WORKLET_URL);
  } catch (error) {
    await context.close();
    throw error;
  }
  const worklet = new AudioWorkletNode(context, 'call-audio', {
    channelCount: 1,
    channelCountMode: 'explicit',
    outputChannelCount: [1],
  });
  worklet.connect(context.destination);
  return worklet;
}

function exchangeSound(
  { port, context }: AudioWorkletNode,
  { sampleRateHz, onCaptured }: AudioSessionOptions
): Pick<AudioSession, 'play' | 'stopPlayback'> {
  const fromDeviceRate = createResampler(context.sampleRate, sampleRateHz);
  const toDeviceRate = createResampler(sampleRateHz, context.sampleRate);
  const waiting = new Map<number, (ranDry: boolean) => void>();
  let lastId = 0;

  port.onmessage = ({ data }: MessageEvent<WorkletReport>) => {
    if (data.type === 'captured') {
      onCaptured?.(fromDeviceRate(data.samples));
    } else {
      waiting.get(data.id)?.(data.ranDry);
      waiting.delete(data.id);
    }
  };

  return {
    play(samples, onPlayed) {
      lastId += 1;
      waiting.set(lastId, onPlayed);
      port.postMessage({ type: 'play', id: lastId, samples: toDeviceRate(samples) });
    },
    stopPlayback() {
      waiting.clear();
      port.postMessage({ type: 'stop' });
    },
  };
}

async function start(context: AudioContext, { onInterruption }: AudioSessionOptions) {
  const gaveUp = new Promise<void>((resolve) => systemClock.after(START_WAIT_MS, resolve));
  await Promise.race([context.resume(), gaveUp]);

  let wasRunning = true;
  function reportChange(): void {
    const isRunning = context.state === 'running';
    if (isRunning !== wasRunning) onInterruption(isRunning ? 'ended' : 'began');
    wasRunning = isRunning;
  }
  context.onstatechange = reportChange;
  reportChange();
}

export const callAudio: CallAudio = {
  async requestMicrophone() {
    const { access, tracks } = await openMicrophone();
    tracks.forEach((track) => track.stop());
    return access;
  },

  async open(options) {
    // At the device's own rate, since Firefox connects a microphone to no other.
    const context = new AudioContext({ latencyHint: 'interactive' });
    const worklet = await loadWorklet(context);
    const playback = exchangeSound(worklet, options);

    const microphone = options.onCaptured && (await openMicrophone());
    const tracks = microphone?.tracks ?? [];
    for (const track of tracks) {
      track.onended = () => options.onInterruption('began');
      context.createMediaStreamSource(new MediaStream([track])).connect(worklet);
    }
    await start(context, options);

    return {
      ...playback,
      microphone: microphone?.access ?? 'unused',
      async close() {
        context.onstatechange = null;
        worklet.port.onmessage = null;
        tracks.forEach((track) => track.stop());
        await context.close();
      },
    };
  },
};
