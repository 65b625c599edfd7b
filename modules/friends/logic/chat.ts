import { isSameDay } from 'date-fns/isSameDay';

import type { DirectMessage, Reading } from '@/schemas/friends';

import type { QueuedMessage } from './outbox';

/** What the device holds of one chat, oldest first. */
export type Chat = DirectMessage[];

/** Pages and events can come in any order, and more than once, and give the same chat. */
export function withMessages(chat: Chat, arrived: DirectMessage[]): Chat {
  const bySeq = new Map(chat.map((message) => [message.seq, message]));
  for (const message of arrived) {
    const readAt = bySeq.get(message.seq)?.readAt ?? message.readAt;
    bySeq.set(message.seq, { ...message, readAt });
  }
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

function followsGap({ seq }: DirectMessage, index: number, chat: Chat): boolean {
  return index > 0 && chat[index - 1]?.seq !== seq - 1;
}

export function hasGap(chat: Chat): boolean {
  return chat.some(followsGap);
}

/** Lets go of what a gap cuts off from the page. Scrolling back fetches that again, with the gap. */
export function withLatestPage(chat: Chat, page: DirectMessage[]): Chat {
  const merged = withMessages(chat, page);
  const pageStart = page[0]?.seq ?? 0;
  const cut = merged.findLastIndex(
    (message, index) => message.seq <= pageStart && followsGap(message, index, merged)
  );
  return merged.slice(Math.max(0, cut));
}

export function withReading(chat: Chat, { senderId, upToSeq, readAt }: Reading): Chat {
  const isNewlyRead = (message: DirectMessage) =>
    !message.readAt && message.fromId === senderId && message.seq <= upToSeq;
  return chat.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message));
}

export type ChatLine =
  | {
      kind: 'stored';
      key: string;
      message: DirectMessage;
      isOwn: boolean;
      isRead: boolean;
      startsDay: boolean;
    }
  | { kind: 'queued'; key: string; message: QueuedMessage };

export function linesOf(chat: Chat, queue: QueuedMessage[], friendId: string): ChatLine[] {
  // Reading one message reads all before it, also those on pages that were not fetched again.
  const readUpTo = chat.findLast(({ toId, readAt }) => toId === friendId && readAt)?.seq ?? 0;

  const stored = chat.map((message, index): ChatLine => {
    const isOwn = message.toId === friendId;
    const previous = chat[index - 1];
    return {
      kind: 'stored',
      // An own message keeps its key, and so its bubble, when it leaves the queue.
      key: isOwn ? message.clientId : message.id,
      message,
      isOwn,
      isRead: message.seq <= readUpTo,
      startsDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
    };
  });

  const storedKeys = new Set(stored.map(({ key }) => key));
  const queued = queue
    .filter(({ toId, clientId }) => toId === friendId && !storedKeys.has(clientId))
    .map((message): ChatLine => ({ kind: 'queued', key: message.clientId, message }));
  return [...stored, ...queued];
}
