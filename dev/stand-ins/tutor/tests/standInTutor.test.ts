import { createOpenAiTutorModel } from '@/backend/adapters/openAiTutorModel';
import { askForHints, askForTurn, chooseOpener } from '@/backend/features/tutor/model';
import { SUGGESTED_INTERESTS } from '@/domain/interests';
import { LANG_CODES } from '@/domain/languages';

import { startStandInTutor } from '..';
import { createStoppedClock } from '../../clock';
import { findMistakes } from '../mistakes';
import { EVERYDAY_PHRASES } from '../phrases';
import { TOPICS } from '../topics';

let tutor, model;

beforeAll(async () => {
  tutor = await startStandInTutor();
  model = createOpenAiTutorModel({
    url: tutor.url,
    model: 'stand-in',
    clock: createStoppedClock(),
  });
});
afterAll(() => tutor.close());

function learnerOf(lang, explainLang = 'en') {
  return {
    lang,
    level: 'A2',
    interests: [],
    knownLangs: [explainLang],
    explainLang,
    inputMode: 'typed',
  };
}

const say = (text, learner, history = []) => askForTurn(model, { learner, history, text });

test.each([
  ['es', 'Yo soy cansado', 'Estoy cansado'],
  ['es', 'hola soi ana', 'hola soy ana'],
  ['es', 'Hola. Me gusta los gatos.', 'Me gustan los gatos.'],
  ['en', 'She like a apple.', 'She likes an apple.'],
  ['de', 'Ich habe ein hund.', 'Ich habe einen Hund.'],
  ['de', 'Heute ich gehe ins Kino.', 'Heute gehe ich ins Kino.'],
  ['fr', 'Je suis 20 ans.', "J'ai 20 ans."],
  ['hi', 'मैं ठीक है।', 'मैं ठीक हूँ।'],
  ['zh', '我有二个猫。', '我有两只猫。'],
  ['ja', '猫を好きです。', '猫が好きです。'],
])('in %s, corrects %s to %s', async (lang, text, corrected) => {
  const { corrections } = await say(text, learnerOf(lang));

  expect(corrections).toMatchObject([{ corrected }]);
});

test.each(LANG_CODES)('finds no mistake in good %s', (lang) => {
  const phrases = [...EVERYDAY_PHRASES, ...TOPICS.flatMap(({ answers }) => answers)];
  const openers = ['A1', 'B1', 'C1'].flatMap((level) =>
    SUGGESTED_INTERESTS.map((interest) => chooseOpener({ lang, level, interests: [interest] }, ''))
  );
  const text = [...phrases.map((phrase) => phrase[lang]), ...openers].join('\n');

  expect(findMistakes(text, lang, 'en')).toEqual([]);
});

test('explains one mistake in each of the seven languages', async () => {
  const turns = await Promise.all(
    LANG_CODES.map((known) => say('Yo soy cansado', learnerOf('es', known)))
  );

  const reasons = turns.map(({ corrections }) => corrections[0].reason);
  expect(new Set(reasons).size).toBe(7);
  expect(reasons[0]).toMatch(/^Use “estar”/);
});

test('says how to say a phrase that it knows, and admits it when it cannot', async () => {
  const known = await say('where is the station', learnerOf('ja'));
  const unknown = await say('I like to keep bees', learnerOf('es'));

  expect(known).toMatchObject({ howToSay: '駅はどこですか？', corrections: [] });
  expect(unknown).toMatchObject({ howToSay: null, reply: expect.stringContaining('modelo real') });
});

test('asks something new each turn, and its hints answer the question', async () => {
  const learner = learnerOf('es');
  const first = await say('Hola', learner);
  const history = [
    { role: 'user', text: 'Hola' },
    { role: 'tutor', text: first.reply },
  ];

  const hints = await askForHints(model, { learner, history });
  const second = await say(hints[0].text, learner, history);

  expect(hints).toHaveLength(3);
  expect(hints[0]).toEqual({ text: 'Me gusta leer.', meaning: 'I like to read.' });
  expect(second.reply).toContain('¿Qué has comido hoy?');
});
