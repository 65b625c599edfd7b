import { systemClock } from '@/domain/clock';
import { openScopedSession, type Defer, type StartedSession } from '@/lib/audio/scope';
import type {
  AudioSession,
  AudioSessionOptions,
  CallAudio,
  MicrophoneAccess,
} from '@/lib/ports/callAudio';

import { atRate, capture, openMicrophone } from './webAudio/microphone';
import { loadWorklet } from './webAudio/worklet';

/** A browser that wants a tap first does not say so: it only leaves `resume()` unanswered. */
const START_WAIT_MS = 1000;

async function run(context: AudioContext, { onInterruption }: AudioSessionOptions): Promise<void> {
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

/** Lets go at once of a microphone that is granted after the session has closed. */
async function holdMicrophone(
  defer: Defer,
  onTrack: (track: MediaStreamTrack) => void
): Promise<MicrophoneAccess> {
  const opening = openMicrophone();
  const closing = new AbortController();
  defer(() => {
    closing.abort();
    void opening.then(({ track }) => track?.stop());
  });

  const { access, track } = await opening;
  if (track && !closing.signal.aborted) onTrack(track);
  return access;
}

async function startSession(defer: Defer, options: AudioSessionOptions): Promise<StartedSession> {
  // The shortest buffer, at the device's own rate: Firefox connects a microphone to no other.
  const context = new AudioContext({ latencyHint: 0 });
  defer(() => context.close());

  const onDeviceSound = atRate(options.sampleRateHz, (samples) => options.onCaptured?.(samples));
  const { play, stopPlayback, listenTo } = await loadWorklet(
    context,
    options.sampleRateHz,
    onDeviceSound
  );

  function onTrack(track: MediaStreamTrack): void {
    track.onended = () => options.onInterruption('began');
    capture(track, onDeviceSound, listenTo);
    // A page that has the microphone may play without a tap. This fails only once it is closed.
    context.resume().catch(() => {});
  }

  // Not waited for: a browser's question can be left unanswered for good.
  const microphone: AudioSession['microphone'] = options.onCaptured
    ? holdMicrophone(defer, onTrack)
    : Promise.resolve('unused');

  await run(context, options);
  return { microphone, play, stopPlayback };
}

export const callAudio: CallAudio = {
  async requestMicrophone() {
    const { access, track } = await openMicrophone();
    track?.stop();
    return access;
  },
  open: (options) => openScopedSession(options, startSession),
};
