import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServerEvent } from '@/hooks/useRealtime';
import { api, queryClient } from '@/state/server';
import { setProfile, useSession } from '@/state/session';

export function deviceTimezone(): string | null {
  return getCalendars()[0].timeZone;
}

async function sendTimezone(): Promise<void> {
  const session = useSession.getState();
  const timezone = deviceTimezone();
  if (session.status !== 'signedIn' || !timezone || timezone === session.profile.timezone) return;

  setProfile(await api.profile.setPreferences.mutate({ timezone }));
  // "Today" has moved, and with it the streak and the minutes.
  await queryClient.invalidateQueries();
}

function trySendingTimezone(): void {
  // The next connection tries again.
  sendTimezone().catch(() => {});
}

/**
 * Sends the device's zone when the app connects or comes to the front. It does not answer a change
 * of the profile, or two devices in two zones would correct each other for ever.
 */
export function useTimezoneSync(): void {
  useServerEvent('ready', trySendingTimezone);
  useEffect(() => {
    trySendingTimezone();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') trySendingTimezone();
    });
    return () => subscription.remove();
  }, []);
}
