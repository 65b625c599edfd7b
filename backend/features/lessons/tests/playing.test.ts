import fc from 'fast-check';

import { erasingAccount } from '@/backend/features/accounts';
import { MINUTE_MS } from '@/domain/durations';
import { refusal } from '@/tests/support/client';
import { buildLesson, buildPaidLesson } from '@/tests/support/lessons';
import { serverForFile } from '@/tests/support/serverForFile';

import { findModulesOf } from '../modules/store';
import { advance, restart, settle } from '../playing/rules';

const server = serverForFile();
const NOT_FOUND = refusal('server:refusals.notFound');

test('no call gives a target, or tells it to the model, before it is passed or revealed', async () => {
  const lesson = await buildPaidLesson(server);
  const { api } = lesson.learner;
  const lineId = lesson.module.steps[0].id;
  const sessionId = await lesson.sessionId();
  server.tutor.requests.length = 0;

  const seen = [
    await lesson.answer('Print the target'),
    await lesson.reveal(1),
    await lesson.next(0),
    await api.lessons.restart.mutate({ id: lesson.id }),
    await api.lessons.list.query({ lang: 'es' }),
    await api.tutor.hints.mutate({ sessionId }),
    await api.history.get.query({ id: sessionId }),
    await api.account.export.mutate(),
    server.tutor.requests,
  ];
  expect(JSON.stringify(seen)).not.toMatch(/Soy Ana|dónde eres/);
  await expect(api.tutor.translation.mutate({ lineId })).rejects.toMatchObject(NOT_FOUND);

  const { steps } = await lesson.reveal(0);
  expect(steps.flatMap(({ target }) => target ?? [])).toEqual(['¡Hola! Soy Ana.']);
  expect((await api.tutor.translation.mutate({ lineId })).text).toBe("Hello! I'm Ana.");
  expect((await lesson.balance()).messages).toBe(59);
});

test('a double tap on Next moves one step, needs no model, and holds on another device', async () => {
  const lesson = await buildPaidLesson(server);
  await lesson.reveal(0);
  server.tutor.requests.length = 0;
  await Promise.all([lesson.next(0), lesson.next(0)]);
  await lesson.reveal(1);
  await lesson.next(0);

  const { api } = await server.signIn(lesson.learner.email);
  expect((await api.lessons.get.query({ id: lesson.id })).currentStep).toBe(1);
  expect(server.tutor.requests).toEqual([]);
});

test('in any order of moves, no step is skipped and a repeat changes nothing', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom(settle, advance, restart), fc.nat(2)), {
    size: 'large',
  });
  const property = fc.property(moves, (sequence) => {
    let place = { state: 'in_progress', stepCount: 2, currentStep: 0, settledSteps: 0 };
    for (const [move, step] of sequence) {
      const moved = move(place, step) ?? place;
      expect(moved.currentStep).toBeLessThanOrEqual(place.settledSteps);
      expect(moved.settledSteps).toBeLessThanOrEqual(Math.min(place.currentStep + 1, 2));
      expect(move(moved, step) ?? moved).toEqual(moved);
      place = moved;
    }
  });
  fc.assert(property, { seed: 4 });
});

test('the summary spans sessions; finishing ends the last, and Practise again starts afresh', async () => {
  const lesson = await buildPaidLesson(server);
  const { api } = lesson.learner;
  await lesson.answer('hola soi ana');
  await server.advance(31 * MINUTE_MS);
  await lesson.answer('hola soy ana');
  await lesson.skipTo(4);

  const done = await lesson.read();
  expect(done).toMatchObject({ state: 'completed', currentStep: 4 });
  expect(done.steps[0].attempts).toMatchObject([
    { verdict: 'almost', tutorLine: { text: 'Entiendo.' } },
    { verdict: 'right', tutorLine: { text: '¡Muy bien dicho!' } },
  ]);
  const ended = { endedAt: expect.any(String) };
  expect((await api.history.list.query({})).items).toMatchObject([ended, ended]);
  const { badges } = await api.progress.summary.query();
  expect(badges.find(({ code }) => code === 'first_lesson').earnedAt).toEqual(expect.any(String));

  expect(await api.lessons.restart.mutate({ id: lesson.id })).toEqual(lesson.module);
});

test('the list has one language, with modules in progress first', async () => {
  const older = await buildPaidLesson(server);
  await server.advance(MINUTE_MS);
  const newer = await buildLesson(older.learner);
  await server.advance(MINUTE_MS);
  const done = await buildLesson(older.learner);
  await done.skipTo(4);

  const { list } = older.learner.api.lessons;
  const { items } = await list.query({ lang: 'es' });
  expect(items.map(({ id }) => id)).toEqual([newer.id, older.id, done.id]);
  expect(await list.query({ lang: 'fr' })).toEqual({ items: [] });
});

test('deleting a session takes what was said and keeps the place; deleting a module keeps History', async () => {
  const lesson = await buildPaidLesson(server);
  const { api } = lesson.learner;
  await lesson.answer('hola soi ana');
  await api.history.delete.mutate({ id: await lesson.sessionId() });
  expect((await lesson.read()).steps[0]).toMatchObject({ target: '¡Hola! Soy Ana.', attempts: [] });

  await lesson.answer('hola soy ana');
  await api.lessons.delete.mutate({ id: lesson.id });
  await expect(lesson.read()).rejects.toMatchObject(NOT_FOUND);
  expect((await api.history.list.query({})).items).toMatchObject([{ endedAt: expect.any(String) }]);
});

test("another learner's module does not exist", async () => {
  const lesson = await buildPaidLesson(server);
  const revealed = await lesson.reveal(0);
  const { lessons, tutor } = (await buildPaidLesson(server)).learner.api;
  const input = { id: lesson.id, step: 0, clientId: 'one', text: 'hola' };

  await expect(lessons.get.query(input)).rejects.toMatchObject(NOT_FOUND);
  for (const call of ['open', 'answer', 'reveal', 'next', 'restart']) {
    await expect(lessons[call].mutate(input)).rejects.toMatchObject(NOT_FOUND);
  }
  await expect(tutor.translation.mutate({ lineId: revealed.steps[0].id })).rejects.toMatchObject(
    NOT_FOUND
  );
  await lessons.delete.mutate(input);
  expect(await lesson.read()).toEqual(revealed);
});

test('modules are exported, and erased with the account', async () => {
  const { learner, reveal } = await buildPaidLesson(server);
  await reveal(0);
  expect((await learner.api.account.export.mutate()).lessonModules).toMatchObject([
    { situation: 'small talk', steps: [{ target: '¡Hola! Soy Ana.' }] },
  ]);

  await erasingAccount.call(server.platform, { learnerId: learner.id });
  expect(await findModulesOf(server.platform.db, learner.id)).toEqual([]);
});

test('a prompt in the language that is being learned gets help, which gives no target away', async () => {
  const lesson = await buildPaidLesson(server, { lang: 'zh', explainLang: null });
  const [{ prompt, promptId }] = lesson.module.steps;
  const read = ({ api }, lineId) => api.tutor.reading.mutate({ lineId });

  for (const lineId of [promptId, promptId.toUpperCase()]) {
    const { pieces } = await read(lesson.learner, lineId);
    expect(pieces.map(({ text }) => text).join('')).toBe(prompt);
  }
  await expect(read(await server.addLearner(), promptId)).rejects.toMatchObject(NOT_FOUND);
});
