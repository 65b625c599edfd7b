import { SUGGESTED_INTERESTS } from '@/domain/interests';
import { LANG_CODES } from '@/domain/languages';

import { chooseOpener } from '..';

const beginner = { lang: 'es', level: 'A2' };

test.each(LANG_CODES)('%s has its own question for each band and interest', (lang) => {
  const openers = ['A1', 'B2', 'C1'].flatMap((level) =>
    [...SUGGESTED_INTERESTS, 'beekeeping'].map((interest) =>
      chooseOpener({ lang, level, interests: [interest] }, 'seed')
    )
  );

  expect(new Set(openers).size).toBe(openers.length);
  for (const opener of openers) expect(opener).toMatch(/[?？]$/);
});

test("sessions vary among the learner's interests, and one session keeps its opener", () => {
  const learner = { ...beginner, interests: ['food', 'beekeeping', 'music'] };
  const openAll = () => [...'abcdefghij'].map((seed) => chooseOpener(learner, seed));

  expect(openAll()).toEqual(openAll());
  expect(new Set(openAll())).toEqual(
    new Set([
      '¡Hola! Soy Wren. ¿Cuál es tu comida favorita?',
      '¡Hola! Soy Wren. ¿Qué música te gusta?',
    ])
  );
});

test('a learner with no interests gets a general question', () => {
  expect(chooseOpener({ ...beginner, interests: [] }, 'seed')).toContain('¿Cómo estás hoy?');
});

test('a role play opens with the scene, not with an interest', () => {
  const learner = { ...beginner, interests: ['food'], situation: 'at the doctor' };

  expect(chooseOpener(learner, 'seed')).toContain('la escena');
});
