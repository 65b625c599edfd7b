import fc from 'fast-check';

import { openPaidChat } from '@/tests/support/chat';

import { AWKWARD_TEXTS } from './messages';
import { watchedServer } from './watchedServer';

const TURNS = 40;

const server = watchedServer();

const anything = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 })
);

function around(usual) {
  const spoilt = fc.constantFrom(...AWKWARD_TEXTS).map((text) => usual + text);
  return fc.oneof({ weight: 2, arbitrary: fc.constant(usual) }, spoilt, anything);
}

const card = fc.record({
  original: around('Yo soy'),
  writtenIn: around('Spanish'),
  corrected: around('Estoy'),
  reason: around('A passing state takes estar.'),
  category: around('grammar'),
});
const answer = fc
  .record({
    reply: around('¿Por qué?'),
    corrections: fc.oneof({ weight: 3, arbitrary: fc.array(card, { maxLength: 3 }) }, anything),
  })
  .map((fields) => JSON.stringify(fields));
const damaged = fc
  .tuple(answer, fc.nat(120), fc.nat(40), fc.constantFrom('', '"', '}', '\\', '```', '<think>'))
  .map(([json, at, removed, added]) => json.slice(0, at) + added + json.slice(at + removed));

const modelCall = fc.oneof(
  { weight: 6, arbitrary: fc.record({ output: fc.oneof(answer, damaged, fc.json()) }) },
  fc.record({
    output: answer,
    ending: fc.constantFrom('length', 'content_filter', 'drop', 'close'),
  }),
  fc.record({ status: fc.constantFrom(401, 429, 500, 503) })
);

test.each([1, 2, 3])(
  'whatever the model writes, only a saved reply is charged (seed %i)',
  async (seed) => {
    const chat = await openPaidChat(server);
    const replies = [];

    for (const call of fc.sample(modelCall, { seed, numRuns: TURNS })) {
      server.tutor.script(call);
      await chat.send().then(
        ({ reply }) => replies.push(reply),
        ({ data }) => expect(data.refusal.reason).toMatch(/^tutor:refusals.model(Failed|Busy)$/)
      );
      expect(await chat.messagesLeft()).toBe(60 - replies.length);
    }

    const saved = (await chat.read()).messages.filter(({ role }) => role === 'tutor').slice(1);
    expect(saved.map(({ text }) => text)).toEqual(replies);
    expect(replies).not.toContain('');
    expect(replies.length).toBeGreaterThan(0);
    expect(replies.length).toBeLessThan(TURNS);
  }
);
