import { randomUUID } from 'node:crypto';

import { refusal } from '@/tests/support/client';
import {
  createRoom,
  gather,
  hears,
  join,
  pairUp,
  received,
  refusalToJoin,
  setMuted,
  write,
} from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

const { people } = twoServersForFile();

const block = (blocker, blocked) => blocker.api.safety.block.mutate({ userId: blocked.id });

async function sees({ api }, roomId) {
  const { items } = await api.rooms.list.query({ lang: 'fr' });
  return items.some(({ id }) => id === roomId);
}

test.each([
  ['the blocker', (inside, outside) => block(inside, outside)],
  ['the blocked one', (inside, outside) => block(outside, inside)],
])('a room that %s is in is closed to the other, by list and by link', async (_, fallOut) => {
  const [host, inside, outside] = await people(3);
  const roomId = await gather(host, inside);
  await fallOut(inside, outside);

  expect(await sees(outside, roomId)).toBe(false);
  expect(await refusalToJoin(outside, roomId)).toBe(await refusalToJoin(outside, randomUUID()));

  inside.socket.send({ type: 'room.leave', roomId });
  await inside.socket.next('room.left');
  expect(await sees(outside, roomId)).toBe(true);
});

test("the blocker's own room is hidden before they enter it, and is not said to be full", async () => {
  const [ana, ben, ...guests] = await people(9);
  await block(ana, ben);
  const roomId = await createRoom(ana);
  expect([await sees(ben, roomId), await refusalToJoin(ben, roomId)]).toEqual([
    false,
    'unavailable',
  ]);

  for (const peer of [ana, ...guests]) await join(peer, roomId);
  expect(await refusalToJoin(ben, roomId)).toBe('unavailable');
});

test('a block ends a shared 1:1 room, and looks like any other goodbye', async () => {
  const [ana, ben] = await people(2);
  await pairUp(ana, ben);
  await block(ana, ben);

  expect(await received(ana, 'room.left')).toMatchObject([{ reason: 'left' }]);
  expect(await received(ben, 'room.left')).toMatchObject([{ reason: 'partnerLeft' }]);
  expect((await ben.api.safety.recentPeople.query({})).items).toMatchObject([
    { person: { id: ana.id }, isBlocked: false },
  ]);
  expect((await ana.api.safety.recentPeople.query({})).items).toMatchObject([{ isBlocked: true }]);
});

test('in a shared group room the two stop hearing and reading each other, unannounced', async () => {
  const [ana, ben, cleo] = await people(3);
  const roomId = await gather(ana, ben, cleo);
  for (const peer of [ana, ben]) await setMuted(peer, roomId, false);
  ben.socket.unread.length = 0;

  await block(ana, ben);
  await write(ana, roomId, 'ouf');
  expect([await hears(ana, ben), await hears(ben, ana)]).toEqual([false, false]);
  expect(ben.socket.unread).toEqual([]);

  await write(ben, roomId, 'hé');
  expect(await received(ana, 'room.message')).toEqual([]);
  expect(await received(cleo, 'room.message')).toHaveLength(2);
  expect(cleo.socket.frames).toHaveLength(2);

  const { room, messages } = await join(ben, roomId, { rejoin: { afterSeq: 0 } });
  expect(messages).toMatchObject([{ text: 'hé' }]);
  expect(room.members).toMatchObject(Array(3).fill({ isBlocked: false }));
});

test('blocked people are listed once each, and Unblock takes effect at once', async () => {
  const [ana, ben] = await people(2);
  const roomId = await gather(ana, ben);
  await setMuted(ben, roomId, false);
  await block(ana, ben);
  await block(ana, ben);
  expect((await ana.api.safety.blockedPeople.query({})).items).toMatchObject([{ id: ben.id }]);
  expect((await ben.api.safety.blockedPeople.query({})).items).toEqual([]);

  await ben.api.safety.unblock.mutate({ userId: ana.id });
  expect(await hears(ana, ben)).toBe(false);
  await ana.api.safety.unblock.mutate({ userId: ben.id });
  expect(await hears(ana, ben)).toBe(true);
  expect((await ana.api.safety.blockedPeople.query({})).items).toEqual([]);
});

test('one cannot block oneself, or nobody', async () => {
  const [ana] = await people(1);
  await expect(block(ana, ana)).rejects.toMatchObject(refusal('safety:refusals.notYourself'));
  await expect(block(ana, { id: randomUUID() })).rejects.toMatchObject(
    refusal('server:refusals.notFound')
  );
});
