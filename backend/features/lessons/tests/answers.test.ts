import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { refusal } from '@/tests/support/client';
import { leaveCredit } from '@/tests/support/credits';
import { buildLesson, buildPaidLesson } from '@/tests/support/lessons';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

const SPOKEN = { inputMode: 'spoken' };
const judgings = () => server.tutor.requests.filter(({ task }) => task === 'lessonTurn');

async function holdMicrophone(lesson, seconds) {
  const socket = await lesson.learner.connect();
  socket.send({ type: 'voice.start', sessionId: await lesson.sessionId() });
  await socket.next('voice.started');
  await server.advance(seconds * SECOND_MS);
  socket.send({ type: 'voice.stop' });
  await socket.next('voice.ended');
  await socket.close();
}

beforeEach(() => {
  server.tutor.requests.length = 0;
});

test.each([
  ['es', 'small talk', 0, 'hola soy ana', '¡Hola! Soy Ana.'],
  ['ja', 'ordering food', 1, 'みずをください', '水をください。'],
  ['ja', 'ordering food', 1, 'Mizu o kudasai', '水をください。'],
  ['ja', 'ordering food', 1, 'mizu wo kudasai', '水をください。'],
])('in %s the target passes without the model', async (lang, situation, step, text, target) => {
  const lesson = await buildPaidLesson(server, { lang, situation });
  await lesson.skipTo(step);

  expect(await lesson.answer(text, { step })).toMatchObject({
    verdict: 'right',
    target,
    learnerLine: { text, corrections: [] },
  });
  expect(judgings()).toEqual([]);
  expect(await lesson.balance()).toMatchObject({ messages: 59, voiceSeconds: 900 });
});

test('a beginner may type a target as its reading shows it', async () => {
  const lesson = await buildPaidLesson(server, { lang: 'hi' });
  await lesson.reveal(0);
  const lineId = lesson.module.steps[0].id;
  const { pieces } = await lesson.learner.api.tutor.reading.mutate({ lineId });

  const typed = pieces.map(({ reading }) => reading).join(' ');
  expect(typed).toContain('namast');
  expect((await lesson.answer(typed)).verdict).toBe('right');
  expect(judgings()).toEqual([]);
});

test.each([
  ['es', 0, 'hola soi ana', 'hola soy ana'],
  ['de', 2, 'Ich habe ein hund.', 'Ich habe einen Hund.'],
])('in %s a mistake gets a card, in the lesson and in History', async (lang, step, text, fix) => {
  const lesson = await buildPaidLesson(server, { lang });
  await lesson.skipTo(step);
  const { verdict, prompt, learnerLine, tutorLine } = await lesson.answer(text, { step });

  expect(verdict).toBe('almost');
  expect(learnerLine).toMatchObject({
    task: prompt,
    corrections: [{ original: text, corrected: fix }],
  });

  const { history } = lesson.learner.api;
  const [listed] = (await history.list.query({ kind: 'lesson' })).items;
  expect(listed).toMatchObject({ lessonModuleId: lesson.id, correctionCount: 1 });
  expect((await history.get.query({ id: listed.id })).messages).toEqual([learnerLine, tutorLine]);
});

test('any answer that does the job passes, and its feedback streams', async () => {
  const lesson = await buildPaidLesson(server);
  const socket = await lesson.learner.connect();
  server.tutor.script({ output: { reply: '¡Mucho gusto!', doesTask: true, corrections: [] } });

  expect(await lesson.answer('Buenas, me llamo Ana.', { clientId: 'one' })).toMatchObject({
    verdict: 'right',
    target: '¡Hola! Soy Ana.',
  });
  expect(await socket.next('tutor.delta')).toMatchObject({ clientId: 'one', offset: 0 });
});

test.each([undefined, 'maybe'])(
  'with the verdict %s an answer is unchecked and not passed, and keeps its cards',
  async (doesTask) => {
    const lesson = await buildPaidLesson(server);
    const card = { original: 'Soy frío', corrected: 'Tengo frío', reason: 'Use tener.' };
    server.tutor.script({ output: { reply: 'Vaya.', doesTask, corrections: [card] } });
    const step = await lesson.answer('Soy frío');

    expect(step).toMatchObject({
      verdict: 'missed',
      learnerLine: { checked: false, corrections: [card] },
    });
    expect(step.target).toBeUndefined();
    await lesson.reveal(0);
    expect((await lesson.next(0)).currentStep).toBe(1);
  }
);

test.each([
  ['is beside the point', 'Tengo frío.', {}],
  ['is in a known language', "Hello! I'm Ana.", {}],
  ['could not be checked', 'Buenas.', { output: 'Muy bien.' }],
])('an answer that %s costs a message, and leaves the step open', async (_why, text, call) => {
  const lesson = await buildPaidLesson(server);
  server.tutor.script(call);
  const step = await lesson.answer(text);

  expect(step.verdict).toBe('missed');
  expect(step.target).toBeUndefined();
  expect((await lesson.next(0)).currentStep).toBe(0);
  expect((await lesson.balance()).messages).toBe(59);
});

test('a model error, or no credit, stores nothing', async () => {
  const learner = await server.addLearner();
  await leaveCredit(server, learner, { messages: 1 });
  const lesson = await buildLesson(learner);

  server.tutor.script({ status: 500 });
  await expect(lesson.answer('Buenas')).rejects.toMatchObject(
    refusal('tutor:refusals.modelFailed')
  );
  await lesson.answer('Buenas');
  await expect(lesson.answer('hola soy ana')).rejects.toMatchObject(
    refusal('billing:refusals.noCredit')
  );

  expect((await lesson.reveal(0)).steps[0].attempts).toHaveLength(1);
});

test('a repeated answer costs nothing, even after its step and session are over', async () => {
  const lesson = await buildPaidLesson(server);
  const send = () => lesson.answer('hola soi ana', { clientId: 'same' });
  const [first, second] = await Promise.all([send(), send()]);
  await lesson.next(0);
  await server.advance(31 * MINUTE_MS);

  expect([second, await send()]).toEqual([first, first]);
  expect(judgings()).toHaveLength(1);
  expect((await lesson.balance()).messages).toBe(59);
});

test('a spoken answer costs the seconds that the microphone was open, and no message', async () => {
  const lesson = await buildPaidLesson(server);
  await holdMicrophone(lesson, 5);

  server.tutor.script({ status: 500 });
  await expect(lesson.answer('hola soi ana', SPOKEN)).rejects.toThrow();
  expect(await lesson.answer('hola soi ana', SPOKEN)).toMatchObject({
    verdict: 'right',
    learnerLine: { inputMode: 'spoken', corrections: [] },
  });
  expect(await lesson.balance()).toMatchObject({ messages: 60, voiceSeconds: 895 });
});

test('calling an answer spoken makes it no cheaper, unless the meter ran for that one', async () => {
  const lesson = await buildPaidLesson(server);
  await lesson.answer('uno', SPOKEN);
  expect(await lesson.balance()).toMatchObject({ messages: 59, voiceSeconds: 900 });

  await holdMicrophone(lesson, 10);
  await Promise.all(['dos', 'tres', 'cuatro'].map((text) => lesson.answer(text, SPOKEN)));
  expect(await lesson.balance()).toMatchObject({ messages: 57, voiceSeconds: 890 });
});

test('an answer that arrives after another device has moved on settles no other step', async () => {
  const lesson = await buildPaidLesson(server);
  const held = server.tutor.hold();
  const answering = lesson.answer('hola soi ana');
  await held.arrived;
  await lesson.skipTo(1);
  held.release();
  await answering;

  expect((await lesson.read()).steps[1].target).toBeUndefined();
  await expect(lesson.answer('hola')).rejects.toMatchObject(refusal('lessons:refusals.otherStep'));
});

test('a lesson counts toward the day', async () => {
  const lesson = await buildPaidLesson(server);
  for (const text of ['uno', 'dos', 'tres', 'cuatro', 'cinco']) await lesson.answer(text);
  expect((await lesson.learner.api.progress.summary.query()).streak).toBe(1);
});
