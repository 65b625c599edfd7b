import { useServerEvent } from '@/hooks/useRealtime';
import { patchHomeSummary } from '@/state/homeSummary';
import { queryClient, trpc } from '@/state/server';

import { useNewDay } from './useNewDay';

/** Mounted once while signed in. No other feature needs to refresh the streak or the badges. */
export function useProgressSync(): void {
  useNewDay();
  useServerEvent('progress.changed', ({ today }) => {
    patchHomeSummary(today);
    return queryClient.invalidateQueries(trpc.progress.summary.queryFilter());
  });
  useServerEvent('badge.earned', () => queryClient.invalidateQueries(trpc.progress.pathFilter()));
}
