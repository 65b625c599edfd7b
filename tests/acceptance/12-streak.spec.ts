import { DAY_MS, MINUTE_MS } from '@/domain/durations';
import { expect, test } from '@/tests/e2e/support';
import { chatScreen } from '@/tests/e2e/support/chatScreen';
import { buy } from '@/tests/support/credits';
import { moveToNextNoon } from '@/tests/support/noon';

async function chatForTwoMinutes(page, server) {
  const chat = chatScreen(page);
  await page.goto('/');
  await page.getByRole('button', { name: /Chat/ }).click();

  for (const turn of [1, 2, 3]) {
    if (turn > 1) await server.advance(MINUTE_MS);
    await chat.send('Yo soy cansado');
    await expect(chat.cards).toHaveCount(turn);
  }
  await chat.button('Back').click();
  await expect(page.getByRole('group', { name: 'Today' })).toContainText('2 min');
}

async function expectStreak(page, days) {
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('group', { name: 'Current streak' })).toContainText(days);
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('group', { name: 'Streak', exact: true })).toContainText(days);
}

test('2 minutes yesterday and today are a streak of 2, and a skipped day makes it 0', async ({
  page,
  server,
  learner,
}) => {
  await moveToNextNoon(server);
  await buy(learner);

  await chatForTwoMinutes(page, server);
  await server.advance(DAY_MS);
  await chatForTwoMinutes(page, server);
  await expectStreak(page, '2 days');

  await server.advance(2 * DAY_MS);
  await expectStreak(page, '0 days');
});
