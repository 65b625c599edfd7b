import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { openChat, openPaidChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { leaveCredit } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

const CARD = {
  original: 'Yo soy cansado',
  corrected: 'Estoy cansado',
  reason: 'A passing state takes estar.',
  category: 'grammar',
};
const ANSWER = {
  reply: '¡Vaya! ¿Por qué?',
  corrections: [CARD],
};

test('a turn costs one message, and is saved with the opener and its cards', async () => {
  const chat = await openPaidChat(server);
  server.tutor.script({ output: ANSWER });

  const turn = await chat.send('  Yo soy cansado\r\n');

  expect(turn).toMatchObject({ reply: ANSWER.reply, corrections: [CARD], checked: true });
  expect(turn.messages[0].text).toBe('Yo soy cansado');
  expect((await chat.read()).messages).toEqual([...chat.session.messages, ...turn.messages]);
  expect(await chat.messagesLeft()).toBe(59);
});

test('the reply streams to its sender in numbered pieces, and to nobody else', async () => {
  const chat = await openPaidChat(server);
  const own = await chat.learner.connect();
  const stranger = await (await server.addLearner()).connect();

  const { reply } = await chat.send('Hola', 'first');
  await Promise.all([own.roundTrip(), stranger.roundTrip()]);

  const deltas = own.unread.filter(({ type }) => type === 'tutor.delta');
  expect(deltas.length).toBeGreaterThan(1);
  expect(deltas.map(({ text }) => text).join('')).toBe(reply);
  for (const { clientId, text, offset } of deltas) {
    expect([clientId, reply.slice(offset, offset + text.length)]).toEqual(['first', text]);
  }
  expect(stranger.unread).toEqual([]);
});

test('with no credit the model is not asked and nothing is stored', async () => {
  const chat = await openChat(await server.addLearner());
  const callsBefore = server.tutor.requests.length;

  await expect(chat.send()).rejects.toMatchObject({ data: { code: 'PAYMENT_REQUIRED' } });

  expect(server.tutor.requests).toHaveLength(callsBefore);
  expect(await chat.read()).toEqual(chat.session);
});

test('with 10 messages left, 50 sends at once give exactly 10 replies', async () => {
  const learner = await server.addLearner();
  await leaveCredit(server, learner, { messages: 10 });
  const chat = await openChat(learner);

  const sends = Array.from({ length: 50 }, (_, number) => chat.send(`Tengo ${number} gatos`));
  const outcomes = await Promise.allSettled(sends);

  const refused = outcomes.filter(({ status }) => status === 'rejected');
  expect(refused.map(({ reason }) => reason.data.code)).toEqual(Array(40).fill('PAYMENT_REQUIRED'));
  expect(await chat.messagesLeft()).toBe(0);
  const roles = (await chat.read()).messages.map(({ role }) => role);
  expect(roles).toEqual(['tutor', ...Array(10).fill(['user', 'tutor']).flat()]);
});

test.each([
  ['answers 500', { status: 500 }, 'modelFailed'],
  ['answers 429', { status: 429 }, 'modelBusy'],
  ['fails halfway', { ending: 'drop' }, 'modelFailed'],
  ['gives no reply', { output: { corrections: [CARD] } }, 'modelFailed'],
])('a model that %s costs nothing, and the retry works', async (_, call, reason) => {
  const chat = await openPaidChat(server);
  server.tutor.script(call);

  await expect(chat.send('Hola', 'a')).rejects.toMatchObject(refusal(`tutor:refusals.${reason}`));
  expect(await chat.messagesLeft()).toBe(60);
  expect(await chat.read()).toEqual(chat.session);

  await chat.send('Hola', 'a');
  expect(await chat.messagesLeft()).toBe(59);
});

test('a model that stalls is given up on, and costs nothing', async () => {
  const chat = await openPaidChat(server);
  const held = server.tutor.hold();
  const outcome = chat.send().catch((error) => error);
  await held.arrived;

  await server.advance(100 * SECOND_MS);

  expect(await outcome).toMatchObject(refusal('tutor:refusals.modelFailed'));
  expect(await chat.messagesLeft()).toBe(60);
});

test.each([
  ['prose', ANSWER.reply, { checked: false, corrections: [] }],
  ['broken JSON', JSON.stringify(ANSWER).replace('[', ''), { checked: false, corrections: [] }],
  ['wrapped JSON', '```json\n' + JSON.stringify(ANSWER) + '\n```', { corrections: [CARD] }],
  [
    'an invented mistake',
    { ...ANSWER, corrections: [{ ...CARD, original: 'Yo es feliz' }] },
    { checked: true, corrections: [] },
  ],
])('%s from the model gives the plain reply, for one message', async (_, output, feedback) => {
  const chat = await openPaidChat(server);
  server.tutor.script({ output });

  expect(await chat.send()).toMatchObject({ reply: ANSWER.reply, ...feedback });
  expect((await chat.read()).messages[1]).toMatchObject(feedback);
  expect(await chat.messagesLeft()).toBe(59);
});

test('a message in a known language gets how to say it, and no card', async () => {
  const chat = await openPaidChat(server);
  const translation = { original: 'I am tired', writtenIn: 'English', corrected: 'Estoy cansado.' };
  server.tutor.script({ output: { ...ANSWER, corrections: [{ ...CARD, ...translation }] } });

  await chat.send('I am tired');

  const [, line] = (await chat.read()).messages;
  expect(line).toMatchObject({ howToSay: 'Estoy cansado.', corrections: [] });
});

test('a message is 1 to 1,000 characters, counted as people do', async () => {
  const chat = await openPaidChat(server);

  for (const text of [' \n ', 'a'.repeat(1001)]) {
    await expect(chat.send(text)).rejects.toMatchObject(refusal('tutor:refusals.textLength'));
  }
  await chat.send('😀'.repeat(1000));

  expect(await chat.messagesLeft()).toBe(59);
});

test('chat time counts the time before each message, a minute at most', async () => {
  const chat = await openPaidChat(server);

  for (const pauseMs of [20 * SECOND_MS, 10 * MINUTE_MS, 0]) {
    await server.advance(pauseMs);
    await chat.send();
  }

  const { weeks, badges } = await chat.learner.api.progress.summary.query();
  expect(weeks.at(-1).aiSeconds).toBe(80);
  expect(badges.find(({ code }) => code === 'corrections_100').reached).toBe(3);
});
