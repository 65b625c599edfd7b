import { SECOND_MS } from '@/domain/durations';

import { aloneInDatabase, applyMigrations, createPool, databaseOver } from '../db/database';
import { createJobQueue } from '../jobs/queue';
import { startScheduler } from '../jobs/scheduler';
import type { Ports } from '../ports';
import { trackBackgroundWork, withTrackedTasks } from './background';
import type { Feature } from './feature';
import { watchHealth } from './health';
import type { Logger } from './logger';
import { capModelCalls } from './modelCalls';
import type { Platform } from './platform';
import { forgetEndedWindows } from './rateLimit';
import type { Settings } from './settings';

const DATABASE_TIMEOUT_MS = 30 * SECOND_MS;

export interface PlatformOptions {
  settings: Settings;
  ports: Ports;
  logger: Logger;
  features: Feature[];
}

export interface OpenPlatform {
  platform: Platform;
  /** Acts on every deadline that has passed, and runs every waiting job. */
  runDue: () => Promise<void>;
  /** Waits for the work that is under way, then lets go of the database and the bus. */
  close: () => Promise<void>;
}

/** Connects to PostgreSQL, migrates it, and starts the features' sweeps and jobs. */
export async function openPlatform(options: PlatformOptions): Promise<OpenPlatform> {
  const { settings, ports, logger, features } = options;
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);

  const pool = createPool(settings.DATABASE_URL, logger, {
    size: settings.DATABASE_CONNECTIONS,
    timeoutMs: DATABASE_TIMEOUT_MS,
  });
  const db = databaseOver(pool);
  const jobQueue = createJobQueue(db, logger);
  await aloneInDatabase(settings.DATABASE_URL, logger, async (client) => {
    await applyMigrations(client);
    await jobQueue.start(jobs);
  });

  const background = trackBackgroundWork(logger);
  const health = await watchHealth({ bus: ports.bus, logger, settings });
  const platform: Platform = {
    ...ports,
    clock: withTrackedTasks(ports.clock, background),
    tutorModel: capModelCalls(ports.tutorModel, settings.TUTOR_MAX_CALLS, ports.clock),
    settings,
    logger,
    db,
    health,
    jobQueue,
    listeners: features.flatMap((feature) => feature.listeners ?? []),
    afterCommit: (effect) => effect(),
    inBackground: background.add,
  };
  const scheduler = startScheduler(platform, [health.probe, forgetEndedWindows, ...sweeps], jobs);

  return {
    platform,
    runDue: () => scheduler.runDue(),
    async close() {
      scheduler.stop();
      await background.settled();
      await jobQueue.stop();
      await ports.bus.close();
      await Promise.all([pool.end(), health.close()]);
    },
  };
}
