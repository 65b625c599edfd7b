import { sql } from 'drizzle-orm';

import { DAY_MS } from '@/domain/durations';
import { openChat, openPaidChat } from '@/tests/support/chat';
import { buy } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

test('words and mistakes are counted by week and by category', async () => {
  const chat = await openPaidChat(server);
  const { learner } = chat;
  for (const text of ['Yo soy cansado', 'Hablo espanol']) await chat.send(text);
  await server.advance(7 * DAY_MS);
  await buy(learner);
  const later = await openChat(learner);
  for (const text of ['Yo soy cansado', 'Hoy estoy muy bien']) await later.send(text);

  const { weeks, categories, cards, mastered } = await learner.api.review.figures.query();
  expect(weeks).toHaveLength(8);
  expect(weeks.slice(-3)).toEqual([
    { startsOn: '2027-02-22', words: 0, mistakes: 0 },
    { startsOn: '2027-03-01', words: 5, mistakes: 2 },
    { startsOn: '2027-03-08', words: 7, mistakes: 1 },
  ]);
  expect(categories.filter(({ mistakes }) => mistakes > 0)).toEqual([
    { category: 'grammar', mistakes: 2 },
    { category: 'spelling', mistakes: 1 },
  ]);
  expect([cards, mastered]).toEqual([2, 0]);
});

test('a line that was not checked, or was in a known language, adds no words', async () => {
  const chat = await openPaidChat(server);
  const translation = {
    original: 'I am tired',
    writtenIn: 'English',
    corrected: 'Estoy cansado',
    reason: 'Spanish.',
    category: 'other',
  };
  server.tutor.script(
    { output: 'Muy bien.' },
    { output: { reply: 'Vale.', corrections: [translation] } }
  );

  expect(await chat.send('Yo soy cansado')).toMatchObject({ checked: false });
  expect(await chat.send('I am tired')).toMatchObject({ howToSay: 'Estoy cansado' });
  expect((await chat.learner.api.review.figures.query()).weeks.at(-1).words).toBe(0);
});

test.each([
  ['¡Hola!  ¿Cómo\nestás? 😄', 3],
  ["Aujourd’hui, c'est le week-end !", 4],
  ['Ｓｃｈｏｎ　groß', 2],
  ['मैं हिन्दी सीख रहा हूँ ।', 5],
  ['我喜欢喝咖啡。', 3],
  ['コーヒー、ください。', 4],
  ['...', 0],
])('%j has %i words', async (text, words) => {
  const { rows } = await server.platform.db.execute(sql`select word_count(${text}) as words`);
  expect(rows).toEqual([{ words }]);
});
