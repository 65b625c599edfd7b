import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerEvent } from '@/hooks/useRealtime';
import type { LocalNotice } from '@/lib/ports/notifier';
import type { Person } from '@/schemas/accounts';
import type { DirectMessage, Friend } from '@/schemas/friends';

import { chatPath, FRIENDS_PATH } from '../logic/paths';
import { useFriends, useRequests } from './friends';
import { useNotify } from './notifications';

type News = Omit<LocalNotice, 'category'> & { id: string };

function newsOfMessage({ id, fromId, text }: DirectMessage, senderName: string): News {
  return { id, path: chatPath(fromId), title: senderName, body: text };
}

function newsFrom({ person, lastMessage, unreadCount }: Friend): News[] {
  const isUnread = unreadCount > 0 && lastMessage?.fromId === person.id;
  return isUnread ? [newsOfMessage(lastMessage, person.displayName)] : [];
}

/** Announces what it is handed, and what turns up in `waiting` because the socket missed it. */
function useAnnouncer(waiting: News[] | undefined) {
  const notify = useNotify();
  const knownIds = useRef<Set<string>>(undefined);

  function announce({ id, ...notice }: News): void {
    knownIds.current?.add(id);
    void notify(notice);
  }

  function announceIfNew(news: News): void {
    if (!knownIds.current?.has(news.id)) announce(news);
  }

  useEffect(() => {
    if (!waiting) return;
    knownIds.current ??= new Set(waiting.map(({ id }) => id));
    waiting.forEach(announceIfNew);
  });

  return { announce, announceIfNew };
}

/** Posts a notification for each message and request, also for those that came while offline. */
export function useAnnouncements(): void {
  const { t } = useTranslation('friends');
  const friends = useFriends().data?.pages[0]?.items;
  const requesters = useRequests().data?.pages[0]?.items;

  function newsOfRequest({ id, displayName }: Person): News {
    return { id, path: FRIENDS_PATH, title: displayName, body: t('requests.wants') };
  }

  const messages = useAnnouncer(friends?.flatMap(newsFrom));
  const requests = useAnnouncer(requesters?.map(newsOfRequest));
  useServerEvent('dm.message', (event) =>
    messages.announceIfNew(newsOfMessage(event, event.senderName))
  );
  useServerEvent('friends.requested', ({ person }) => requests.announce(newsOfRequest(person)));
}
