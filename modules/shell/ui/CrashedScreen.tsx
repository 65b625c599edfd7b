import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useConnectivity } from '@/state/connectivity';
import { queryClient } from '@/state/server';

import { DeadEnd } from './DeadEnd';
import { GoHomeButton } from './GoHomeButton';

export function CrashedScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('shell');
  const isOffline = useConnectivity() === 'offline';

  function retryAfresh(): void {
    // A cached answer may be what broke the screen. Offline, nothing could take its place.
    if (!isOffline) queryClient.removeQueries({ type: 'inactive' });
    void retry();
  }

  return (
    <DeadEnd
      icon="alert-circle-outline"
      tone="danger"
      title={t('crash.title')}
      message={t('crash.body')}
      action={{ label: t('crash.retry'), onPress: retryAfresh }}
    >
      <GoHomeButton variant="plain" />
    </DeadEnd>
  );
}
