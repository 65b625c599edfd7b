import { useTranslation } from 'react-i18next';

import { useConnectivity } from '@/state/connectivity';

/** While offline, the text that says why a live action is disabled. */
export function useOfflineReason(): string | undefined {
  const { t } = useTranslation('shell');
  return useConnectivity() === 'offline' ? t('connection.needed') : undefined;
}
