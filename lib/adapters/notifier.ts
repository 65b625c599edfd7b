import { PermissionsAndroid, Platform } from 'react-native';
import { Notifications, type Notification } from 'react-native-notifications';
import * as z from 'zod';

import type { Notifier } from '@/lib/ports/notifier';

const CHANNEL_ID = 'friends';
const HIGH_IMPORTANCE = 4;
const LARGEST_ID = 2 ** 31 - 1;

const payloadSchema = z.object({ path: z.string().regex(/^\/\w/) });

/** Both phones name a notification by a number, and the library takes 0 for none. */
function idOf(path: string): number {
  return 1 + [...path].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % LARGEST_ID, 0);
}

// Whatever its name says, on both phones this only reads the permission.
const isAllowed = () => Notifications.isRegisteredForRemoteNotifications();

async function askAndroid(): Promise<boolean> {
  await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  return isAllowed();
}

// Our patch makes the library report the answer without registering with Apple's push service.
function askIos(): Promise<boolean> {
  return new Promise((resolve) => {
    const answers = [
      Notifications.events().registerRemoteNotificationsRegistered(() => settle(true)),
      Notifications.events().registerRemoteNotificationsRegistrationDenied(() => settle(false)),
    ];
    function settle(isGranted: boolean): void {
      for (const answer of answers) answer.remove();
      resolve(isGranted);
    }
    Notifications.ios.registerRemoteNotifications();
  });
}

export const notifier: Notifier = {
  isAllowed,
  askPermission: Platform.OS === 'ios' ? askIos : askAndroid,

  async show({ path, title, body, category }) {
    if (Platform.OS === 'android') {
      Notifications.setNotificationChannel({
        channelId: CHANNEL_ID,
        name: category,
        importance: HIGH_IMPORTANCE,
      });
    }
    const fields: Partial<Notification> & Record<string, string> = {
      title,
      body,
      path,
      android_channel_id: CHANNEL_ID,
    };
    // The native side reads plain fields, which the library's own class would hide behind getters.
    Notifications.postLocalNotification(fields as Notification, idOf(path));
  },

  async dismiss(path) {
    if (Platform.OS === 'ios') Notifications.ios.removeDeliveredNotifications([String(idOf(path))]);
    else Notifications.cancelLocalNotification(idOf(path));
  },

  dismissAll: async () => Notifications.removeAllDeliveredNotifications(),

  onTap(listener) {
    // Our patch keeps every tap until it is taken, since one may come before anyone listens.
    async function takeTap(): Promise<void> {
      const tapped = await Notifications.getInitialNotification();
      const payload = payloadSchema.safeParse(tapped?.payload).data;
      if (payload) listener(payload.path);
    }

    const taps = Notifications.events().registerNotificationOpened((_notification, finish) => {
      finish();
      void takeTap();
    });
    // While the app is in front, iOS shows nothing unless it is told to.
    const arrivals = Notifications.events().registerNotificationReceivedForeground(
      (_notification, finish) => finish({ alert: true, sound: true, badge: false })
    );
    void takeTap();

    return () => {
      taps.remove();
      arrivals.remove();
    };
  },
};
