import { SECOND_MS } from '@/domain/durations';

import type { Platform } from '../platform/platform';
import type { Job } from './job';

/**
 * Acts on the stored deadlines that have passed. Every server runs every sweep, so a sweep claims
 * its rows (`update ... returning`, `for update skip locked`) before it acts on them.
 */
export interface Sweep {
  name: string;
  everyMs: number;
  run(platform: Platform): Promise<void>;
}

interface Scheduler {
  /** Runs every sweep and every waiting job now. */
  runDue(): Promise<void>;
  stop(): void;
}

function sweepOf(job: Job): Sweep {
  return {
    name: job.name,
    everyMs: 2 * SECOND_MS,
    run: (platform) => platform.jobQueue.drain(platform, job),
  };
}

function repeat(platform: Platform, sweep: Sweep): Scheduler {
  let running: Promise<void> | undefined;

  function runUnlessRunning(): Promise<void> | undefined {
    // Without the bus nobody would hear what came of it, so it is left to the other servers.
    if (running || !platform.bus.isConnected()) return running;
    running = sweep
      .run(platform)
      .catch((error: unknown) =>
        platform.logger.error({ error, sweep: sweep.name }, 'sweep failed')
      )
      .finally(() => (running = undefined));
    platform.inBackground(running);
    return running;
  }

  return {
    async runDue() {
      // A run that is under way may have read the clock before it moved.
      await running;
      await runUnlessRunning();
    },
    stop: platform.clock.every(sweep.everyMs, runUnlessRunning),
  };
}

export function startScheduler(platform: Platform, sweeps: Sweep[], jobs: Job[]): Scheduler {
  const repeating = [...sweeps, ...jobs.map(sweepOf)].map((sweep) => repeat(platform, sweep));

  return {
    async runDue() {
      for (const sweep of repeating) await sweep.runDue();
    },
    stop() {
      for (const sweep of repeating) sweep.stop();
    },
  };
}
