import fc from 'fast-check';

import { ModelError } from '@/backend/ports/tutorModel';

import { card, runTurn } from './support';

const RUNS = { seed: 20270301, numRuns: 400 };
const WORDS = [
  'Hola',
  '¿qué',
  'tal?',
  '"sí"',
  "l'été",
  'a\\b',
  '很好！',
  'かぎ',
  'काम',
  '😀',
  '-',
  '3:',
];
const MARKS = ['**', '_', '`', '~~', '\n', '\n# ', '\n- ', '<b>', '</b>', '[', '](x)', ' '];
const SYNTAX = ['{', '}', '[', ']', '"', ':', ',', '\\', '\\u00', '```', '<think>', '\0', '\ud83d'];

const textOf = (parts, separator) =>
  fc.array(fc.constantFrom(...parts), { maxLength: 12 }).map((chosen) => chosen.join(separator));
const plainReply = textOf(WORDS, ' ').map((words) => `Bien ${words}`.trim());
const wrapper = fc.constantFrom(
  (json) => json,
  (json) => `\`\`\`json\n${json}\n\`\`\``,
  (json) => `<think>{"reply": "no"}</think>${json}`,
  (json) => `Of course: ${json} Bye!`
);
const cuts = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });

function inPieces(text, sizes) {
  const pieces = [];
  for (let at = 0; at < text.length; at += pieces.at(-1).length) {
    pieces.push(text.slice(at, at + sizes[pieces.length % sizes.length]));
  }
  return pieces;
}

test('a plain reply arrives unchanged, however it is wrapped and cut into pieces', async () => {
  const property = fc.asyncProperty(plainReply, wrapper, cuts, async (reply, wrap, sizes) => {
    const output = wrap(JSON.stringify({ reply, corrections: [] }));

    const { turn, deltas } = await runTurn(inPieces(output, sizes));

    expect(turn).toMatchObject({ reply, checked: true });
    expect(deltas.join('')).toBe(reply);
  });
  await fc.assert(property, RUNS);
});

test('the deltas of a marked-up reply add up to the reply, and hold no marks', async () => {
  const property = fc.asyncProperty(textOf([...WORDS, ...MARKS], ''), cuts, async (text, sizes) => {
    const output = JSON.stringify({ reply: `Bien ${text}`, corrections: [] });

    const { turn, deltas } = await runTurn(inPieces(output, sizes));

    expect(deltas.join('')).toBe(turn.reply);
    expect(turn.reply).not.toMatch(/[*`#]|~~|<\/?b>/);
  });
  await fc.assert(property, RUNS);
});

test('damaged output gives clean text or a model error, and never JSON', async () => {
  const damage = fc.tuple(fc.nat(), fc.nat(6), fc.constantFrom('', ...SYNTAX));
  const damages = fc.array(damage, { maxLength: 3 });
  const property = fc.asyncProperty(
    plainReply,
    damages,
    fc.nat(250),
    async (reply, edits, length) => {
      let output = JSON.stringify({ reply, corrections: [card('soy', 'estoy')] });
      for (const [place, removed, added] of edits) {
        const at = place % output.length;
        output = output.slice(0, at) + added + output.slice(at + removed);
      }

      const result = await runTurn(output.slice(0, length)).catch((error) => error);

      if (result instanceof ModelError) return;
      for (const shown of [result.turn.reply, result.deltas.join('')]) {
        expect(shown).not.toMatch(/[{}[\]`\0]|<think>|"(reply|corrections|original|reason)":/);
        expect(shown.isWellFormed()).toBe(true);
      }
    }
  );
  await fc.assert(property, RUNS);
});

test("every card quotes the learner's text and differs from its fix", async () => {
  const phrase = textOf([...WORDS, ...SYNTAX.slice(0, 8), '(', '.', '*', 'hola'], ' ');
  const property = fc.asyncProperty(phrase, phrase, phrase, async (before, quote, fix) => {
    const text = `${before} ${quote}`;
    const corrections = [card(quote.toUpperCase(), fix), card(fix, quote), card(quote, quote)];

    const { turn } = await runTurn([JSON.stringify({ reply: 'Vale.', corrections })], { text });

    expect(turn.checked).toBe(true);
    for (const { original, corrected } of turn.corrections) {
      expect(text).toContain(original);
      expect(corrected).not.toBe(original);
    }
  });
  await fc.assert(property, RUNS);
});
