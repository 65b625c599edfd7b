import type { Query, QueryClient } from '@tanstack/react-query';
import * as z from 'zod';

// Android reads at most 2 MB a value, and a UTF-16 unit takes at most 3 bytes.
const MAX_SNAPSHOT_UNITS = 600_000;
const MAX_ANSWER_UNITS = MAX_SNAPSHOT_UNITS / 2;
const MAX_PAGES = 3;

const answerSchema = z.object({
  key: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
export const snapshotSchema = z.array(answerSchema);
const pagedSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

type Answer = z.infer<typeof answerSchema>;

function withFirstPages(data: unknown): unknown {
  const paged = pagedSchema.safeParse(data).data;
  if (!paged) return data;
  return {
    pages: paged.pages.slice(0, MAX_PAGES),
    pageParams: paged.pageParams.slice(0, MAX_PAGES),
  };
}

function toAnswer({ queryKey, state }: Query): Answer {
  return { key: [...queryKey], data: withFirstPages(state.data), updatedAt: state.dataUpdatedAt };
}

/** The newest answers that fit. One whose refetch has failed is kept: that is the offline case. */
export function takeSnapshot(queryClient: QueryClient): Answer[] {
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.data !== undefined })
    .map(toAnswer)
    .sort((a, b) => b.updatedAt - a.updatedAt);

  const snapshot: Answer[] = [];
  let unitsLeft = MAX_SNAPSHOT_UNITS;
  for (const answer of newestFirst) {
    const units = JSON.stringify(answer).length;
    if (units > Math.min(unitsLeft, MAX_ANSWER_UNITS)) continue;
    snapshot.push(answer);
    unitsLeft -= units;
  }
  return snapshot;
}

export function restoreSnapshot(queryClient: QueryClient, snapshot: Answer[]): void {
  for (const { key, data, updatedAt } of snapshot) {
    queryClient.setQueryData(key, data, { updatedAt });
  }
}
