import { MINUTE_MS } from '@/domain/durations';
import { buy } from '@/tests/support/credits';

import { expect, test } from './support';
import { chatScreen } from './support/chatScreen';

/** Runs in the page. React hangs new props on an element whenever it has drawn it again. */
function watchBubbles() {
  const propsOf = (element) =>
    element[Object.keys(element).find((key) => key.startsWith('__reactProps'))];
  const texts = [...document.querySelectorAll('[role=log] [lang]')];
  const before = texts.map(propsOf);

  return () =>
    texts.filter((text, index) => propsOf(text) !== before[index]).map((text) => text.textContent);
}

test('typing redraws no bubble, and a streaming reply only its own', async ({
  page,
  server,
  learner,
}) => {
  const chat = chatScreen(page);
  const redrawnSince = (watch) => watch.evaluate((listRedrawn) => listRedrawn());
  await buy(learner);
  await chat.open();
  await chat.send('Yo soy cansado');
  await expect(page.getByText('59 messages left')).toBeVisible();
  await expect(chat.cards).toBeVisible();

  const words = Array.from({ length: 150 }, (_, index) => `ola${index} `);
  const pace = { firstTokenMs: 0, tokensPerSecond: 5 };
  server.tutor.script({ output: ['{"reply":"', ...words], ending: 'stall', pace });
  await chat.send('Hola');
  const growing = chat.lines.getByText('ola0 ola1');
  await expect(growing).toBeVisible();

  const watch = await page.evaluateHandle(watchBubbles);
  await chat.input.pressSequentially('Sí, claro');
  await expect(growing).not.toHaveText(await growing.textContent());

  expect(await redrawnSince(watch)).toEqual([expect.stringMatching(/^ola0 /)]);
  // Ends the reply, which the server would wait for before it stops.
  await server.advance(MINUTE_MS);
});
