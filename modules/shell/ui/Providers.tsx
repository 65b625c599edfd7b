import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { KeyboardProvider } from '@/components/keyboard';
import { fontAssets } from '@/components/typography';
import { cancelAll } from '@/lib/cancelAll';
import { i18n } from '@/lib/i18n';
import { PortsContext, type Ports } from '@/lib/ports';
import { queryClient } from '@/state/server';
import { useSession } from '@/state/session';

import { holdLinks } from '../data/heldLink';
import { runSession } from '../data/sessionLifecycle';
import { useTextsReady } from '../data/useTextsReady';

void holdSplash();

/** Starts the app, and keeps the splash up until it is known who is signed in. */
export function Providers({ ports, children }: { ports: Ports; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useSession(({ status }) => status !== 'restoring');
  const areTextsReady = useTextsReady();
  const isReady = isRestored && areTextsReady && (areFontsLoaded || fontError !== null);

  useEffect(() => cancelAll(holdLinks(), runSession(ports)), [ports]);
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <PortsContext value={ports}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </PortsContext>
  );
}
