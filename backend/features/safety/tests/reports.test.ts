import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { refusal } from '@/tests/support/client';
import { createRoom, gather, join, pairUp, received, write } from '@/tests/support/rooms';
import { twoServersForFile } from '@/tests/support/twoServers';

import { reports } from '../tables';

const DAY_SECONDS = 24 * 3600;

const { east, people, pass } = twoServersForFile();

const stored = (id) => east.platform.db.select().from(reports).where(eq(reports.id, id));

async function report(reporter, target, form = {}) {
  const { id } = await reporter.api.safety.report.mutate({
    targetId: target.id,
    reason: 'harassment',
    ...form,
  });
  return (await stored(id))[0];
}

async function erase({ api, socket }) {
  await api.account.delete.mutate({ confirmation: 'DELETE' });
  await socket.closed;
  await east.runDue();
}

test('a report keeps the last 50 messages between the two', async () => {
  const [ana, ben] = await people(2);
  const roomId = await pairUp(ana, ben);
  const lines = Array.from({ length: 56 }, (_, index) => ({
    sender: index % 2 ? ana : ben,
    text: `ligne ${index}`,
  }));
  for (const { sender, text } of lines) await write(sender, roomId, text);

  expect(await report(ana, ben, { roomId, note: ' Il insiste. ' })).toMatchObject({
    reporterId: ana.id,
    targetId: ben.id,
    roomId,
    reason: 'harassment',
    note: 'Il insiste.',
    evidence: lines.slice(6).map(({ sender, text }) => ({ senderId: sender.id, text })),
  });
});

test('evidence leaves out other people, and what was written while one of the two was away', async () => {
  const [ana, ben, cleo] = await people(3);
  const roomId = await gather(cleo, ben);
  await write(ben, roomId, 'avant');
  await join(ana, roomId);
  await write(ben, roomId, 'pendant');
  await write(cleo, roomId, 'témoin');
  await gather(ana);
  await pass(1);
  await write(ben, roomId, 'après');

  expect((await report(ana, ben)).evidence).toMatchObject([{ text: 'pendant' }]);
});

test('one can report only someone met, or the host of a listed room', async () => {
  const [ana, ben] = await people(2);
  await expect(report(ana, ben)).rejects.toMatchObject(refusal('safety:refusals.notMet'));
  await expect(report(ana, { id: randomUUID() })).rejects.toMatchObject(
    refusal('safety:refusals.notMet')
  );

  const roomId = await createRoom(ben);
  expect(await report(ana, ben, { roomId })).toMatchObject({ roomId, evidence: [] });
  expect(await report(ana, ben, { roomId: await createRoom(ana) })).toMatchObject({ roomId: null });
  await expect(report(ben, ben)).rejects.toMatchObject(refusal('safety:refusals.notYourself'));
});

test('blocking someone does not keep them from reporting it', async () => {
  const [ana, ben] = await people(2);
  await write(ben, await pairUp(ana, ben), 'menace');
  await ben.api.safety.block.mutate({ userId: ana.id });
  expect((await report(ana, ben)).evidence).toMatchObject([{ text: 'menace' }]);
});

test('"also block" blocks, and a report alone does not', async () => {
  const [ana, ben] = await people(2);
  await pairUp(ana, ben);
  await report(ana, ben);
  expect(await received(ben, 'room.left')).toEqual([]);

  await report(ana, ben, { alsoBlock: true });
  expect(await received(ben, 'room.left')).toMatchObject([{ reason: 'partnerLeft' }]);
});

test.each([
  [{ reason: 'boring' }, 'safety:refusals.reasonNeeded'],
  [{ note: 'x'.repeat(501) }, 'safety:refusals.noteLength'],
])('a malformed report is refused (%#)', async (form, reason) => {
  const [ana, ben] = await people(2);
  await expect(report(ana, ben, form)).rejects.toMatchObject(refusal(reason));
});

test("deletion takes the reporter's words at once, and the target's within 30 days", async () => {
  const [ana, ben] = await people(2);
  const roomId = await pairUp(ana, ben);
  await write(ben, roomId, 'menace');
  await write(ana, roomId, 'arrête');
  const { id } = await report(ana, ben, { note: 'Au secours' });

  await erase(ana);
  await erase(ben);
  expect(await stored(id)).toMatchObject([{ note: null, evidence: [{ text: 'menace' }] }]);
  await pass(30 * DAY_SECONDS);
  expect(await stored(id)).toEqual([]);
});

test('Recent people lists those met in the last 30 days, the latest first', async () => {
  const [ana, ben, cleo] = await people(3);
  const recent = async () =>
    (await ana.api.safety.recentPeople.query({})).items.map(({ person }) => person.id);
  async function talkWith(partner) {
    ana.socket.send({ type: 'room.leave', roomId: await pairUp(ana, partner) });
    await ana.socket.next('room.left');
  }

  await talkWith(ben);
  await pass(DAY_SECONDS);
  await talkWith(cleo);
  expect(await recent()).toEqual([cleo.id, ben.id]);
  await pass(29.5 * DAY_SECONDS);
  expect(await recent()).toEqual([cleo.id]);
});
