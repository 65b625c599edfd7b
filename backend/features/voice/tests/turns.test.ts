import { serverForFile } from '@/tests/support/serverForFile';

import { learnerLines, startCall, turn } from './calling';

const server = serverForFile();

const draft = (text) => ({ type: 'voice.draft', turnId: 'one', text });

async function callOf(seconds) {
  const call = await startCall(server);
  await call.stayFor(seconds);
  return call;
}

test('a turn gets its cards and costs no message', async () => {
  const call = await callOf(2);
  await call.send(turn('yo soy cansado'));

  const answered = await call.socket.next('voice.answered');
  expect(answered.turn.corrections).toMatchObject([{ corrected: expect.stringMatching(/estoy/i) }]);
  expect(await call.learner.api.billing.summary.query()).toMatchObject({ messages: 60 });
});

test('a draft tells and saves nothing, and the turn that confirms it needs no second model call', async () => {
  const call = await callOf(2);
  const model = server.tutor.hold({ output: { reply: 'Ya lo sabía.', corrections: [] } });
  await call.send(draft('Hola'));
  await model.arrived;
  model.release();
  await call.stayFor(2);

  expect(call.socket.unread.filter(({ type }) => /speech|answered/.test(type))).toEqual([]);
  expect(call.socket.frames).toEqual([]);
  expect(learnerLines(await call.transcript())).toEqual([]);

  await call.send(turn('Hola'));
  expect((await call.socket.next('voice.answered')).turn.reply).toBe('Ya lo sabía.');
});

test('a draft is thrown away when the learner goes on', async () => {
  const call = await callOf(2);
  await call.send(draft('Tengo un perro'));
  await call.send(turn('Tengo un perro y un gato'));
  await call.socket.next('voice.answered');

  expect(learnerLines(await call.transcript())).toEqual(['Tengo un perro y un gato']);
});

test('a call gets no more drafts than metered seconds', async () => {
  const call = await callOf(2);
  for (const text of ['Uno', 'Dos', 'Tres']) await call.send(draft(text));
  await call.send({ type: 'voice.stop' });
  await call.socket.next('voice.ended');

  expect(call.socket.unread.filter(({ type }) => type === 'refused')).toHaveLength(1);
});

test('turns reach the transcript in the order spoken, and hanging up loses neither', async () => {
  const call = await callOf(4);
  const slow = server.tutor.hold();
  await call.send(turn('Uno', 'one'));
  await call.send(turn('Dos', 'two'));
  await call.send({ type: 'voice.stop' });
  await call.stayFor(2);
  slow.release();

  expect((await call.socket.next('voice.ended')).reason).toBe('hungUp');
  expect(learnerLines(await call.transcript())).toEqual(['Uno', 'Dos']);
  expect(await call.secondsLeft()).toBe(896);
});

test('a model error stops the meter, and the retry needs no more seconds', async () => {
  const call = await callOf(2);
  server.tutor.script({ status: 500 });
  await call.send(turn('Hola'));
  const { refusal } = await call.socket.next('voice.unanswered');
  expect(refusal.reason).toBe('tutor:refusals.modelFailed');
  await call.stayFor(3);

  await call.send({ type: 'voice.resume' });
  await call.send(turn('Hola'));
  await call.socket.next('voice.answered');
  expect(await call.secondsLeft()).toBe(898);
});
