import type { QueryFilters } from '@tanstack/react-query';

import type { Cancel } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { isServerFault } from '@/lib/api';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import { reportFailing, reportSlow } from '@/state/connectivity';
import { queryClient } from '@/state/server';

const SLOW_AFTER_MS = 4 * SECOND_MS;

const SHOWN_DESPITE_A_FAULT: QueryFilters = {
  type: 'active',
  predicate: ({ state }) =>
    state.data !== undefined && state.error !== null && isServerFault(state.error),
};

export function watchSlowReads({ clock }: Ports): Cancel {
  let cancelWait: Cancel | null = null;

  function settle(): void {
    cancelWait?.();
    cancelWait = null;
    reportSlow(false);
  }

  const stopWatching = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    if (queryClient.isFetching() === 0) settle();
    else cancelWait ??= clock.after(SLOW_AFTER_MS, () => reportSlow(true));
  });
  return cancelAll(settle, stopWatching);
}

export function watchFailedReads({ realtime }: Ports): Cancel {
  const cache = queryClient.getQueryCache();

  return cancelAll(
    cache.subscribe(({ type }) => {
      if (type !== 'updated' && type !== 'observerRemoved') return;
      reportFailing(cache.findAll(SHOWN_DESPITE_A_FAULT).length > 0);
    }),
    realtime.on('heartbeat', () => {
      void queryClient.refetchQueries(SHOWN_DESPITE_A_FAULT, { cancelRefetch: false });
    }),
    () => reportFailing(false)
  );
}
