import * as z from 'zod';

import type { Notifier } from '@/lib/ports/notifier';

// Through a worker: browsers on phones allow no other way, and it hears a tap after the tab has closed.
const WORKER_SCOPE = '/notifications/';

// Not so on an iPhone outside the home screen, or at an address without https.
const isSupported = 'Notification' in globalThis && 'serviceWorker' in navigator;

const tapSchema = z.object({ tappedPath: z.string() });

async function startWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(`${WORKER_SCOPE}worker.js`);
  const starting = registration.installing ?? registration.waiting;
  while (starting && starting.state !== 'redundant' && !registration.active) {
    await new Promise((resolve) =>
      starting.addEventListener('statechange', resolve, { once: true })
    );
  }
  return registration;
}

async function close(filter: GetNotificationOptions): Promise<void> {
  if (!isSupported) return;
  const registration = await navigator.serviceWorker.getRegistration(WORKER_SCOPE);
  for (const shown of (await registration?.getNotifications(filter)) ?? []) shown.close();
}

export const notifier: Notifier = {
  isAllowed: async () => isSupported && Notification.permission === 'granted',
  askPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',

  async show({ path, title, body }) {
    const registration = await startWorker();
    // One that only replaces another would come without a sound.
    await close({ tag: path });
    await registration.showNotification(title, { body, tag: path, icon: '/favicon.ico' });
  },

  dismiss: (path) => close({ tag: path }),
  dismissAll: () => close({}),

  onTap(listener) {
    if (!isSupported) return () => {};
    const onMessage = ({ data }: MessageEvent<unknown>) => {
      const tap = tapSchema.safeParse(data).data;
      if (tap) listener(tap.tappedPath);
    };
    navigator.serviceWorker.addEventListener('message', onMessage);
    return () => navigator.serviceWorker.removeEventListener('message', onMessage);
  },
};
