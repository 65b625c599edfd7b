import type { Realtime } from '@/lib/ports/realtime';

import { wordsOf } from './exchanges';
import type { CallState } from './state';

/**
 * Hands the server all that it is not known to have saved. With no link, that waits for the next,
 * even once the screen has gone, and is given up at sign-out.
 */
export function keepUnsavedWords(realtime: Realtime, { session, exchanges }: CallState): void {
  const unsaved = exchanges.filter(({ saved }) => !saved).map(wordsOf);
  if (!session || unsaved.length === 0) return;

  const sendAll = () =>
    unsaved.every((words) =>
      realtime.send({ type: 'voice.keep', sessionId: session.id, ...words })
    );
  const isReconnecting = () => ['connecting', 'down'].includes(realtime.status());
  if (sendAll() || !isReconnecting()) return;

  const stopWaiting = realtime.onStatus(() => {
    if (sendAll() || !isReconnecting()) stopWaiting();
  });
}
