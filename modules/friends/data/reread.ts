import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '@/state/server';

/** Reads again, after any read that is under way and may be too early. A burst of calls makes one. */
export async function reread(queryKey: QueryKey): Promise<void> {
  const joinOrStart = () => queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  if (queryClient.isFetching({ queryKey }) > 0) await joinOrStart();
  await joinOrStart();
}
