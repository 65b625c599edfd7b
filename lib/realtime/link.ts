import type { Cancel, Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import type { ClientEvent, ServerEvent } from '@/schemas/socket';

// Long enough to ride out a stall, short enough to leave most of a call's 20 s for rejoining.
const ANSWER_TIMEOUT_MS = 8 * SECOND_MS;

interface LinkOptions {
  socket: WebSocket;
  clock: Clock;
  token: string;
  onEvent: (event: ServerEvent) => void;
  onFrame: (frame: Uint8Array) => void;
  /** Called once at most. A link that went silent has no close code. */
  onLost: (closeCode?: number) => void;
}

export type Link = ReturnType<typeof openLink>;

/** The life of one socket: it signs in, carries events and frames, and notices silence. */
export function openLink({ socket, clock, token, onEvent, onFrame, onLost }: LinkOptions) {
  let cancelDeadline: Cancel | null = null;

  function expectAnswer(): void {
    cancelDeadline ??= clock.after(ANSWER_TIMEOUT_MS, () => lose());
  }

  function stopWaiting(): void {
    cancelDeadline?.();
    cancelDeadline = null;
  }

  function close(): void {
    stopWaiting();
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function lose(closeCode?: number): void {
    close();
    onLost(closeCode);
  }

  function send(event: ClientEvent): void {
    socket.send(JSON.stringify(event));
  }

  socket.binaryType = 'arraybuffer';
  socket.onopen = () => send({ type: 'auth', token });
  socket.onclose = ({ code }) => lose(code);
  // A close follows every error, and is handled there.
  socket.onerror = () => {};
  socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
    stopWaiting();
    // Our own server's events are trusted, as its tRPC answers are.
    if (typeof data === 'string') onEvent(JSON.parse(data) as ServerEvent);
    else onFrame(new Uint8Array(data));
  };
  expectAnswer();

  return {
    send,
    close,
    sendFrame(channel: number, payload: Uint8Array): void {
      const frame = new Uint8Array(1 + payload.length);
      frame[0] = channel;
      frame.set(payload, 1);
      socket.send(frame);
    },
    sendHeartbeat(): void {
      send({ type: 'heartbeat' });
      expectAnswer();
    },
    // React Native declares `bufferedAmount` and never sets it.
    bufferedBytes: () => socket.bufferedAmount || 0,
  };
}
