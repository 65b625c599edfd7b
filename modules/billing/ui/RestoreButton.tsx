import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { Billing } from '@/lib/ports/billing';

import { useRestore } from '../data/usePurchase';

export function RestoreButton({ billing }: { billing: Billing }) {
  const { t } = useTranslation('billing');
  const isOffline = useOfflineReason() !== undefined;
  const restore = useRestore(billing);

  return (
    <>
      <Button
        compact
        variant="plain"
        tone="plan"
        label={t('restore.action')}
        busy={restore.isPending}
        disabled={isOffline}
        onPress={restore.mutate}
      />
      <ErrorNotice error={restore.error} />
    </>
  );
}
