import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { restoreInterfaceLang } from '@/state/interfaceLang';

/** Loads the interface language, and loads it again when the device's own changes. */
export function useTextsReady(): boolean {
  const deviceLocales = useLocales();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    // If it cannot be loaded, the app opens in English.
    const open = () => setReady(true);
    restoreInterfaceLang().then(open, open);
  }, [deviceLocales]);

  return isReady;
}
