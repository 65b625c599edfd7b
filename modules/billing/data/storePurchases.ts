import { skipToken, useQuery } from '@tanstack/react-query';

import { usePorts } from '@/lib/ports';
import type { Billing } from '@/lib/ports/billing';
import { api, queryClient } from '@/state/server';

import { claimAll, type Till } from '../logic/claiming';
import { showBalance } from './balance';

const STORE_PURCHASES = ['store', 'purchases'];

export function tillFor(billing: Billing): Till {
  return {
    billing,
    redeem: async (receipt) => showBalance(await api.billing.redeem.mutate({ receipt })),
  };
}

/**
 * What the store holds for the learner. Reading it also redeems it, so renewals and purchases that
 * were cut off arrive at launch, on return to the app and after a reconnect.
 */
export function useStorePurchases() {
  const { billing } = usePorts();

  return useQuery({
    queryKey: STORE_PURCHASES,
    queryFn: billing
      ? async () => claimAll(tillFor(billing), await billing.currentEntitlements())
      : skipToken,
  });
}

export function rereadStorePurchases(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STORE_PURCHASES });
}

export function useStoreProducts(billing: Billing) {
  return useQuery({ queryKey: ['store', 'products'], queryFn: () => billing.listProducts() });
}
