import { changeProfile } from '@/backend/features/accounts';
import { refusal } from '@/tests/support/client';
import {
  createRoom,
  drop,
  gather,
  hears,
  join,
  pairUp,
  received,
  secondDevice,
  setMuted,
  write,
} from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

const { east, people, pass } = twoServersForFile();

const textsOf = (messages) => messages.map(({ text }) => text);

describe('sound', () => {
  test('people enter a group room muted, and the server enforces mute', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana);
    await join(ben, roomId, { muted: false });
    expect(await hears(ana, ben)).toBe(false);

    await setMuted(ben, roomId, false);
    expect(await hears(ana, ben)).toBe(true);
    await setMuted(ben, roomId, true);
    expect(await hears(ana, ben)).toBe(false);
  });

  test('mute outlasts a reload of a 1:1 room', async () => {
    const [ana, ben] = await people(2);
    const roomId = await pairUp(ana, ben);
    await setMuted(ben, roomId, true);
    await drop(ben, ana);
    await pass(7);

    const back = await secondDevice(east, ben);
    expect(await join(back, roomId)).toMatchObject({ elapsedMs: 7000 });
    expect(await hears(ana, back)).toBe(false);
  });

  test('a text room carries none', async () => {
    const [ana, ben] = await people(2);
    await pairUp(ana, ben, { mode: 'text' });
    expect(await hears(ana, ben)).toBe(false);
  });
});

describe('chat', () => {
  test('a message that is sent twice arrives once', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana, ben);
    const first = await write(ana, roomId, ' <b>salut</b>\r\n', 'once');
    const again = await write(ana, roomId, '<b>salut</b>', 'once');

    expect(again).toEqual(first);
    expect(await received(ben, 'room.message')).toMatchObject([
      { text: '<b>salut</b>', sender: { id: ana.id } },
    ]);
  });

  test('a rejoin fills the gap, and nobody reads what came before them', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana);
    await write(ana, roomId, 'zéro');
    expect((await join(ben, roomId)).messages).toEqual([]);

    const { seq } = await write(ana, roomId, 'un');
    await drop(ben, ana);
    await write(ana, roomId, 'deux');
    await write(ana, roomId, 'trois');

    const back = await secondDevice(east, ben);
    const { messages } = await join(back, roomId, { rejoin: { afterSeq: seq } });
    expect(textsOf(messages)).toEqual(['deux', 'trois']);
    expect(textsOf((await join(back, roomId)).messages)).toEqual(['un', 'deux', 'trois']);
  });

  test('messages written during a rejoin each arrive once', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana, ben);
    await drop(ben, ana);
    const back = await secondDevice(east, ben);

    const texts = Array.from({ length: 20 }, (_, index) => `n° ${index}`);
    const writing = Promise.all(texts.map((text) => write(ana, roomId, text)));
    const { messages } = await join(back, roomId, { rejoin: { afterSeq: 0 } });
    await writing;
    expect(textsOf([...messages, ...(await received(back, 'room.message'))])).toEqual(texts);
  });

  test('one that is empty, too long or too frequent is refused, by its client id', async () => {
    const [ana, ben] = await people(2);
    const roomId = await gather(ana, ben);
    const send = (clientId, text) =>
      ana.socket.send({ type: 'room.message', roomId, clientId, text });

    send('empty', ' \n ');
    send('long', 'x'.repeat(1001));
    for (let index = 0; index < 30; index += 1) send(`fine-${index}`, '😀'.repeat(1000));
    send('hasty', 'encore');

    expect(await received(ana, 'refused')).toMatchObject([
      { clientId: 'empty', reason: 'rooms:refusals.messageLength' },
      { clientId: 'long', reason: 'rooms:refusals.messageLength' },
      { clientId: 'hasty', reason: 'server:refusals.tooFrequent' },
    ]);
    await pass(60);
    await write(ana, roomId, 'encore', 'hasty');
    expect(await received(ben, 'room.message')).toHaveLength(31);
  });
});

test('nothing from someone outside a room reaches those inside', async () => {
  const [ana, outsider] = await people(2);
  const roomId = await gather(ana);
  const events = [
    { type: 'room.message', text: 'coucou' },
    { type: 'room.mute', muted: false },
    { type: 'room.remove', userId: ana.id },
    { type: 'room.leave' },
  ];
  for (const event of events) outsider.socket.send({ ...event, roomId });

  expect(await received(outsider, 'refused')).toMatchObject(
    events.map(({ type }) => ({ eventType: type, reason: 'rooms:refusals.notInRoom' }))
  );
  expect(await hears(ana, outsider)).toBe(false);
  expect(ana.socket.unread).toEqual([]);
});

test('an auto-muted learner listens and reads, but cannot speak, write or open a room', async () => {
  const [ana, ben] = await people(2);
  const roomId = await pairUp(ana, ben);
  await changeProfile(east.platform, ben.id, () => ({ isMuted: true }));
  await ben.socket.next('profile.changed');

  await setMuted(ben, roomId, false);
  ben.socket.send({ type: 'room.message', roomId, text: 'allô' });
  expect(await received(ben, 'refused')).toMatchObject(
    Array(2).fill({ reason: 'safety:refusals.muted' })
  );
  expect([await hears(ana, ben), await hears(ben, ana)]).toEqual([false, true]);
  await expect(createRoom(ben)).rejects.toMatchObject(refusal('safety:refusals.muted'));

  await write(ana, roomId, 'tu es là ?');
  expect(textsOf(await received(ben, 'room.message'))).toEqual(['tu es là ?']);
});

test('a deleted account leaves its room at once, and its words are erased', async () => {
  const [ana, ben] = await people(2);
  const roomId = await gather(ana, ben);
  await write(ana, roomId, 'adieu');
  expect(await ana.api.account.export.mutate()).toMatchObject({
    roomsVisited: [{ roomId, topic: 'Le cinéma' }],
    roomMessages: [{ text: 'adieu' }],
    peopleMet: [{ userId: ben.id }],
  });

  await ana.api.account.delete.mutate({ confirmation: 'DELETE' });
  expect(await received(ben, 'room.host')).toMatchObject([{ hostId: ben.id }]);
  await east.runDue();
  expect(await join(ben, roomId)).toMatchObject({ room: { topic: null }, messages: [] });
});
