import { queryClient, trpc } from '@/state/server';

/** Also while no screen shows the list, since the next look at it may be offline. */
export async function rereadDue(): Promise<void> {
  // Replaces a read that set out before the change. The fetch below then joins the new one.
  void queryClient.invalidateQueries(trpc.review.due.queryFilter());
  await queryClient.fetchQuery(trpc.review.due.queryOptions());
}
