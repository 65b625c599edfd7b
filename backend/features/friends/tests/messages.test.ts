import { befriend, refusalToTell, seedChat, tell } from '@/tests/support/friends';
import { received, secondDevice } from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

import { changeProfile } from '../../accounts';
import { appendMessage } from '../messages/append';

const { east, west, people } = twoServersForFile();

async function friends() {
  const [ana, ben] = await people({}, { displayName: 'Ben' });
  await befriend(ana, ben);
  return [ana, ben];
}

const chatOf = async (learner, { id }) => (await learner.api.dm.list.query({ userId: id })).items;

test('a message reaches a friend on another server as it was written, and nobody else', async () => {
  const [ana, ben] = await friends();
  const [stranger] = await people(1);
  const { type, ...message } = await tell(ana, ben, ' <b>Hola</b>\r\n{{name}} ');

  expect(message).toMatchObject({ seq: 1, text: '<b>Hola</b>\n{{name}}', readAt: null });
  expect(await ben.socket.next('dm.message')).toMatchObject({ ...message, senderName: 'Ana' });
  expect(await chatOf(ben, ana)).toEqual([message]);
  expect(await chatOf(stranger, ana)).toEqual([]);
});

test('1,000 emoji are accepted; 1,001 characters, or only spaces, are not', async () => {
  const [ana, ben] = await friends();
  expect((await tell(ana, ben, '👨‍👩‍👧‍👦'.repeat(1000))).seq).toBe(1);
  for (const text of ['a'.repeat(1001), ' \n\u3000 ']) {
    expect((await refusalToTell(ana, ben, text)).reason).toBe('friends:refusals.messageLength');
  }
});

test('a repeat is confirmed and not doubled, from two sockets at once and after a block', async () => {
  const [ana, ben] = await friends();
  const tablet = await secondDevice(west, ana);
  const [first, second] = await Promise.all([
    tell(ana, ben, 'uno', 'a'),
    tell(tablet, ben, 'uno', 'a'),
  ]);
  await tablet.socket.close();
  expect(second).toEqual(first);
  expect((await tell(ana, ben, 'dos')).seq).toBe(2);

  await ben.api.safety.block.mutate({ userId: ana.id });
  ana.socket.unread.length = 0;
  expect(await tell(ana, ben, 'uno', 'a')).toEqual(first);
});

test('a repeat tells the friend of a message whose server died just after storing it', async () => {
  const [ana, ben] = await friends();
  const draft = { fromId: ana.id, toId: ben.id, clientId: 'a', text: 'uno' };
  const { id } = await appendMessage(east.platform.db, { ...draft, sentAt: east.clock.now() });

  await tell(ana, ben, 'uno', 'a');
  expect(await ben.socket.next('dm.message')).toMatchObject({ id, seq: 1, senderName: 'Ana' });
  expect((await ben.api.friends.waiting.query()).unread).toBe(1);
});

test('a repeat tells nothing to a friend who has read it, or has blocked its sender', async () => {
  const [ana, ben] = await friends();
  await tell(ana, ben, 'uno', 'read');
  await tell(ana, ben, 'dos', 'blocked');

  ben.socket.send({ type: 'dm.read', userId: ana.id, upToSeq: 1 });
  await ben.socket.next('dm.read');
  await tell(ana, ben, 'uno', 'read');
  await ben.api.safety.block.mutate({ userId: ana.id });
  await tell(ana, ben, 'dos', 'blocked');

  expect(await received(ben, 'dm.message')).toHaveLength(2);
});

test('two who write at once get numbers with no gap', async () => {
  const [ana, ben] = await friends();
  const lines = [...Array(15).keys()].map(String);
  await Promise.all(lines.flatMap((text) => [tell(ana, ben, text), tell(ben, ana, text)]));

  const chat = await chatOf(ana, ben);
  expect(chat.map(({ seq }) => seq - 1)).toEqual([...Array(30).keys()]);
  expect(chat.filter(({ fromId }) => fromId === ben.id).map(({ text }) => text)).toEqual(lines);
});

test('reading on one device clears the count on the other, as far as was seen', async () => {
  const [ana, ben] = await friends();
  const tablet = await secondDevice(east, ben);
  for (const text of ['uno', 'dos', 'tres']) await tell(ana, ben, text);
  ana.socket.send({ type: 'dm.read', userId: ben.id });
  await ana.socket.roundTrip();
  expect((await tablet.api.friends.waiting.query()).unread).toBe(3);

  ben.socket.send({ type: 'dm.read', userId: ana.id, upToSeq: 2 });
  for (const { socket } of [ana, tablet]) {
    expect(await socket.next('dm.read')).toMatchObject({ readerId: ben.id, upToSeq: 2 });
  }
  expect((await tablet.api.friends.waiting.query()).unread).toBe(1);
  expect((await chatOf(ana, ben)).map(({ readAt }) => readAt !== null)).toEqual([
    true,
    true,
    false,
  ]);
});

test('a reading is confirmed as far as it went, and a repeat to the reader alone', async () => {
  const [ana, ben] = await friends();
  await tell(ana, ben, 'uno');
  await tell(ben, ana, 'dos');
  ben.socket.send({ type: 'dm.read', userId: ana.id, upToSeq: 2 });
  ben.socket.send({ type: 'dm.read', userId: ana.id, upToSeq: 2 });

  expect(await received(ben, 'dm.read')).toMatchObject([{ upToSeq: 2 }, { upToSeq: 2 }]);
  expect(await received(ana, 'dm.read')).toMatchObject([{ upToSeq: 1 }]);
});

test('history comes in pages, the newest page first', async () => {
  const [ana, ben] = await friends();
  await seedChat(east.platform, ana, ben, 80);

  const newest = await ana.api.dm.list.query({ userId: ben.id });
  const oldest = await ana.api.dm.list.query({ userId: ben.id, cursor: newest.nextCursor });
  expect([...oldest.items, ...newest.items].map(({ seq }) => seq - 1)).toEqual([
    ...Array(80).keys(),
  ]);
  expect(oldest.nextCursor).toBeNull();
});

test('a muted learner is told why they cannot write, and can still read', async () => {
  const [ana, ben] = await friends();
  await changeProfile(east.platform, ana.id, () => ({ isMuted: true }));

  expect((await refusalToTell(ana, ben)).reason).toBe('safety:refusals.muted');
  await tell(ben, ana, 'Hola');
  expect(await chatOf(ana, ben)).toHaveLength(1);
});

test('the 301st message in a minute is told how long to wait', async () => {
  const [ana, ben] = await friends();
  for (let sent = 0; sent < 300; sent += 1) {
    if (sent === 150) await east.advance(20_000);
    await tell(ana, ben, 'Hola');
  }

  ana.socket.send({ type: 'dm.send', toId: ben.id, clientId: 'late', text: 'Hola' });
  expect(await ana.socket.next('refused')).toMatchObject({
    clientId: 'late',
    values: { retryAfterSeconds: 40 },
  });
  await east.advance(40_000);
  expect((await tell(ana, ben, 'Hola', 'late')).seq).toBe(301);
});
