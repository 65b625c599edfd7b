import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useServerEvent } from '@/hooks/useRealtime';

import { NO_REPLY, withDelta, type GrowingReply } from '../logic/growingReply';

export type ReplyStore = StoreApi<GrowingReply>;

/** A store and not state, so that a new word redraws only the bubble that reads it. */
export function useReplyStore(awaitedClientId: string | undefined): ReplyStore {
  const [store] = useState(() => createStore(() => NO_REPLY));
  useServerEvent('tutor.delta', (delta) => {
    if (delta.clientId === awaitedClientId) store.setState((reply) => withDelta(reply, delta));
  });
  return store;
}
