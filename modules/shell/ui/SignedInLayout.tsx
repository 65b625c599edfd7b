import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useDeviceSync } from '@/modules/accounts';
import { useCreditSync } from '@/modules/billing';
import { FriendsProvider } from '@/modules/friends';
import { BadgeCelebration, useProgressSync } from '@/modules/progress';
import { ReviewHost } from '@/modules/review';
import { useReviewNotice } from '@/modules/safety';

import { useFollowHeldLink } from '../data/heldLink';
import { ConnectionNotice } from './ConnectionNotice';

/** Frames every route under `app/(app)`, and holds what runs for as long as someone is inside. */
export function SignedInLayout() {
  useFollowHeldLink();
  useDeviceSync();
  useCreditSync();
  useProgressSync();
  useReviewNotice();

  return (
    <FriendsProvider>
      <ConnectionNotice />
      {/* Measures again, since screens below the notice are already clear of the status bar. */}
      <SafeAreaProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <BadgeCelebration />
        <ReviewHost />
      </SafeAreaProvider>
    </FriendsProvider>
  );
}
