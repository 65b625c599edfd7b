import { createStoppedClock } from '@/dev/stand-ins/clock';
import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { openChat, openPaidChat } from '@/tests/support/chat';
import { clientOf } from '@/tests/support/client';
import { leaveCredit } from '@/tests/support/credits';
import { startTestServer } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';

import { takeTurn } from '..';

const server = serverForFile();

async function openChatWithOneMessage() {
  const learner = await server.addLearner();
  await leaveCredit(server, learner, { messages: 1 });
  return openChat(learner);
}

/** As after a crash, the turn neither finishes nor renews its claim. */
function dieInMidTurn({ learner, sessionId }, clientId) {
  return new Promise((died) => {
    async function* stream() {
      died();
      yield await new Promise(() => {});
    }
    const clock = createStoppedClock(server.clock.now());
    const dying = { ...server.platform, clock, tutorModel: { stream } };
    const turn = { sessionId, clientId, text: 'Hola', inputMode: 'typed', paidWith: 'message' };
    void takeTurn(dying, learner.profile, turn);
  });
}

test('a repeat gives the first answer, even with no credit left and the chat ended', async () => {
  const chat = await openChatWithOneMessage();
  const first = await chat.send('Yo soy cansado', 'a');
  await chat.end();

  expect(await chat.send('Algo distinto', 'a')).toEqual(first);
  expect((await chat.read()).messageCount).toBe(1);
});

test('a repeat on another server waits for the first, however long the model takes', async () => {
  const { settings, bus } = server.platform;
  const other = await startTestServer({
    clock: server.clock,
    environment: { DATABASE_URL: settings.DATABASE_URL },
    ports: { bus: { ...bus, close: async () => {} } },
  });
  const chat = await openChatWithOneMessage();
  const held = server.tutor.hold();
  const first = chat.send('Yo soy cansado', 'a');
  await held.arrived;
  for (let step = 0; step < 5; step += 1) await server.advance(5 * SECOND_MS);

  const isWaiting = new Promise((resolve) => {
    other.platform.bus.subscribe = (...listening) => bus.subscribe(...listening).finally(resolve);
  });
  const input = { sessionId: chat.sessionId, clientId: 'a', text: 'Yo soy cansado' };
  const repeat = clientOf(other.url, chat.learner.token).api.tutor.send.mutate(input);
  await isWaiting;
  held.release();

  expect(await repeat).toEqual(await first);
  expect(other.tutor.requests).toEqual([]);
  await other.stop();
});

test('twenty copies of one send cost one message and one call of the model', async () => {
  const chat = await openPaidChat(server);
  const callsBefore = server.tutor.requests.length;

  const turns = await Promise.all(Array.from({ length: 20 }, () => chat.send('Hola', 'a')));

  expect(turns).toEqual(Array(20).fill(turns[0]));
  expect(server.tutor.requests).toHaveLength(callsBefore + 1);
  expect(await chat.messagesLeft()).toBe(59);
});

test('a client id from another session buys nothing', async () => {
  const chat = await openPaidChat(server);
  await chat.send('Hola', 'a');

  const turn = await (await openChat(chat.learner)).send('Adiós', 'a');

  expect(turn.messages[0].text).toBe('Adiós');
  expect(await chat.messagesLeft()).toBe(58);
});

test('a crash in mid-turn refunds by itself', async () => {
  const chat = await openChatWithOneMessage();
  await dieInMidTurn(chat, 'a');
  expect(await chat.messagesLeft()).toBe(0);

  await server.advance(5 * MINUTE_MS);

  expect(await chat.messagesLeft()).toBe(1);
  expect(await chat.read()).toEqual(chat.session);
});

test('soon after a crash, the retry gets the message that was reserved', async () => {
  const chat = await openChatWithOneMessage();
  await dieInMidTurn(chat, 'a');

  await server.advance(15 * SECOND_MS);
  await chat.send('Hola', 'a');
  await server.advance(5 * MINUTE_MS);

  expect((await chat.read()).messageCount).toBe(1);
  expect(await chat.messagesLeft()).toBe(0);
});
