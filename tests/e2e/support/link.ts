import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network between one device and the server, as a TCP relay that a test can break. */
export async function openLink(serverUrl, socketPath) {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set();
  let state = 'up';

  function forward(from, to) {
    sockets.add(from);
    from.on('data', (bytes) => to.write(bytes));
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      to.end();
    });
    if (state === 'stalled') from.pause();
  }

  const relay = createServer({ noDelay: true }, (device) => {
    if (state === 'cut') return device.destroy();
    const server = connect({ host: hostname, port, path: socketPath, noDelay: true });
    forward(device, server);
    forward(server, device);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function enter(next, applyTo) {
    state = next;
    sockets.forEach(applyTo);
  }

  const cut = () => enter('cut', (socket) => socket.destroy());

  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    /** Drops every connection, and each new one. */
    cut,
    /** Holds all bytes, both ways, without closing anything. */
    stall: () => enter('stalled', (socket) => socket.pause()),
    restore: () => enter('up', (socket) => socket.resume()),
    async close() {
      cut();
      await once(relay.close(), 'close');
    },
  };
}
