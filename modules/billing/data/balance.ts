import { useQuery } from '@tanstack/react-query';

import type { Balance } from '@/schemas/billing';
import { patchHomeSummary } from '@/state/homeSummary';
import { queryClient, trpc } from '@/state/server';

/** Undefined until the first answer has come. */
export function useBalance(): Balance | undefined {
  return useQuery({ ...trpc.home.summary.queryOptions(), select: (home) => home.balance }).data;
}

export function showBalance({ voiceSeconds, messages }: Balance): void {
  patchHomeSummary({ balance: { voiceSeconds, messages } });
  void queryClient.invalidateQueries(trpc.billing.pathFilter());
}
