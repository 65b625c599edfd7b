import { HOUR_MS, MINUTE_MS } from '@/domain/durations';
import { befriend, tell } from '@/tests/support/friends';
import { addPeer } from '@/tests/support/rooms';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();
let ana;
let ben;

beforeEach(async () => {
  [ana, ben] = [await addPeer(server), await addPeer(server)];
  await ben.api.profile.setPreferences.mutate({ notificationsOn: true });
});

async function mailAfter(ms) {
  await server.advance(ms);
  await Promise.all([ana.socket.roundTrip(), ben.socket.roundTrip()]);
  return server.mailbox.mailTo(ben.email);
}

async function read() {
  ben.socket.send({ type: 'dm.read', userId: ana.id });
  await ben.socket.roundTrip();
}

test('one mail comes after an hour, without the text, and no more until the learner is back', async () => {
  await befriend(ana, ben);
  await tell(ana, ben, 'un secreto');
  expect(await mailAfter(59 * MINUTE_MS)).toEqual([]);

  const [mail] = await mailAfter(MINUTE_MS);
  expect(mail.text).toContain('http://localhost:8081/friends');
  expect(JSON.stringify(mail)).not.toContain('secreto');

  await tell(ana, ben, 'otro');
  expect(await mailAfter(2 * HOUR_MS)).toHaveLength(1);
  await read();
  await tell(ana, ben, 'y otro');
  expect(await mailAfter(HOUR_MS)).toHaveLength(2);
});

test('an unanswered request is mailed too', async () => {
  await ana.api.friends.request.mutate({ userId: ben.id });
  expect(await mailAfter(HOUR_MS)).toHaveLength(1);
});

test.each([
  ['it was read', read],
  ['its sender was blocked', () => ben.api.safety.block.mutate({ userId: ana.id })],
  [
    'notifications are off',
    () => ben.api.profile.setPreferences.mutate({ notificationsOn: false }),
  ],
])('no mail comes if %s', async (_name, act) => {
  await befriend(ana, ben);
  await tell(ana, ben, 'Hola');
  await act();
  expect(await mailAfter(2 * HOUR_MS)).toEqual([]);
});
