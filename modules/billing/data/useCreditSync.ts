import { useServerEvent } from '@/hooks/useRealtime';
import { queryClient, trpc } from '@/state/server';

import { showBalance } from './balance';
import { rereadStorePurchases, useStorePurchases } from './storePurchases';

// The renewal first, so that a subscriber's balance does not flicker through zero.
async function followExpiry(): Promise<void> {
  await rereadStorePurchases();
  void queryClient.invalidateQueries(trpc.home.pathFilter());
  void queryClient.invalidateQueries(trpc.billing.pathFilter());
}

/** Mounted once while signed in. No other feature needs to refresh the balance. */
export function useCreditSync(): void {
  useStorePurchases();
  useServerEvent('balance.changed', ({ balance }) => showBalance(balance));
  useServerEvent('grant.expired', followExpiry);
}
