import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServerEvent } from '@/hooks/useRealtime';
import { preferencesSchema } from '@/schemas/accounts';
import { useInterfaceLang } from '@/state/interfaceLang';
import { api, queryClient } from '@/state/server';
import { setProfile, useSession } from '@/state/session';

/** Missing if the device names a zone that the server would refuse, such as `Etc/Unknown`. */
export function deviceTimezone(): string | undefined {
  return preferencesSchema.shape.timezone.safeParse(getCalendars()[0].timeZone).data;
}

async function sendChanges(): Promise<void> {
  const session = useSession.getState();
  if (session.status !== 'signedIn') return;

  const { profile } = session;
  const timezone = deviceTimezone() ?? profile.timezone;
  const interfaceLang = useInterfaceLang.getState().lang;

  if (interfaceLang !== profile.interfaceLang) {
    setProfile(await api.profile.setPreferences.mutate({ interfaceLang }));
  }
  if (timezone !== profile.timezone) {
    setProfile(await api.profile.setPreferences.mutate({ timezone }));
    // "Today" has moved, and with it the streak and the minutes.
    await queryClient.invalidateQueries();
  }
}

function trySendingChanges(): void {
  // The next connection tries again.
  sendChanges().catch(() => {});
}

/**
 * Sends the device's zone and interface language when the app connects or comes to the front. It
 * does not answer a change of the profile, or two devices that differ would correct each other for
 * ever.
 */
export function useDeviceSync(): void {
  const { lang } = useInterfaceLang();

  useServerEvent('ready', trySendingChanges);
  useEffect(trySendingChanges, [lang]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') trySendingChanges();
    });
    return () => subscription.remove();
  }, []);
}
