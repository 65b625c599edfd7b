import { MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { openChat, openPaidChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();
const idsOf = ({ items }) => items.map(({ id }) => id);

async function practise(learner, options) {
  const chat = await openChat(learner, options);
  await chat.send('Taxi');
  return chat.sessionId;
}

test('a session is listed with its first words and its counts', async () => {
  const chat = await openPaidChat(server);
  for (const text of ['Hola', 'Yo soy cansado', 'Yo soy cansado']) await chat.send(text);

  expect(await chat.learner.api.history.list.query({})).toMatchObject({
    items: [{ id: chat.sessionId, preview: 'Hola', messageCount: 3, correctionCount: 2 }],
    nextCursor: null,
  });
});

test('pages run newest first, and neither skip nor repeat when a session is added', async () => {
  const { learner } = await openPaidChat(server);
  const ids = [];
  for (let number = 0; number < 24; number += 1) {
    // Three at a time share an instant, also across the edge of the page.
    if (number % 3 === 0) await server.clock.advance(SECOND_MS);
    ids.push(await practise(learner));
  }

  const first = await learner.api.history.list.query({});
  await practise(learner);
  const second = await learner.api.history.list.query({ cursor: first.nextCursor });

  expect([first.items.length, second.nextCursor]).toEqual([20, null]);
  expect([...idsOf(first), ...idsOf(second)].sort()).toEqual(ids.sort());
  const times = [...first.items, ...second.items].map(({ startedAt }) => startedAt);
  expect(times).toEqual(times.toSorted().reverse());
});

test('the list is filtered by language, by kind, or by both', async () => {
  const learning = ['es', 'fr', 'ja'].map((lang) => ({ lang, level: 'A2' }));
  const learner = await server.addLearner({ learning });
  await buy(learner);
  const spanishCall = await practise(learner, { kind: 'voice' });
  const frenchChat = await practise(learner, { lang: 'fr' });
  const listed = (filter) => learner.api.history.list.query(filter).then(idsOf);

  expect(await listed({ lang: 'fr' })).toEqual([frenchChat]);
  expect(await listed({ kind: 'voice' })).toEqual([spanishCall]);
  expect(await listed({ lang: 'fr', kind: 'voice' })).toEqual([]);
  expect(await learner.api.history.languages.query()).toEqual(['es', 'fr']);
});

test('deleting a session keeps the time, streak and usage that it earned', async () => {
  const chat = await openPaidChat(server);
  const { history, progress, billing } = chat.learner.api;
  const earned = () => Promise.all([progress.summary.query(), billing.usage.query()]);
  await server.advance(MINUTE_MS);
  await chat.send();
  const before = await earned();

  await history.delete.mutate({ id: chat.sessionId });
  await history.delete.mutate({ id: chat.sessionId });

  await expect(chat.read()).rejects.toMatchObject(refusal('server:refusals.notFound'));
  expect(idsOf(await history.list.query({}))).toEqual([]);
  expect(before).toMatchObject([{ streak: 1 }, { items: [{ messages: 1 }] }]);
  expect(await earned()).toEqual(before);
  expect(await chat.messagesLeft()).toBe(59);
});
