import { openChat } from '@/tests/support/chat';
import { buy } from '@/tests/support/credits';
import { seedSessions } from '@/tests/support/seedSessions';

import { expect, test } from './support';
import { chatScreen } from './support/chatScreen';

test('History loads older sessions on scrolling, and filters them', async ({
  page,
  server,
  learner,
}) => {
  await seedSessions(server.platform, learner.id, { sessions: 50, turnsEach: 1 });
  const chats = page.getByRole('button', { name: /^Tutor Chat/ });
  const calls = page.getByRole('button', { name: /^Voice Practice/ });
  await page.goto('/history');

  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(calls.first()).toBeVisible();
  await expect(chats).toHaveCount(0);
  await page.getByRole('radio', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Show all sessions' }).click();

  await chats.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await calls.count()).toBeGreaterThan(0);
  }).toPass();
});

test('a long chat draws only what is in view, and goes on at its end', async ({
  page,
  server,
  learner,
}) => {
  await buy(learner);
  await seedSessions(server.platform, learner.id, { sessions: 26, turnsEach: 300 });
  const chat = chatScreen(page);
  await page.goto('/history');

  await page.getByRole('button', { name: /^Tutor Chat/ }).click();
  await expect(chat.cards.first()).toBeVisible();
  expect(await chat.cards.count()).toBeLessThan(20);

  await chat.button('Continue chat').click();
  const reply = '¿Y cómo se llama tu gato?';
  server.tutor.script({ output: { reply, corrections: [] } });
  await chat.send('Tengo un gato');
  await expect(page.getByText(reply)).toBeInViewport();
  expect(await chat.cards.count()).toBeLessThan(20);
});

test('offline, an opened session can be read, and a failed Delete says so', async ({
  page,
  learner,
  link,
}) => {
  await buy(learner);
  await (await openChat(learner)).send('Yo soy cansado');
  const { cards, button } = chatScreen(page);
  const listed = page.getByRole('button', { name: /^Tutor Chat/ });
  await page.goto('/history');
  await listed.click();
  await expect(cards).toBeVisible();
  await button('Back').click();

  link.cut();
  await listed.click();
  await expect(cards).toContainText('Estoy cansado');
  await button('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
});

test('a session that was deleted on another device is not shown from the cache', async ({
  page,
  learner,
}) => {
  await buy(learner);
  const { send, sessionId } = await openChat(learner);
  await send('Yo soy cansado');
  await page.goto(`/sessions/${sessionId}`);
  await expect(chatScreen(page).cards).toBeVisible();

  await learner.api.history.delete.mutate({ id: sessionId });
  await page.reload();

  await page.getByRole('button', { name: 'Open History' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});
