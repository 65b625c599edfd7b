import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { usePorts } from '@/lib/ports';

/** Says why nothing can be bought, and draws nothing while something can. */
export function StoreNotice() {
  const { t } = useTranslation('billing');
  const { billing } = usePorts();
  const offlineReason = useOfflineReason();

  if (!billing) return <Notice message={t('unavailable')} />;
  return offlineReason ? <Notice tone="warning" message={offlineReason} /> : null;
}
