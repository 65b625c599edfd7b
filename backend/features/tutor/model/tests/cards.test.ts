import { card, runTurn } from './support';

async function cardsFor(text, corrections, inputMode = 'typed') {
  const { turn } = await runTurn({ reply: 'Vale.', corrections }, { text, inputMode });
  return turn.corrections;
}

test.each([
  ['an invented mistake', 'Estoy cansado', card('soy cansado', 'estoy cansado')],
  ['part of a word', 'Yo estoy cansado', card('es', 'está')],
  ['part of a Hindi word', 'मुझे कमी लगती है', card('कम', 'काम')],
  ['a quote with other marks', 'Tengo un año', card('un ano', 'un año')],
  ['a fix that changes nothing', 'Estoy cansado', card('Estoy cansado', ' Estoy  cansado')],
  ['a fix of what the model misquoted', 'Soy Ana', card('soy ana', 'Soy Ana')],
  ['a missing last full stop', 'Estoy cansado', card('Estoy cansado', 'Estoy cansado.')],
  ["the keyboard's apostrophe", 'J’ai faim', card('J’ai faim', "J'ai faim")],
  [
    'a mistake put into a long quote',
    'Hoy yo estoy muy cansado de todo',
    card('Hoy yo soy muy cansado de todo', 'Hoy estoy muy cansado de todo'),
  ],
  ['a change that the model calls no mistake', 'Me gusta', card('Me gusta', 'Me encanta', 'none')],
  ['an empty quote', 'Estoy cansado', card('', 'Hola')],
  ['an empty fix', 'Estoy cansado', card('Estoy', '')],
])('no card for %s', async (_name, text, proposed) => {
  expect(await cardsFor(text, [proposed])).toEqual([]);
});

test.each([
  ['Ich habe ein hund.', card('hund', 'Hund', 'spelling')],
  ['Tengo 20 anos', card('anos', 'años', 'spelling')],
  ['我有二个朋友', card('二个', '两个', 'vocab')],
  ['¿Eres (muy) cansado?', card('¿Eres (muy) cansado?', '¿Estás (muy) cansado?')],
])('a card for %s', async (text, proposed) => {
  expect(await cardsFor(text, [proposed])).toEqual([proposed]);
});

test("a card quotes the learner's own words, though the model tidied them", async () => {
  const cards = await cardsFor('hoy yo  soy\ncansado', [card('Yo soy cansado.', 'Estoy cansado.')]);

  expect(cards).toEqual([card('yo  soy\ncansado', 'Estoy cansado.')]);
});

test('so it does when the model fixed a word while quoting', async () => {
  const fix = 'Ich wünsche dir viel Glück.';
  const proposed = card('Ich wünsche dich viel Glück.', fix);

  expect(await cardsFor('Hallo! Ich wünsche dich\nviel Gluck. Bis bald', [proposed])).toEqual([
    card('Ich wünsche dich\nviel Gluck.', fix),
  ]);
});

test('a repeated card is shown once, without Markdown, and an unknown category is "other"', async () => {
  const proposed = { ...card('soy', '**estoy**', 'verbs'), reason: 'Use *estar*.' };

  expect(await cardsFor('Yo soy cansado', [proposed, proposed])).toEqual([
    { original: 'soy', corrected: 'estoy', reason: 'Use estar.', category: 'other' },
  ]);
});

test("a lesson answer that misses the task gets cards for its mistakes, not for the task's answer", async () => {
  const text = 'Quiero un habitación.';
  const corrections = [card(text, 'Me duele la cabeza.'), card(text, 'Quiero una habitación.')];

  const { turn } = await runTurn({ reply: 'Vale.', doesTask: false, corrections }, { text });

  expect(turn.corrections).toEqual([corrections[1]]);
});

test('a spoken turn gets no card for punctuation, letter case or spelling', async () => {
  const proposed = [
    card('hola', '¡Hola!', 'other'),
    card('ana', 'Ana'),
    card('tambien', 'también', 'spelling'),
    card('soy cansada', 'estoy cansada'),
  ];
  const text = 'hola soy ana y tambien soy cansada';

  expect(await cardsFor(text, proposed, 'spoken')).toEqual([proposed[3]]);
  expect(await cardsFor(text, proposed, 'typed')).toEqual(proposed);
});
