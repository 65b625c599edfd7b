import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 30_000;

/** For what another process does in its own time, and tells nobody. */
export async function eventually(holds: () => unknown, patienceMs = PATIENCE_MS): Promise<void> {
  const deadline = AbortSignal.timeout(patienceMs);
  while (!(await holds())) {
    if (deadline.aborted) throw new Error(`Still not ${String(holds)}`);
    await sleep(20);
  }
}
