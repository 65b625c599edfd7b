import { DAY_MS } from '@/domain/durations';
import { openChat } from '@/tests/support/chat';
import { buy } from '@/tests/support/credits';
import { moveToNextNoon } from '@/tests/support/noon';
import { cardsOf, scriptCorrection } from '@/tests/support/review';

import { expect, expectAccessible, test } from './support';
import { chatScreen } from './support/chatScreen';
import { speak } from './voiceSteps';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function answer(page, text) {
  await page.getByRole('textbox', { name: 'Say or type it right' }).fill(text);
  await button(page, 'Check').click();
}

async function makeMistakes(learner, ...texts) {
  await buy(learner);
  const chat = await openChat(learner);
  for (const text of texts) await chat.send(text);
  return chat;
}

test('a mistake in Chat is due the next day, is answered offline, and is told to Wren', async ({
  page,
  server,
  learner,
  link,
}) => {
  await moveToNextNoon(server);
  await buy(learner);
  const chat = chatScreen(page);
  await chat.open();
  await chat.send('Yo soy cansado');
  await expect(chat.cards).toHaveCount(1);

  await server.advance(DAY_MS);
  const screenCode = page.waitForResponse(/ReviewScreen/);
  await page.goto('/');
  const entry = page.getByRole('button', { name: /^Review/ });
  await expect(entry).toContainText('1 card is due');

  await (await screenCode).finished();
  link.cut();
  await entry.click();
  await expect(page.getByText('Yo soy cansado')).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'estoy  cansado');
  await expect(heading(page, 'That is right')).toBeVisible();
  await expect(page.getByText('This card comes back in 3 days.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next').click();
  await expect(heading(page, 'Review done')).toBeVisible();
  expect(await cardsOf(learner)).toMatchObject([{ round: 0 }]);

  await page.goto('about:blank');
  link.restore();
  await page.goto('/review');
  await expect(page.getByText(/^Your next card is due on/)).toBeVisible();
  const [{ round, dueAt }] = await cardsOf(learner);
  expect([round, Math.ceil((new Date(dueAt) - server.clock.now()) / DAY_MS)]).toEqual([1, 3]);

  await chat.open();
  await chat.send('Hola');
  await expect(page.getByText('58 messages left')).toBeVisible();
  await expect
    .poll(() => server.tutor.requests.at(-1).input)
    .toMatchObject({
      text: 'Hola',
      stubbornMistakes: [{ original: 'Yo soy cansado', corrected: 'Estoy cansado' }],
    });
});

test('an answer that differs is shown beside the fix, and can be counted as right', async ({
  page,
  server,
  learner,
}) => {
  scriptCorrection(server, 'Tengo un anio', 'Tengo un año');
  await makeMistakes(learner, 'Tengo un anio');
  await server.advance(DAY_MS);
  await page.goto('/review');

  await answer(page, 'Tengo un ano');
  await expect(heading(page, 'Not the same')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/Tengo un ano.*Tengo un año.*in 1 day\./);
  await expectAccessible(page);

  await button(page, 'Count it as right').click();
  await expect(page.getByText('This card comes back in 3 days.')).toBeVisible();
  await expect.poll(() => cardsOf(learner)).toMatchObject([{ round: 1 }]);
  expect(new Date((await cardsOf(learner))[0].dueAt) - server.clock.now()).toBeGreaterThan(DAY_MS);
});

test('a card can be answered aloud', async ({ page, context, server, learner }) => {
  await context.grantPermissions(['microphone']);
  await makeMistakes(learner, 'Yo soy cansado');
  await server.advance(DAY_MS);
  await page.goto('/review');

  await button(page, 'Say it').click();
  await expect(button(page, 'Done speaking')).toBeVisible();
  await speak(page, 'estoy cansado');
  await expect(heading(page, 'That is right')).toBeVisible();
  await expect.poll(() => JSON.stringify(server.speech.requests)).toContain('Estoy cansado');
});

test('"I was right" takes a card out of Review and of the figures', async ({ page, learner }) => {
  const { sessionId } = await makeMistakes(learner, 'Yo soy cansado', 'Hablo espanol');
  await page.goto(`/sessions/${sessionId}`);
  await button(page, 'I was right').first().click();
  await expect(page.getByText('Left out of Review')).toBeVisible();
  await expect.poll(() => cardsOf(learner)).toMatchObject([{ original: 'Hablo espanol' }]);

  const request = page.waitForRequest(/progress\.summary/);
  await page.goto('/progress');
  expect((await request).url()).toContain('review.figures');
  await expect(page.getByRole('img', { name: /: 20 mistakes per 100 words/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Spelling' })).toContainText('20.0');
  await expect(page.getByRole('group', { name: 'Grammar' })).toHaveCount(0);
  await expect(page.getByRole('group', { name: 'Mistakes mastered' })).toContainText('0 of 1');
  await expectAccessible(page);
});

test('a dismissed card stays up until Next, and a missed one returns tomorrow', async ({
  page,
  server,
  learner,
}) => {
  await makeMistakes(learner, 'Yo soy cansado', 'Hablo espanol');
  await server.advance(DAY_MS);
  await page.goto('/review');

  await button(page, 'I was right').click();
  await expect(page.getByText('Left out of Review')).toBeVisible();
  for (const name of ['Next', 'Show the fix', 'Next']) await button(page, name).click();

  await expect(page.getByText(/^Your next card is due on/)).toBeVisible();
  const cards = await cardsOf(learner);
  expect(cards).toMatchObject([{ round: 1 }]);
  expect(new Date(cards[0].dueAt) - server.clock.now()).toBeLessThanOrEqual(DAY_MS);
});

test('sign-out warns of a result until it is sent', async ({ page, server, learner }) => {
  await makeMistakes(learner, 'Yo soy cansado');
  await server.advance(DAY_MS);
  await page.route(/review\.record/, (route) => route.abort());
  await page.goto('/review');
  await answer(page, 'Estoy cansado');
  await expect(heading(page, 'That is right')).toBeVisible();

  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 Review result has not been sent');
  await expectAccessible(page);

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('Your progress stays in your account');
  expect(await cardsOf(learner)).toMatchObject([{ round: 1 }]);
});

test('Home asks for the due cards in the same request as the rest', async ({ page }) => {
  const request = page.waitForRequest(/home\.summary/);
  await page.goto('/');
  expect((await request).url()).toContain('review.due');
});
