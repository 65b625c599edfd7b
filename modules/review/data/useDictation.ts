import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { MINUTE_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import { useOutOfSight } from '@/hooks/useOutOfSight';
import { cancelAll } from '@/lib/cancelAll';
import { usePorts } from '@/lib/ports';
import {
  findListeningProblem,
  startDictation,
  type Dictation,
  type ListeningProblem,
} from '@/lib/speech/dictation';

const LONGEST_ANSWER_MS = MINUTE_MS;

type Listening = { status: 'off' | 'on' } | { status: 'failed'; problem: ListeningProblem };

/** The microphone, for one answer. It goes off when its caller is out of sight. */
export function useDictation(lang: LangCode, onWords: (text: string) => void) {
  const ports = usePorts();
  const [listening, setListening] = useState<Listening>({ status: 'off' });
  const dictation = useRef<Dictation>(null);
  const report = useEffectEvent(onWords);
  const isOn = listening.status === 'on';

  const turnOff = useCallback(() => setListening({ status: 'off' }), []);
  useOutOfSight(turnOff);

  useEffect(() => {
    if (!isOn) return;
    const started = startDictation(ports, {
      lang,
      onWords: (text) => report(text),
      onLevel: () => {},
      onProblem: (problem) => setListening({ status: 'failed', problem }),
    });
    dictation.current = started;
    return cancelAll(() => started.cancel(), ports.clock.after(LONGEST_ANSWER_MS, turnOff));
  }, [isOn, ports, lang, turnOff]);

  async function start(): Promise<void> {
    const problem = await findListeningProblem(ports);
    setListening(problem ? { status: 'failed', problem } : { status: 'on' });
  }

  async function finish(): Promise<void> {
    await dictation.current?.finish();
    turnOff();
  }

  return { ...listening, turnOff, toggle: () => void (isOn ? finish() : start()) };
}
