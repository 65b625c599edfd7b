import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Ports } from '@/lib/ports';
import {
  findListeningProblem,
  startDictation,
  type ListeningProblem,
} from '@/lib/speech/dictation';
import { SECONDS_PER_TURN } from '@/schemas/voice';

import { runMeter, type MeterLoss } from './meter';

const FIRST_WORD_WAIT_MS = 20 * SECOND_MS;
// Longer than a learner's pause for thought. Whoever has finished sooner can tap.
const NEXT_WORD_WAIT_MS = 4 * SECOND_MS;

type ListeningPorts = Pick<Ports, 'callAudio' | 'recogniser' | 'realtime' | 'clock'>;

export type Setback = ListeningProblem | MeterLoss | 'nothingHeard';

export interface Heard {
  words: string;
  /** With one, the words may be only a part of the answer. */
  setback: Setback | null;
}

interface ListeningOptions {
  lang: LangCode;
  openSession: () => Promise<string>;
  onLive: () => void;
  onWords: (words: string) => void;
  onLevel: (level: number) => void;
}

export interface Listening {
  /** Resolves once the microphone is off and its seconds are charged. */
  heard: Promise<Heard>;
  isAskingPermission: () => boolean;
  finish: () => void;
  interrupt: () => void;
}

/** Opens the microphone for one answer, for only as long as the server's meter runs. */
export function listenForAnswer(ports: ListeningPorts, options: ListeningOptions): Listening {
  let isAskingPermission = true;
  let isOver = false;
  let resolve: (setback: Setback | null) => void = () => {};
  const ended = new Promise<Setback | null>((settle) => (resolve = settle));

  function end(setback: Setback | null): void {
    isOver = true;
    resolve(setback);
  }

  async function listen(): Promise<Heard> {
    const problem = await findListeningProblem(ports);
    isAskingPermission = false;
    if (problem) return { words: '', setback: problem };
    const sessionId = await options.openSession();
    if (isOver) return { words: '', setback: await ended };

    let closeMicrophone = async (_setback: Setback | null) => '';
    const stopMeter = runMeter(ports, sessionId, {
      onRunning: () => (closeMicrophone = openMicrophone(ports, options, end)),
      onLost: end,
    });

    const setback = await ended;
    const words = await closeMicrophone(setback);
    await stopMeter();
    return { words, setback: setback ?? (words ? null : 'nothingHeard') };
  }

  return {
    heard: listen(),
    isAskingPermission: () => isAskingPermission,
    finish: () => end(null),
    interrupt: () => end('interrupted'),
  };
}

/** What it gives back closes the microphone, and resolves to the words. */
function openMicrophone(
  ports: ListeningPorts,
  { lang, onLive, onWords, onLevel }: ListeningOptions,
  end: (setback: Setback | null) => void
) {
  const { clock } = ports;
  let words = '';
  let stopWaiting = clock.after(FIRST_WORD_WAIT_MS, () => end(null));
  // For any less, the server would charge the answer as a typed one.
  const isPaidFor = new Promise<void>((resolve) =>
    clock.after(SECONDS_PER_TURN * SECOND_MS, resolve)
  );

  function hear(text: string): void {
    words = text;
    onWords(text);
    stopWaiting();
    stopWaiting = clock.after(NEXT_WORD_WAIT_MS, () => end(null));
  }

  onLive();
  const dictation = startDictation(ports, { lang, onWords: hear, onLevel, onProblem: end });

  return async (setback: Setback | null): Promise<string> => {
    if (!setback) {
      await isPaidFor;
      await dictation.finish();
    }
    dictation.cancel();
    stopWaiting();
    return words;
  };
}
