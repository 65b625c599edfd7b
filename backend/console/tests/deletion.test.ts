import { fingerprint } from '@/backend/platform';
import { DAY_MS } from '@/domain/durations';
import { refusal } from '@/tests/support/client';
import { report, reportHost, signInModerator } from '@/tests/support/console';
import { serverForFile } from '@/tests/support/serverForFile';
import { tablesHolding } from '@/tests/support/tablesHolding';

const server = serverForFile();

const signUpAgain = async ({ email }) => (await server.signIn(email)).profile;

async function leave({ api }) {
  await api.account.delete.mutate({ confirmation: 'DELETE' });
  await server.runDue();
}

test('an auto-muted learner who signs up again is still muted, and still under review', async () => {
  const moderator = await signInModerator(server);
  const ben = await server.addLearner();
  await reportHost(server, ben, 3, { note: 'Il hurle' });
  await leave(ben);

  const again = await signUpAgain(ben);
  expect(again).toMatchObject({ isMuted: true, isOnboarded: false });
  expect(await moderator.read()).toContain(again.id);
  expect(await moderator.read()).not.toContain(ben.id);
  expect(await moderator.read(`/people/${again.id}`)).toContain('Il hurle');

  await moderator.act('dismiss', again);
  expect(await signUpAgain(ben)).toMatchObject({ id: again.id, isMuted: false });
});

test.each([
  [29, { status: 'suspended', suspensionReason: 'Scams' }],
  [30, { status: 'active', suspensionReason: null }],
])(
  '%i days after staff delete a suspended account, its address gives %j',
  async (days, standing) => {
    const moderator = await signInModerator(server);
    const ben = await server.addLearner();
    await moderator.act('suspend', ben, { reason: 'Scams' });
    expect((await moderator.act('delete', ben, { confirmation: 'yes' })).status).toBe(400);
    await moderator.act('delete', ben, { confirmation: 'delete' });
    await server.advance(days * DAY_MS);

    expect(await tablesHolding(server, ben.email)).toEqual([]);
    expect(await signUpAgain(ben)).toMatchObject(standing);
  }
);

test.each([
  ['suspend', { status: 'suspended' }],
  ['dismiss', { status: 'active', isMuted: false }],
])(
  'a moderator can still %s after the deletion, and the evidence then goes',
  async (kind, standing) => {
    const ben = await server.addLearner();
    await reportHost(server, ben, 3, { note: 'Il menace' });
    await leave(ben);

    await (await signInModerator(server)).act(kind, ben, { reason: 'Threats' });

    expect(await tablesHolding(server, 'Il menace')).toEqual([]);
    expect(await signUpAgain(ben)).toMatchObject(standing);
  }
);

test('of an account in good standing, only the open reports stay, and for 30 days', async () => {
  const moderator = await signInModerator(server);
  const ben = await server.addLearner();
  await reportHost(server, ben, 1, { note: 'Affaire close' });
  await moderator.act('suspend', ben, { reason: 'Affaire close' });
  await moderator.act('reinstate', ben);
  const [ana] = await reportHost(server, ben, 1, { note: 'Affaire ouverte' });
  await leave(ben);

  expect(await tablesHolding(server, fingerprint(ben.email))).toEqual([]);
  expect(await tablesHolding(server, 'Affaire close')).toEqual([]);
  expect(await tablesHolding(server, 'Affaire ouverte')).toEqual(['public.reports']);
  await expect(report(ana, ben)).rejects.toMatchObject(refusal('safety:refusals.accountGone'));

  await server.advance(30 * DAY_MS);
  expect(await tablesHolding(server, 'Affaire ouverte')).toEqual([]);
  expect(await (await signInModerator(server)).read()).not.toContain(ben.id);
});
