import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import { SECOND_MS } from '@/domain/durations';
import { CloseCode } from '@/schemas/socket';

import { MAX_JSON_BYTES } from '../middleware/body';
import type { Platform } from '../platform';
import { createDispatcher } from './dispatcher';
import type { SocketHandlers } from './handlers';
import { serveSocket } from './serveSocket';

const PING_EVERY_MS = 5 * SECOND_MS;
const MAX_UNANSWERED_PINGS = 2;
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

export interface Gateway {
  /** Tells every app to reconnect, and resolves once their sockets have closed. */
  close(): Promise<void>;
}

/** Accepts sockets at `/ws`, and drops those that have stopped answering or reading. */
export function openGateway(platform: Platform, http: Server, features: SocketHandlers[]): Gateway {
  const dispatcher = createDispatcher(features);
  const unansweredPings = new WeakMap<WebSocket, number>();
  const limits = { maxPayload: MAX_JSON_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  const sockets = new WebSocketServer({ noServer: true, path: '/ws', ...limits });

  http.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const markAlive = () => unansweredPings.delete(socket);
      socket.on('pong', markAlive).on('message', markAlive);
      serveSocket(platform, dispatcher, socket);
    });
  });

  function pingOrDrop(socket: WebSocket): void {
    const unanswered = unansweredPings.get(socket) ?? 0;
    if (unanswered >= MAX_UNANSWERED_PINGS || socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
      return;
    }
    unansweredPings.set(socket, unanswered + 1);
    socket.ping();
  }

  const stopPinging = platform.clock.every(PING_EVERY_MS, () =>
    sockets.clients.forEach(pingOrDrop)
  );

  return {
    async close() {
      stopPinging();
      for (const socket of sockets.clients) socket.close(CloseCode.restarting);
      await new Promise((resolve) => sockets.close(resolve));
    },
  };
}
