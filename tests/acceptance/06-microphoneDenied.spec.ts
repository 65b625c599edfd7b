import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { buy } from '@/tests/support/credits';

test('6. With the microphone denied, Voice Practice explains and charges nothing', async ({
  page,
  learner,
}) => {
  await buy(learner);
  await page.goto('/voice');

  await expect(page.getByRole('heading', { name: 'Wren needs the microphone' })).toBeVisible();
  await expect(page.getByText('turns your speech into text')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Open Settings' }).click();
  await expect(page.getByText('Set Microphone to Allow')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Chat instead' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();

  const balance = await learner.api.billing.summary.query();
  expect(balance).toMatchObject({ voiceSeconds: 900, messages: 60 });
});
