import { signInByCode } from '@/tests/e2e/signInSteps';
import { expect, expectAccessible, test } from '@/tests/e2e/support';

test.use({ profile: null, timezoneId: 'Europe/Madrid' });

test('1. a new account completes Onboarding with es at A2, and Home shows streak 0 and balance 0', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await signInByCode(page, server, 'ana@example.com');

  await expect(page.getByText('1 of 3')).toBeVisible();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Ana');
  await page.getByRole('checkbox', { name: 'English' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('2 of 3')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Español' }).click();
  await page.getByRole('radio', { name: 'A2' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('to a language model')).toBeVisible();
  await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Start practising' }).click();

  await expect(page.getByRole('group', { name: 'Streak' })).toContainText('0 days');
  await expect(
    page.getByRole('button', { name: 'Balance: 0:00 min and 0 messages' })
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Learning language: Español · A2' })).toBeVisible();
  await expectAccessible(page);

  const { profile } = await server.signIn('ana@example.com');
  expect(profile).toMatchObject({
    activeLang: 'es',
    learning: [{ lang: 'es', level: 'A2' }],
    timezone: 'Europe/Madrid',
  });
});
