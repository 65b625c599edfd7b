import type { Cancel } from '@/domain/clock';
import type { ClientEvent, EventOf, FrameChannel, ServerEvent } from '@/schemas/socket';

export type Channel = (typeof FrameChannel)[keyof typeof FrameChannel];

/**
 * A dropped link is `connecting` until a try has failed, and `down` from then until one succeeds.
 * `signedOut` and `suspended` are the server's verdicts on the token, and end the trying.
 */
export type RealtimeStatus = 'closed' | 'connecting' | 'ready' | 'down' | 'signedOut' | 'suspended';

/** The live link to the server. It reconnects by itself, and says `ready` each time. */
export interface Realtime {
  connect: (token: string) => void;
  disconnect: () => void;
  /** Tests the link now, or tries again now, when there is reason to think that it has changed. */
  check: () => void;
  status: () => RealtimeStatus;
  onStatus: (listener: (status: RealtimeStatus) => void) => Cancel;
  /** False when the link is not ready. Nothing is queued. */
  send: (event: ClientEvent) => boolean;
  on: <Type extends ServerEvent['type']>(
    type: Type,
    listener: (event: EventOf<ServerEvent, Type>) => void
  ) => Cancel;
  sendFrame: (channel: Channel, payload: Uint8Array) => boolean;
  onFrame: (channel: Channel, listener: (payload: Uint8Array) => void) => Cancel;
  /** Sent but still on the device. Always 0 on phones, whose sockets do not report it. */
  bufferedBytes: () => number;
  /** For the length of a call, so that both sides know of a drop to the second. */
  quickenHeartbeat: () => Cancel;
}
