import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isRefusal } from '@/lib/api';
import { idSchema } from '@/schemas/common';
import type { Transcript, Turn } from '@/schemas/tutor';
import { queryClient, trpc } from '@/state/server';

import { withTurn } from '../logic/transcript';

export function useSessionTranscript(id: string) {
  const { data, error, refetch } = useQuery(trpc.history.get.queryOptions({ id }));
  const isGone = !idSchema.safeParse(id).success || isRefusal(error, 'server:refusals.notFound');

  // Only on leaving: removing a query that is in use would fetch it again.
  useEffect(() => (isGone ? () => forgetTranscript(id) : undefined), [isGone, id]);
  return { data: isGone ? undefined : data, error, refetch, isGone };
}

export function forgetTranscript(id: string): void {
  queryClient.removeQueries(trpc.history.get.queryFilter({ id }));
}

export async function changeTranscript(
  id: string,
  change: (transcript: Transcript) => Transcript
): Promise<void> {
  const queryKey = trpc.history.get.queryKey({ id });
  if (!queryClient.getQueryData(queryKey)) return;

  // A read that set out before the change would undo it.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (transcript) => transcript && change(transcript));
}

/** Adds the turn on the device, so that a long transcript is not fetched again for each. */
export function cacheTurn(sessionId: string, turn: Turn): Promise<void> {
  return changeTranscript(sessionId, (transcript) => withTurn(transcript, turn));
}
