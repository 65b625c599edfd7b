import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/components/Toast';
import { usePorts } from '@/lib/ports';

import { createSearch, type Search } from '../logic/search';
import { useWishes } from './useWishes';

/** A search that ends with its screen. `?resume` starts it at once, after a partner did not come. */
export function useSearch(): Search {
  const { t } = useTranslation('matching');
  const { realtime, clock } = usePorts();
  const router = useRouter();
  const { resume } = useLocalSearchParams();
  const [wishes] = useWishes();
  const [store] = useState(() => createSearch({ realtime, clock, newId: randomUUID }));

  const resumeIfAsked = useEffectEvent(() => {
    const search = store.getState();
    if (!resume || search.status !== 'choosing') return;
    showToast(t('waiting.resumed'), 'info');
    search.start(wishes);
    router.setParams({ resume: undefined });
  });

  useEffect(() => {
    resumeIfAsked();
    return () => {
      const search = store.getState();
      if (search.status === 'waiting') search.cancel();
    };
  }, [store]);

  return useStore(store);
}
