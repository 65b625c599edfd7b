import type { ReactNode } from 'react';

import { ErrorState, LoadingState } from './ScreenStates';

/** The part of a TanStack query that decides what is drawn. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Cached data always shows first, whatever became of the request that refreshes it. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}
