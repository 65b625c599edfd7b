import type { ParsedClientEvent } from '@/schemas/socket';

import { requireOnboarded } from '../platform/access';
import { invalidInput } from '../platform/refusal';
import type { Connection, EventHandler, SocketHandlers } from './handlers';

/** The socket handlers of all features, as one. */
export interface Dispatcher {
  open(connection: Connection): Promise<void>;
  event(connection: Connection, event: ParsedClientEvent): Promise<void>;
  frame(connection: Connection, frame: Buffer): void;
  close(connection: Connection): Promise<void>;
}

type Moment = 'onOpen' | 'onHeartbeat' | 'onClose';

export function createDispatcher(features: SocketHandlers[]): Dispatcher {
  const eventHandlers = new Map(features.flatMap(({ events = {} }) => Object.entries(events)));
  const frameHandlers = new Map(features.flatMap(({ frames = {} }) => Object.entries(frames)));

  // One feature's failure must not cut another's clean-up short.
  async function tellAll(moment: Moment, connection: Connection): Promise<void> {
    const told = features.map(async (feature) => feature[moment]?.(connection));
    await Promise.allSettled(told);
    await Promise.all(told);
  }

  return {
    open: (connection) => tellAll('onOpen', connection),
    close: (connection) => tellAll('onClose', connection),

    async event(connection, event) {
      if (event.type === 'heartbeat') {
        // Answered last, so that the answer shows that all earlier events have been handled.
        await tellAll('onHeartbeat', connection).finally(() => connection.send(event));
        return;
      }

      requireOnboarded(connection.learner);
      // Handlers are keyed by the type of the event that they take.
      const handle = eventHandlers.get(event.type) as EventHandler<ParsedClientEvent> | undefined;
      if (!handle) throw invalidInput(`${event.type} is not expected now`);
      await handle(connection, event);
    },

    frame(connection, frame) {
      const handle = frameHandlers.get(String(frame[0]));
      if (!handle) throw invalidInput('the frame names no known channel');
      handle(connection, frame);
    },
  };
}
