import { systemClock, type Cancel, type Clock, type TimedTask } from '@/domain/clock';

export interface MovableClock extends Clock {
  /** Jumps ahead, running each timer that falls due on the way and waiting for it. */
  advance(ms: number): Promise<void>;
}

interface Timer {
  dueAtMs: number;
  intervalMs: number | null;
  task: TimedTask;
  disarm: Cancel;
}

/** Follows `source`, and can be moved ahead of it. */
export function createMovableClock(source: Clock = systemClock): MovableClock {
  const timers = new Set<Timer>();
  let offsetMs = 0;
  const nowMs = () => source.now().getTime() + offsetMs;

  function arm(timer: Timer, dueAtMs: number): void {
    timer.dueAtMs = dueAtMs;
    timer.disarm = source.after(dueAtMs - nowMs(), () => fire(timer));
    timers.add(timer);
  }

  function cancel(timer: Timer): void {
    timer.disarm();
    timers.delete(timer);
  }

  function fire(timer: Timer): unknown {
    cancel(timer);
    if (timer.intervalMs !== null) arm(timer, nowMs() + timer.intervalMs);
    return timer.task();
  }

  function schedule(delayMs: number, intervalMs: number | null, task: TimedTask): Cancel {
    const timer: Timer = { dueAtMs: 0, intervalMs, task, disarm: () => {} };
    arm(timer, nowMs() + delayMs);
    return () => cancel(timer);
  }

  // An interval runs once in a jump, at its last beat, so that a week is not 600,000 ticks.
  function lastBeatBy({ dueAtMs, intervalMs }: Timer, targetMs: number): number {
    return intervalMs === null ? dueAtMs : targetMs - ((targetMs - dueAtMs) % intervalMs);
  }

  function nextDueBy(targetMs: number): Timer | undefined {
    const due = [...timers].filter((timer) => timer.dueAtMs <= targetMs);
    return due.sort((a, b) => lastBeatBy(a, targetMs) - lastBeatBy(b, targetMs))[0];
  }

  function moveTo(targetMs: number): void {
    offsetMs += Math.max(0, targetMs - nowMs());
  }

  return {
    now: () => new Date(nowMs()),
    after: (delayMs, task) => schedule(delayMs, null, task),
    every: (intervalMs, task) => schedule(intervalMs, intervalMs, task),
    async advance(ms) {
      const targetMs = nowMs() + ms;
      for (let timer = nextDueBy(targetMs); timer; timer = nextDueBy(targetMs)) {
        moveTo(lastBeatBy(timer, targetMs));
        await fire(timer);
      }
      moveTo(targetMs);
      for (const timer of [...timers]) {
        cancel(timer);
        arm(timer, timer.dueAtMs);
      }
    },
  };
}

/** Stands still at `start` until it is advanced. */
export function createStoppedClock(start = new Date('2027-03-01T12:00:00Z')): MovableClock {
  const never = () => () => {};
  return createMovableClock({ now: () => start, after: never, every: never });
}
