import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useGoBack } from '@/hooks/useGoBack';

import type { Call } from '../logic/call';
import type { Phase } from '../logic/state';

/** Hanging up leads to Session Detail, and starting with no credit to the Paywall. */
export function useCallExits({ store }: Call): void {
  const router = useRouter();
  const goBack = useGoBack();

  const follow = useEffectEvent((entered: Phase) => {
    if (entered.status === 'blocked' && entered.obstacle === 'noCredit') router.push('/paywall');
    if (entered.status !== 'ended' || entered.reason !== 'hungUp') return;

    const { session, hasSavedTurn } = store.getState();
    if (session && hasSavedTurn) router.replace(`/sessions/${session.id}`);
    else goBack();
  });

  const phase = useStore(store, (state) => state.phase);
  useEffect(() => follow(phase), [phase]);
}
