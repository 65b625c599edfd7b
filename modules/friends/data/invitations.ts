import { useMutation, useQuery } from '@tanstack/react-query';

import type { Invitation } from '@/schemas/friends';
import { trpc } from '@/state/server';

import { reread } from './reread';

const rereadInvitations = () => reread(trpc.invitations.pathKey());

/** Sent and received. Those in the offline cache are long over, and are left out. */
export function useInvitations(): Invitation[] {
  const {
    data = [],
    isFetchedAfterMount,
    isError,
  } = useQuery(trpc.invitations.list.queryOptions());
  return isFetchedAfterMount && !isError ? data : [];
}

export function useSendInvitation() {
  return useMutation(trpc.invitations.send.mutationOptions({ onSuccess: rereadInvitations }));
}

export function useAcceptInvitation(enterRoom: (roomId: string) => void) {
  return useMutation(
    trpc.invitations.accept.mutationOptions({ onSuccess: ({ roomId }) => enterRoom(roomId) })
  );
}

/** If the call fails, the invitation lapses by itself. */
export function useDismissInvitation() {
  return useMutation(trpc.invitations.dismiss.mutationOptions());
}
