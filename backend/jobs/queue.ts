import PgBoss from 'pg-boss';

import type { Database } from '../db/database';
import type { Logger } from '../platform/logger';
import type { Platform } from '../platform/platform';
import type { Job } from './job';

// Doubling from 5 s, the tries span about four days.
const RETRIES = { retryLimit: 16, retryDelay: 5, retryBackoff: true, expireInSeconds: 300 };

export interface JobQueue {
  start(jobs: Job[]): Promise<void>;
  add(db: Database, name: string, input: object): Promise<void>;
  /** Runs the waiting jobs of one kind. Each is handed to a single server. */
  drain(platform: Platform, job: Job): Promise<void>;
  stop(): Promise<void>;
}

function executorOver({ $client }: Database): PgBoss.Db {
  return { executeSql: (text, values) => $client.query(text, values) };
}

export function createJobQueue(database: Database, logger: Logger): JobQueue {
  const boss = new PgBoss({ db: executorOver(database), schedule: false });
  boss.on('error', (error) => logger.error({ error }, 'job queue failed'));

  return {
    async start(jobs) {
      await boss.start();
      for (const { name } of jobs) await boss.createQueue(name);
    },
    async add(db, name, input) {
      await boss.send(name, input, { ...RETRIES, db: executorOver(db) });
    },
    async drain(platform, job) {
      for (;;) {
        const [waiting] = await boss.fetch(job.name);
        if (!waiting) return;

        try {
          await job.run(platform, waiting.data);
          await boss.deleteJob(job.name, waiting.id);
        } catch (error) {
          logger.error({ error, job: job.name }, 'job failed');
          await boss.fail(job.name, waiting.id);
        }
      }
    },
    stop: () => boss.stop({ graceful: false }),
  };
}
