import { createResampler } from '@/lib/audio/resampler';
import type { AudioSession, Samples } from '@/lib/ports/callAudio';

import type { DeviceSoundListener } from './microphone';

const WORKLET_URL = '/call-audio-worklet.js';

type Report =
  { type: 'captured'; samples: Samples } | { type: 'played'; id: number; ranDry: boolean };

interface Worklet extends Pick<AudioSession, 'play' | 'stopPlayback'> {
  listenTo: (track: MediaStreamTrack) => void;
}

export async function loadWorklet(
  context: AudioContext,
  playedRateHz: number,
  onCaptured: DeviceSoundListener
): Promise<Worklet> {
  await context.audioWorklet.addModule(WORKLET_URL);
  const node = new AudioWorkletNode(context, 'call-audio', {
    channelCount: 1,
    channelCountMode: 'explicit',
    outputChannelCount: [1],
  });
  node.connect(context.destination);

  const toDeviceRate = createResampler(playedRateHz, context.sampleRate);
  const waiting = new Map<number, (ranDry: boolean) => void>();
  let lastId = 0;

  node.port.onmessage = ({ data }: MessageEvent<Report>) => {
    if (data.type === 'captured') return onCaptured(data.samples, context.sampleRate);
    waiting.get(data.id)?.(data.ranDry);
    waiting.delete(data.id);
  };

  return {
    listenTo: (track) => context.createMediaStreamSource(new MediaStream([track])).connect(node),
    play(samples, onPlayed) {
      lastId += 1;
      waiting.set(lastId, onPlayed);
      node.port.postMessage({ type: 'play', id: lastId, samples: toDeviceRate(samples) });
    },
    stopPlayback() {
      waiting.clear();
      node.port.postMessage({ type: 'stop' });
    },
  };
}
