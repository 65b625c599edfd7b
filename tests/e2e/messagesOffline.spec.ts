import { befriend, tell } from '@/tests/support/friends';
import { addPeer } from '@/tests/support/rooms';
import { seedSessions } from '@/tests/support/seedSessions';

import { signInByCode } from './signInSteps';
import { expect, expectAccessible, test } from './support';
import { logOf, say } from './support/directChat';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));
const marked = (page, state) => logOf(page).getByText(state, { exact: true });
const textsOf = async (learner, { id }) =>
  (await learner.api.dm.list.query({ userId: id })).items.map(({ text }) => text);

let ben;

test.use({ serviceWorkers: 'allow' });
test.beforeEach(async ({ page, server, learner }) => {
  ben = await addPeer(server, { displayName: 'Ben' });
  await befriend(learner, ben);
  await tell(ben, learner, '¿Dónde estás?');
  await seedSessions(server.platform, learner.id, { sessions: 1, turnsEach: 1 });
  await page.goto('/history');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect.poll(() => stored(page)).toContain('direct chat');
});

test('with the server gone, History and Friends are read, and three messages wait and are then read', async ({
  page,
  link,
  learner,
  openDevice,
}) => {
  link.cut();
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByRole('main').getByRole('button', { name: /Français/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('button', { name: /^Ben/ }).click();
  await expect(logOf(page)).toContainText('¿Dónde estás?');

  for (const text of ['uno', 'dos', 'tres']) await say(page, text);
  await page.reload();
  await expect(marked(page, 'Waiting')).toHaveCount(3);
  await expectAccessible(page);
  await tell(ben, learner, '¿En el tren?');

  link.restore();
  await expect(marked(page, 'Sent')).toHaveCount(3);
  await expect(logOf(page)).toContainText('¿En el tren?');
  await (await openDevice(ben)).page.goto(`/friends/${learner.id}`);
  await expect(marked(page, 'Read')).toHaveCount(3);
  expect(await textsOf(ben, learner)).toEqual([
    '¿Dónde estás?',
    '¿En el tren?',
    'uno',
    'dos',
    'tres',
  ]);
});

test('a chat that is read and closed offline is read at once, and for its sender later', async ({
  page,
  link,
}) => {
  link.cut();
  await page.getByRole('tab', { name: /^Friends.*1/ }).click();
  await page.getByRole('button', { name: '1 unread message' }).click();
  await expect(logOf(page)).toContainText('¿Dónde estás?');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Friends', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: '1 unread message' })).toBeHidden();

  await page.reload();
  link.restore();
  expect(await ben.socket.next('dm.read')).toMatchObject({ upToSeq: 1 });
});

test('a queued message outlives a cache of 3 MB that cannot be read', async ({
  page,
  link,
  learner,
}) => {
  link.cut();
  await page.goto(`/friends/${ben.id}`);
  await say(page, 'uno');
  await page.addInitScript(
    (id) => localStorage.setItem(`saywren.account/${id}/cache`, 'x'.repeat(3_000_000)),
    learner.id
  );
  await page.reload();

  link.restore();
  await expect(marked(page, 'Sent')).toHaveCount(1);
});

test('sign-out warns of an unsent message, and the next account has nothing of the last', async ({
  page,
  link,
  server,
  learner,
}) => {
  link.cut();
  await page.goto(`/friends/${ben.id}`);
  await say(page, 'un secreto');
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 message');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');

  link.restore();
  const next = await server.addLearner({ displayName: 'Cleo' });
  await befriend(next, ben);
  await signInByCode(page, server, next.email);
  await page.getByRole('tab', { name: 'Friends', exact: true }).click();
  await page.getByRole('button', { name: 'Ben Say hello' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();

  expect(await stored(page)).not.toMatch(new RegExp(`secreto|Dónde|${learner.id}`));
  expect(await textsOf(ben, next)).toEqual([]);
  expect(await textsOf(ben, learner)).toEqual(['¿Dónde estás?']);
});
