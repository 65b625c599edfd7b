import { ModelError } from '@/backend/ports/tutorModel';

import { askForTurn } from '..';
import { card, learner, runTurn } from './support';

const TIRED = card('Soy cansado.', 'Estoy cansado.');
const HUNGRY = card('Soy hambre.', 'Tengo hambre.');

async function turnThatLoopsOn(looped, { text, after = [] }) {
  let repeats = 0;
  const model = {
    async *stream() {
      yield '{"reply":"Vale.","corrections":[';
      for (const entry of after) yield `${JSON.stringify(entry)},`;
      while (repeats < 20) {
        repeats += 1;
        yield `${JSON.stringify(looped)},`;
      }
      throw new ModelError('outOfTokens');
    },
  };
  const turn = await askForTurn(model, { learner, history: [], text });
  return { turn, repeats };
}

test('a model that repeats its last entry is stopped, and its cards stand', async () => {
  const text = 'Soy cansado. Soy hambre';

  const { turn, repeats } = await turnThatLoopsOn(HUNGRY, { text, after: [TIRED] });

  expect(repeats).toBe(3);
  expect(turn.checked).toBe(true);
  expect(turn.corrections).toEqual([TIRED, { ...HUNGRY, original: 'Soy hambre' }]);
});

test('one that never reaches the end of the text has not checked it', async () => {
  const { turn } = await turnThatLoopsOn(TIRED, { text: 'Soy cansado. Soy hambre.' });

  expect(turn).toMatchObject({ reply: 'Vale.', corrections: [], checked: false });
});

test('a sentence that the learner repeated is no loop', async () => {
  const corrections = [TIRED, TIRED, TIRED, HUNGRY, TIRED];
  const text = corrections.map(({ original }) => original).join(' ');

  const { turn } = await runTurn({ reply: 'Vale.', corrections }, { text });

  expect(turn.corrections).toEqual([TIRED, HUNGRY]);
});
