import { ModelError, type TutorModel } from '@/backend/ports/tutorModel';

/** What every report is handed. */
export interface EvalRun {
  model: TutorModel;
  parallel: number;
  /** Prints each result beside the progress count. */
  verbose: boolean;
}

/** Tries each item, a few at a time, with progress on standard error. */
export async function tryEach<Item, Result>(
  run: EvalRun,
  label: string,
  items: readonly Item[],
  attempt: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const results: Result[] = [];
  const waiting = items.values();
  async function work(): Promise<void> {
    for (const item of waiting) {
      const result = await attempt(item);
      results.push(result);
      const detail = run.verbose ? ` ${JSON.stringify(result)}` : '';
      console.error(`${label} ${results.length}/${items.length}${detail}`);
    }
  }
  await Promise.all(Array.from({ length: run.parallel }, work));
  return results;
}

/** For `catch`. A wrong address, key or model name says nothing about a model, and ends the run. */
export function countAsFailure(error: unknown): null {
  if (!(error instanceof ModelError)) throw error;
  const isRejectedRequest = error.failure === 'refused' && (error.httpStatus ?? 500) < 500;
  if (error.failure === 'unreachable' || isRejectedRequest) throw error;
  return null;
}
