import { focusManager, useQuery } from '@tanstack/react-query';
import { usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toast';
import type { Cancel } from '@/domain/clock';
import { useErrorText } from '@/hooks/useErrorText';
import { useProfile } from '@/hooks/useProfile';
import { useServerEvent } from '@/hooks/useRealtime';
import { usePorts } from '@/lib/ports';
import type { LocalNotice, Notifier } from '@/lib/ports/notifier';
import { useSetPreferences } from '@/modules/accounts';
import { useSession } from '@/state/session';

import { chatPath } from '../logic/paths';

/** The account's wish for notifications, and this device's permission to show them. */
export function useNotificationSetting() {
  const { t } = useTranslation('friends');
  const { notifier } = usePorts();
  const errorText = useErrorText();
  const preferences = useSetPreferences();
  // A query, so that it is read again when the learner comes back from the device's settings.
  const permission = useQuery({
    queryKey: ['notification permission'],
    queryFn: notifier.isAllowed,
  });

  async function askPermission(): Promise<void> {
    if (!(await notifier.askPermission())) showToast(t('notifications.mailOnly'), 'info');
    await permission.refetch();
  }

  function set(notificationsOn: boolean): void {
    if (notificationsOn) void askPermission();
    preferences
      .mutateAsync({ notificationsOn })
      .catch((error: unknown) => showToast(errorText(error), 'danger'));
  }

  return { isOn: useProfile().notificationsOn, isBarred: permission.data === false, set };
}

export function useNotify(): (notice: Omit<LocalNotice, 'category'>) => Promise<void> {
  const { t } = useTranslation('friends');
  const { notifier } = usePorts();
  const { notificationsOn } = useProfile();
  const openPath = usePathname();

  return async (notice) => {
    const isInView = notice.path === openPath && focusManager.isFocused();
    if (isInView || !notificationsOn || !(await notifier.isAllowed())) return;
    // The count on the tab tells of it too, so a device that cannot show it loses nothing.
    await notifier.show({ ...notice, category: t('notifications.category') }).catch(() => {});
  };
}

function dismissAllAtSignOut(notifier: Notifier): Cancel {
  return useSession.subscribe(({ status }) => {
    if (status === 'signedOut') void notifier.dismissAll();
  });
}

/** Follows taps on notifications, and takes back those that no longer hold. */
export function useFriendNotifications(): void {
  const { notifier } = usePorts();
  const router = useRouter();
  const learnerId = useProfile().id;
  const openPath = usePathname();

  useServerEvent('friends.changed', ({ userId }) => notifier.dismiss(chatPath(userId)));
  useServerEvent('dm.read', async ({ readerId, senderId }) => {
    if (readerId === learnerId) await notifier.dismiss(chatPath(senderId));
  });

  useEffect(() => notifier.onTap((path) => router.navigate(path)), [notifier, router]);
  useEffect(() => void notifier.dismiss(openPath), [notifier, openPath]);
  useEffect(() => dismissAllAtSignOut(notifier), [notifier]);
}
