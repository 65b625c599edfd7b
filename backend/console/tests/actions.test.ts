import sharp from 'sharp';

import { CloseCode } from '@/schemas/socket';
import { MODERATOR, report, reportHost, signInModerator } from '@/tests/support/console';
import { buy } from '@/tests/support/credits';
import { addPeer, gather, pairUp, refusalToJoin } from '@/tests/support/rooms';
import { serverForFile } from '@/tests/support/serverForFile';

const COLLEAGUE = 'colleague@example.com';
const server = serverForFile({ environment: { MODERATOR_EMAILS: `${MODERATOR},${COLLEAGUE}` } });
let moderator;

beforeAll(async () => {
  moderator = await signInModerator(server);
});

const profileOf = ({ api }) => api.profile.get.query();
const isQueued = async ({ id }) => (await moderator.read()).includes(id);
const query = (...statement) => server.platform.db.$client.query(...statement);

async function recordOf({ id }) {
  const { rows } = await query(
    'select * from moderation_record where subject_id = $1 order by seq',
    [id]
  );
  return rows;
}

test('dismissing lifts the mute, clears the queue and tells each reporter once', async () => {
  const ben = await server.addLearner();
  const [{ api, connect }] = await reportHost(server, ben, 3);
  const socket = await connect();
  expect(await api.safety.hasReviewNotice.query()).toBe(false);

  await moderator.act('dismiss', ben);

  expect(await profileOf(ben)).toMatchObject({ isMuted: false, status: 'active' });
  expect(await isQueued(ben)).toBe(false);
  await socket.next('report.reviewed');
  expect(await api.safety.hasReviewNotice.query()).toBe(true);
  await api.safety.clearReviewNotice.mutate();
  expect(await api.safety.hasReviewNotice.query()).toBe(false);
  expect(await recordOf(ben)).toMatchObject([
    { kind: 'autoMute', moderator_email: null },
    { kind: 'dismiss', moderator_email: MODERATOR },
  ]);
});

test('a report that came in while the page was being read stays open', async () => {
  const ben = await server.addLearner();
  await reportHost(server, ben, 1);
  const submit = await moderator.open(`/people/${ben.id}`);
  const [late] = await reportHost(server, ben, 1);

  expect((await submit({ kind: 'dismiss' })).status).toBe(303);
  expect(await isQueued(ben)).toBe(true);
  expect(await late.api.safety.hasReviewNotice.query()).toBe(false);
});

test('unmuting leaves the reports open, and only three new ones mute again', async () => {
  const ben = await server.addLearner();
  await reportHost(server, ben, 3);
  await moderator.act('unmute', ben);
  expect(await isQueued(ben)).toBe(true);

  await reportHost(server, ben, 2);
  expect((await profileOf(ben)).isMuted).toBe(false);
  await reportHost(server, ben, 1);
  expect((await profileOf(ben)).isMuted).toBe(true);
});

test('suspension ends sockets, rooms and metering at once, and reinstating restores all', async () => {
  const [ana, ben] = [await addPeer(server), await addPeer(server)];
  await pairUp(ana, ben);
  await report(ana, ben);
  await buy(ben);
  const call = await ben.api.tutor.start.mutate({ kind: 'voice', lang: 'fr' });
  ben.socket.send({ type: 'voice.start', sessionId: call.id });
  await ben.socket.next('voice.started');

  await moderator.act('suspend', ben, { reason: ' Threats\r\nin a room ' });

  expect(await ben.socket.closed).toBe(CloseCode.suspended);
  expect(await ana.socket.next('room.left')).toMatchObject({ reason: 'partnerLeft' });
  expect(await profileOf(ben)).toMatchObject({
    status: 'suspended',
    suspensionReason: 'Threats\nin a room',
  });
  expect(await isQueued(ben)).toBe(false);

  await server.advance(60_000);
  await moderator.act('reinstate', ben);
  expect(await profileOf(ben)).toMatchObject({ status: 'active', suspensionReason: null });
  expect((await ben.api.billing.summary.query()).voiceSeconds).toBe(900);
});

test.each([' ', 'x'.repeat(501)])(
  'a suspension needs a reason, and a refused one is kept (%#)',
  async (reason) => {
    const ben = await server.addLearner();
    const { status, text } = await moderator.act('suspend', ben, { reason });

    expect(status).toBe(400);
    expect(text).toContain('Give a reason');
    expect(text).toContain(`${reason}</textarea`);
    expect(await recordOf(ben)).toEqual([]);
  }
);

test('two moderators who act on one report give one outcome', async () => {
  const ben = await server.addLearner();
  await reportHost(server, ben, 1);
  const first = await moderator.open(`/people/${ben.id}`);
  const second = await (await signInModerator(server, COLLEAGUE)).open(`/people/${ben.id}`);

  const answers = await Promise.all([
    first({ kind: 'dismiss' }),
    second({ kind: 'suspend', reason: 'Spam' }),
  ]);

  expect(answers.map(({ status }) => status).sort()).toEqual([303, 409]);
  const { status } = await profileOf(ben);
  expect(await recordOf(ben)).toMatchObject([
    { kind: status === 'active' ? 'dismiss' : 'suspend' },
  ]);
});

test('a double click grants one pack, with no payment', async () => {
  const ben = await server.addLearner();
  const submit = await moderator.open(`/people/${ben.id}`);
  await Promise.all([submit({ kind: 'grantPack' }), submit({ kind: 'grantPack' })]);

  expect(await ben.api.billing.summary.query()).toMatchObject({ messages: 60, payments: [] });
  expect(await recordOf(ben)).toMatchObject([{ kind: 'grantPack' }]);
});

test('a reset name and avatar are gone from a live room at once', async () => {
  const [ana, ben] = [await addPeer(server), await addPeer(server, { displayName: 'Rude' })];
  const body = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const upload = await fetch(`${server.url}/avatar`, { method: 'PUT', headers: ben.headers, body });
  const { avatarUrl } = await upload.json();
  await gather(ben, ana);

  await moderator.act('resetName', ben);
  await moderator.act('resetAvatar', ben);

  const { room } = await ana.socket.next(
    'room.changed',
    (news) => !news.room.members[0].person.avatarUrl
  );
  expect(room.members[0].person.displayName).toMatch(/^Learner \d{4}$/);
  expect((await fetch(server.url + avatarUrl)).status).toBe(404);
});

test('closing a room sends everyone out for good, once', async () => {
  const [ana, ben] = [await addPeer(server), await addPeer(server)];
  const roomId = await gather(ben, ana);
  expect(await moderator.read('/rooms')).toContain(roomId);
  const submit = await moderator.open('/rooms');
  const close = async () => (await submit({}, { to: `/rooms/${roomId}/close` })).status;

  expect([await close(), await close()]).toEqual([303, 409]);
  expect(await ana.socket.next('room.left')).toMatchObject({ reason: 'closed' });
  expect(await refusalToJoin(ben, roomId)).toBe('unavailable');
  expect(await recordOf(ben)).toMatchObject([{ kind: 'closeRoom' }]);
});

test.each([
  `update moderation_record set kind = 'dismiss'`,
  `update moderation_record set note = null`,
  `delete from moderation_record`,
  `truncate moderation_record`,
])('PostgreSQL refuses: %s', async (statement) => {
  await moderator.act('suspend', await server.addLearner(), { reason: 'Spam' });
  await expect(query(statement)).rejects.toThrow('cannot be edited');
});
