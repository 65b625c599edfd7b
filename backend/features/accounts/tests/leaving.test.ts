import { CloseCode } from '@/schemas/socket';
import { refusal } from '@/tests/support/client';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();

test('deleting needs the typed confirmation', async () => {
  const learner = await server.addLearner();
  const deleting = learner.api.account.delete.mutate({ confirmation: 'yes' });

  await expect(deleting).rejects.toMatchObject(refusal('accounts:refusals.confirmationNeeded'));
  expect((await learner.api.profile.get.query()).status).toBe('active');
});

test('deleting ends access on every device, and frees the address', async () => {
  const phone = await server.addLearner();
  const tablet = await server.signIn(phone.email);
  const socket = await tablet.connect();

  await phone.api.account.delete.mutate({ confirmation: ' delete ' });

  expect(await socket.closed).toBe(CloseCode.signedOut);
  await expect(tablet.api.profile.get.query()).rejects.toMatchObject(
    refusal('server:refusals.signedOut')
  );
  const afresh = await server.signIn(phone.email);
  expect(afresh.id).not.toBe(phone.id);
  expect(afresh.profile.isOnboarded).toBe(false);
});

test('the export holds the profile', async () => {
  const learner = await server.addLearner();
  expect(await learner.api.account.export.mutate()).toMatchObject({ profile: learner.profile });
});
