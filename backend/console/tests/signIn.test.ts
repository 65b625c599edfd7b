import { HOUR_MS } from '@/domain/durations';
import { consoleBrowser, lastCodeFor, MODERATOR, signInModerator } from '@/tests/support/console';
import { startTestServer } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';

import { issueCode } from '../../features/accounts';

const server = serverForFile({ environment: { PUBLIC_URL: 'https://saywren.test' } });

const isLetIn = async (browser) => (await browser.get()).status === 200;
const tryCode = (email, code) => consoleBrowser(server).post('/sign-in/code', { email, code });

afterEach(() => server.advance(HOUR_MS));

test('a moderator signs in by code, however the address and the code are typed', async () => {
  await consoleBrowser(server).post('/sign-in', { email: ` ${MODERATOR.toUpperCase()} ` });
  const code = lastCodeFor(server, MODERATOR).replace(/^.../, '$& ');

  expect((await tryCode(MODERATOR, code)).status).toBe(303);
  expect(await tryCode(MODERATOR, code)).toMatchObject({
    status: 401,
    text: expect.stringContaining('Code not valid'),
  });
});

test('the cookie is for the console alone, and ends at sign-out or after 12 hours', async () => {
  const [leaving, staying] = [await signInModerator(server), await signInModerator(server)];
  expect(leaving.setCookie.split('; ')).toEqual(
    expect.arrayContaining(['Path=/console', 'HttpOnly', 'Secure', 'SameSite=Strict'])
  );
  expect((await leaving.get()).headers.get('cache-control')).toBe('no-store');

  const submit = await leaving.open('');
  await submit({}, { to: '/sign-out' });
  expect([await isLetIn(leaving), await isLetIn(staying)]).toEqual([false, true]);
  await server.advance(12 * HOUR_MS);
  expect(await isLetIn(staying)).toBe(false);
});

test('any other address gets the same page, no mail, and no way in even with a right code', async () => {
  const email = 'ana@example.com';
  const answerTo = async (address) => {
    const { status, text } = await consoleBrowser(server).post('/sign-in', { email: address });
    return [status, text.replaceAll(address, '')];
  };
  expect(await answerTo(email)).toEqual(await answerTo(MODERATOR));
  expect(server.mailbox.mailTo(email)).toEqual([]);

  const { code } = await issueCode(server.platform, 'console', { email }, 'test');
  expect((await tryCode(email, code)).status).toBe(401);
});

test("the app's code and token do not open the console", async () => {
  await server.nobody.post('/auth/email/start', { email: MODERATOR });
  expect((await tryCode(MODERATOR, lastCodeFor(server, MODERATOR))).status).toBe(401);

  const { token } = await server.signIn(MODERATOR);
  expect(await isLetIn(consoleBrowser(server, `saywren_staff=${token}`))).toBe(false);
});

test('a server with no moderators lets nobody in, not even with an earlier cookie', async () => {
  const { cookie } = await signInModerator(server);
  const { DATABASE_URL } = server.platform.settings;
  // A blank would bring back the dev server's test moderator.
  const bare = await startTestServer({ environment: { DATABASE_URL, MODERATOR_EMAILS: ',' } });
  try {
    expect(await isLetIn(consoleBrowser(bare, cookie))).toBe(false);
    expect(await isLetIn(await signInModerator(bare))).toBe(false);
  } finally {
    await bare.stop();
  }
});

test.each([
  ['from another site', {}, { origin: 'https://other.example' }],
  ['without its token', { formToken: '' }, {}],
])('a form %s does nothing', async (_how, fields, options) => {
  const ben = await server.addLearner();
  const submit = await (await signInModerator(server)).open(`/people/${ben.id}`);

  expect((await submit({ kind: 'grantPack', ...fields }, options)).status).toBe(403);
  expect((await ben.api.billing.summary.query()).messages).toBe(0);
});
