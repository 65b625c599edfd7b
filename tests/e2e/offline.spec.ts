import { buy } from '@/tests/support/credits';

import { signInByCode } from './signInSteps';
import { expect, expectAccessible, test } from './support';

const offlineNotice = (page) => page.getByText('You’re offline. Showing');
const balanceOf = (page, messages) =>
  page.getByRole('button', { name: new RegExp(`^Balance.* ${messages} messages`) });

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

test.use({ serviceWorkers: 'allow' });
test.beforeEach(async ({ page, learner }) => {
  await buy(learner);
  await page.goto('/');
  await expect(balanceOf(page, 60)).toBeVisible();
});

test('with the server gone the app reloads signed in, and later catches up', async ({
  page,
  link,
  learner,
}) => {
  await page.evaluate(() => navigator.serviceWorker.ready);
  link.cut();
  await expect(offlineNotice(page)).toBeVisible();

  for (let reloads = 0; reloads < 2; reloads += 1) {
    await page.reload();
    await expect(offlineNotice(page)).toBeVisible();
    await expect(balanceOf(page, 60)).toBeVisible();
  }
  await expectAccessible(page);

  // A sheet's code is loaded on first use, and this one was never opened online.
  await page.getByRole('button', { name: /^Learning language/ }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await buy(learner);
  link.restore();
  await expect(balanceOf(page, 120)).toBeVisible();
  await expect(offlineNotice(page)).toBeHidden();
});

test('a slow link shows what is saved, and says so', async ({ page, link }) => {
  const minutes = page.getByRole('main').getByText('15:00').first();
  await balanceOf(page, 60).click();
  await expect(page).toHaveURL('/subscription');
  await expect(minutes).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  link.stall();
  await balanceOf(page, 60).click();

  await expect(page.getByText('Slow connection')).toBeVisible();
  await expect(minutes).toBeVisible();
  link.restore();
  await expect(page.getByText('Showing what’s saved')).toBeHidden();
});

test('a read that the server fails shows what is saved, says so, and is tried again', async ({
  page,
  server,
}) => {
  const rename = (from, to) => server.platform.db.execute(`alter table ${from} rename to ${to}`);
  await rename('practice_days', 'out_of_reach');
  await page.reload();

  await expect(page.getByText('Saywren has a problem. Showing what’s saved')).toBeVisible();
  await expect(balanceOf(page, 60)).toBeVisible();

  await rename('out_of_reach', 'practice_days');
  await expect(page.getByText('Showing what’s saved')).toBeHidden();
});

test('a cache that cannot be read is dropped', async ({ page, learner }) => {
  await page.addInitScript(
    (id) => localStorage.setItem(`saywren.account/${id}/cache`, '{"answ'),
    learner.id
  );
  await page.reload();

  await expect(balanceOf(page, 60)).toBeVisible();
});

test('a draft typed in one tab is there in the other', async ({ page, context }) => {
  const otherTab = await context.newPage();
  await otherTab.goto('/chat');
  await otherTab.getByRole('textbox', { name: 'Message' }).fill('hola');

  await page.getByRole('button', { name: /^Chat/ }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('hola');
});

test('a sign-out that the server never hears of still reaches the other tab', async ({
  page,
  context,
}) => {
  const otherTab = await context.newPage();
  await otherTab.route('**/auth/sign-out', (route) => route.abort());
  await otherTab.goto('/settings');
  await signOut(otherTab);

  await expect(page).toHaveURL('/welcome');
});

test('a sign-out made offline ends the login once the server is back', async ({
  page,
  link,
  learner,
}) => {
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  link.cut();
  await signOut(page);
  await expect.poll(stored).toContain('saywren.endedLogin');
  expect(await stored()).not.toContain(learner.token);

  link.restore();
  await page.reload();

  await expect(page).toHaveURL('/welcome');
  await expect.poll(stored).not.toContain('saywren.');
  await expect(learner.api.profile.get.query()).rejects.toThrow();
});

test('after sign-out, the next account sees nothing of the last', async ({
  page,
  server,
  learner,
}) => {
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await page.goto('/chat');
  await page.getByRole('textbox', { name: 'Message' }).fill('un secreto');
  await page.goto('/settings');
  expect(await stored()).toContain('un secreto');

  await signOut(page);
  await expect(page).toHaveURL('/welcome');
  await expect.poll(stored).not.toContain('saywren.');
  await expect(() => expect(learner.api.profile.get.query()).rejects.toThrow()).toPass();

  await signInByCode(page, server, (await server.addLearner({ displayName: 'Ben' })).email);
  await expect(balanceOf(page, 0)).toBeVisible();
  await page.getByRole('button', { name: /^Chat/ }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEmpty();
});
