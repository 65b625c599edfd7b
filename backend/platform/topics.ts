import type { Unsubscribe } from '../ports/bus';
import type { Platform } from './platform';

interface Topic<Message> {
  /** Inside a transaction, the message waits for the commit. */
  publish(platform: Platform, id: string, message: Message): void;
  subscribe(
    platform: Platform,
    id: string,
    receive: (message: Message) => void
  ): Promise<Unsubscribe>;
}

/** Typed JSON messages between servers, about one thing (a learner, a room) named by its id. */
export function defineTopic<Message>(name: string): Topic<Message> {
  return {
    publish(platform, id, message) {
      const bytes = Buffer.from(JSON.stringify(message));
      platform.afterCommit(() => platform.bus.publish(`${name}.${id}`, bytes));
    },
    subscribe({ bus, logger }, id, receive) {
      return bus.subscribe(`${name}.${id}`, (bytes) => {
        try {
          receive(JSON.parse(bytes.toString()) as Message);
        } catch (error) {
          logger.error({ error, topic: name }, 'subscriber failed');
        }
      });
    },
  };
}
