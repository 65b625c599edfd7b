import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoneScreen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { useConnectivity } from '@/state/connectivity';
import { queryClient } from '@/state/server';

import { GoHomeButton } from './GoHomeButton';

export function CrashedScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(['shell', 'common']);
  const isOffline = useConnectivity() === 'offline';

  function retryAfresh(): void {
    // A cached answer may be what broke the screen. Offline, nothing could take its place.
    if (!isOffline) queryClient.removeQueries({ type: 'inactive' });
    // React never asks twice for a part of the web app that failed to download.
    const needsReload = error.name === 'AsyncRequireError' && !isOffline;
    void (needsReload ? reloadAppAsync() : retry());
  }

  return (
    <LoneScreen title={t('common:appName')}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.body')}
        action={{ label: t('crash.retry'), onPress: retryAfresh }}
      >
        <GoHomeButton variant="plain" />
      </EmptyState>
    </LoneScreen>
  );
}
