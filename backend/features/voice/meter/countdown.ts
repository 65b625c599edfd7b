import type { Platform } from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import type { Cancel } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';

import { tickUncharged } from './service';

/** A device that sends a heartbeat each second is seldom this late, and so causes no extra work. */
const LATE_MS = 1500;

/** Keeps `voice.tick` coming each second between heartbeats that are further apart. */
export function createCountdown(platform: Platform, connection: Connection) {
  let cancel: Cancel = () => {};

  function tickAfter(delayMs: number): Cancel {
    cancel();
    cancel = platform.clock.after(delayMs, tick);
    return cancel;
  }

  async function tick(): Promise<void> {
    const cancelNext = tickAfter(SECOND_MS);
    if (!(await tickUncharged(platform, connection))) cancelNext();
  }

  return { restart: () => void tickAfter(LATE_MS), stop: () => cancel() };
}
