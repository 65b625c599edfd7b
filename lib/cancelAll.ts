import type { Cancel } from '@/domain/clock';

/** Ends several things as one, the last begun first. */
export function cancelAll(...cancels: Cancel[]): Cancel {
  return () => {
    for (const cancel of [...cancels].reverse()) cancel();
  };
}
