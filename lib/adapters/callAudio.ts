import { createScope, openScopedSession } from '@/lib/audio/scope';
import type { CallAudio, MicrophoneAccess } from '@/lib/ports/callAudio';

import { isMicrophoneAllowed, tryMicrophone } from './phoneAudio/microphone';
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

export const callAudio: CallAudio = {
  requestMicrophone: () => inTurn(requestMicrophone),
  async open(options) {
    const session = await inTurn(() => openScopedSession(options, startSession));
    return {
      ...session,
      close() {
        const closing = session.close();
        return inTurn(() => closing);
      },
    };
  },
};
