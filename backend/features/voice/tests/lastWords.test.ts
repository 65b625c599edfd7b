import { serverForFile } from '@/tests/support/serverForFile';

import { learnerLines, startCall, turn } from './calling';

const server = serverForFile();

const keep = ({ sessionId }, text, turnId = 'one') => ({
  type: 'voice.keep',
  sessionId,
  turnId,
  text,
});

async function hangUp(call) {
  await call.send({ type: 'voice.stop' });
  await call.socket.next('voice.ended');
}

beforeEach(() => {
  server.tutor.requests.length = 0;
});

test('words that the credit ended on are saved once, unchecked, with no model call', async () => {
  const call = await startCall(server, { voiceSeconds: 3 });
  await call.stayFor(3);
  await call.socket.next('voice.ended');
  for (const words of [keep(call, 'Tengo un'), keep(call, 'Tengo un')]) {
    await call.send(words);
    await call.socket.next('voice.kept');
  }

  expect((await call.transcript()).messages).toMatchObject([
    { role: 'tutor' },
    { role: 'user', text: 'Tengo un', checked: false },
  ]);
  expect((await call.learner.api.history.list.query({})).items).toMatchObject([
    { preview: 'Tengo un', voiceSeconds: 3 },
  ]);
  expect(server.tutor.requests).toEqual([]);
});

test('of a turn that went on, only the rest is added, after the answer to its first part', async () => {
  const call = await startCall(server, { voiceSeconds: 3 });
  await call.stayFor(2);
  const model = server.tutor.hold();
  await call.send(turn('Tengo un perro'));
  await model.arrived;
  await call.send({ type: 'voice.resume' });
  await call.stayFor(1);
  await call.socket.next('voice.ended');

  await call.send(keep(call, 'Tengo un perro y un gato'));
  model.release();
  await call.socket.next('voice.kept');
  expect(learnerLines(await call.transcript())).toEqual(['Tengo un perro', 'y un gato']);
});

test('a call keeps no more lines than it has metered seconds', async () => {
  const call = await startCall(server);
  await call.stayFor(2);
  for (const text of ['Uno', 'Dos', 'Tres']) await call.send(keep(call, text, text));
  await hangUp(call);

  expect(learnerLines(await call.transcript())).toEqual(['Uno', 'Dos']);
});

test('a kept line earns no new hints', async () => {
  const call = await startCall(server);
  const hints = () => call.learner.api.tutor.hints.mutate({ sessionId: call.sessionId });
  await call.stayFor(1);
  await hints();
  await call.send(keep(call, 'Hola'));
  await call.socket.next('voice.kept');
  await hints();

  expect(server.tutor.requests).toHaveLength(1);
});

test('a chat takes no kept words', async () => {
  const call = await startCall(server);
  const chat = await call.learner.api.tutor.start.mutate({ kind: 'chat', lang: 'es' });
  await call.send(keep({ sessionId: chat.id }, 'Hola'));

  expect((await call.socket.next('refused')).reason).toBe('voice:refusals.noCall');
});
