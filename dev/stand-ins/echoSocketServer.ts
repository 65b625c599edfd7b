import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocketServer } from 'ws';

/** Answers `auth` with `ready`, and sends every other event and frame straight back. */
export async function startEchoSocketServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  let isSilent = false;

  server.on('connection', (socket) => {
    socket.once('message', () => {
      if (isSilent) return;
      socket.send(JSON.stringify({ type: 'ready' }));
      socket.on('message', (data, binary) => {
        if (!isSilent) socket.send(data, { binary });
      });
    });
  });
  await once(server, 'listening');
  // A server on a port, not a pipe, has an address of this shape.
  const { port } = server.address() as AddressInfo;

  return {
    url: `ws://127.0.0.1:${port}`,
    setSilent(silent: boolean): void {
      isSilent = silent;
    },
    hangUp(closeCode: number): void {
      for (const socket of server.clients) socket.close(closeCode);
    },
    async close(): Promise<void> {
      for (const socket of server.clients) socket.terminate();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
