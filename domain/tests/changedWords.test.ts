import fc from 'fast-check';

import { markChanges } from '../changedWords';

const bracketed = (runs) =>
  runs.map(({ text, isChanged }) => (isChanged ? `[${text}]` : text)).join('');
const plain = (marked) => marked.replace(/[[\]]/g, '');

test.each([
  ['[Yo soy] cansado', '[Estoy] cansado'],
  ['Ich habe [ein hund].', 'Ich habe [einen Hund].'],
  ['Tengo un [ano]', 'Tengo un [año]'],
  ['I am student', 'I am [a] student'],
  ['Cómo estás?', '[¿]Cómo estás?'],
  ['我有[二]个朋友', '我有[两]个朋友'],
  ['学校[を]行きます', '学校[に]行きます'],
  ['लड़की घर [जाता] है', 'लड़की घर [जाती] है'],
  ['Hi [👩‍👩‍👧]', 'Hi [👩‍👩‍👦]'],
])('%s becomes %s', (original, corrected) => {
  const runs = markChanges(plain(original), plain(corrected));
  expect([bracketed(runs.original), bracketed(runs.corrected)]).toEqual([original, corrected]);
});

test('marking never changes the text', () => {
  const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[ab .]{0,12}$/));
  const joined = (runs) => runs.map(({ text }) => text).join('');
  fc.assert(
    fc.property(anyText, anyText, (original, corrected) => {
      const runs = markChanges(original, corrected);
      expect([joined(runs.original), joined(runs.corrected)]).toEqual([original, corrected]);
    })
  );
});
