import { connect, type NodeConnectionOptions } from '@nats-io/transport-node';

import { SECOND_MS } from '@/domain/durations';

import { connectionProblem } from '../db/database';
import type { Bus } from '../ports/bus';
import { createLocalBus } from './localBus';

const GAP_SUBJECT = 'bus.gap';

const LINK_OPTIONS: NodeConnectionOptions = {
  // This server's own subscribers get its messages directly.
  noEcho: true,
  timeout: 5 * SECOND_MS,
  // A link that has gone silent is given up with most of a call's 20 s still left.
  pingInterval: 2 * SECOND_MS,
  maxPingOut: 3,
  reconnectTimeWait: 250,
  maxReconnectAttempts: -1,
  ignoreAuthErrorAbort: true,
};

// The library reads only the host and the port of an address.
function accessOptions(url: string): NodeConnectionOptions {
  const { protocol, host, username, password } = new URL(url);
  const [user, pass] = [username, password].map(decodeURIComponent);

  return {
    servers: host,
    ...(pass ? { user, pass } : { token: user }),
    ...(protocol === 'tls:' && { tls: {} }),
  };
}

/** The bus of a server that is one of several. */
export async function connectNatsBus(url: string): Promise<Bus> {
  const nats = await connect({ ...LINK_OPTIONS, ...accessOptions(url) }).catch((error: unknown) => {
    throw new Error(`NATS at NATS_URL cannot be reached: ${connectionProblem(error)}`);
  });
  const local = createLocalBus();
  const gapListeners: (() => void)[] = [];
  const reportGap = () => gapListeners.forEach((listener) => listener());
  let isConnected = true;

  async function followStatus(): Promise<void> {
    for await (const { type } of nats.status()) {
      if (type === 'disconnect') {
        isConnected = false;
        reportGap();
      } else if (type === 'reconnect') {
        isConnected = true;
        // The other servers cannot know that they have missed what this one sent.
        nats.publish(GAP_SUBJECT);
      }
    }
  }

  void followStatus();
  nats.subscribe(GAP_SUBJECT, { callback: reportGap });

  return {
    isConnected: () => isConnected,
    onGap: (listener) => gapListeners.push(listener),

    publish(subject, message) {
      if (isConnected) nats.publish(subject, message);
      local.publish(subject, message);
    },

    async subscribe(subject, receive) {
      const fromOthers = nats.subscribe(subject, {
        callback(error, message) {
          if (!error) receive(Buffer.from(message.data));
        },
      });
      await nats.flush().catch((error: unknown) => {
        fromOthers.unsubscribe();
        throw error;
      });
      const unsubscribeHere = await local.subscribe(subject, receive);

      return () => {
        unsubscribeHere();
        fromOthers.unsubscribe();
      };
    },

    async close() {
      isConnected = false;
      // With NATS out of reach, there is no way left to send the last messages.
      await Promise.allSettled([nats.flush()]);
      await nats.close();
    },
  };
}
