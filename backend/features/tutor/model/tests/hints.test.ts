import { ModelError } from '@/backend/ports/tutorModel';

import { askForHints } from '..';
import { inputOf, learner, modelThatSays } from './support';

const history = [{ role: 'tutor', text: '¿Qué bebes?' }];
const hint = (text, meaning = 'A drink.') => ({ text, meaning });

test('gives up to three different hints, in plain text', async () => {
  const hints = [
    hint('**Té**.'),
    hint('té'),
    hint(''),
    hint('Vino.', ''),
    hint('Agua.'),
    hint('Café.'),
    hint('Zumo.'),
  ];

  expect(await askForHints(modelThatSays({ hints }), { learner, history })).toEqual([
    hint('Té.'),
    hint('Agua.'),
    hint('Café.'),
  ]);
});

test('meanings are in a known language, also with bilingual mode off', async () => {
  const model = modelThatSays({ hints: [hint('Té.')] });
  const immersed = { ...learner, explainLang: null, knownLangs: ['es', 'de'] };

  await askForHints(model, { learner: immersed, history });

  expect(inputOf(model.requests[0])).toMatchObject({
    explainIn: 'German',
    conversation: [{ wren: '¿Qué bebes?' }],
  });
});

test('no hints is a model error', async () => {
  const hints = askForHints(modelThatSays({ hints: [] }), { learner, history });

  await expect(hints).rejects.toEqual(new ModelError('unusable'));
});
