import { card, runTurn } from './support';

async function cardsFor(lang, text, fix) {
  const { turn } = await runTurn({ reply: 'Ok.', corrections: [card(text, fix)] }, { lang, text });
  return turn.corrections;
}

test.each([
  ['en', 'yes i like it', 'Yes, I like it.'],
  ['en', 'Oh I see, that is nice', "Oh, I see! That's nice!"],
  ['en', 'I do not know, I cannot tell', 'I don’t know; I can’t tell.'],
  ['en', 'It is called "Up"', "It's called 'Up'."],
  ['es', 'Yo creo que sí pero no sé', 'Creo que sí, pero no sé.'],
  ['de', 'ich lese gern', 'Ich lese gerne.'],
  ['fr', 'tu viens', 'Tu viens ?'],
  ['hi', 'हाँ ठीक है', 'हाँ, ठीक है।'],
  ['zh', '对 我很好', '对，我很好。'],
  ['ja', 'はいそうです', 'はい、そうです！'],
])('%s: %j gets no card for %j', async (lang, text, fix) => {
  expect(await cardsFor(lang, text, fix)).toEqual([]);
});

test.each([
  ['en', 'i learn english', 'I learn English.'],
  ['en', 'I dont know', "I don't know."],
  ['en', "Yes, I'm.", 'Yes, I am.'],
  ['en', 'its cold', "It's cold."],
  ['en', 'It is 3,5 km', 'It is 3.5 km'],
  ['es', 'Qué tal?', '¿Qué tal?'],
  ['es', 'Yo me gusta el té', 'Me gusta el té.'],
  ['de', 'Ich glaube dass es geht', 'Ich glaube, dass es geht.'],
  ['de', 'Wie heißen sie?', 'Wie heißen Sie?'],
  ['de', 'Ich will etwas mit bringen', 'Ich will etwas mitbringen.'],
])('%s: %j gets a card for %j', async (lang, text, fix) => {
  expect(await cardsFor(lang, text, fix)).toEqual([card(text, fix)]);
});
