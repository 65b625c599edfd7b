import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Ports } from '@/lib/ports';
import type { RecognitionProblem, RecognitionRun } from '@/lib/ports/recogniser';
import { withinTime } from '@/lib/withinTime';

import { joinWords } from './words';

// Runs that keep ending this soon are a failure that the recogniser does not own up to.
const SHORT_RUN_MS = 300;
const MAX_SHORT_RUNS = 3;

const LAST_WORDS_WAIT_MS = 2 * SECOND_MS;

export type ListeningProblem = RecognitionProblem | 'missing';

interface DictationOptions {
  lang: LangCode;
  /** All that has been heard, each time that it changes. */
  onWords: (text: string) => void;
  onLevel: (level: number) => void;
  /** The dictation is over. What it had heard stands. */
  onProblem: (problem: RecognitionProblem) => void;
}

export interface Dictation {
  /** Turns the microphone off, and resolves once the last words have been reported. */
  finish(): Promise<void>;
  /** Turns the microphone off. No callback comes after it. */
  cancel(): void;
}

/** Asks for the permissions that a dictation needs, and gives what stands in its way. */
export async function findListeningProblem({
  callAudio,
  recogniser,
}: Pick<Ports, 'callAudio' | 'recogniser'>): Promise<ListeningProblem | null> {
  const access = await callAudio.requestMicrophone();
  return access === 'granted' ? recogniser.prepare() : access;
}

/** Listens until told to stop, however often the recogniser ends by itself. */
export function startDictation(
  { recogniser, clock }: Pick<Ports, 'recogniser' | 'clock'>,
  { lang, onWords, onLevel, onProblem }: DictationOptions
): Dictation {
  let settled = '';
  let heard = '';
  let shortRuns = 0;
  let onFinished: (() => void) | null = null;
  let run: RecognitionRun | null = startRun();

  function startRun(): RecognitionRun {
    const startedAtMs = clock.now().getTime();
    const onEnd = (problem: RecognitionProblem | null) => {
      const wasShort = clock.now().getTime() - startedAtMs < SHORT_RUN_MS;
      shortRuns = wasShort ? shortRuns + 1 : 0;
      goOn(problem ?? (shortRuns >= MAX_SHORT_RUNS ? 'recognitionFailed' : null));
    };
    return recogniser.start({ lang, onResult, onLevel, onEnd });
  }

  function onResult(text: string, isFinal: boolean): void {
    // Some recognisers close a phrase with an empty result, which takes no word back.
    const words = text.trim() ? joinWords(lang, settled, text) : heard;
    if (isFinal) settled = words;
    if (words === heard) return;
    heard = words;
    onWords(words);
  }

  function goOn(problem: RecognitionProblem | null): void {
    settled = heard;
    run = null;
    if (onFinished) onFinished();
    else if (problem) onProblem(problem);
    else run = startRun();
  }

  return {
    async finish() {
      if (!run) return;
      const finished = new Promise<void>((resolve) => (onFinished = resolve));
      run.stop();
      await withinTime(clock, LAST_WORDS_WAIT_MS, finished);
    },
    cancel() {
      run?.abort();
      run = null;
      onFinished?.();
    },
  };
}
