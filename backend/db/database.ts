import path from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';

import { SECOND_MS } from '@/domain/durations';

import type { Logger } from '../platform/logger';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

// The build copies this folder to the same place beside the bundle.
const MIGRATIONS_FOLDER = path.join(__dirname, 'migrations');

export type Database = NodePgDatabase & { $client: Pool | PoolClient };

export function databaseOver(client: Pool | PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** A host with several addresses fails with one error for each, under one with no message. */
export function connectionProblem(error: unknown): string {
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return first instanceof Error ? first.message : String(first);
}

export function createPool(url: string, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });

  // Without both listeners, a connection that breaks would end the process.
  pool.on('error', () => logger.warn('dropped a broken database connection'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection broke'));
  });
  return pool;
}

/** Runs `setUp` while no other server is setting up the same database. */
export async function aloneInDatabase(pool: Pool, setUp: () => Promise<void>): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error(`PostgreSQL at DATABASE_URL cannot be reached: ${connectionProblem(error)}`);
  });

  try {
    await client.query(`select pg_advisory_lock(hashtextextended('set-up', 0))`);
    await setUp();
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

export async function applyMigrations(pool: Pool): Promise<void> {
  await migrate(databaseOver(pool), { migrationsFolder: MIGRATIONS_FOLDER });
}
