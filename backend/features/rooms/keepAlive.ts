import type { Platform } from '@/backend/platform';
import type { Cancel } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

const VOUCH_EVERY_MS = 5 * SECOND_MS;

/** A connection that no server has vouched for in this long is on one that has died. */
export const UNVOUCHED_MS = 3 * VOUCH_EVERY_MS;

interface KeepAlive {
  add(connectionId: string): void;
  remove(connectionId: string): void;
}

/** Tells the database, in one statement for all of them, which connections this server still has. */
export function createKeepAlive(
  platform: Platform,
  vouchFor: (connectionIds: string[]) => Promise<void>
): KeepAlive {
  const connectionIds = new Set<string>();
  let stopVouching: Cancel | undefined;
  const vouch = () => vouchFor([...connectionIds]);

  return {
    add(connectionId) {
      connectionIds.add(connectionId);
      stopVouching ??= platform.clock.every(VOUCH_EVERY_MS, vouch);
    },
    remove(connectionId) {
      connectionIds.delete(connectionId);
      if (connectionIds.size > 0) return;
      stopVouching?.();
      stopVouching = undefined;
    },
  };
}
