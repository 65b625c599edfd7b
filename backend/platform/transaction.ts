import { Pool } from 'pg';

import { databaseOver } from '../db/database';
import type { Platform } from './platform';
import { Refusal } from './refusal';

/**
 * Runs `work` in one transaction, or in the one that is already open. Pass `tx` to everything
 * inside: events then go out, and jobs start, only if the transaction commits.
 */
export async function inTransaction<Result>(
  platform: Platform,
  work: (tx: Platform) => Promise<Result>
): Promise<Result> {
  const pool = platform.db.$client;
  if (!(pool instanceof Pool)) return work(platform);

  const client = await pool.connect();
  const db = databaseOver(client);
  const effects: (() => void)[] = [];
  const tx: Platform = { ...platform, db, afterCommit: (effect) => effects.push(effect) };

  const result = await db
    .transaction(() => work(tx))
    .catch((error: unknown) => {
      // After a timeout the transaction may still be open, and must not pass to the next caller.
      const isRolledBack = error instanceof Refusal;
      client.release(!isRolledBack);
      throw error;
    });
  client.release();
  for (const effect of effects) effect();
  return result;
}

/** Waits until no other transaction, on any server, holds `name`, and holds it to the end of `tx`. */
export async function holdLock(tx: Platform, name: string): Promise<void> {
  await tx.db.$client.query({
    name: 'hold_lock',
    text: 'select pg_advisory_xact_lock(hashtextextended($1, 0))',
    values: [name],
  });
}
