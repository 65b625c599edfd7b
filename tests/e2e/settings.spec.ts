import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { AVATAR_MAX_BYTES } from '@/schemas/accounts';

import { signInByCode } from './signInSteps';
import { expect, expectAccessible, test } from './support';

const press = (page, name) => page.getByRole('button', { name }).click();

test('a changed name is not lost without a question', async ({ page, learner, link }) => {
  const name = page.getByRole('textbox', { name: 'Display name' });
  await page.goto('/settings');
  await press(page, 'Edit profile');
  await name.fill('Anabel');
  await press(page, 'Back');
  await expectAccessible(page);
  await press(page, 'Discard');
  await expect(page).toHaveURL('/settings');

  await press(page, 'Edit profile');
  await name.fill('  Ana   María ');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  link.cut();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Can’t reach Saywren');

  link.restore();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toContainText('Ana María');
  await expect(page).toHaveURL('/settings');
  expect((await learner.api.profile.get.query()).displayName).toBe('Ana María');
});

test('the browser’s own Back button asks too', async ({ page, context }) => {
  await page.goto('/settings');
  await press(page, 'Interests');
  await page.getByRole('checkbox', { name: 'Music' }).click();

  // `page.goBack` would wait for a navigation that is held back.
  const browser = await context.newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });

  await press(page, 'Discard');
  await expect(page.getByRole('button', { name: 'Interests' })).toContainText('None chosen yet');
});

test('the last language cannot be removed, and another takes over from the active one', async ({
  page,
  learner,
}) => {
  await page.goto('/settings/languages');
  await page.getByRole('checkbox', { name: 'Spanish' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('at least one language to learn');

  await page.getByRole('checkbox', { name: 'French' }).click();
  await page.getByRole('radio', { name: 'B1' }).click();
  await expectAccessible(page);
  await press(page, 'Save');

  await press(page, 'Interests');
  await page.getByRole('checkbox', { name: 'Music' }).click();
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page).toHaveURL('/settings');
  await press(page, 'Back');

  await expect(page.getByRole('button', { name: 'Français · B1' })).toBeVisible();
  expect(await learner.api.profile.get.query()).toMatchObject({
    activeLang: 'fr',
    interests: ['music'],
  });
});

test('a 12-megapixel photo becomes the avatar, and stays when a bad file is chosen', async ({
  page,
  learner,
}) => {
  async function choose(name, mimeType, buffer) {
    const chooser = page.waitForEvent('filechooser');
    await press(page, /(Choose a|Change) photo/);
    await (await chooser).setFiles({ name, mimeType, buffer });
  }
  const avatar = page.locator('img[src*="/avatars/"]');
  const create = { width: 4000, height: 3000, channels: 3, background: 'teal' };
  await page.goto('/settings/profile');

  await choose('me.jpg', 'image/jpeg', await sharp({ create }).jpeg().toBuffer());
  await expect.poll(() => avatar.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  const { avatarUrl } = await learner.api.profile.get.query();

  await choose('notes.jpg', 'image/jpeg', Buffer.from('no picture'));
  await expect(page.getByRole('alert')).toContainText('not a picture');
  await choose('notes.txt', 'text/plain', Buffer.from('no picture'));
  await expect(page.getByRole('alert')).toContainText('could not be opened');
  await choose('huge.jpg', 'image/jpeg', Buffer.alloc(AVATAR_MAX_BYTES + 1));
  await expect(page.getByRole('alert')).toContainText('larger than 15 MB');
  await expectAccessible(page);
  expect(await learner.api.profile.get.query()).toMatchObject({ avatarUrl });

  await press(page, 'Remove photo');
  await expect(avatar).toHaveCount(0);
});

test('the appearance follows the system until one is chosen, which outlives a reload', async ({
  page,
}) => {
  const [light, dark] = ['rgb(249, 250, 251)', 'rgb(11, 18, 32)'];
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/settings');
  await expect(page.getByRole('main')).toHaveCSS('background-color', dark);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', light);
  await expectAccessible(page);
});

test('signing out ends the session on the server too', async ({ page, learner }) => {
  await page.goto('/settings');
  await press(page, 'Sign out');
  await press(page.getByRole('dialog'), 'Sign out');

  await expect(page).toHaveURL('/welcome');
  await expect(() => expect(learner.api.profile.get.query()).rejects.toThrow()).toPass();
});

test('a learner exports their data, deletes the account, and can start afresh', async ({
  page,
  server,
  learner,
}) => {
  await page.goto('/settings/delete-account');
  await expect(page.getByText('does not cancel a subscription')).toBeVisible();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await press(page, 'Export my data');
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported.profile).toMatchObject({ email: learner.email, displayName: 'Ana' });

  const confirmation = page.getByRole('textbox', { name: 'Type DELETE to confirm' });
  await confirmation.fill('delet');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await confirmation.fill('delete ');
  await press(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(learner.id);

  await signInByCode(page, server, learner.email);
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('');
});
