import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import { levels, pino, type DestinationStream, type Logger, type LoggerOptions } from 'pino';

import { metrics } from './metrics';
import type { Settings } from './settings';

export type { Logger };

// Database and parser errors quote the values that they were given, which may be a learner's words.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  const cause = error.cause === undefined ? undefined : describeError(error.cause);
  const outline = { type: error.constructor.name, frames, cause };

  if (error instanceof DrizzleQueryError) return { ...outline, query: error.query };
  if (error instanceof DatabaseError) {
    return { ...outline, code: error.code, routine: error.routine, constraint: error.constraint };
  }
  if (error instanceof SyntaxError) return outline;
  return { ...outline, message: error.message };
}

const hooks: LoggerOptions['hooks'] = {
  logMethod(entry, write, level) {
    if (level === levels.values.error) metrics.errors.inc();
    write.apply(this, entry);
  },
};

/** Log a failure as `logger.error({ error }, 'what failed')`. */
export function createLogger(level: Settings['LOG_LEVEL'], output?: DestinationStream): Logger {
  return pino({ level, hooks, serializers: { error: describeError } }, output);
}
