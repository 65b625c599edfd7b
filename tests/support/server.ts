import { randomUUID } from 'node:crypto';

import { openLogin, saveProfile } from '@/backend/features/accounts';
import { startDevServer, type DevServerOptions } from '@/dev/devServer';
import { createStoppedClock } from '@/dev/stand-ins/clock';
import type { ProfileForm } from '@/schemas/accounts';

import { clientOf } from './client';
import { createTestDatabase } from './database';

export const PROFILE_FORM: ProfileForm = {
  displayName: 'Ana',
  spokenLangs: ['en'],
  learning: [{ lang: 'es', level: 'A2' }],
  interests: [],
  timezone: 'UTC',
  isAdult: true,
};

export function freshEmail() {
  return `${randomUUID()}@example.com`;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestLearner = Awaited<ReturnType<TestServer['addLearner']>>;

/**
 * The dev server on a free port, with a clock that stands still until `advance` moves it. It gets a
 * database of its own, unless `environment.DATABASE_URL` names one to share or to restart on.
 */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  const ownDatabase = options.environment?.DATABASE_URL ? undefined : await createTestDatabase();
  const server = await startDevServer({
    clock: createStoppedClock(),
    ...options,
    environment: {
      DATABASE_URL: ownDatabase?.url,
      // Test files run side by side, and PostgreSQL allows 100 connections by default.
      DATABASE_CONNECTIONS: '5',
      PORT: '0',
      LOG_LEVEL: 'error',
      ...options.environment,
    },
  });
  const url = `http://127.0.0.1:${server.port}`;

  /** Signs one more device in. A new address has no profile yet. */
  async function signIn(email = freshEmail()) {
    const { token, profile } = await openLogin(server.platform, email);
    return { id: profile.id, email, profile, ...clientOf(url, token) };
  }

  return {
    ...server,
    url,
    signIn,
    nobody: clientOf(url),
    async addLearner(form: Partial<ProfileForm> = {}) {
      const device = await signIn();
      const profile = await saveProfile(server.platform, device.id, { ...PROFILE_FORM, ...form });
      return { ...device, profile };
    },
    async stop() {
      await server.stop();
      await ownDatabase?.drop();
    },
  };
}
