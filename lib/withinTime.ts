import type { Clock } from '@/domain/clock';

/** What `work` gives, or `undefined` once it has taken longer than `limitMs`. */
export function withinTime<Result>(
  clock: Clock,
  limitMs: number,
  work: Promise<Result>
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const cancelLimit = clock.after(limitMs, () => resolve(undefined));
    work.finally(cancelLimit).then(resolve, reject);
  });
}
