import { usePathname } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StandInLabel } from './StandInLabel';
import { TestLogins } from './TestLogins';

const TUTOR_SCREEN = /^\/(tutor|chat|voice|lessons?)\b/;

/** The dev entry's own bands, above and below the app, where they cover none of it. */
export function DevFrame({ children }: PropsWithChildren) {
  const pathname = usePathname();
  return (
    <SafeAreaProvider>
      <StandInLabel isTutorInView={TUTOR_SCREEN.test(pathname)} />
      {children}
      <TestLogins isOffered={pathname === '/welcome'} />
    </SafeAreaProvider>
  );
}
