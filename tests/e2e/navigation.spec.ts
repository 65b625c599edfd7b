import { changeProfile } from '@/backend/features/accounts';

import { signInByCode } from './signInSteps';
import { expect, expectAccessible, test } from './support';

const greeting = (page) => page.getByRole('heading', { name: '¡Hola, Ana!' });

test('an unknown address offers the way home', async ({ page }) => {
  await page.goto('/no/such/screen');
  await expect(page.getByText('Nothing at this address')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(greeting(page)).toBeVisible();
});

test('a link to something that is gone, or that was cut short, has a way on', async ({ page }) => {
  const deadEnds = [
    ['/sessions', 'Open History', '/history'],
    ['/lessons', 'Back to Lessons', '/lessons'],
    ['/rooms', 'See open rooms', '/rooms'],
    ['/friends', 'See your friends', '/friends'],
  ];
  for (const [folder, wayOn, destination] of deadEnds) {
    for (const id of [crypto.randomUUID(), '3f2a']) {
      await page.goto(`${folder}/${id}`);
      await page.getByRole('button', { name: wayOn }).click();
      await expect(page).toHaveURL(destination);
    }
  }
});

test('a screen that failed to download is fetched again by Retry', async ({ page, faults }) => {
  await page.route('**/PaywallScreen-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/paywall');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Packs and plans' })).toBeVisible();
  expect(faults.splice(0)).toEqual([expect.stringContaining('PaywallScreen')]);
});

test('the tabs work by keyboard, and the browser’s Back returns to the last one', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'History' }).press('Enter');
  await expect(page).toHaveURL('/history');
  await page.getByRole('tab', { name: 'Progress' }).press('Space');
  await expect(page).toHaveURL('/progress');

  await page.goBack();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('History');
});

test('a login that the server has ended is left at once', async ({ page, learner }) => {
  await page.goto('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await learner.post('/auth/sign-out');
  await expect(page).toHaveURL('/welcome');
});

test('a lifted suspension lets the learner back in, with a live link', async ({
  page,
  server,
  learner,
}) => {
  const change = (fields) => changeProfile(server.platform, learner.id, () => fields);
  await change({ status: 'suspended' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(page.getByText('still suspended')).toBeVisible();

  await change({ status: 'active' });
  await page.getByRole('button', { name: 'Check again' }).click();
  await expect(greeting(page)).toBeVisible();
  await change({ displayName: 'Anita' });
  await expect(page.getByRole('heading', { name: '¡Hola, Anita!' })).toBeVisible();
});

test.describe('signed out', () => {
  test.use({ profile: null });

  test('a link is followed after sign-in, and Back leads home', async ({ page, server }) => {
    const { email } = await server.addLearner();
    await page.goto('/subscription');
    await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

    await signInByCode(page, server, email);
    await expect(page.getByRole('heading', { name: 'My Subscription' })).toBeVisible();
    await expect(page).toHaveURL('/subscription');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(greeting(page)).toBeVisible();
  });

  test('an unknown address leads on to Welcome', async ({ page }) => {
    await page.goto('/no/such/screen');
    await page.getByRole('button', { name: 'Go to Home' }).click();
    await expect(page).toHaveURL('/welcome');
  });
});
