import { DAY_MS } from '@/domain/durations';

import type { TestServer } from './server';

/** Keeps a test on a running clock clear of midnight in UTC. */
export function moveToNextNoon(server: TestServer) {
  const sinceNoonMs = (server.clock.now().getTime() + DAY_MS / 2) % DAY_MS;
  return server.advance(DAY_MS - sinceNoonMs);
}
