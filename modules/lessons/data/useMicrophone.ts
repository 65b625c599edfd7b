import { useRouter } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useOutOfSight, type Hider } from '@/hooks/useOutOfSight';
import { usePorts } from '@/lib/ports';
import { stopReciting } from '@/lib/speech/recite';
import type { ModuleSummary } from '@/schemas/lessons';
import { api } from '@/state/server';

import { listenForAnswer, type Heard, type Listening, type Setback } from '../logic/spokenAnswer';
import { placeIn } from './modules';
import type { Composing } from './useAnswering';

export type MicState =
  | { status: 'resting'; setback: Setback | null }
  | { status: 'failed'; error: unknown }
  | { status: 'opening' }
  | { status: 'live'; words: string; level: number };

/** The microphone of a step that is being answered. It closes when the step is out of sight. */
export function useMicrophone(module: ModuleSummary, composing: Composing) {
  const ports = usePorts();
  const router = useRouter();
  const listening = useRef<Listening>(null);
  const [state, setState] = useState<MicState>({ status: 'resting', setback: null });

  useOutOfSight(
    useCallback((by: Hider) => {
      // Android counts its own permission prompt as the background.
      const isPrompt = by === 'background' && listening.current?.isAskingPermission();
      if (!isPrompt) listening.current?.interrupt();
    }, [])
  );

  function show(change: { words: string } | { level: number }) {
    setState((current) => (current.status === 'live' ? { ...current, ...change } : current));
  }

  function deliver({ words, setback }: Heard) {
    setState({ status: 'resting', setback });
    if (!setback) composing.sendSpoken(words);
    else if (words) composing.keepSpoken(words);
    if (setback === 'noCredit') router.push('/paywall');
  }

  function toggle() {
    if (listening.current) return listening.current.finish();

    stopReciting();
    setState({ status: 'opening' });
    listening.current = listenForAnswer(ports, {
      lang: module.lang,
      openSession: async () => (await api.lessons.open.mutate(placeIn(module))).sessionId,
      onLive: () => setState({ status: 'live', words: '', level: 0 }),
      onWords: (words) => show({ words }),
      onLevel: (level) => show({ level }),
    });
    listening.current.heard
      .finally(() => (listening.current = null))
      .then(deliver, (error: unknown) => setState({ status: 'failed', error }));
  }

  return { state, toggle, interrupt: () => listening.current?.interrupt() };
}
