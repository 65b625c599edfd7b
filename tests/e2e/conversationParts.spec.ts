import { buy } from '@/tests/support/credits';

import { expect, test } from './support';
import { chatScreen } from './support/chatScreen';
import { presetInterfaceLang } from './support/interfaceLang';

// The message list and the composer, which every kind of chat shares, as Tutor Chat uses them.
test.use({ locale: 'zh-CN', profile: { learning: [{ lang: 'ja', level: 'A2' }] } });
test.beforeEach(async ({ page, learner }) => {
  await presetInterfaceLang(page, 'en');
  await buy(learner);
  await chatScreen(page).open();
});

function heightBelowView(page) {
  const scroller = chatScreen(page).lines.locator('[tabindex="0"]').first();
  return scroller.evaluate((list) => list.scrollHeight - list.scrollTop - list.clientHeight);
}

test('Japanese is tagged as Japanese on a device that is set to Chinese', async ({ page }) => {
  const chat = chatScreen(page);
  await expect(chat.input).toHaveAttribute('lang', 'ja');
  await chat.send('直と骨');
  await expect(chat.lines.getByText('直と骨', { exact: true })).toHaveAttribute('lang', 'ja');
});

test('a draft that is too long is kept, and says by how much', async ({ page }) => {
  const chat = chatScreen(page);
  await chat.input.fill('👩‍👩‍👧'.repeat(1000));
  await expect(chat.button('Send')).toBeEnabled();

  await chat.input.press('Shift+Enter');
  await chat.input.press('a');
  await chat.input.press('Enter');
  await expect(page.getByText('Remove 2 characters to send.')).toBeVisible();
  await expect(chat.button('Send')).toBeDisabled();
});

test('the list follows the newest message, and returns to it after a send', async ({ page }) => {
  const chat = chatScreen(page);
  const line = (turn) => chat.lines.getByText(`こんにちは${turn}`, { exact: true });
  async function say(turn) {
    await chat.send(`こんにちは${turn}`);
    await expect(page.getByText(`${60 - turn} messages left`)).toBeVisible();
    await expect(line(turn)).toBeInViewport();
  }
  for (const turn of [1, 2, 3, 4, 5, 6, 7, 8]) await say(turn);

  await chat.lines.hover();
  await page.mouse.wheel(0, -5000);
  await expect(line(1)).toBeInViewport();
  await expect(line(8)).not.toBeInViewport();
  await say(9);

  // As when the keyboard opens.
  await page.setViewportSize({ width: 390, height: 500 });
  await chat.input.fill('一\n二\n三');
  await expect.poll(() => heightBelowView(page)).toBeLessThan(2);
});

test('a long chat opens at its newest message', async ({ page, learner }) => {
  const sessionId = new URL(page.url()).searchParams.get('session');
  for (let turn = 1; turn <= 20; turn++) {
    await learner.api.tutor.send.mutate({
      sessionId,
      clientId: `turn-${turn}`,
      text: 'こんにちは。'.repeat(turn),
    });
  }

  await page.reload();
  await expect(page.getByText('こんにちは。'.repeat(20))).toBeVisible();
  await expect.poll(() => heightBelowView(page)).toBeLessThan(2);
});
