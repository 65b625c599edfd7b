import { MINUTE_MS } from '@/domain/durations';
import { buy } from '@/tests/support/credits';

import { expect, expectAccessible, test as base } from './support';
import { chatScreen } from './support/chatScreen';
import { presetInterfaceLang } from './support/interfaceLang';
import { eventTypesReaching } from './support/socketEvents';

const test = base.extend({
  async chat({ page, learner }, provide) {
    await buy(learner);
    const chat = chatScreen(page);
    const events = eventTypesReaching(page);
    const sessionId = await chat.open();
    // A reply streams only to a socket that has signed in.
    await expect.poll(() => events).toContain('ready');
    await provide({ ...chat, sessionId });
  },
});

test('a reply streams in, and one that breaks off gives the text back', async ({
  page,
  chat,
  server,
}) => {
  server.tutor.script({ output: '{"reply":"Vaya, lo siento mucho. ', ending: 'stall' });

  await chat.send('Yo soy cansado');
  await expect(chat.lines).toContainText('Vaya, lo siento');
  await server.advance(MINUTE_MS);

  await expect(page.getByRole('alert')).toContainText('Wren could not answer');
  await expect(chat.input).toHaveValue('Yo soy cansado');
  await expect(chat.lines).not.toContainText('Vaya');
  await chat.button('Retry').click();
  await expect(chat.cards).toBeVisible();
  await expect(page.getByText('59 messages left')).toBeVisible();
});

test('prose is marked "Not checked", and English gets how to say it', async ({ chat, server }) => {
  server.tutor.script({ output: '¡Hola! ¿Cómo estás hoy?' });
  await chat.send('<b>Hola</b>');
  await expect(chat.lines).toContainText(/<b>Hola<\/b>.*Not checked/);

  await chat.send('I like to read.');
  await expect(chat.lines).toContainText('Here is how to say itMe gusta leer.');
});

test('a reload in mid-send keeps the chat, the message and the draft', async ({
  page,
  chat,
  server,
}) => {
  const held = server.tutor.hold();
  await chat.send('Yo soy cansado');
  await held.arrived;
  await chat.input.fill('Y también');

  await page.reload();
  await expect(chat.lines).toContainText('Yo soy cansado');
  held.release();

  await expect(chat.cards).toHaveCount(1);
  await expect(chat.input).toHaveValue('Y también');
  await expect(page.getByText('59 messages left')).toBeVisible();
  expect(server.tutor.requests).toHaveLength(1);
});

test('an answer that the network lost appears on reconnecting', async ({
  page,
  chat,
  server,
  link,
}) => {
  const held = server.tutor.hold();
  await chat.send('Yo soy cansado');
  await held.arrived;

  link.cut();
  await expect(chat.button('End')).toBeDisabled();
  await expect(chat.lines).toContainText('Yo soy cansado');
  held.release();
  link.restore();

  await expect(chat.cards).toHaveCount(1);
  await expect(chat.input).toHaveValue('');
  await expect(page.getByText('59 messages left')).toBeVisible();
});

test('Enter sends, except when it confirms an IME candidate', async ({ page, chat, server }) => {
  const devTools = await page.context().newCDPSession(page);
  const held = server.tutor.hold();
  await chat.input.fill('Yo soy cansado');
  await chat.input.press('Enter');
  await held.arrived;

  const composing = { text: 'にほん', selectionStart: 3, selectionEnd: 3 };
  await devTools.send('Input.imeSetComposition', composing);
  held.release();
  await expect(chat.cards).toBeVisible();
  await devTools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await devTools.send('Input.insertText', { text: '日本' });

  await expect(chat.input).toHaveValue('日本');
  expect(server.tutor.requests).toHaveLength(1);
});

test('a hint fills the input, for free, and goes with the next turn', async ({ page, chat }) => {
  const hint = page.getByRole('button', { name: 'Me gusta leer. I like to read.' });
  await chat.send('Hola');
  await chat.button('Hint').click();

  await hint.click();
  await expect(chat.input).toHaveValue('Me gusta leer.');
  await expect(page.getByText('59 messages left')).toBeVisible();
  await expectAccessible(page);

  await chat.button('Send').click();
  await expect(chat.button('Hint')).toBeEnabled();
  await expect(hint).toBeHidden();
});

test('a chat that closed while idle hands its draft to a new one', async ({
  page,
  chat,
  server,
  link,
}) => {
  // A read on its way would otherwise tell the app before the learner has sent anything.
  link.stall();
  await server.advance(31 * MINUTE_MS);
  await chat.send('Yo soy cansado');
  link.restore();
  await expect(page).not.toHaveURL(new RegExp(chat.sessionId));
  await chat.button('Send').click();
  await expect(chat.cards).toBeVisible();

  await server.advance(31 * MINUTE_MS);
  await chat.send('Sigo aquí');
  await chat.button('New chat').click();

  await expect(chat.input).toHaveValue('Sigo aquí');
  await expect(chat.cards).toHaveCount(0);
});

test.describe('with two spoken languages', () => {
  test.use({ profile: { spokenLangs: ['en', 'de'] } });

  test('the choice between them holds for the next chat too', async ({ page, chat }) => {
    await chat.button('Language of explanations').click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();
    await chat.send('Yo soy cansado');
    await expect(chat.cards.locator('[lang=de]')).toBeVisible();
    await chat.button('End').click();
    await expect(page).toHaveURL(/\/sessions\//);

    expect(await chat.open()).not.toBe(chat.sessionId);
    await expect(page.getByRole('switch', { name: 'Explain in German' })).toBeChecked();
  });
});

test.describe('on a small phone that is set to Chinese', () => {
  test.use({
    locale: 'zh-CN',
    viewport: { width: 320, height: 568 },
    profile: { learning: [{ lang: 'ja', level: 'A2' }] },
  });

  test.beforeEach(({ page }) => presetInterfaceLang(page, 'en'));

  test('a Japanese chat is drawn as Japanese, and stays in view', async ({ page, chat }) => {
    const inJapanese = chat.lines.locator('[lang=ja]');
    await chat.send('骨を直します。');

    await expect(inJapanese.filter({ hasText: '骨を直します。' })).toBeVisible();
    await expect(chat.input).toHaveAttribute('lang', 'ja');
    await expect(chat.button('Hint')).toBeEnabled();
    await expectAccessible(page);

    // What is left when the keyboard is open.
    await page.setViewportSize({ width: 320, height: 350 });
    await expect(inJapanese.filter({ hasText: '週末' })).toBeInViewport();
  });
});
