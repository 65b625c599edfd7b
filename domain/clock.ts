export type Cancel = () => void;

/** A task may return its promise, so that a clock moved by hand can wait for it. */
export type TimedTask = () => unknown;

/** Code that needs the time or a timer is handed one of these. */
export interface Clock {
  now(): Date;
  after(delayMs: number, task: TimedTask): Cancel;
  /** Like any interval, it skips the beats that it missed: read `now()` to know what has passed. */
  every(intervalMs: number, task: TimedTask): Cancel;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  every(intervalMs, task) {
    const timer = setInterval(task, intervalMs);
    return () => clearInterval(timer);
  },
};
