import { randomUUID } from 'node:crypto';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { refusal } from '@/tests/support/client';
import {
  addPeer,
  createRoom,
  drop,
  gather,
  hears,
  join,
  pairUp,
  received,
  refusalToJoin,
  secondDevice,
  setMuted,
  startSibling,
} from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

const { east, west, people, pass } = twoServersForFile();

async function listed({ api }, roomId) {
  const { items } = await api.rooms.list.query({ lang: 'fr' });
  return items.find(({ id }) => id === roomId);
}

async function leave({ socket }, roomId) {
  socket.send({ type: 'room.leave', roomId });
  await socket.next('room.left');
}

const secondsToday = async ({ api }) => (await api.home.summary.query()).todaySeconds;

describe('the list', () => {
  test('shows a room of its language with topic, level, host and people', async () => {
    const [ana, ben] = await people(2);
    const roomId = await createRoom(ana, { topic: '  Le   cinéma\n' });
    await join(ben, roomId);

    expect(await listed(ben, roomId)).toMatchObject({
      topic: 'Le cinéma',
      level: 'B1',
      maxParticipants: 8,
      host: { id: ana.id },
      people: [{ id: ben.id }],
    });
    expect((await ben.api.rooms.list.query({ lang: 'de' })).items).toEqual([]);
  });

  test('comes in pages', async () => {
    const hosts = await people(2);
    for (let index = 0; index < 22; index += 1) await createRoom(hosts[index % 2], { lang: 'hi' });

    const first = await hosts[0].api.rooms.list.query({ lang: 'hi' });
    const second = await hosts[0].api.rooms.list.query({ lang: 'hi', cursor: first.nextCursor });
    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(22);
    expect(second.nextCursor).toBeNull();
  });

  test('a topic has 3 to 60 characters, as people count them', async () => {
    const [ana] = await people(1);
    for (const topic of ['ab', ' a  ', 'x'.repeat(61)]) {
      await expect(createRoom(ana, { topic })).rejects.toMatchObject(
        refusal('rooms:refusals.topicLength')
      );
    }
    await expect(createRoom(ana, { topic: '👩‍🍳'.repeat(60) })).resolves.toBeDefined();
  });
});

describe('coming and going', () => {
  test('twelve joining at once leave 8 inside', async () => {
    const crowd = await people(12);
    const roomId = await createRoom(crowd[0]);
    for (const { socket } of crowd) socket.send({ type: 'room.join', roomId });

    const answers = async (type) =>
      (await Promise.all(crowd.map((peer) => received(peer, type)))).flat();
    expect(await answers('room.joined')).toHaveLength(8);
    expect(await answers('room.refused')).toMatchObject(Array(4).fill({ reason: 'full' }));
    expect((await listed(crowd[0], roomId)).people).toHaveLength(8);
  });

  test('a room closes after 2 empty minutes, and is then like one that never was', async () => {
    const [ana] = await people(1);
    const roomId = await createRoom(ana);
    await pass(119);
    await join(ana, roomId);
    await pass(600);
    await leave(ana, roomId);

    await pass(119);
    expect(await listed(ana, roomId)).toMatchObject({ state: 'open' });
    await pass(1);
    expect(await listed(ana, roomId)).toBeUndefined();
    expect(await refusalToJoin(ana, roomId)).toBe('unavailable');
    expect(await refusalToJoin(ana, randomUUID())).toBe('unavailable');
  });

  test('the 2 minutes run from when the last seat lapsed, however late that is noticed', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana, ben);
    await drop(ana, ben);
    await leave(ben, roomId);

    await pass(139);
    expect(await listed(ben, roomId)).toMatchObject({ state: 'open' });
    await pass(1);
    expect(await listed(ben, roomId)).toBeUndefined();
  });

  test('a 1:1 room ends for both when one leaves', async () => {
    const [ana, ben] = await people(2);
    const roomId = await pairUp(ana, ben);
    await leave(ana, roomId);
    expect(await received(ben, 'room.left')).toMatchObject([{ reason: 'partnerLeft' }]);
    expect(await refusalToJoin(ana, roomId)).toBe('left');
  });

  test('a second device takes the seat, and nobody hears it twice', async () => {
    const [phone, ben] = await people(2);
    const roomId = await pairUp(phone, ben);
    const tablet = await secondDevice(west, phone);
    const { room } = await join(tablet, roomId, { clientId: 'tablet' });

    expect(room.members).toHaveLength(2);
    expect(await received(phone, 'room.left')).toMatchObject([{ reason: 'elsewhere' }]);
    expect([await hears(ben, phone), await hears(ben, tablet)]).toEqual([false, true]);
    expect([await hears(phone, ben), await hears(tablet, ben)]).toEqual([false, true]);
    expect(await refusalToJoin(phone, roomId, { rejoin: { afterSeq: 0 } })).toBe('elsewhere');
  });

  test('joining a room gives up the seat in another', async () => {
    const [ana, ben] = await people(2);
    const firstRoomId = await gather(ana, ben);
    await gather(ben);
    expect((await listed(ana, firstRoomId)).people).toMatchObject([{ id: ana.id }]);
  });
});

describe('the host', () => {
  test('is the creator, even if someone else comes in first, but not for ever', async () => {
    const [ana, ben] = await people(2);
    const roomId = await createRoom(ana);
    expect((await join(ben, roomId)).room.hostId).toBe(ana.id);
    await pass(20);
    expect(await received(ben, 'room.host')).toMatchObject([{ hostId: ben.id }]);
  });

  test('hands the room to the earliest member on leaving', async () => {
    const [ana, ben, cleo] = await people(3);
    const roomId = await gather(ana, ben, cleo);
    await leave(ana, roomId);
    expect(await received(cleo, 'room.host')).toMatchObject([{ hostId: ben.id }]);
    expect((await join(ana, roomId)).room.hostId).toBe(ben.id);
  });

  test('is still host after a drop of 10 s, and has left after one of 25 s', async () => {
    const [ana, ben, cleo] = await people(3);
    const roomId = await gather(ana, ben, cleo);
    const rejoin = { rejoin: { afterSeq: 0 } };

    await drop(ana, cleo);
    await pass(10);
    const back = await secondDevice(west, ana);
    expect((await join(back, roomId, rejoin)).room.hostId).toBe(ana.id);

    await drop(back, cleo);
    await pass(19);
    expect(await received(cleo, 'room.host')).toEqual([]);
    await pass(6);
    expect(await received(cleo, 'room.host')).toMatchObject([{ hostId: ben.id }]);
    expect(await refusalToJoin(await secondDevice(east, ana), roomId, rejoin)).toBe('dropped');
  });

  test('loses the seat when their server dies without a word', async () => {
    const frozen = await startSibling(east, createStoppedClock(east.clock.now()));
    const [ben] = await people(1);
    await gather(await addPeer(frozen), ben);

    await pass(19);
    expect(await received(ben, 'room.host')).toEqual([]);
    await pass(10);
    expect(await received(ben, 'room.host')).toMatchObject([{ hostId: ben.id }]);
    expect(await secondsToday(ben)).toBe(0);
    await frozen.stop();
  });

  test('removes someone for good, which nobody else can do', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana, ben);
    await setMuted(ben, roomId, false);

    ben.socket.send({ type: 'room.remove', roomId, userId: ana.id });
    expect(await received(ben, 'refused')).toMatchObject([{ reason: 'rooms:refusals.hostOnly' }]);

    ana.socket.send({ type: 'room.remove', roomId, userId: ben.id });
    expect(await ben.socket.next('room.left')).toMatchObject({ reason: 'removed' });
    expect(await hears(ana, ben)).toBe(false);
    expect(await refusalToJoin(ben, roomId)).toBe('removed');
    expect(await listed(ben, roomId)).toBeUndefined();
  });

  test('can also remove someone who has just left', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana, ben);
    await leave(ben, roomId);

    ana.socket.send({ type: 'room.remove', roomId, userId: ben.id });
    await ana.socket.roundTrip();
    expect(await listed(ben, roomId)).toBeUndefined();
    expect(await refusalToJoin(ben, roomId)).toBe('removed');
  });
});

test('peer time counts only while someone else is in the room', async () => {
  const [ana, ben] = await people(2);
  const roomId = await gather(ana);
  await pass(100);
  await join(ben, roomId);
  await pass(70);
  await drop(ben, ana);
  await pass(15);
  const back = await secondDevice(west, ben);
  await join(back, roomId);
  await pass(3);
  await leave(back, roomId);
  await pass(100);
  await leave(ana, roomId);

  expect([await secondsToday(ana), await secondsToday(ben)]).toEqual([73, 73]);
  const { streak, badges } = await ana.api.progress.summary.query();
  expect(streak).toBe(1);
  expect(badges.filter(({ earnedAt }) => earnedAt)).toMatchObject([{ code: 'first_room' }]);
});
