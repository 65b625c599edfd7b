import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import type { ProductId } from '@/domain/plans';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { Billing } from '@/lib/ports/billing';

import { useStorePurchases } from '../data/storePurchases';
import { usePurchase } from '../data/usePurchase';

interface BuyButtonProps {
  billing: Billing;
  productId: ProductId;
  label: string;
  onBought?: () => void;
}

/** The button, and under it whatever kept its purchase from going through. */
export function BuyButton({ billing, productId, label, onBought }: BuyButtonProps) {
  const { t } = useTranslation('billing');
  const isOffline = useOfflineReason() !== undefined;
  const purchase = usePurchase(billing, productId, onBought);

  return (
    <>
      <Button
        tone="plan"
        busy={purchase.isPending}
        disabled={isOffline || purchase.isAnotherPending}
        onPress={purchase.start}
        label={label}
      />
      {purchase.result === 'refused' && <Notice tone="danger" message={t('purchase.refused')} />}
      {purchase.result === 'cutOff' && <CutOffNotice />}
      <ErrorNotice error={purchase.error} />
    </>
  );
}

function CutOffNotice() {
  const { t } = useTranslation(['billing', 'common']);
  const { isSuccess, isFetching, refetch } = useStorePurchases();
  const retry = { label: t('common:retry'), onPress: () => void refetch() };

  if (isSuccess && !isFetching) return null;
  return <Notice tone="warning" message={t('purchase.cutOff')} action={retry} />;
}
