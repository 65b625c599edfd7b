import { systemClock } from '@/domain/clock';
import { openScopedSession, type Defer, type StartedSession } from '@/lib/audio/scope';
import type { AudioSessionOptions, CallAudio } from '@/lib/ports/callAudio';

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

  const microphone = options.onCaptured && (await openMicrophone());
  const track = microphone?.track;
  if (track) {
    defer(() => track.stop());
    track.onended = () => options.onInterruption('began');
    capture(track, onDeviceSound, listenTo);
  }

  await run(context, options);
  return { microphone: microphone?.access ?? 'unused', play, stopPlayback };
}

export const callAudio: CallAudio = {
  async requestMicrophone() {
    const { access, track } = await openMicrophone();
    track?.stop();
    return access;
  },
  open: (options) => openScopedSession(options, startSession),
};
