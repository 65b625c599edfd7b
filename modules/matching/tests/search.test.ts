import { randomUUID } from 'node:crypto';

import { appLinksForFile, until } from '@/tests/support/appLink';
import { ANYONE_IN_FRENCH, ask, received, roomFound } from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

import { createSearch } from '../logic/search';

const { east, people, pass } = twoServersForFile();
const linkApp = appLinksForFile();

async function searchOf(learner, wishes = {}) {
  const link = await linkApp(east, learner);
  const store = createSearch({ ...link, newId: randomUUID });
  store.getState().start({ ...ANYONE_IN_FRENCH, ...wishes });
  await link.roundTrip();
  return { link, store, reaches: (status) => until(store, (search) => search.status === status) };
}

test('a search goes on after a reconnect', async () => {
  const [ana, ben] = await people(2);
  const { link, reaches } = await searchOf(ana);
  await link.cut();
  await link.mend();
  await ask(ben);
  expect(await reaches('found')).toEqual({ status: 'found', roomId: await roomFound(ben) });
});

test('Cancel leaves the queue', async () => {
  const [ana, ben] = await people(2);
  const { link, store } = await searchOf(ana);
  store.getState().cancel();
  await link.roundTrip();
  await ask(ben);

  expect(store.getState().status).toBe('choosing');
  expect(await received(ben, 'match.found')).toEqual([]);
});

test('an expired search can be run again', async () => {
  const [ana, ben] = await people(2);
  const { reaches } = await searchOf(ana);
  await pass(90);
  (await reaches('expired')).retry();
  await ask(ben);
  expect((await reaches('found')).roomId).toBe(await roomFound(ben));
});

test('it expires also when the server cannot say so', async () => {
  const [ana] = await people(1);
  const { link, store } = await searchOf(ana);
  await link.cut();
  await link.clock.advance(93_000);
  expect(store.getState().status).toBe('expired');
});

test('a refusal leads back to the preferences, with its reason', async () => {
  const [ana] = await people(1);
  const { store } = await searchOf(ana, { lang: 'ja' });
  expect(store.getState()).toMatchObject({
    status: 'choosing',
    problem: { reason: 'matching:refusals.unknownLanguage' },
  });
});
