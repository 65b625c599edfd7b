import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'drizzle-orm';

import { DAY_MS } from '@/domain/durations';
import { openChat } from '@/tests/support/chat';
import { buy } from '@/tests/support/credits';
import { cardsOf } from '@/tests/support/review';
import { serverForFile } from '@/tests/support/serverForFile';

const MIGRATIONS = path.join(__dirname, '../../../db/migrations');
const server = serverForFile();

async function migrateFromNoCards() {
  const name = (await readdir(MIGRATIONS)).find((file) =>
    file.endsWith('_cards_from_corrections.sql')
  );
  const { db } = server.platform;
  await db.execute(sql`truncate review_cards, mistakes, checked_lines`);
  await db.execute(sql.raw(await readFile(path.join(MIGRATIONS, name), 'utf8')));
}

async function practise(learner, ...texts) {
  await buy(learner);
  const chat = await openChat(learner);
  for (const text of texts) await chat.send(text);
}

async function reviewOf(learner) {
  const cards = (await cardsOf(learner)).map((card) => ({ ...card, id: undefined }));
  cards.sort((a, b) => a.original.localeCompare(b.original));
  return { cards, figures: await learner.api.review.figures.query() };
}

test('stored corrections become the cards and figures that they would have made at the time', async () => {
  const ana = await server.addLearner({ timezone: 'Pacific/Auckland' });
  const ben = await server.addLearner({ timezone: 'America/Los_Angeles' });
  await practise(ana, 'Yo soy cansado', 'Veo la problema', 'Hoy estoy bien');
  await practise(ben, 'Yo soy cansado');
  await server.advance(6 * DAY_MS);
  server.tutor.script({ output: 'Not checked.' });
  await practise(ana, 'Es un casa', 'Es la problema');
  const live = [await reviewOf(ana), await reviewOf(ben)];

  await migrateFromNoCards();

  expect(live.map(({ cards }) => cards.map(({ original }) => original))).toEqual([
    ['Es la problema', 'Yo soy cansado'],
    ['Yo soy cansado'],
  ]);
  expect([await reviewOf(ana), await reviewOf(ben)]).toEqual(live);
});

test('a time zone that PostgreSQL does not know does not stop it', async () => {
  const learner = await server.addLearner();
  await practise(learner, 'Yo soy cansado');
  const [before] = await cardsOf(learner);
  await server.platform.db.execute(
    sql`update profiles set timezone = 'America/Newly_Named' where id = ${learner.id}`
  );

  await migrateFromNoCards();
  expect(await cardsOf(learner)).toMatchObject([{ dueAt: before.dueAt }]);
});
