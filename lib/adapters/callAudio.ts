import type {
  AudioSession,
  AudioSessionOptions,
  CallAudio,
  MicrophoneAccess,
} from '@/lib/ports/callAudio';

import { isMicrophoneAllowed, tryMicrophone } from './phoneAudio/microphone';
import { createScope } from './phoneAudio/scope';
import { startSession } from './phoneAudio/session';
import { holdSystemSession } from './phoneAudio/systemSession';

let lastChange: Promise<unknown> = Promise.resolve();

// A phone has one microphone and one audio mode, so a call that is closing must finish first.
function inTurn<Result>(change: () => Promise<Result>): Promise<Result> {
  const result = lastChange.then(change, change);
  lastChange = result;
  return result;
}

async function requestMicrophone(): Promise<MicrophoneAccess> {
  if (!(await isMicrophoneAllowed())) return 'denied';
  const scope = createScope();
  try {
    await holdSystemSession(scope.defer);
    return await tryMicrophone(scope.defer);
  } catch {
    return 'busy';
  } finally {
    await scope.end();
  }
}

async function open(options: AudioSessionOptions): Promise<AudioSession> {
  const scope = createScope();
  let isOpen = true;

  function whileOpen<Args extends unknown[]>(act: (...args: Args) => void) {
    return (...args: Args) => {
      if (isOpen) act(...args);
    };
  }

  const session = await startSession(scope.defer, {
    ...options,
    onCaptured: options.onCaptured && whileOpen(options.onCaptured),
    onInterruption: whileOpen(options.onInterruption),
  }).catch(async (error: unknown) => {
    await scope.end();
    throw error;
  });

  return {
    microphone: session.microphone,
    play: whileOpen((samples, onPlayed) => session.play(samples, whileOpen(onPlayed))),
    stopPlayback: whileOpen(session.stopPlayback),
    close() {
      isOpen = false;
      return inTurn(scope.end);
    },
  };
}

export const callAudio: CallAudio = {
  requestMicrophone: () => inTurn(requestMicrophone),
  open: (options) => inTurn(() => open(options)),
};
