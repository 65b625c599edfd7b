import type * as z from 'zod';

import type { Platform } from '../platform/platform';

/** Work that must get done: it survives restarts and is tried again, so it may run twice. */
export interface Job {
  name: string;
  run(platform: Platform, storedInput: unknown): Promise<void>;
}

interface JobDefinition<Input> {
  name: string;
  /** Ids only: a failed job stays in the database for a while. */
  input: z.ZodType<Input>;
  run: (platform: Platform, input: Input) => Promise<void>;
}

interface QueueableJob<Input> extends Job {
  /** Inside a transaction, the job exists only if that commits. */
  enqueue(platform: Platform, input: Input): Promise<void>;
}

export function defineJob<Input extends object>(job: JobDefinition<Input>): QueueableJob<Input> {
  return {
    name: job.name,
    run: (platform, storedInput) => job.run(platform, job.input.parse(storedInput)),
    enqueue: ({ jobQueue, db }, input) => jobQueue.add(db, job.name, input),
  };
}
