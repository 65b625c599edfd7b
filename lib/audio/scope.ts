import type { AudioSession, AudioSessionOptions } from '@/lib/ports/callAudio';

/** Notes how to undo something that has just been started. */
export type Defer = (undo: () => unknown) => void;

export type StartedSession = Omit<AudioSession, 'close'>;

interface Scope {
  defer: Defer;
  /** Undoes everything, the latest first. */
  end: () => Promise<void>;
}

export function createScope(): Scope {
  const undos: (() => Promise<unknown>)[] = [];

  return {
    defer: (undo) => undos.push(async () => undo()),
    async end() {
      // A step that fails must not leave the microphone on.
      for (const undo of undos.splice(0).reverse()) await Promise.allSettled([undo()]);
    },
  };
}

/** Gives an adapter's session its `close`, and undoes a start that fails halfway. */
export async function openScopedSession(
  options: AudioSessionOptions,
  start: (defer: Defer, options: AudioSessionOptions) => Promise<StartedSession>
): Promise<AudioSession> {
  const scope = createScope();
  let isOpen = true;

  function whileOpen<Args extends unknown[]>(act: (...args: Args) => void) {
    return (...args: Args) => {
      if (isOpen) act(...args);
    };
  }

  function close(): Promise<void> {
    isOpen = false;
    return scope.end();
  }

  try {
    const { microphone, play, stopPlayback } = await start(scope.defer, {
      ...options,
      onCaptured: options.onCaptured && whileOpen(options.onCaptured),
      onInterruption: whileOpen(options.onInterruption),
    });
    return {
      microphone,
      play: whileOpen((samples, onPlayed) => play(samples, whileOpen(onPlayed))),
      stopPlayback: whileOpen(stopPlayback),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
