import { randomBytes } from 'node:crypto';

import {
  createDatabaseIfMissing,
  devDatabaseUrl,
  dropDatabase,
  siblingDatabase,
} from '@/dev/postgres';

/** An empty database of its own, on the PostgreSQL that `npm run dev` uses. */
export async function createTestDatabase() {
  const url = siblingDatabase(devDatabaseUrl(), `saywren_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
