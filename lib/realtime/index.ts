import type { Clock } from '@/domain/clock';
import { createListeners } from '@/lib/listeners';
import type { Realtime, RealtimeStatus } from '@/lib/ports/realtime';
import type { EventOf, ServerEvent } from '@/schemas/socket';

import { createConnection } from './connection';
import { createHeartbeat } from './heartbeat';
import type { Link } from './link';

interface RealtimeOptions {
  clock: Clock;
  openSocket: () => WebSocket;
}

function isOfType<Type>(event: ServerEvent, type: Type): event is EventOf<ServerEvent, Type> {
  return event.type === type;
}

export function createRealtime({ clock, openSocket }: RealtimeOptions): Realtime {
  const statuses = createListeners<RealtimeStatus>();
  const events = createListeners<ServerEvent>();
  const frames = createListeners<Uint8Array>();
  const { connect, disconnect, skipWait, status, readyLink } = createConnection({
    clock,
    openSocket,
    onStatus: statuses.emit,
    onEvent: events.emit,
    onFrame: frames.emit,
  });

  const heartbeat = createHeartbeat(clock, () => readyLink()?.sendHeartbeat());
  statuses.add((next) => (next === 'ready' ? heartbeat.start() : heartbeat.stop()));

  function whenReady(act: (link: Link) => void): boolean {
    const link = readyLink();
    if (link) act(link);
    return link !== null;
  }

  return {
    connect,
    disconnect,
    check() {
      skipWait();
      readyLink()?.sendHeartbeat();
    },
    status,
    onStatus: statuses.add,
    send: (event) => whenReady((link) => link.send(event)),
    on: (type, listener) =>
      events.add((event) => {
        if (isOfType(event, type)) listener(event);
      }),
    sendFrame: (channel, payload) => whenReady((link) => link.sendFrame(channel, payload)),
    onFrame: (channel, listener) =>
      frames.add((frame) => {
        if (frame[0] === channel) listener(frame.subarray(1));
      }),
    bufferedBytes: () => readyLink()?.bufferedBytes() ?? 0,
    quickenHeartbeat: heartbeat.quicken,
  };
}
