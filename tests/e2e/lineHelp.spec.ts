import { expect, expectAccessible, test } from '@/tests/e2e/support';
import { buy } from '@/tests/support/credits';

import { chatScreen } from './support/chatScreen';
import { expectStatus, startCall } from './voiceSteps';

test.use({ permissions: ['microphone'], profile: { learning: [{ lang: 'zh', level: 'A1' }] } });

const OPENER_IN_ENGLISH = "Hi! I'm Wren. How are you today?";

test('a line can be translated and read in Chat and History, and a failure offers Retry', async ({
  page,
  server,
  learner,
}) => {
  const chat = chatScreen(page);
  await buy(learner);
  await chat.open();

  server.tutor.script({ status: 500 });
  await chat.button('Translate').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(chat.lines).toContainText('你好');
  await chat.button('Retry').click();
  await expect(chat.lines).toContainText(OPENER_IN_ENGLISH);
  await chat.button('Show the reading').click();
  await expect(chat.lines).toContainText('nǐ你hǎo好');
  await expectAccessible(page);
  await chat.button('Hide the translation').click();
  await expect(chat.lines).not.toContainText(OPENER_IN_ENGLISH);

  await chat.send('我很好');
  await chat.button('End').click();
  await expect(page).toHaveURL(/sessions/);
  await expect(chat.button('Translate')).toHaveCount(2);
  await chat.button('Translate').last().click();
  await expect(page.getByText(/^I see\./)).toBeVisible();
  expect((await learner.api.billing.summary.query()).messages).toBe(59);
});

test('in a call, turning to a line pauses the meter', async ({ page, learner }) => {
  const { button, lines } = chatScreen(page);
  const sent = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
  await buy(learner);
  await startCall(page);

  await button('Play slowly').click();
  await expectStatus(page, 'Paused. No time is used.');
  await expect.poll(() => sent.join()).toContain('"isSlow":true');
  await button('Translate').click();
  await expect(lines).toContainText(OPENER_IN_ENGLISH);
  await expectAccessible(page);

  await button('Resume').click();
  await expectStatus(page, 'Listening…');
});
