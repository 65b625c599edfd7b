import { hash } from 'node:crypto';

import { DAY_MS } from '@/domain/durations';
import { CloseCode } from '@/schemas/socket';
import { clientOf, refusal } from '@/tests/support/client';
import { PROFILE_FORM } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';
import { openSocket } from '@/tests/support/socket';

import { changeProfile } from '..';

const server = serverForFile();
const SIGNED_OUT = refusal('server:refusals.signedOut');

test('signing out ends that device at once, and no other', async () => {
  const phone = await server.addLearner();
  const tablet = await server.signIn(phone.email);
  const [phoneSocket, tabletSocket] = [await phone.connect(), await tablet.connect()];

  await phone.post('/auth/sign-out');

  expect(await phoneSocket.closed).toBe(CloseCode.signedOut);
  await expect(phone.api.profile.get.query()).rejects.toMatchObject(SIGNED_OUT);
  await tabletSocket.roundTrip();
  expect((await tablet.api.profile.get.query()).id).toBe(phone.id);
});

test("a token's digest ends that login and no other, and does not sign in", async () => {
  const phone = await server.addLearner();
  const tablet = await server.signIn(phone.email);
  const phoneSocket = await phone.connect();
  const digest = hash('sha256', phone.token);
  const revoke = (tokenDigest) => clientOf(server.url).post('/auth/revoke', { tokenDigest });

  const { api } = clientOf(server.url, digest);
  await expect(api.profile.get.query()).rejects.toMatchObject(SIGNED_OUT);
  expect((await revoke('not a digest')).status).toBe(400);
  expect((await revoke(digest)).status).toBe(200);
  expect((await revoke(digest)).status).toBe(200);

  expect(await phoneSocket.closed).toBe(CloseCode.signedOut);
  await expect(phone.api.profile.get.query()).rejects.toMatchObject(SIGNED_OUT);
  expect((await tablet.api.profile.get.query()).id).toBe(phone.id);
});

test('a token expires after 60 unused days, and lives on while it is used', async () => {
  const [used, unused] = [await server.addLearner(), await server.addLearner()];

  await server.advance(59 * DAY_MS);
  await used.api.profile.get.query();
  await server.advance(2 * DAY_MS);

  expect((await used.api.profile.get.query()).id).toBe(used.id);
  await expect(unused.api.profile.get.query()).rejects.toMatchObject(SIGNED_OUT);
});

test('a suspended account can read its status and sign out, and nothing else', async () => {
  const learner = await server.addLearner();
  await changeProfile(server.platform, learner.id, () => ({ status: 'suspended' }));

  expect((await learner.api.profile.get.query()).status).toBe('suspended');
  await expect(learner.api.profile.save.mutate(PROFILE_FORM)).rejects.toMatchObject(
    refusal('server:refusals.suspended')
  );

  const socket = await openSocket(server.url);
  socket.send({ type: 'auth', token: learner.token });
  expect(await socket.closed).toBe(CloseCode.suspended);

  await learner.post('/auth/sign-out');
  await expect(learner.api.profile.get.query()).rejects.toMatchObject(SIGNED_OUT);
});
