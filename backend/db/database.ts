import path from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';

import { SECOND_MS } from '@/domain/durations';

import type { Logger } from '../platform/logger';

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;

// A server that is cut off in mid-transaction keeps its locks for this long, of a call's 20 s.
const ABANDONED_TRANSACTION_MS = 10 * SECOND_MS;

// The build copies this folder to the same place beside the bundle.
const MIGRATIONS_FOLDER = path.join(__dirname, 'migrations');

export type Database = NodePgDatabase & { $client: Pool | PoolClient };

// Each one learns the tables' column names as it goes, which is too slow to do for each transaction.
const databases = new WeakMap<Pool | PoolClient, Database>();

export function databaseOver(client: Pool | PoolClient): Database {
  const db = databases.get(client) ?? drizzle({ client, casing: 'snake_case' });
  databases.set(client, db);
  return db;
}

/** A host with several addresses fails with one error for each, under one with no message. */
export function connectionProblem(error: unknown): string {
  const first: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return first instanceof Error ? first.message : String(first);
}

interface PoolLimits {
  size: number;
  /** How long to wait for an answer. A link that goes silent gives no error by itself. */
  timeoutMs?: number;
}

export function createPool(url: string, logger: Logger, { size, timeoutMs }: PoolLimits): Pool {
  const pool = new Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: Math.min(CONNECT_TIMEOUT_MS, timeoutMs ?? Infinity),
    query_timeout: timeoutMs,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
  });

  // Without both listeners, a connection that breaks would end the process.
  pool.on('error', () => logger.warn('dropped a broken database connection'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection broke'));
  });
  return pool;
}

/** Runs `setUp`, for as long as it takes, while no other server is setting up the same database. */
export async function aloneInDatabase(
  url: string,
  logger: Logger,
  setUp: (client: PoolClient) => Promise<void>
): Promise<void> {
  const pool = createPool(url, logger, { size: 1 });
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error(`PostgreSQL at DATABASE_URL cannot be reached: ${connectionProblem(error)}`);
  });

  try {
    await client.query(`select pg_advisory_lock(hashtextextended('set-up', 0))`);
    await setUp(client);
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
    await pool.end();
  }
}

export async function applyMigrations(client: PoolClient): Promise<void> {
  await migrate(databaseOver(client), { migrationsFolder: MIGRATIONS_FOLDER });
}
