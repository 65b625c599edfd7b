import fc from 'fast-check';

import { isSameAnswer } from '../answers';

test.each([
  ['hola soy ana', '¡Hola! Soy Ana.'],
  ['ＨＯＬＡ　１２', 'hola 12'],
  ['ｶｷﾞ', 'カギ'],
  ['an\u0303o', 'año'],
  ['j´ai faim', 'J’ai faim !'],
  ['水を ください', '水をください。'],
  ['मैं ठीक हूँ', 'मैं ठीक हूँ।'],
  ['मैं ठीक हूँ |', 'मैं ठीक हूँ।'],
])('%s is the same answer as %s', (one, other) => {
  expect(isSameAnswer(one, other)).toBe(true);
});

test.each([
  ['año', 'ano'],
  ['かぎ', 'かき'],
  ['कम', 'काम'],
  ['ビール', 'ビル'],
  ['schön', 'schon'],
  ['hola soi ana', '¡Hola! Soy Ana.'],
])('%s is not %s', (one, other) => {
  expect(isSameAnswer(one, other)).toBe(false);
});

test('no spacing, punctuation or case makes an answer differ', () => {
  const word = fc.constantFrom('año', 'Tür', 'été', 'かぎ', '你好', 'काम');
  const filler = fc.constantFrom('', ' ', '\n', '　', ', ', '！', '¿', '。', '\u200b');
  const property = fc.property(fc.array(fc.tuple(word, filler)), (parts) => {
    const typed = parts.flat().join('').toUpperCase().normalize('NFD');
    expect(isSameAnswer(typed, parts.map(([clean]) => clean).join(' '))).toBe(true);
  });
  fc.assert(property, { seed: 20270301 });
});
