import fc from 'fast-check';

import { serverForFile } from '@/tests/support/serverForFile';

import { takeSentences } from '../speech/sentences';
import { startCall, turn } from './calling';

const server = serverForFile({ environment: { SPEECH_VOICES: 'es=es,zh=zh' } });

const say = (text, more = {}) => ({ type: 'speech.say', clientId: 'a', lang: 'es', text, ...more });
const connect = async () => (await server.addLearner()).connect();

test('the first sentence is heard while the rest is still being written', async () => {
  const call = await startCall(server);
  await call.stayFor(2);
  server.tutor.script({ output: '{"reply":"Muy bien. ¿Y qué', ending: 'stall' });
  await call.send(turn('Hola'));

  expect((await call.socket.nextFrame()).length).toBeGreaterThan(1);
  expect((await call.socket.next('speech.sentence')).text).toBe('Muy bien.');
  await server.advance(30_000);
});

test('no Markdown marks are spoken or shown', async () => {
  const call = await startCall(server, { lang: 'zh' });
  await call.stayFor(2);
  server.tutor.script({ output: { reply: '**很好**！', corrections: [] } });
  await call.send(turn('我很好'));
  await call.socket.next('speech.done');

  expect(server.speech.requests.at(-1)).toMatchObject({ input: '很好！', voice: 'zh' });
  expect((await call.socket.next('speech.sentence')).text).toBe('很好！');
  expect((await call.socket.next('voice.answered')).turn.reply).toBe('很好！');
});

test('a pause silences the answer that was on its way', async () => {
  const call = await startCall(server);
  await call.stayFor(2);
  const model = server.tutor.hold();
  await call.send(turn('Hola'));
  await call.send({ type: 'voice.pause' });
  const callsBefore = server.speech.requests.length;
  model.release();
  await call.socket.next('voice.answered');

  expect(call.socket.unread.filter(({ type }) => type.startsWith('speech'))).toEqual([]);
  expect(server.speech.requests).toHaveLength(callsBefore);
});

test('a line that is replayed while its call closes is said to the end', async () => {
  const call = await startCall(server);
  await call.stayFor(2);
  const model = server.tutor.hold();
  await call.send(turn('Hola'));
  await call.send({ type: 'voice.stop' });
  server.speech.fault = 'stall';
  await call.send(say('Buenos días.'));
  model.release();
  await call.socket.next('voice.ended');
  await server.advance(10_000);
  server.speech.fault = null;

  expect(await call.socket.next('speech.done')).toMatchObject({ clientId: 'a' });
});

test('a line is said without credit, and a slow one is longer', async () => {
  const socket = await connect();
  async function bytesOf(event) {
    socket.send(event);
    await socket.next('speech.done');
    return Buffer.concat(socket.frames.splice(0)).length;
  }

  const usual = await bytesOf(say('Buenos días.'));
  expect(usual).toBeGreaterThan(20_000);
  expect(await bytesOf(say('Buenos días.', { isSlow: true }))).toBeGreaterThan(usual * 1.2);
});

test('a language with no voice on the server is left to the device', async () => {
  const socket = await connect();
  socket.send(say('Guten Tag.', { lang: 'de' }));
  expect((await socket.next('speech.unvoiced')).text).toBe('Guten Tag.');
});

test('free lines are limited to 600 characters, and to 120 an hour', async () => {
  const socket = await connect();
  socket.send(say('a'.repeat(601)));
  for (let count = 0; count < 121; count += 1) socket.send(say('Ja.', { lang: 'de' }));
  await socket.roundTrip();

  expect(socket.unread.filter(({ type }) => type === 'refused')).toMatchObject([
    { reason: 'voice:refusals.lineLength' },
    { reason: 'server:refusals.tooFrequent' },
  ]);
});

test.each([
  ['¡Hola! ¿Qué tal? Yo', ['¡Hola!', ' ¿Qué tal?']],
  ['Dr. Lee paid 3.50 today. It isn’t.', ['Dr. Lee paid 3.50 today.', ' It isn’t.']],
  ['Am 3. Mai, z. B. mittags.', ['Am 3. Mai, z. B. mittags.']],
  ['いいですね。「何ですか？」次', ['いいですね。', '「何ですか？」']],
  ['बहुत अच्छा। आप', ['बहुत अच्छा।']],
])('%s is cut into sentences', (text, sentences) => {
  expect(takeSentences(text).sentences).toEqual(sentences);
});

test('cutting into sentences loses nothing', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'ab 3.!?。”好') }), (text) => {
      const { sentences, rest } = takeSentences(text);
      expect(sentences.join('') + rest).toBe(text);
    })
  );
});
