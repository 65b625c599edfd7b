import { SECOND_MS } from '@/domain/durations';

import { createPool } from '../db/database';
import type { Sweep } from '../jobs/scheduler';
import type { Health, Platform } from './platform';

const PROBE_EVERY_MS = 2 * SECOND_MS;
const PROBE_TIMEOUT_MS = 3 * SECOND_MS;
const FAILURES_TO_GIVE_UP = 2;

/** Some server has just reached the database. */
const REACHED_SUBJECT = 'database.reached';

interface HealthWatch extends Health {
  probe: Sweep;
  close: () => Promise<void>;
}

export async function watchHealth({
  bus,
  logger,
  settings,
}: Pick<Platform, 'bus' | 'logger' | 'settings'>): Promise<HealthWatch> {
  // A connection of its own, or a server that is only busy would send its crowd on to the next.
  const pool = createPool(settings.DATABASE_URL, logger, { size: 1, timeoutMs: PROBE_TIMEOUT_MS });
  const listeners: (() => void)[] = [];
  const hasDatabase = () => failures < FAILURES_TO_GIVE_UP;
  let failures = 0;
  let wasReachedLately = false;

  function handOver(cause: string): void {
    logger.warn({ cause }, 'telling the apps to reconnect');
    for (const listener of listeners) listener();
  }

  async function probeDatabase(): Promise<void> {
    const canOthersReachIt = wasReachedLately;
    wasReachedLately = false;
    try {
      await pool.query('select');
      failures = 0;
      bus.publish(REACHED_SUBJECT, Buffer.alloc(0));
    } catch (error) {
      failures += 1;
      // While no server has the database, calls are best left where their sound still flows.
      if (!hasDatabase() && canOthersReachIt) handOver('only this server has lost the database');
      throw error;
    }
  }

  bus.onGap(() => handOver('messages between servers may have been lost'));
  await bus.subscribe(REACHED_SUBJECT, () => (wasReachedLately = true));

  return {
    probe: { name: 'probe the database', everyMs: PROBE_EVERY_MS, run: probeDatabase },
    onHandOver: (listener) => listeners.push(listener),
    status() {
      if (!bus.isConnected()) return 'noBus';
      return hasDatabase() ? 'ready' : 'noDatabase';
    },
    close: () => pool.end(),
  };
}
