import { usePathname } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StandInLabel } from './StandInLabel';
import { StoreControls } from './StoreControls';
import { TestLogins } from './TestLogins';
import { TypedSpeechBand } from './TypedSpeechBand';

const TUTOR_SCREEN = /^\/(chat|voice|lessons)\b/;
const SPEAKING_SCREEN = /^\/(voice\b|review\b|lessons\/(?!new$))/;
const STORE_SCREEN = /^\/(paywall|subscription)$/;

/** The dev entry's own bands, above and below the app, where they cover none of it. */
export function DevFrame({ children }: PropsWithChildren) {
  const pathname = usePathname();
  return (
    <SafeAreaProvider>
      <StandInLabel isTutorInView={TUTOR_SCREEN.test(pathname)} />
      {children}
      <StoreControls isStoreInView={STORE_SCREEN.test(pathname)} />
      <TypedSpeechBand isOffered={SPEAKING_SCREEN.test(pathname)} />
      <TestLogins isOffered={pathname === '/welcome'} />
    </SafeAreaProvider>
  );
}
