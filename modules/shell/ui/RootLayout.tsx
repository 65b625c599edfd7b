import { DefaultTheme, Stack, ThemeProvider, type Theme as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { ToastHost } from '@/components/Toast';
import type { Theme } from '@/config/theme';
import { useTheme } from '@/hooks/useTheme';
import { useSession } from '@/state/session';

import { stageOf } from '../logic/stage';
import { CrashedScreen } from './CrashedScreen';

function toNavigationTheme({ scheme, colors, tones }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: tones.brand.text,
      background: colors.page,
      card: colors.card,
      text: colors.body,
      border: colors.line,
      notification: tones.danger.solid,
    },
  };
}

export function RootLayout() {
  const stage = useSession(stageOf);
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashedScreen}>
        <Stack.Protected guard={stage === 'inside'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'signedOut'}>
          <Stack.Screen name="(signed-out)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'suspended'}>
          <Stack.Screen name="suspended" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
