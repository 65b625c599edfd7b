import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { useOfflineReason } from '@/hooks/useOfflineReason';

import { useStorePurchases } from '../data/storePurchases';
import type { Purchase } from '../data/usePurchase';

/** The button, and under it whatever kept its purchase from going through. */
export function BuyButton({ purchase, label }: { purchase: Purchase; label: string }) {
  const { t } = useTranslation('billing');
  const isOffline = useOfflineReason() !== undefined;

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
