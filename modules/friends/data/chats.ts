import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DirectMessage, Friend, Reading } from '@/schemas/friends';
import { api, queryClient } from '@/state/server';

import { hasGap, withLatestPage, withMessages, withReading, type Chat } from '../logic/chat';
import { reread } from './reread';

const MESSAGES_KEPT_WHEN_CLOSED = 60;
const RECENT_CHATS = 10;

function chatQuery(friendId: string) {
  return queryOptions({
    queryKey: ['direct chat', friendId],
    async queryFn({ queryKey }): Promise<Chat> {
      const { items } = await api.dm.list.query({ userId: friendId });
      // Read only now, so that what the socket brought in the meantime is kept.
      return withLatestPage(queryClient.getQueryData<Chat>(queryKey) ?? [], items);
    },
  });
}

function changeChat(friendId: string, change: (chat: Chat) => Chat): void {
  queryClient.setQueryData(chatQuery(friendId).queryKey, (chat) => chat && change(chat));
}

/** Keeps a chat small enough for the offline cache. */
function shortenChat(friendId: string): void {
  changeChat(friendId, (chat) => chat.slice(-MESSAGES_KEPT_WHEN_CLOSED));
}

export function keepMessage(friendId: string, message: DirectMessage): void {
  const { queryKey } = chatQuery(friendId);
  const query = queryClient.getQueryCache().find<Chat>({ queryKey });
  if (!query) return;

  const chat = withMessages(query.state.data ?? [], [message]);
  queryClient.setQueryData(queryKey, chat);
  if (!query.isActive()) shortenChat(friendId);
  else if (hasGap(chat)) void reread(queryKey);
}

export function keepReading(friendId: string, reading: Reading): void {
  changeChat(friendId, (chat) => withReading(chat, reading));
  const { queryKey } = chatQuery(friendId);
  if (queryClient.isFetching({ queryKey }) > 0) void reread(queryKey);
}

/** Fetches what the latest chats have missed, so that they can be read offline before they are opened. */
export function catchUpRecentChats(friends: Friend[]): void {
  for (const { person, lastMessage } of friends.slice(0, RECENT_CHATS)) {
    const query = chatQuery(person.id);
    const chat = queryClient.getQueryData(query.queryKey) ?? [];
    const isBehind = (chat.at(-1)?.seq ?? 0) < (lastMessage?.seq ?? 0);
    if (isBehind || hasGap(chat)) void queryClient.prefetchQuery(query);
  }
}

export function useDirectMessages(friendId: string) {
  useEffect(() => () => shortenChat(friendId), [friendId]);
  return useQuery(chatQuery(friendId));
}

export function useOlderMessages(friendId: string, chat: Chat) {
  const oldestSeq = chat[0]?.seq ?? 1;
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => api.dm.list.query({ userId: friendId, cursor: String(oldestSeq) }),
    onSuccess: ({ items }) => changeChat(friendId, (current) => withMessages(current, items)),
  });

  const exist = oldestSeq > 1;
  function load(): void {
    if (exist && !isPending) mutate();
  }
  return { exist, isPending, isError, load };
}
