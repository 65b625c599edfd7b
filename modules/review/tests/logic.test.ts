import fc from 'fast-check';

import { isRightAnswer } from '../logic/checkAnswer';
import { dueNow } from '../logic/due';

const mistake = (original, corrected, source = 'typed') => ({ original, corrected, source });

test.each([
  ['Yo soy cansado', 'Estoy cansado.', 'estoy  cansado', true],
  ['Yo soy cansado', 'Estoy cansado.', 'ｅｓｔｏｙ　ｃａｎｓａｄｏ！', true],
  ['yo soy cansado', 'Yo estoy cansado.', 'yo estoy cansado', true],
  ['Como estas', '¿Cómo estás?', 'cómo estás', true],
  ['anio', 'año', 'ano', false],
  ['anio', 'año', 'an\u0303o', true],
  ['かき', 'かぎ', 'かき', false],
  ['कम', 'काम', 'कम', false],
  ['氷', '水', 'みず', false],
  ['Der hund bellt', 'Der Hund bellt.', 'Der hund bellt', false],
  ['Der hund bellt', 'Der Hund bellt.', 'der  Hund bellt!', true],
  ['Ich habe ein hund.', 'Ich habe einen Hund.', 'Ich habe einen hund', false],
  ['Ich habe ein hund.', 'Ich habe einen Hund.', 'ich habe einen Hund', true],
  ['Cómo estás?', '¿Cómo estás?', 'Cómo estás?', false],
  ['Cómo estás?', '¿Cómo estás?', '¿cómo estás？', true],
  ['Its late', 'It’s late.', "it's late", true],
  ['Thanks alot', 'Thanks a lot', 'thanks alot', false],
  ['你好我是安', '你好，我是安。', '你好, 我是安', true],
  ['Hasta luego', 'Hasta luego.', 'Hasta luego', false],
])('for %j, fixed as %j, typing %j is right: %s', (original, corrected, answer, isRight) => {
  expect(isRightAnswer(answer, 'typed', mistake(original, corrected))).toBe(isRight);
});

test('case and punctuation that a recogniser chose never count', () => {
  expect(
    isRightAnswer('der hund bellt', 'spoken', mistake('Der hund bellt', 'Der Hund bellt'))
  ).toBe(true);
  expect(isRightAnswer('der hund', 'typed', mistake('die hund', 'der Hund', 'spoken'))).toBe(true);
  expect(isRightAnswer('die hund', 'spoken', mistake('die hund', 'der Hund'))).toBe(false);
});

test('the fix itself always passes, and the mistake itself never does', () => {
  const piece = fc.constantFrom('el', 'El', 'él', ' el', ', el', '¿el', '水');
  const sentence = fc
    .array(piece, { minLength: 1, maxLength: 2 })
    .map((pieces) => pieces.join('').trim());

  fc.assert(
    fc.property(sentence, sentence, (original, corrected) => {
      fc.pre(original !== corrected);
      expect(isRightAnswer(corrected, 'typed', mistake(original, corrected))).toBe(true);
      expect(isRightAnswer(original, 'typed', mistake(original, corrected))).toBe(false);
    }),
    { seed: 11, numRuns: 500 }
  );
});

test('offline, cards fall due by the clock and leave with their queued results', () => {
  const card = (id, day) => ({
    id,
    correctionId: `of-${id}`,
    round: 1,
    dueAt: `2027-03-0${day}T00:00:00.000Z`,
  });
  const list = {
    items: [card('answered', 1), card('dismissed', 1), card('due again', 2)],
    upcoming: [card('fallen due', 3), card('later', 4)],
  };
  const unsent = [
    { kind: 'answer', cardId: 'answered', round: 1 },
    { kind: 'answer', cardId: 'due again', round: 0 },
    { kind: 'dismissal', correctionId: 'of-dismissed' },
  ];

  expect(dueNow(list, unsent, new Date('2027-03-03T09:00Z'))).toMatchObject({
    items: [{ id: 'due again' }, { id: 'fallen due' }],
    upcoming: [{ id: 'later' }],
  });
});
