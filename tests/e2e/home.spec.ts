import { expect, expectAccessible, test } from './support';

test.use({
  timezoneId: 'Asia/Tokyo',
  profile: {
    learning: [
      { lang: 'es', level: 'A2' },
      { lang: 'ja', level: 'A1' },
    ],
  },
});

test('the language switcher works by keyboard, and gives the focus back', async ({
  page,
  learner,
}) => {
  const switcher = page.getByRole('button', { name: 'Learning language' });
  const sheet = page.getByRole('dialog', { name: 'Learning language' });
  await page.goto('/');

  await switcher.press('Enter');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(switcher).toBeFocused();

  await switcher.click();
  await expect(sheet).toBeVisible();
  await page.mouse.click(100, 100);
  await expect(sheet).toBeHidden();

  await switcher.click();
  await sheet.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('heading', { name: 'こんにちは' })).toHaveAttribute('lang', 'ja');
  expect((await learner.api.profile.get.query()).activeLang).toBe('ja');
});

test('the profile takes the time zone of the device', async ({ page, learner }) => {
  await page.goto('/');
  await expect
    .poll(async () => (await learner.api.profile.get.query()).timezone)
    .toBe('Asia/Tokyo');
});

test('offline, the figures stay and live practice is disabled', async ({ page, link }) => {
  const chat = page.getByRole('button', { name: /^Chat/ });
  await page.goto('/');
  await expect(page.getByRole('group', { name: 'Today' })).toContainText('0 min');

  link.cut();
  await expect(chat).toBeDisabled();
  await expect(page.getByRole('group', { name: 'Today' })).toContainText('0 min');

  link.restore();
  await expect(chat).toBeEnabled();
});
