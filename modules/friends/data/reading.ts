import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { usePorts } from '@/lib/ports';
import { storedValue } from '@/state/accountStorage';

import type { Chat } from '../logic/chat';
import { createReceipts, receiptsSchema } from '../logic/receipts';
import { clearUnreadCount } from './friends';

export const receipts = createReceipts(storedValue('friends.receipts', receiptsSchema, []));

const subscribeToAppFocus = (redraw: () => void) => focusManager.subscribe(redraw);

/** Marks messages as read for as long as the learner can see the chat, offline too. */
export function useReportReading(userId: string, chat: Chat): void {
  const { realtime } = usePorts();
  const isAppInFront = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const isInView = useIsFocused() && isAppInFront;
  // With none of theirs at hand, some may still lie unread on an earlier page.
  const isAllRead = Boolean(chat.findLast(({ fromId }) => fromId === userId)?.readAt);
  const upToSeq = isAllRead ? undefined : chat.at(-1)?.seq;

  useEffect(() => {
    if (!isInView || !upToSeq) return;
    receipts.send(realtime, { userId, upToSeq });
    clearUnreadCount({ userId, upToSeq });
  }, [realtime, userId, isInView, upToSeq]);
}
