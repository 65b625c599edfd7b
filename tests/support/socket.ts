import { EventEmitter, once } from 'node:events';

import { WebSocket } from 'ws';

import type { ClientEvent, EventOf, ServerEvent } from '@/schemas/socket';

const PATIENCE_MS = 20_000;

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;

/** A socket that keeps what it receives, so that a test cannot miss an event by asking late. */
export async function openSocket(serverUrl: string) {
  const raw = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`);
  const arrivals = new EventEmitter().setMaxListeners(Infinity);
  const unread: ServerEvent[] = [];
  const frames: Buffer[] = [];
  const closed = new Promise<number>((resolve) => raw.on('close', resolve));

  raw.on('message', (data: Buffer, isBinary) => {
    if (isBinary) frames.push(data);
    else unread.push(JSON.parse(data.toString()));
    arrivals.emit('message');
  });
  await once(raw, 'open');

  async function take<Item>(from: Item[], isWanted: (item: Item) => boolean, name: string) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    while (!from.some(isWanted)) {
      await once(arrivals, 'message', { signal }).catch(() => {
        throw new Error(`No ${name} came. Unread: ${JSON.stringify(unread.slice(-10))}`);
      });
    }
    return from.splice(from.findIndex(isWanted), 1)[0] as Item;
  }

  /** Takes the oldest unread event of this type that `matches`, waiting for one if need be. */
  async function next<Type extends ServerEvent['type']>(
    type: Type,
    matches: (event: EventOf<ServerEvent, Type>) => boolean = () => true
  ) {
    type Wanted = EventOf<ServerEvent, Type>;
    const isWanted = (event: ServerEvent) => event.type === type && matches(event as Wanted);
    return (await take(unread, isWanted, type)) as Wanted;
  }

  const send = (event: ClientEvent) => raw.send(JSON.stringify(event));

  return {
    raw,
    unread,
    frames,
    closed,
    send,
    next,
    nextFrame: () => take(frames, () => true, 'frame'),
    /** A heartbeat and its answer: by then the server has handled all that was sent before. */
    async roundTrip() {
      send({ type: 'heartbeat' });
      await next('heartbeat');
    },
    async close() {
      raw.close();
      await closed;
    },
  };
}
