import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import { SECOND_MS } from '@/domain/durations';
import type { Defer } from '@/lib/audio/scope';
import type { Samples } from '@/lib/ports/callAudio';
import { AUDIO_FRAME_MS } from '@/schemas/audioFrame';

interface CaptureOptions {
  sampleRateHz: number;
  onCaptured: (samples: Samples) => void;
  onLost: () => void;
}

export async function isMicrophoneAllowed(): Promise<boolean> {
  // Asking pauses an Android app for a moment, even when the answer is known.
  if ((await AudioManager.checkRecordingPermissions()) === 'Granted') return true;
  return (await AudioManager.requestRecordingPermissions()) === 'Granted';
}

async function record(defer: Defer, recorder: AudioRecorder): Promise<'granted' | 'busy'> {
  const { status } = await recorder.start();
  if (status === 'error') return 'busy';
  defer(() => recorder.stop());
  return 'granted';
}

export function tryMicrophone(defer: Defer): Promise<'granted' | 'busy'> {
  return record(defer, new AudioRecorder());
}

/** The recorder cancels echo only with our patch to the library, in patches/. */
export function startCapture(
  defer: Defer,
  { sampleRateHz, onCaptured, onLost }: CaptureOptions
): Promise<'granted' | 'busy'> {
  const recorder = new AudioRecorder();
  const bufferLength = (sampleRateHz * AUDIO_FRAME_MS) / SECOND_MS;
  recorder.onAudioReady({ sampleRate: sampleRateHz, bufferLength, channelCount: 1 }, ({ buffer }) =>
    onCaptured(buffer.getChannelData(0).slice())
  );
  recorder.onError(onLost);
  defer(() => {
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  });
  return record(defer, recorder);
}
