import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import type { ProductId } from '@/domain/plans';
import type { Billing } from '@/lib/ports/billing';
import { queryClient } from '@/state/server';

import { buy, claimAll } from '../logic/claiming';
import { rereadStorePurchases, tillFor } from './storePurchases';

const mutationKey = ['store', 'purchase'];

export type Purchase = ReturnType<typeof usePurchase>;

/** `onBought` runs only if the caller is still mounted. The purchase is finished either way. */
export function usePurchase(billing: Billing, productId: ProductId, onBought?: () => void) {
  const { t } = useTranslation('billing');
  const isAnyPending = useIsMutating({ mutationKey }) > 0;
  const { mutate, data, error, isPending } = useMutation({
    mutationKey,
    mutationFn: () => buy(tillFor(billing), productId),
    onSuccess: () => void rereadStorePurchases(),
  });

  function start(): void {
    // Asked of the client, since a second tap can come before the button is drawn as busy.
    if (queryClient.isMutating({ mutationKey }) > 0) return;

    mutate(undefined, {
      onSuccess(result) {
        if (result !== 'added' && result !== 'scheduled') return;
        showToast(t(`purchase.${result}`, { product: t(`products.${productId}`) }));
        onBought?.();
      },
    });
  }

  return { start, result: data, error, isPending, isAnotherPending: isAnyPending && !isPending };
}

export function useRestore(billing: Billing) {
  const { t } = useTranslation('billing');

  return useMutation({
    mutationFn: async () => claimAll(tillFor(billing), await billing.restore()),
    onSuccess(restored) {
      showToast(t(restored.length > 0 ? 'restore.done' : 'restore.nothing'), 'info');
      void rereadStorePurchases();
    },
  });
}
