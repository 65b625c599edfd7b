import { randomUUID } from 'node:crypto';

import { createLogger } from '@/backend/platform/logger';
import { HOUR_MS, MINUTE_MS } from '@/domain/durations';
import { clientOf } from '@/tests/support/client';
import { freshEmail, startTestServer } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';

import { logins, signInCodes } from '../tables';

const server = serverForFile();

const start = (body) => server.nobody.post('/auth/email/start', body);
const verify = (body) => server.nobody.post('/auth/email/verify', body);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(email = freshEmail()) {
  await start({ email });
  return { email, code: server.mailbox.mailTo(email)[0].text.match(/\d{6}/)[0] };
}

test('a mailed code signs in, once', async () => {
  const attempt = await askForCode();

  const { body } = await verify(attempt);
  expect(body.profile).toMatchObject({ email: attempt.email, isOnboarded: false });
  expect(await clientOf(server.url, body.token).api.profile.get.query()).toEqual(body.profile);

  const again = await verify(attempt);
  expect(again).toMatchObject({ status: 401, body: { error: { message: 'Code not valid' } } });
});

test('ten requests that race with one code open one login', async () => {
  const attempt = await askForCode();
  const answers = await Promise.all(Array.from({ length: 10 }, () => verify(attempt)));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
});

test('neither the code nor the token is stored readably', async () => {
  const attempt = await askForCode();
  const { body } = await verify(attempt);

  const { db } = server.platform;
  const stored = [...(await db.select().from(signInCodes)), ...(await db.select().from(logins))];
  expect(stored.flatMap(Object.values)).not.toContain(attempt.code);
  expect(JSON.stringify(stored)).not.toContain(body.token);
});

test('a code is good for ten minutes', async () => {
  const [early, late] = [await askForCode(), await askForCode()];

  await server.advance(10 * MINUTE_MS - 1);
  expect((await verify(early)).status).toBe(200);
  await server.advance(1);
  expect((await verify(late)).status).toBe(401);
});

test.each([
  [4, 200],
  [5, 401],
  [40, 401],
])('after %i wrong tries at once, the right code gets %i', async (tries, status) => {
  const { email, code } = await askForCode();
  await Promise.all(Array.from({ length: tries }, () => verify({ email, code: otherThan(code) })));

  expect((await verify({ email, code })).status).toBe(status);
  expect((await verify(await askForCode(email))).status).toBe(200);
});

test('a resend neither voids the earlier mail nor resets the count of wrong tries', async () => {
  const first = await askForCode();
  await askForCode(first.email);
  expect((await verify(first)).status).toBe(200);

  const { email } = await askForCode();
  for (let tries = 0; tries < 4; tries += 1) await verify({ email, code: '1' });
  const resent = await askForCode(email);
  await verify({ email, code: '1' });
  expect((await verify(resent)).status).toBe(401);
});

test('the address and the code may be typed as people type them', async () => {
  const fullWidth = (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
  const spaced = (code) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
  const ids = [];

  for (const retype of [fullWidth, spaced]) {
    await start({ email: ' Ana@Example.COM ' });
    const code = server.mailbox.mailTo('ana@example.com')[0].text.match(/\d{6}/)[0];
    const { body } = await verify({ email: 'ａｎａ＠example.com', code: retype(code) });
    ids.push(body.profile.id);
  }
  expect(ids[0]).toBe(ids[1]);
});

test('starting answers the same whether or not the account exists', async () => {
  const { email } = await server.addLearner();
  expect(await start({ email })).toEqual(await start({ email: freshEmail() }));
});

test.each(['', 'ana', 'ana@example.com\r\nBcc: eva@example.com'])(
  '%j is no address',
  async (email) => {
    const { status, body } = await start({ email });
    expect([status, body.error.reason]).toEqual([400, 'accounts:refusals.emailNotValid']);
  }
);

test('a retried start sends no second mail', async () => {
  const attempt = { email: freshEmail(), attemptId: randomUUID() };
  await Promise.all([start(attempt), start(attempt)]);
  expect(server.mailbox.mailTo(attempt.email)).toHaveLength(1);
});

test('a verify whose answer was lost can be retried by its device alone', async () => {
  const attempt = await askForCode();
  const attemptId = randomUUID();
  await verify({ ...attempt, attemptId });

  expect((await verify(attempt)).status).toBe(401);
  expect((await verify({ ...attempt, attemptId: randomUUID() })).status).toBe(401);
  expect((await verify({ ...attempt, attemptId })).status).toBe(200);
});

test('an address gets ten codes an hour', async () => {
  const email = freshEmail();
  for (let sent = 0; sent < 10; sent += 1) await start({ email });

  expect((await start({ email })).status).toBe(429);
  expect(server.mailbox.mailTo(email)).toHaveLength(10);
  await server.advance(HOUR_MS);
  expect((await start({ email })).status).toBe(200);
});

test('the limit for each IP believes only the trusted proxy', async () => {
  const environment = { SIGN_INS_PER_IP_HOUR: '1', TRUSTED_PROXIES: '1' };
  const proxied = await startTestServer({ environment });
  const statuses = [];

  for (const forwardedFor of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
    const { status } = await fetch(`${proxied.url}/auth/email/start`, {
      method: 'POST',
      headers: { 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: freshEmail() }),
    });
    statuses.push(status);
  }
  await proxied.stop();

  expect(statuses).toEqual([200, 429, 200]);
});

test('a mail that fails is reported, and its retry sends one', async () => {
  const send = jest.fn().mockRejectedValueOnce(new Error('refused'));
  const flaky = await startTestServer({
    ports: { mailer: { send } },
    environment: { LOG_LEVEL: 'silent' },
  });
  const attempt = { email: freshEmail(), attemptId: randomUUID() };

  const failed = await flaky.nobody.post('/auth/email/start', attempt);
  const retried = await flaky.nobody.post('/auth/email/start', attempt);
  await flaky.stop();

  expect(failed.body.error.reason).toBe('accounts:refusals.mailNotSent');
  expect(retried.status).toBe(200);
  expect(send).toHaveBeenCalledTimes(2);
});

test('tries made while mail was down do not lock the address out afterwards', async () => {
  const send = jest.fn().mockRejectedValue(new Error('No mail server'));
  const flaky = await startTestServer({
    ports: { mailer: { send } },
    logger: createLogger('silent'),
  });
  const tryStart = () => flaky.nobody.post('/auth/email/start', { email: 'ana@example.com' });

  for (let tries = 0; tries < 10; tries += 1) await tryStart();
  send.mockResolvedValue(undefined);
  const { status } = await tryStart();
  await flaky.stop();

  expect(status).toBe(200);
});
