import { aiMessages } from '@/backend/features/tutor/tables';
import { expect, test } from '@/tests/e2e/support';
import { chatScreen } from '@/tests/e2e/support/chatScreen';

test('at balance 0, Send opens the Paywall and stores no message', async ({ page, server }) => {
  const chat = chatScreen(page);
  await page.goto('/');
  await page.getByRole('button', { name: /Chat/ }).click();

  await chat.send('Yo soy cansado');

  await expect(page).toHaveURL(/\/paywall/);
  expect(await server.platform.db.$count(aiMessages)).toBe(0);

  await page.getByRole('button', { name: 'Buy Instant Session' }).click();
  await expect(chat.input).toHaveValue('Yo soy cansado');
  await chat.button('Send').click();
  await expect(chat.cards).toBeVisible();
});
