import type { Clock, TimedTask } from '@/domain/clock';

import type { Logger } from './logger';

interface BackgroundWork {
  add: (work: Promise<unknown>) => void;
  /** Resolves when nothing is running, including what the running work goes on to start. */
  settled: () => Promise<void>;
}

export function trackBackgroundWork(logger: Logger): BackgroundWork {
  const running = new Set<Promise<unknown>>();

  return {
    add(work) {
      const tracked = work
        .catch((error: unknown) => logger.error({ error }, 'background work failed'))
        .finally(() => running.delete(tracked));
      running.add(tracked);
    },
    async settled() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}

/** Makes each timer's task background work. One that failed would otherwise end the process. */
export function withTrackedTasks(clock: Clock, background: BackgroundWork): Clock {
  const tracked = (task: TimedTask) => () => {
    const work = task();
    if (!(work instanceof Promise)) return undefined;
    background.add(work);
    return Promise.allSettled([work]);
  };

  return {
    now: () => clock.now(),
    after: (delayMs, task) => clock.after(delayMs, tracked(task)),
    every: (intervalMs, task) => clock.every(intervalMs, tracked(task)),
  };
}
