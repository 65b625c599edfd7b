import type { Server } from 'node:http';

import { WebSocketServer, type WebSocket } from 'ws';

import { SECOND_MS } from '@/domain/durations';
import { CloseCode } from '@/schemas/socket';

import { MAX_JSON_BYTES } from '../middleware/body';
import { metrics, type Platform } from '../platform';
import { createDispatcher } from './dispatcher';
import type { SocketHandlers } from './handlers';
import { watchLogins } from './loginWatch';
import { serveSocket } from './serveSocket';

const CHECK_EVERY_MS = 5 * SECOND_MS;
const MAX_SILENT_CHECKS = 2;
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;

interface Gateway {
  /** Tells every app to reconnect, and resolves once their sockets have closed. */
  close(): Promise<void>;
}

/** Accepts sockets at `/ws`, and drops those that have stopped answering or reading. */
export function openGateway(platform: Platform, http: Server, features: SocketHandlers[]): Gateway {
  const loginWatch = watchLogins(platform);
  const services = { platform, loginWatch, dispatcher: createDispatcher(features) };
  const checksSinceHeard = new WeakMap<WebSocket, number>();
  const limits = { maxPayload: MAX_JSON_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  const sockets = new WebSocketServer({ noServer: true, path: '/ws', ...limits });

  function accept(socket: WebSocket): void {
    const markHeard = () => checksSinceHeard.set(socket, 0);
    metrics.sockets.inc();
    socket.on('pong', markHeard).on('message', markHeard);
    socket.on('close', () => metrics.sockets.dec());
    serveSocket(socket, services);
    if (platform.health.status() !== 'ready') socket.close(CloseCode.restarting);
  }

  function checkOn(socket: WebSocket): void {
    const checks = checksSinceHeard.get(socket) ?? 0;
    if (checks >= MAX_SILENT_CHECKS || socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
      return;
    }
    checksSinceHeard.set(socket, checks + 1);
    // Only the quiet ones: writing to every socket at once would hold up the sound of all calls.
    if (checks > 0) socket.ping();
  }

  function askAllToReconnect(): void {
    for (const socket of sockets.clients) socket.close(CloseCode.restarting);
  }

  const stopChecking = platform.clock.every(CHECK_EVERY_MS, () => sockets.clients.forEach(checkOn));
  platform.health.onHandOver(askAllToReconnect);
  http.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, accept)
  );

  return {
    async close() {
      stopChecking();
      loginWatch.stop();
      askAllToReconnect();
      await new Promise((resolve) => sockets.close(resolve));
    },
  };
}
