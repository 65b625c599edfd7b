import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { ClipPlayer } from '@/lib/audio/clipPlayer';
import type { Ports } from '@/lib/ports';
import { withinTime } from '@/lib/withinTime';
import { SLOW_SPEECH_RATE, SPEECH_BYTES_PER_SECOND } from '@/schemas/voice';

import { isWrittenWithoutSpaces } from './words';

// How long a loudspeaker that never reports back is waited for. About half of a usual pace.
const GRACE_MS = 4 * SECOND_MS;
const MS_PER_LETTER = 130;
const MS_PER_IDEOGRAPH = 400;

export interface PlaybackOptions {
  player: ClipPlayer;
  lang: LangCode;
  isSlow?: boolean;
}

interface PlaybackListeners {
  /** All that was queued has been heard. */
  onQuiet: () => void;
  onNoVoice: () => void;
}

/** Plays the server's sound and the device's voice as one queue, with a time limit on each piece. */
export function createPlayback(
  { speaker, clock }: Pick<Ports, 'speaker' | 'clock'>,
  { player, lang, isSlow }: PlaybackOptions,
  { onQuiet, onNoVoice }: PlaybackListeners
) {
  const rate = isSlow ? SLOW_SPEECH_RATE : 1;
  const msPerCharacter = isWrittenWithoutSpaces(lang) ? MS_PER_IDEOGRAPH : MS_PER_LETTER;
  let last: Promise<unknown> | null = null;
  let soundEndsAtMs = 0;
  let isStopped = false;

  function enqueue(piece: Promise<unknown>): void {
    last = piece;
    void piece.then(() => {
      if (last !== piece || isStopped) return;
      last = null;
      onQuiet();
    });
  }

  async function sayInTurn(text: string): Promise<void> {
    await last;
    if (isStopped) return;
    const limitMs = GRACE_MS + (text.length * msPerCharacter) / rate;
    const wasSaid = await withinTime(clock, limitMs, speaker.say(text.trim(), { lang, rate }));
    if (isStopped) return;
    if (wasSaid === undefined) speaker.stop();
    if (wasSaid === false) onNoVoice();
  }

  return {
    isQuiet: () => last === null,
    say: (text: string) => enqueue(sayInTurn(text)),

    play(pcm16: Uint8Array): void {
      const nowMs = clock.now().getTime();
      const durationMs = (pcm16.length / SPEECH_BYTES_PER_SECOND) * SECOND_MS;
      soundEndsAtMs = Math.max(soundEndsAtMs, nowMs) + durationMs;
      enqueue(withinTime(clock, soundEndsAtMs - nowMs + GRACE_MS, player.enqueue(pcm16)));
    },

    stop(): void {
      isStopped = true;
      if (last === null) return;
      last = null;
      player.stop();
      speaker.stop();
    },
  };
}
