import { ModelError } from '@/backend/ports/tutorModel';

import { askForTurn } from '..';
import { card, learner, runTurn } from './support';

const REPLY = 'Vaya. ¿Por qué?';
const CARD = card('Yo soy cansado', 'Estoy cansado');
const JSON_TEXT = JSON.stringify({ reply: REPLY, corrections: [CARD] });

describe('output that parses', () => {
  test.each([
    ['bare', JSON_TEXT],
    ['indented', JSON.stringify(JSON.parse(JSON_TEXT), null, 2)],
    ['fenced', `\`\`\`json\n${JSON_TEXT}\n\`\`\``],
    ['after a thought', `<think>Perhaps {"reply": "No"}</think>\n${JSON_TEXT}`],
    ['after a thought that the template opened', `They mean estar.</think>${JSON_TEXT}`],
    ['between remarks', `Sure! Here it is: ${JSON_TEXT} I hope {that} helps.`],
    ['in a list', `[${JSON_TEXT}]`],
    ['with the reply last', JSON.stringify({ corrections: [CARD], reply: REPLY })],
    ['with escaped letters', JSON_TEXT.replace('é', '\\u00e9')],
  ])('%s gives the reply and its card, and streams only the reply', async (_name, output) => {
    const { turn, deltas } = await runTurn(output);

    expect(turn).toEqual({ reply: REPLY, corrections: [CARD], checked: true, howToSay: null });
    expect(deltas.join('')).toBe(REPLY);
    expect(deltas.length).toBeGreaterThan(5);
  });

  test.each(['interrupted', 'stalled'])(
    'whole JSON stands, though its stream ends as %s',
    async (how) => {
      const { turn } = await runTurn(JSON_TEXT, { failure: new ModelError(how) });

      expect(turn).toMatchObject({ reply: REPLY, corrections: [CARD], checked: true });
    }
  );

  test('the first word is passed on before the model writes the second', async () => {
    const events = [];
    const model = {
      async *stream() {
        yield '{"reply":"Hola';
        events.push('model goes on');
        yield ' Ana","corrections":[]}';
      },
    };

    await askForTurn(model, {
      learner,
      history: [],
      text: 'Hola',
      onDelta: (text) => events.push(text),
    });

    expect(events).toEqual(['Hola', 'model goes on', ' Ana']);
  });

  test.each([
    ['**很好**！', '很好！'],
    ['# Hola\n\n- _uno_\n- `dos` ~~y~~ __tres__', 'Hola uno dos y tres'],
    ['Mira [esto](https://example.com/a).', 'Mira esto.'],
    ['<think>hm</think>Bien.<|im_end|>', 'Bien.'],
    ['Bien. {"corrections": []}', 'Bien.'],
    ['Di "hola": es fácil 😀, ana_b, 2 < 3 - ¿no?', 'Di "hola": es fácil 😀, ana_b, 2 < 3 - ¿no?'],
    ['Usa "estar": "Estoy bien". ¿Vale?', 'Usa "estar": "Estoy bien". ¿Vale?'],
  ])('the reply %j is shown and streamed as %j', async (reply, shown) => {
    const { turn, deltas } = await runTurn({ reply, corrections: [] });

    expect(turn.reply).toBe(shown);
    expect(deltas.join('')).toBe(shown);
    expect(deltas.every((delta) => delta.isWellFormed())).toBe(true);
  });
});

describe('output that does not parse', () => {
  const UNCHECKED = { reply: REPLY, corrections: [], checked: false, howToSay: null };

  test.each([
    ['prose', REPLY],
    ['fenced prose', `\`\`\`text\n${REPLY}\n\`\`\``],
    ['prose, then data', `${REPLY}\nCorrections: ${JSON.stringify([CARD])}`],
    ['cut off in a card', JSON_TEXT.slice(0, -20)],
    ['cut off in a key', `{"reply": "${REPLY}", "correc`],
    ['cut off after a key', `{"reply": "${REPLY}", "corrections"`],
    ['cut off in an escape', `{"reply": "${REPLY} \\u00`],
    ['no list of corrections', `{"reply": "${REPLY}"}`],
    ['corrections of another shape', `{"reply": "${REPLY}", "corrections": ["estoy"]}`],
    ['single quotes', `{'reply': '${REPLY}', 'corrections': []}`],
    ['bare keys', `{reply: "${REPLY}", corrections: []}`],
    ['a raw line break', `{"reply": "${REPLY.replace(' ', '\n')}", "corrections": []}`],
  ])('%s gives the reply alone, not checked', async (_name, output) => {
    const { turn, deltas } = await runTurn(output);

    expect(turn).toEqual(UNCHECKED);
    expect(deltas.join('')).toBe(REPLY);
  });

  test('a quote left unescaped does not cut the reply short', async () => {
    const { turn } = await runTurn('{"reply": "Di "hola", por favor.", "corrections": []}');

    expect(turn.reply).toBe('Di "hola", por favor.');
  });

  test('a model that runs out of tokens still gives its reply', async () => {
    const { turn } = await runTurn(JSON_TEXT.slice(0, -20), {
      failure: new ModelError('outOfTokens'),
    });

    expect(turn).toEqual(UNCHECKED);
  });

  test.each([
    '',
    ' \n',
    'null',
    '[]',
    '["hola"]',
    '{}',
    '{"rep',
    '```json\n```',
    '<think>They wrote soy, so',
    '{"reply": "", "corrections": []}',
    '{"reply": "**", "corrections": []}',
    '{"reply": null, "corrections": []}',
    `Here is the JSON: ${JSON.stringify({ corrections: [CARD] })}`,
  ])('%j holds no reply, and is a model error', async (output) => {
    await expect(runTurn(output)).rejects.toEqual(new ModelError('unusable'));
  });

  test('a model that fails halfway is a model error, though part of the reply came', async () => {
    const failure = new ModelError('interrupted');

    await expect(runTurn(JSON_TEXT.slice(0, 40), { failure })).rejects.toBe(failure);
  });
});

describe('text in a known language', () => {
  const TRANSLATION = { ...card('I am tired', 'Estoy cansado.'), writtenIn: 'English' };

  async function turnFor(text, corrections) {
    const { turn } = await runTurn({ reply: REPLY, corrections }, { text });
    return turn;
  }

  test('is shown once how to be said, and is no mistake', async () => {
    const turn = await turnFor('I am tired', [TRANSLATION, TRANSLATION]);

    expect(turn).toMatchObject({ howToSay: 'Estoy cansado.', corrections: [], checked: true });
  });

  test('is not assumed of text in the target language', async () => {
    const turn = await turnFor('Yo soy cansado', [{ ...CARD, writtenIn: 'Spanish' }]);

    expect(turn).toMatchObject({ howToSay: null, corrections: [CARD] });
  });

  test('leaves the cards of a sentence in the target language beside it', async () => {
    const turn = await turnFor('Yo soy cansado. I am tired', [CARD, TRANSLATION]);

    expect(turn).toMatchObject({ howToSay: 'Estoy cansado.', corrections: [CARD] });
  });

  test('is not shown again as its own translation', async () => {
    const turn = await turnFor('I am tired', [{ ...TRANSLATION, corrected: 'I am tired.' }]);

    expect(turn).toMatchObject({ howToSay: null, corrections: [] });
  });
});
