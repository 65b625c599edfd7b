import type { Database } from '../db/database';
import type { JobQueue } from '../jobs/queue';
import type { Ports } from '../ports';
import type { Listener } from './hooks';
import type { Logger } from './logger';
import type { Settings } from './settings';

export interface Health {
  status: () => 'ready' | 'noDatabase' | 'noBus';
  /** Says when the apps must reconnect: to catch up on what they missed, or to find a better server. */
  onHandOver: (listener: () => void) => void;
}

/** What a running server gives its features: the first argument of every service function. */
export interface Platform extends Ports {
  settings: Settings;
  logger: Logger;
  /** The pool, or the open transaction inside `inTransaction`. */
  db: Database;
  health: Health;
  jobQueue: JobQueue;
  listeners: Listener[];
  /** Runs `effect` once the open transaction has committed, or at once outside one. */
  afterCommit(effect: () => void): void;
  /** For work that nobody awaits: its failure is logged, and shutdown waits for it. */
  inBackground(work: Promise<unknown>): void;
}
