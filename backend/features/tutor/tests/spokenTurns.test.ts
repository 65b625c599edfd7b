import { openChat } from '@/tests/support/chat';
import { serverForFile } from '@/tests/support/serverForFile';

import { takeTurn } from '..';

const server = serverForFile();

async function openCall() {
  const learner = await server.addLearner({ learning: [{ lang: 'de', level: 'A2' }] });
  const call = await openChat(learner, { kind: 'voice', lang: 'de' });
  const spoken = { sessionId: call.sessionId, inputMode: 'spoken', paidWith: 'seconds' };

  return {
    ...call,
    say: (clientId, text, options = {}) =>
      takeTurn(server.platform, learner.profile, {
        ...spoken,
        clientId,
        text,
        mayReplace: true,
        ...options,
      }),
    async heard() {
      const { messages } = await call.read();
      return messages.filter(({ role }) => role === 'user').map(({ text }) => text);
    },
  };
}

test('a turn paid in seconds needs no message, which no API caller can choose', async () => {
  const call = await openCall();
  await call.say('a', 'Hallo');

  const input = { sessionId: call.sessionId, clientId: 'b', text: 'Tag', paidWith: 'seconds' };
  await expect(call.learner.api.tutor.send.mutate(input)).rejects.toMatchObject({
    data: { code: 'PAYMENT_REQUIRED' },
  });
  expect(await call.heard()).toEqual(['Hallo']);
});

test('going on after Wren has answered makes one turn, counted once', async () => {
  const call = await openCall();
  await call.say('a', 'Ich möchte');

  const whole = await call.say('a', 'Ich möchte einen Tee');

  const [opener] = call.session.messages;
  expect(await call.read()).toMatchObject({
    messageCount: 1,
    messages: [opener, ...whole.messages],
  });
  expect(server.tutor.requests.at(-1).input.conversation).toEqual([{ wren: opener.text }]);
  const { todayNeeds } = await call.learner.api.progress.summary.query();
  expect(todayNeeds).toEqual({ messages: 4, seconds: 60 });
});

test('going on while Wren is still answering makes one turn too', async () => {
  const call = await openCall();
  const held = server.tutor.hold();
  const firstHalf = new AbortController();
  const outcome = call.say('a', 'Ich möchte', { signal: firstHalf.signal }).catch((error) => error);
  await held.arrived;

  firstHalf.abort('went on');
  await call.say('a', 'Ich möchte einen Tee');

  expect(await outcome).toBe('went on');
  expect(await call.heard()).toEqual(['Ich möchte einen Tee']);
});

test('a replacement that fails leaves the first half', async () => {
  const call = await openCall();
  await call.say('a', 'Ich möchte');
  server.tutor.script({ status: 500 });

  await expect(call.say('a', 'Ich möchte einen Tee')).rejects.toThrow('could not answer');

  expect(await call.heard()).toEqual(['Ich möchte']);
});

test('only the last turn can be replaced', async () => {
  const call = await openCall();
  const first = await call.say('a', 'Hallo');
  await call.say('b', 'Danke');

  expect(await call.say('a', 'Hallo Wren')).toEqual(first);
  expect(await call.heard()).toEqual(['Hallo', 'Danke']);
});

test('a turn that was asked for ahead is saved only once it is confirmed', async () => {
  const call = await openCall();
  let turn;
  const confirm = await new Promise((isAwaited) => {
    turn = call.say('a', 'Hallo', { confirmed: { then: isAwaited } });
  });
  expect(await call.heard()).toEqual([]);

  confirm();
  await turn;

  expect(await call.heard()).toEqual(['Hallo']);
});
