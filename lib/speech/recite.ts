import type { Cancel } from '@/domain/clock';
import { openClipPlayer } from '@/lib/audio/clipPlayer';
import type { Ports } from '@/lib/ports';
import type { LineToSay } from '@/schemas/voice';

import { sayLine, type SpeechOptions } from './wrenVoice';

type Outcome = 'heard' | 'stopped' | 'unheard';

export type LineToRecite = LineToSay & Pick<SpeechOptions, 'isPrivate'>;

export interface Recital {
  outcome: Promise<Outcome>;
  stop: Cancel;
}

let stopLatest: Cancel | undefined;

/** Call before opening a microphone, which would take Wren's words for the learner's. */
export function stopReciting(): void {
  stopLatest?.();
}

/** Says a line outside a call, in place of any other that is being recited. */
export function recite(
  ports: Pick<Ports, 'realtime' | 'speaker' | 'clock' | 'callAudio'>,
  { text, ...voice }: LineToRecite
): Recital {
  let isOver = false;
  let resolve: (outcome: Outcome) => void = () => {};
  const outcome = new Promise<Outcome>((settle) => (resolve = settle));

  function end(result: Outcome): void {
    isOver = true;
    resolve(result);
  }
  const stop = () => end('stopped');

  async function play(): Promise<void> {
    // Opened for the device's voice too: this audio session is what beats an iPhone's silent switch.
    const player = await openClipPlayer(ports.callAudio, { onInterruption: stop });
    if (!isOver) {
      const onEnd = (wasHeard: boolean) => end(wasHeard ? 'heard' : 'unheard');
      await outcome.then(sayLine(ports, text, { ...voice, player, onEnd }));
    }
    await player.close();
  }

  stopReciting();
  stopLatest = stop;
  play().catch(() => end('unheard'));
  return { outcome, stop };
}
