import { Refusal, type Platform } from '@/backend/platform';
import type { Connection, SocketHandlers } from '@/backend/realtime';
import type { OutgoingMessage } from '@/schemas/friends';

import { readMessages, sendMessage } from './messages/service';
import { trackPresence } from './presence/tracker';

export function friendSocket(platform: Platform): SocketHandlers {
  // `dm.refused` is final. What is worth another try goes back as the socket's usual `refused`.
  async function send(connection: Connection, outgoing: OutgoingMessage): Promise<void> {
    try {
      await sendMessage(platform, connection.learner, outgoing);
    } catch (error) {
      if (!(error instanceof Refusal) || error.code === 'TOO_MANY_REQUESTS') throw error;
      connection.send({ type: 'dm.refused', clientId: outgoing.clientId, ...error.body });
    }
  }

  return {
    ...trackPresence(platform),
    events: {
      'dm.send': send,
      'dm.read': (connection, report) => readMessages(platform, connection.learner.id, report),
    },
  };
}
