import { expect } from '@playwright/test';

/** The controls of Tutor Chat. */
export function chatScreen(page) {
  const input = page.getByRole('textbox', { name: 'Message' });
  const button = (name) => page.getByRole('button', { name, exact: true });

  return {
    input,
    button,
    lines: page.getByRole('log'),
    cards: page.getByRole('group', { name: 'Correction', exact: true }),
    /** Gives the session's id. */
    async open() {
      await page.goto('/chat');
      await expect(input).toBeVisible();
      await page.waitForURL(/session=/);
      return new URL(page.url()).searchParams.get('session');
    },
    async send(text) {
      await input.fill(text);
      await button('Send').click();
    },
  };
}
