import { sql } from 'drizzle-orm';

import { PROFILE_FORM, startTestServer } from '@/tests/support/server';
import { serverForFile } from '@/tests/support/serverForFile';

import { createLogger } from '../platform/logger';

const logLines = [];
const server = serverForFile({
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});

const postRaw = (path, body, headers = {}) =>
  fetch(server.url + path, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });

test('every answer has security headers and a request id that is also in the log', async () => {
  const response = await fetch(`${server.url}/health`);

  expect(await response.json()).toEqual({ status: 'ok' });
  expect(response.headers.get('content-security-policy')).toContain("default-src 'self'");
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  expect(logLines.at(-1)).toContain(response.headers.get('x-request-id'));
});

describe.each(['/auth/email/start', '/trpc/profile.save'])('%s', (path) => {
  test.each([
    ['too large', JSON.stringify({ email: 'a'.repeat(200_000) }), 413],
    ['not JSON', '{"email":', 400],
    ['nested 10,000 deep', '['.repeat(10_000) + ']'.repeat(10_000), 400],
  ])('refuses a body that is %s', async (_name, body, status) => {
    const { headers } = await server.addLearner();
    expect((await postRaw(path, body, headers)).status).toBe(status);
  });
});

test('a failed query tells neither the caller nor the log what was in it', async () => {
  const learner = await server.addLearner();
  await server.platform.db.execute(
    sql`alter table profiles add constraint no_z check (display_name not like 'Z%')`
  );

  const { status, body } = await learner.post('/trpc/profile.save', {
    ...PROFILE_FORM,
    displayName: 'Zenobia',
  });

  expect([status, body.error.data.refusal.reason]).toEqual([500, 'server:refusals.unexpected']);
  expect(JSON.stringify(body)).not.toMatch(/no_z|display_name|stack/);
  const log = logLines.join('');
  expect(log).toContain('no_z');
  for (const secret of ['Zenobia', learner.token, learner.email]) expect(log).not.toContain(secret);
});

test('a timer whose task fails is logged, and the server carries on', async () => {
  server.platform.clock.after(1, () => Promise.reject(new Error('the timer failed')));
  await server.advance(1);
  expect(logLines.join('')).toContain('the timer failed');
});

test('a flood from one address is told how long to wait', async () => {
  const guarded = await startTestServer({ environment: { REQUESTS_PER_IP_MINUTE: '2' } });
  const ask = () => fetch(`${guarded.url}/trpc/profile.get`);
  const answers = [await ask(), await ask(), await ask(), await fetch(`${guarded.url}/health`)];
  await guarded.stop();

  expect(answers.map(({ status }) => status)).toEqual([401, 401, 429, 200]);
  expect(Number(answers[2].headers.get('retry-after'))).toBeGreaterThan(0);
});
