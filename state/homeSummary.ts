import type { HomeSummary } from '@/schemas/progress';

import { queryClient, trpc } from './server';

/** Applies what the socket reported, so that a call's tick a second costs no request. */
export function patchHomeSummary(changes: Partial<HomeSummary>): void {
  const queryKey = trpc.home.summary.queryKey();
  queryClient.setQueryData(queryKey, (summary) => summary && { ...summary, ...changes });
  // An answer that is on its way may be older than this change.
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
