import sharp from 'sharp';

import { HOUR_MS } from '@/domain/durations';
import { openChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { report, reportHost } from '@/tests/support/console';
import { buy } from '@/tests/support/credits';
import { gather, hears, received, setMuted } from '@/tests/support/rooms';
import { PROFILE_FORM } from '@/tests/support/server';
import { twoServersForFile } from '@/tests/support/twoServers';

const { east, people } = twoServersForFile();

const isMuted = async ({ api }) => (await api.profile.get.query()).isMuted;

test('the third reporter mutes the account at once, in a live room too', async () => {
  const [ben, ana, ...others] = await people(4);
  const roomId = await gather(ben, ana, ...others);
  await setMuted(ben, roomId, false);
  for (const reporter of others) await report(reporter, ben);
  expect(await hears(ana, ben)).toBe(true);

  await report(ana, ben);

  expect(await hears(ana, ben)).toBe(false);
  const { room } = (await received(ana, 'room.changed')).at(-1);
  expect(room.members[0]).toMatchObject({ person: { id: ben.id }, muted: true });
  ben.socket.send({ type: 'room.message', roomId, text: 'Allô ?' });
  expect(await ben.socket.next('refused')).toMatchObject({ reason: 'safety:refusals.muted' });
});

test('three reports at the same moment mute, and the tutor still answers', async () => {
  const ben = await east.addLearner();
  await reportHost(east, ben, 3);
  await buy(ben);

  expect(await isMuted(ben)).toBe(true);
  expect((await (await openChat(ben)).send()).reply).not.toBe('');
});

test('a muted learner cannot speak through a new name or picture, and can change the rest', async () => {
  const ben = await east.addLearner();
  await reportHost(east, ben, 3);
  const save = (changes) => ben.api.profile.save.mutate({ ...PROFILE_FORM, ...changes });
  const create = { width: 8, height: 8, channels: 3, background: 'red' };
  const body = await sharp({ create }).png().toBuffer();

  const upload = await fetch(`${east.url}/avatar`, { method: 'PUT', headers: ben.headers, body });

  expect((await upload.json()).error.reason).toBe('safety:refusals.muted');
  await expect(save({ displayName: 'Call me' })).rejects.toMatchObject(
    refusal('safety:refusals.muted')
  );
  expect(await save({ timezone: 'Asia/Tokyo' })).toMatchObject({
    timezone: 'Asia/Tokyo',
    avatarUrl: null,
  });
});

test('one person who reports three times mutes nobody, even from three accounts in turn', async () => {
  const ben = await east.addLearner();
  const [ana] = await reportHost(east, ben, 1);
  await report(ana, ben);
  await report(ana, ben);
  expect(await isMuted(ben)).toBe(false);

  for (let round = 0; round < 3; round += 1) {
    const [again] = await reportHost(east, ben, 1);
    await again.api.account.delete.mutate({ confirmation: 'DELETE' });
  }
  expect(await isMuted(ben)).toBe(false);
});

test.each([
  [24 * HOUR_MS - 1, true],
  [24 * HOUR_MS, false],
])('with %i ms between the first report and the third, muted is %s', async (gapMs, muted) => {
  const ben = await east.addLearner();
  await reportHost(east, ben, 1);
  await east.advance(gapMs);
  await reportHost(east, ben, 2);
  expect(await isMuted(ben)).toBe(muted);
});
