import type { Profile } from '@/schemas/accounts';
import type { EventOf, ParsedClientEvent, ServerEvent } from '@/schemas/socket';

/** One signed-in socket. A learner has one for each open device. */
export interface Connection {
  /** Unique across servers. */
  readonly id: string;
  /** Kept current as the profile changes. */
  readonly learner: Profile;
  /** What has been sent and has not left this server yet. */
  bufferedBytes(): number;
  send(event: ServerEvent): void;
  sendFrame(frame: Uint8Array): void;
}

export type EventHandler<Event> = (connection: Connection, event: Event) => Promise<void> | void;

export interface SocketHandlers {
  /**
   * A connection's events are handled one at a time, in order, so hand slow work to
   * `platform.inBackground`. A thrown `Refusal` is sent back as a `refused` event.
   */
  events?: {
    [Type in ParsedClientEvent['type']]?: EventHandler<EventOf<ParsedClientEvent, Type>>;
  };
  /** By `FrameChannel`. Frames do not wait behind events. */
  frames?: Record<number, (connection: Connection, frame: Buffer) => void>;
  /** Runs before `ready` is sent. */
  onOpen?: (connection: Connection) => Promise<void> | void;
  onHeartbeat?: (connection: Connection) => Promise<void> | void;
  /** Runs after the connection's last event has been handled. */
  onClose?: (connection: Connection) => Promise<void> | void;
}
