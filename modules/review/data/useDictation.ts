import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import { cancelAll } from '@/lib/cancelAll';
import { usePorts } from '@/lib/ports';
import {
  findListeningProblem,
  startDictation,
  type Dictation,
  type ListeningProblem,
} from '@/lib/speech/dictation';
import { withinTime } from '@/lib/withinTime';

const LONGEST_ANSWER_MS = MINUTE_MS;
const LAST_WORDS_WAIT_MS = 2 * SECOND_MS;

type Listening = { status: 'off' | 'on' } | { status: 'failed'; problem: ListeningProblem };

/** The microphone, for one answer. It goes off when its caller leaves the screen. */
export function useDictation(lang: LangCode, onWords: (text: string) => void) {
  const ports = usePorts();
  const [listening, setListening] = useState<Listening>({ status: 'off' });
  const dictation = useRef<Dictation>(null);
  const report = useEffectEvent(onWords);
  const isOn = listening.status === 'on';

  useEffect(() => {
    if (!isOn) return;
    const started = startDictation(ports, {
      lang,
      onWords: (text) => report(text),
      onLevel: () => {},
      onProblem: (problem) => setListening({ status: 'failed', problem }),
    });
    dictation.current = started;

    const turnOff = () => setListening({ status: 'off' });
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') turnOff();
    });
    return cancelAll(
      () => started.cancel(),
      () => leaving.remove(),
      ports.clock.after(LONGEST_ANSWER_MS, turnOff)
    );
  }, [isOn, ports, lang]);

  async function start(): Promise<void> {
    const problem = await findListeningProblem(ports);
    setListening(problem ? { status: 'failed', problem } : { status: 'on' });
  }

  async function finish(): Promise<void> {
    if (dictation.current) {
      await withinTime(ports.clock, LAST_WORDS_WAIT_MS, dictation.current.finish());
    }
    setListening({ status: 'off' });
  }

  return { ...listening, toggle: () => void (isOn ? finish() : start()) };
}
