import { expect } from '@/tests/e2e/support';

export async function expectStatus(page, status: string) {
  await expect(page.getByText(status, { exact: true })).toBeVisible();
}

/** Says the words through the dev entry's stand-in recogniser. */
export async function speak(page, words: string) {
  const input = page.getByRole('textbox', { name: 'Typed speech' });
  await input.fill(words);
  await input.press('Enter');
}

export async function startCall(page) {
  await page.goto('/voice');
  await page.getByRole('button', { name: 'Start call' }).click();
  await expectStatus(page, 'Wren is speaking');
}
