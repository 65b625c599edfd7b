import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { createTestDatabase } from '@/tests/support/database';
import { startTestServer } from '@/tests/support/server';

import { readSettings } from '../platform/settings';

const SETTINGS = {
  DATABASE_URL: 'postgres://localhost/unused',
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'hello@example.com',
  TUTOR_URL: 'http://localhost/v1',
  TUTOR_MODEL: 'any',
};

function spawnShippedServer(changes) {
  const env = { ...process.env, ...SETTINGS, ...changes };
  return spawn(process.execPath, ['--import', 'tsx', 'backend/main.ts'], { env });
}

test('settings are read as people write them', () => {
  const settings = readSettings({
    ...SETTINGS,
    PORT: ' 8080\r',
    TUTOR_API_KEY: '',
    MODERATOR_EMAILS: 'Ana@Example.com, eva@example.com,',
  });

  expect(settings).toMatchObject({
    PORT: 8080,
    MODERATOR_EMAILS: ['ana@example.com', 'eva@example.com'],
  });
  expect(settings.TUTOR_API_KEY).toBeUndefined();
});

test('wrong settings are named in one line, without their values', () => {
  expect(() => readSettings({ ...SETTINGS, SMTP_URL: 'me:secret@host', TUTOR_URL: ' ' })).toThrow(
    new Error(
      'SMTP_URL must look like smtps://user:password@host:465; TUTOR_URL is not set (see .env.example)'
    )
  );
});

test('a database that cannot be reached stops the server with one line', async () => {
  const hangingUp = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(hangingUp, 'listening');

  const child = spawnShippedServer({
    DATABASE_URL: `postgres://me:secret@127.0.0.1:${hangingUp.address().port}/saywren`,
  });
  const [complaint, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  hangingUp.close();

  expect(exitCode).toBe(1);
  expect(complaint).toMatch(
    /^Saywren cannot start: PostgreSQL at DATABASE_URL cannot be reached: .+\n$/
  );
  expect(complaint).not.toContain('secret');
});

test('the shipped entry has no dev routes, and stops cleanly on SIGTERM', async () => {
  const database = await createTestDatabase();
  const child = spawnShippedServer({ DATABASE_URL: database.url });
  const [firstLine] = await once(createInterface(child.stdout), 'line');

  const { status } = await fetch(`http://127.0.0.1:${JSON.parse(firstLine).port}/dev/clock`, {
    method: 'POST',
    body: JSON.stringify({ advanceSeconds: 1 }),
  });
  child.kill('SIGTERM');
  const [exitCode] = await once(child, 'exit');
  await database.drop();

  expect([status, exitCode]).toEqual([404, 0]);
});

test('servers that start at once on an empty database all come up', async () => {
  const database = await createTestDatabase();
  const start = () => startTestServer({ environment: { DATABASE_URL: database.url } });
  const servers = await Promise.all([start(), start(), start()]);

  const { email, id } = await servers[0].addLearner();
  const elsewhere = await servers[2].signIn(email);
  await Promise.all(servers.map((server) => server.stop()));
  await database.drop();

  expect(elsewhere.id).toBe(id);
});
