import { befriend, tell } from '@/tests/support/friends';
import { addPeer } from '@/tests/support/rooms';

import { expect, test } from './support';
import { logOf } from './support/directChat';

function shownOn(page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.getRegistration('/notifications/');
    const shown = (await registration?.getNotifications()) ?? [];
    return shown.map(({ title, body }) => `${title}: ${body}`);
  });
}

function tapNotification(context) {
  const worker = context.serviceWorkers().find((each) => each.url().includes('/notifications/'));
  return worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const tap = new NotificationEvent('notificationclick', { notification });
    // Only a real tap may keep the worker alive or bring a tab to the front.
    tap.waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(tap);
  });
}

test.use({ serviceWorkers: 'allow', permissions: ['notifications'] });

test('a notification opens its chat, and the open chat gets none', async ({
  page,
  context,
  server,
  learner,
}) => {
  const ben = await addPeer(server, { displayName: 'Ben' });
  const cleo = await server.addLearner({ displayName: 'Cleo' });
  await befriend(learner, ben);
  await page.goto('/friends');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();

  await tell(ben, learner, 'Hola');
  await expect.poll(() => shownOn(page)).toEqual(['Ben: Hola']);
  await tapNotification(context);
  await expect(logOf(page)).toContainText('Hola');

  await tell(ben, learner, '¿Qué tal?');
  await cleo.api.friends.request.mutate({ userId: learner.id });
  await expect.poll(() => shownOn(page)).toEqual(['Cleo: Wants to be friends']);
});

test('what came while the link was down is notified when it is back, and nothing older', async ({
  page,
  link,
  server,
  learner,
}) => {
  const ben = await addPeer(server, { displayName: 'Ben' });
  const dan = await addPeer(server, { displayName: 'Dan' });
  const cleo = await server.addLearner({ displayName: 'Cleo' });
  for (const friend of [ben, dan]) await befriend(learner, friend);
  await tell(dan, learner, 'Ayer');
  await page.goto('/friends');
  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();

  link.cut();
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeDisabled();
  await tell(ben, learner, 'Hola');
  await cleo.api.friends.request.mutate({ userId: learner.id });
  link.restore();

  await expect
    .poll(async () => (await shownOn(page)).sort())
    .toEqual(['Ben: Hola', 'Cleo: Wants to be friends']);
});
