import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { SECOND_MS } from '@/domain/durations';
import { useErrorText } from '@/hooks/useErrorText';
import { BY_CURSOR } from '@/lib/api';
import type { Friend, Relation } from '@/schemas/friends';
import type { Page } from '@/schemas/paging';
import { api, queryClient, trpc } from '@/state/server';

import type { Receipt } from '../logic/receipts';
import { reread } from './reread';

// Asked for by the few who are looking, which costs less than telling every friend of every change.
const PRESENCE_EVERY_MS = 10 * SECOND_MS;

function presencePolling(isWatched: boolean) {
  return { refetchInterval: isWatched && PRESENCE_EVERY_MS };
}

export function useFriends({ isWatched = false } = {}) {
  return useInfiniteQuery(
    trpc.friends.list.infiniteQueryOptions({}, { ...BY_CURSOR, ...presencePolling(isWatched) })
  );
}

export function useRequests() {
  return useInfiniteQuery(trpc.friends.requests.infiniteQueryOptions({}, BY_CURSOR));
}

/** Unread messages and open requests, for the tab. */
export function useWaitingCount(): number {
  const { data } = useQuery(trpc.friends.waiting.queryOptions());
  return data ? data.unread + data.requests : 0;
}

function listedFriend(userId: string): Friend | undefined {
  const pages = queryClient.getQueryData(trpc.friends.list.infiniteQueryKey({}))?.pages ?? [];
  return pages.flatMap(({ items }) => items).find(({ person }) => person.id === userId);
}

/** Ahead of the server's own count, which cannot be had offline. */
export function clearUnreadCount({ userId, upToSeq }: Receipt): void {
  const friend = listedFriend(userId);
  if (!friend?.unreadCount || upToSeq < (friend.lastMessage?.seq ?? 0)) return;

  const cleared = (page: Page<Friend>) => ({
    ...page,
    items: page.items.map((each) => (each === friend ? { ...each, unreadCount: 0 } : each)),
  });
  queryClient.setQueryData(
    trpc.friends.list.infiniteQueryKey({}),
    (list) => list && { ...list, pages: list.pages.map(cleared) }
  );
  queryClient.setQueryData(
    trpc.friends.waiting.queryKey(),
    (waiting) => waiting && { ...waiting, unread: Math.max(0, waiting.unread - friend.unreadCount) }
  );
}

function listedRelation(userId: string): Relation | undefined {
  const friend = listedFriend(userId);
  return friend && { standing: 'friends', person: friend.person, isOnline: friend.isOnline };
}

export function useRelation(userId: string, { isWatched = false } = {}) {
  const options = trpc.friends.relation.queryOptions({ userId }, presencePolling(isWatched));
  return useQuery({ ...options, initialData: () => listedRelation(userId) });
}

type FriendChange = 'request' | 'accept' | 'decline' | 'remove';

export function useFriendChange(change: FriendChange, userId: string, confirmation?: string) {
  const errorText = useErrorText();
  return useMutation({
    async mutationFn() {
      await api.friends[change].mutate({ userId });
      if (confirmation) showToast(confirmation);
    },
    onError: (error) => showToast(errorText(error), 'danger'),
    onSettled: () => reread(trpc.friends.pathKey()),
  });
}
