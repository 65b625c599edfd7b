import { respondToModule } from '@/dev/stand-ins/tutor/responders/module';
import { DAY_MS } from '@/domain/durations';
import { LANG_CODES } from '@/domain/languages';
import { ENGLISH_NAMES } from '@/backend/features/tutor';
import { STARTERS } from '@/schemas/lessons';
import { refusal } from '@/tests/support/client';
import { buy, leaveCredit } from '@/tests/support/credits';
import { buildLesson, buildPaidLesson } from '@/tests/support/lessons';
import { serverForFile } from '@/tests/support/serverForFile';
import texts from '@/locales/en/lessons.json';

import { checkSteps } from '../building/rules';
import { findModulesOf } from '../modules/store';

const server = serverForFile();

const stepsOf = (count) =>
  Array.from({ length: count }, (_, n) => ({ prompt: `Order ${n}.`, target: `Quiero ${n}.` }));
const withStep = (step) => ({ steps: [...stepsOf(4), step] });

async function paidLearner() {
  const learner = await server.addLearner();
  await buy(learner);
  return learner;
}

beforeEach(() => {
  server.tutor.requests.length = 0;
});

test('a typed situation gives a free module with prompts and no target', async () => {
  const lesson = await buildPaidLesson(server, { situation: '  At the\nDOCTOR ' });

  expect(lesson.module).toMatchObject({
    situation: 'At the DOCTOR',
    state: 'in_progress',
    currentStep: 0,
    promptLang: 'en',
  });
  expect(lesson.module.steps).toEqual(
    Array(4).fill({
      id: expect.any(String),
      prompt: expect.any(String),
      promptId: expect.any(String),
      attempts: [],
    })
  );
  expect(await lesson.balance()).toMatchObject({ messages: 60, voiceSeconds: 900 });

  const [instructions] = server.tutor.requests[0].body.messages;
  expect(instructions.content).toContain('level A1');
  expect(instructions.content).not.toContain('DOCTOR');
});

test('each starter gives a module of its own, whatever its title', async () => {
  const learner = await paidLearner();
  const firstPrompts = new Set();
  for (const starter of STARTERS) {
    const { module } = await buildLesson(learner, { starter, situation: '題名' });
    firstPrompts.add(module.steps[0].prompt);
  }
  expect(firstPrompts.size).toBe(8);
});

test("the stand-in's starters are valid for every pair of languages", () => {
  const pairs = LANG_CODES.flatMap((lang) =>
    LANG_CODES.map((promptLang) => ({ lang, promptLang }))
  );
  const briefs = pairs.flatMap((pair) =>
    STARTERS.map((starter) => ({ ...pair, situation: texts.starters[starter].title }))
  );
  const invalid = briefs.filter((brief) => {
    const names = {
      language: ENGLISH_NAMES[brief.lang],
      explainIn: ENGLISH_NAMES[brief.promptLang],
    };
    return !checkSteps(respondToModule({ ...brief, ...names }).steps, brief);
  });
  expect(invalid).toEqual([]);
});

test('the stand-in says plainly that other situations need a real model', async () => {
  await expect(buildPaidLesson(server, { situation: 'renting a kayak' })).rejects.toThrow(
    'Others need a real model.'
  );
  expect(server.tutor.requests).toHaveLength(1);
});

test.each(['', ' \u200b ', 'x'.repeat(201)])('situation %# gets a message', async (situation) => {
  await expect(buildPaidLesson(server, { situation })).rejects.toMatchObject(
    refusal('tutor:refusals.situationLength')
  );
});

test.each([
  ['3 steps', { output: { steps: stepsOf(3) } }],
  ['12 steps', { output: { steps: stepsOf(12) } }],
  ['no steps', { output: { steps: [] } }],
  ['an empty step', { output: withStep({ prompt: ' ', target: '' }) }],
  ['one line over and over', { output: { steps: Array(4).fill(stepsOf(1)[0]) } }],
  [
    'a prompt that quotes its target',
    { output: withStep({ prompt: 'Say hola', target: '¡Hola!' }) },
  ],
  ['a target in another script', { output: withStep({ prompt: 'Greet her.', target: '你好' }) }],
  ['broken JSON', { output: '{"steps": [{"prompt": "Gre' }],
  ['too many tokens', { ending: 'length' }],
])('a module with %s is asked for once more, and then reported', async (_fault, call) => {
  const learner = await paidLearner();
  server.tutor.script(call, call);

  await expect(buildLesson(learner)).rejects.toMatchObject(
    refusal('lessons:refusals.invalidModule')
  );
  expect(server.tutor.requests).toHaveLength(2);
  expect(await learner.api.lessons.list.query({ lang: 'es' })).toEqual({ items: [] });
  expect(await learner.api.billing.summary.query()).toMatchObject({ messages: 60 });
});

test('a good second try is stored, as plain text', async () => {
  const marked = withStep({ prompt: '**Pay** now.', target: 'La cuenta.' });
  server.tutor.script({ output: 'No.' }, { output: marked });

  const { module } = await buildPaidLesson(server);
  expect(module.steps.at(-1).prompt).toBe('Pay now.');
});

test('building needs a balance above 0, of either kind', async () => {
  const learner = await server.addLearner();
  await expect(buildLesson(learner)).rejects.toMatchObject({ data: { code: 'PAYMENT_REQUIRED' } });
  expect(server.tutor.requests).toEqual([]);

  await leaveCredit(server, learner, { messages: 0, voiceSeconds: 1 });
  expect((await buildLesson(learner)).module.stepCount).toBe(4);
});

test('ten a day: a failure uses none, and deleting gives none back', async () => {
  const learner = await paidLearner();
  server.tutor.script({ status: 500 });
  await expect(buildLesson(learner)).rejects.toMatchObject(refusal('tutor:refusals.modelFailed'));

  const results = await Promise.allSettled(Array.from({ length: 12 }, () => buildLesson(learner)));
  const built = results.filter(({ status }) => status === 'fulfilled');
  expect(built).toHaveLength(10);

  await learner.api.lessons.delete.mutate({ id: built[0].value.id });
  await expect(buildLesson(learner)).rejects.toMatchObject(refusal('lessons:refusals.dailyLimit'));
  await server.advance(DAY_MS);
  expect((await buildLesson(learner)).module.stepCount).toBe(4);
});

test('a module that arrives after its account was deleted is not stored', async () => {
  const learner = await paidLearner();
  const held = server.tutor.hold();
  const building = buildLesson(learner);
  await held.arrived;
  await learner.api.account.delete.mutate({ confirmation: 'DELETE' });
  held.release();

  await expect(building).rejects.toMatchObject(refusal('server:refusals.notFound'));
  expect(await findModulesOf(server.platform.db, learner.id)).toEqual([]);
});
