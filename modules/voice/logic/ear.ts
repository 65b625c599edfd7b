import type { LangCode } from '@/domain/languages';
import type { RecognitionProblem } from '@/lib/ports/recogniser';
import { startDictation, type Dictation } from '@/lib/speech/dictation';
import { joinWords } from '@/lib/speech/words';

import { findLearnerStart, isEchoOfEnding, splitUnits } from './echo';
import type { CallPorts } from './state';

/** Words that are reported this soon after Wren's last were said before she finished. */
const ECHO_LAG_MS = 600;

interface EarOptions {
  lang: LangCode;
  /** The learner's words since the ear was opened or cleared. `areFirst` the first time. */
  onWords: (words: string, areFirst: boolean) => void;
  onLevel: (level: number) => void;
  onProblem: (problem: RecognitionProblem) => void;
}

/** Hears the learner and not Wren, also where the device has no echo cancellation. */
export function createEar(ports: CallPorts, { lang, onWords, ...listeners }: EarOptions) {
  const nowMs = () => ports.clock.now().getTime();
  let dictation: Dictation | undefined;
  let heardCount = 0;
  let skippedCount = 0;
  let hasReported = false;
  let wrenSays = '';
  let wrenSaid = { text: '', atMs: -Infinity };

  function countEcho(units: string[]): number | null {
    if (wrenSays) return findLearnerStart(units, wrenSays, lang);
    const mayLag = !hasReported && nowMs() - wrenSaid.atMs < ECHO_LAG_MS;
    return mayLag && isEchoOfEnding(units, wrenSaid.text, lang) ? units.length : 0;
  }

  function hear(text: string): void {
    const units = splitUnits(text, lang);
    heardCount = units.length;
    // The recogniser may have rewritten earlier words as fewer.
    skippedCount = Math.min(skippedCount, heardCount);
    const echoCount = countEcho(units.slice(skippedCount));
    if (echoCount === null) return;

    skippedCount += echoCount;
    if (skippedCount === heardCount) return;
    const areFirst = !hasReported;
    hasReported = true;
    wrenSays = '';
    onWords(joinWords(lang, ...units.slice(skippedCount)), areFirst);
  }

  function clear(): void {
    skippedCount = heardCount;
    hasReported = false;
  }

  function close(): void {
    dictation?.cancel();
    dictation = undefined;
  }

  return {
    /** Sets aside what has been heard, and keeps the microphone on so that no word is missed. */
    clear,
    close,
    finish: async () => dictation?.finish(),

    /** Listens afresh, which drops any echo that the recogniser has yet to report. */
    open(): void {
      close();
      wrenSaid = { text: wrenSays, atMs: nowMs() };
      wrenSays = '';
      heardCount = 0;
      clear();
      dictation = startDictation(ports, { ...listeners, lang, onWords: hear });
    },

    expectEcho(sentence: string): void {
      if (dictation) wrenSays = joinWords(lang, wrenSays, sentence);
    },
  };
}
