import { buy } from '@/tests/support/credits';

import { expect, test } from './support';

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

test.describe('on a device that is set to German', () => {
  test.use({ locale: 'de-DE' });

  test('the app is German until another language is chosen, which is kept', async ({
    page,
    learner,
  }) => {
    const profileLang = async () => (await learner.api.profile.get.query()).interfaceLang;
    await page.goto('/settings');
    await expect(heading(page, 'Einstellungen')).toBeVisible();
    await expect.poll(profileLang).toBe('de');

    await page.getByRole('button', { name: 'App-Sprache' }).click();
    await page.getByRole('radio', { name: '日本語' }).click();
    await expect(heading(page, '設定')).toBeVisible();
    await expect.poll(profileLang).toBe('ja');

    await page.reload();
    await expect(heading(page, '設定')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');

    await page.getByRole('button', { name: '表示言語' }).click();
    await page.getByRole('radio', { name: '端末の設定に合わせる' }).click();
    await expect(heading(page, 'Einstellungen')).toBeVisible();
  });

  test('numbers, prices and dates are German too', async ({ page, learner }) => {
    await buy(learner, 'plus_month');
    await page.goto('/subscription');

    await expect(page.getByText('Noch 1.200 von 1.200 Nachrichten')).toBeVisible();
    await expect(page.getByText(/^Verlängert sich am \d+\. /)).toBeVisible();
    await expect(page.getByText(/^\d+,\d\d\s\$$/)).toBeVisible();
  });
});

test.describe('signed out, on a device that is set to French', () => {
  test.use({ locale: 'fr-CA', profile: null });

  test('the mail and the server’s refusal are in French', async ({ page, server }) => {
    await page.goto('/');
    await page.getByRole('textbox', { name: 'E-mail' }).fill('ana@example.com');
    await page.getByRole('button', { name: 'Envoyer le code' }).click();
    await expect(page.getByRole('textbox', { name: 'Chiffre du code' }).first()).toBeFocused();

    const [{ subject }] = server.mailbox.mailTo('ana@example.com');
    expect(subject).toMatch(/^\d{6} est ton code Saywren$/);
    await page.keyboard.type(subject.startsWith('1') ? '222222' : '111111');
    await expect(page.getByText('Code non valide')).toBeVisible();
  });
});

test('a language that cannot be fetched changes nothing, and can be tried again', async ({
  page,
}) => {
  await page.route('**/es-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'App language' }).click();

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('alert')).toContainText('That language could not be loaded');
  await expect(page.getByRole('radio', { name: 'Same as this device' })).toBeChecked();

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(heading(page, 'Ajustes')).toBeVisible();
});

test.describe('once the browser has kept the app', () => {
  test.use({ serviceWorkers: 'allow', locale: 'zh-CN' });

  test('it opens in its language with the server gone', async ({ page, link }) => {
    await page.goto('/settings');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    link.cut();

    await page.reload();
    await expect(heading(page, '设置')).toBeVisible();
  });
});
