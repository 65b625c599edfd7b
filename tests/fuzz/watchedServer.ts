import { createLogger } from '@/backend/platform/logger';
import { serverForFile } from '@/tests/support/serverForFile';

/** A server whose every unexpected failure, which is what a 500 is, fails the running test. */
export function watchedServer() {
  const failures = [];
  const logger = createLogger('error', { write: (line) => failures.push(line) });
  afterEach(() => expect(failures.splice(0)).toEqual([]));
  return serverForFile({ logger });
}
