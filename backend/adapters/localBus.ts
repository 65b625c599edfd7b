import { EventEmitter } from 'node:events';

import type { Bus } from '../ports/bus';

/** The bus of a server that runs alone. */
export function createLocalBus(): Bus {
  const subjects = new EventEmitter().setMaxListeners(Infinity);

  return {
    publish(subject, message) {
      subjects.emit(subject, message);
    },
    async subscribe(subject, receive) {
      subjects.on(subject, receive);
      return () => subjects.off(subject, receive);
    },
    isConnected: () => true,
    onGap() {},
    async close() {
      subjects.removeAllListeners();
    },
  };
}
