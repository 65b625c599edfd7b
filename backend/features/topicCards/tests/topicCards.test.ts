import { refusal } from '@/tests/support/client';
import { addPeer, createRoom, gather, join, pairUp } from '@/tests/support/rooms';
import { serverForFile } from '@/tests/support/serverForFile';

import { DECKS } from '../decks';

const server = serverForFile();

const cardOf = ({ api }, roomId) => api.topicCards.current.query({ roomId });
const turn = ({ api }, roomId, number) => api.topicCards.turn.mutate({ roomId, number });
const promptsOf = (cards) => cards.map((card) => [card].flat()[0]);

test.each(Object.keys(DECKS))('%s has every card, each in words of its own', (lang) => {
  const shapeOf = (decks) => Object.values(decks).map((cards) => cards.map(Array.isArray));
  const texts = Object.values(DECKS[lang]).flat(2);
  const elsewhere = Object.entries(DECKS).flatMap(([other, decks]) =>
    other === lang ? [] : Object.values(decks).flat(2)
  );

  expect(shapeOf(DECKS[lang])).toEqual(shapeOf(DECKS.en));
  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.filter((text) => elsewhere.includes(text))).toEqual([]);
});

test('a pair turn through the deck of the lower level together, in opposite roles', async () => {
  const ana = await addPeer(server, { learning: [{ lang: 'fr', level: 'A2' }] });
  const ben = await addPeer(server, { spokenLangs: ['ja'] });
  const roomId = await pairUp(ana, ben);
  const prompts = promptsOf(DECKS.fr.A);
  const seen = [];

  for (let number = 0; number < prompts.length; number += 1) {
    const [hers, his] = await Promise.all([cardOf(ana, roomId), cardOf(ben, roomId)]);
    const place = prompts.indexOf(hers.prompt);
    const [, ...roles] = [DECKS.fr.A[place]].flat();
    expect(his).toMatchObject({ number, prompt: hers.prompt });
    expect([hers.role, his.role].filter(Boolean).sort()).toEqual(roles.sort());
    expect(hers.meaning.prompt).toBe(promptsOf(DECKS.en.A)[place]);
    expect(his.meaning.prompt).toBe(promptsOf(DECKS.ja.A)[place]);
    seen.push(hers.prompt);

    await turn(number % 2 === 0 ? ana : ben, roomId, number);
    for (const { socket } of [ana, ben]) await socket.next('topicCard.turned');
  }
  expect(seen.sort()).toEqual(prompts.sort());
  expect(server.tutor.requests).toEqual([]);
});

test("a group gets its room's level, and a latecomer the card that is up", async () => {
  const [host, latecomer] = [await addPeer(server), await addPeer(server)];
  const roomId = await createRoom(host, { level: 'C1' });
  await join(host, roomId);
  await turn(host, roomId, (await cardOf(host, roomId)).number);
  await join(latecomer, roomId);

  const { prompt } = await cardOf(host, roomId);
  expect(promptsOf(DECKS.fr.C)).toContain(prompt);
  expect(await cardOf(latecomer, roomId)).toMatchObject({ number: 1, prompt });
});

test('two who turn a card at once move on by one, and an outsider by none', async () => {
  const [ana, ben, outsider] = [
    await addPeer(server),
    await addPeer(server),
    await addPeer(server),
  ];
  const roomId = await gather(ana, ben);
  const { number } = await cardOf(ana, roomId);

  await Promise.all([turn(ana, roomId, number), turn(ben, roomId, number)]);
  const notFound = refusal('server:refusals.notFound');
  await expect(cardOf(outsider, roomId)).rejects.toMatchObject(notFound);
  await expect(turn(outsider, roomId, 1)).rejects.toMatchObject(notFound);
  expect(await cardOf(ben, roomId)).toMatchObject({ number: 1 });
});
