import { AudioManager } from 'react-native-audio-api';

import type { Defer, StartedSession } from '@/lib/audio/scope';
import type { AudioSessionOptions, MicrophoneUse } from '@/lib/ports/callAudio';

import {
  couldRecognizerHaveInterrupted,
  enterCallMode,
  keepRunningWhenLocked,
} from './androidCall';
import { isMicrophoneAllowed, startCapture } from './microphone';
import { startPlayback, type Playback } from './playback';
import { holdSystemSession } from './systemSession';

async function openMicrophone(
  defer: Defer,
  { sampleRateHz, onCaptured, onInterruption }: AudioSessionOptions
): Promise<MicrophoneUse> {
  if (!onCaptured) return 'unused';
  if (!(await isMicrophoneAllowed())) return 'denied';
  return startCapture(defer, { sampleRateHz, onCaptured, onLost: () => onInterruption('began') });
}

function followInterruptions(defer: Defer, playback: Playback, options: AudioSessionOptions): void {
  async function follow(phase: 'began' | 'ended'): Promise<void> {
    if (phase === 'ended') await playback.resume();
    options.onInterruption(phase);
    if (phase === 'began') await playback.suspend();
  }

  let lastPhase = 'ended';
  let lastStep = Promise.resolve();
  const subscription = AudioManager.addSystemEventListener('interruption', (event) => {
    if (event.type === lastPhase) return;
    if (event.type === 'ended' && !event.shouldResume) return;
    if (event.type === 'began' && !options.onCaptured && couldRecognizerHaveInterrupted()) return;
    lastPhase = event.type;
    // Where the sound cannot be had back, the call stays interrupted until the learner retries.
    lastStep = lastStep.then(() => follow(event.type)).catch(() => undefined);
  });
  defer(() => subscription.remove());
}

export async function startSession(
  defer: Defer,
  options: AudioSessionOptions
): Promise<StartedSession> {
  await holdSystemSession(defer);

  // Before playback, which joins Android's echo-cancelled path only if the recorder is running.
  const microphone = await openMicrophone(defer, options);
  const usesMicrophone = microphone === 'granted';
  if (usesMicrophone) await enterCallMode(defer);
  if (options.notice) await keepRunningWhenLocked(defer, options.notice, usesMicrophone);

  const playback = await startPlayback(defer, options.sampleRateHz);
  followInterruptions(defer, playback, options);
  const { play, stopPlayback } = playback;
  return { microphone: Promise.resolve(microphone), play, stopPlayback };
}
