import type { Platform } from '@/backend/platform';
import type { Unsubscribe } from '@/backend/ports/bus';
import type { Connection, SocketHandlers } from '@/backend/realtime';

import { createKeepAlive } from '../rooms';
import { cancelSearch, leaveQueue, requestMatch, searchTopic } from './service';
import { vouchForRequests } from './store';

export function matchingSocket(platform: Platform): SocketHandlers {
  const { db, clock } = platform;
  const keepAlive = createKeepAlive(platform, (ids) => vouchForRequests(db, ids, clock.now()));
  const subscriptions = new Map<Connection, Unsubscribe>();

  async function listenForOutcomes(connection: Connection): Promise<void> {
    if (subscriptions.has(connection)) return;

    const unsubscribe = await searchTopic.subscribe(platform, connection.id, (event) => {
      if (event.type === 'match.waiting') keepAlive.add(connection.id);
      else keepAlive.remove(connection.id);
      connection.send(event);
    });
    subscriptions.set(connection, unsubscribe);
  }

  return {
    events: {
      async 'match.request'(connection, request) {
        await listenForOutcomes(connection);
        await requestMatch(platform, connection, request);
      },
      async 'match.cancel'(connection) {
        keepAlive.remove(connection.id);
        await cancelSearch(platform, connection);
      },
    },
    async onClose(connection) {
      const unsubscribe = subscriptions.get(connection);
      if (!unsubscribe) return;

      unsubscribe();
      subscriptions.delete(connection);
      keepAlive.remove(connection.id);
      await leaveQueue(platform, connection);
    },
  };
}
