import { invalidInput, tooFrequent } from '@/backend/platform/refusal';
import type { Bus, Unsubscribe } from '@/backend/ports/bus';
import type { Connection } from '@/backend/realtime';
import type { Clock } from '@/domain/clock';
import { isAudioFrame, MAX_UNSENT_BYTES, seatOf, stampSeat } from '@/schemas/audioFrame';

import { createFrameBudget, FRAME_COST_MS } from './frameBudget';
import { framesIn, inPairs } from './pairing';

/** Fewer people answer each other faster, and cost too little to be worth any delay. */
const PAIRING_AUDIENCE_SIZE = 5;

type AudioConnection = Pick<Connection, 'sendFrame' | 'bufferedBytes'>;

interface Seating {
  roomId: string;
  /** From 0 to 255, and unique in the room. */
  seat: number;
  muted: boolean;
  /** Those whom this listener has blocked, or is blocked by. */
  unheardSeats: readonly number[];
}

export interface AudioRelay {
  /** Replaces any earlier seating at once, and resolves when other servers' frames come too. */
  seat: (connection: AudioConnection, seating: Seating) => Promise<void>;
  unseat: (connection: AudioConnection) => void;
  /** The socket's handler for `FrameChannel.roomAudio`. */
  forward: (connection: AudioConnection, message: Buffer) => void;
}

/** The part of a room that is connected to this server. */
interface Audience {
  seatings: Map<AudioConnection, Seating>;
  subscription: Promise<Unsubscribe>;
}

const subjectOf = (roomId: string) => `roomAudio.${roomId}`;

function deliver(seatings: Audience['seatings'], speaker: number, message: Buffer): void {
  seatings.forEach(({ seat, unheardSeats }, connection) => {
    if (seat === speaker || unheardSeats.includes(speaker)) return;
    if (connection.bufferedBytes() <= MAX_UNSENT_BYTES) connection.sendFrame(message);
  });
}

/** Passes frames between the members of a room. It knows only what `seat` has told it. */
export function createAudioRelay({ bus, clock }: { bus: Bus; clock: Clock }): AudioRelay {
  const audiences = new Map<string, Audience>();
  const allSeatings = new Map<AudioConnection, Seating>();
  const budgets = new WeakMap<AudioConnection, () => boolean>();
  const toldUnseated = new WeakSet<AudioConnection>();

  function gather(roomId: string): Audience {
    const seatings: Audience['seatings'] = new Map();
    const isLarge = () => seatings.size >= PAIRING_AUDIENCE_SIZE;
    const pass = inPairs(clock, isLarge, (speaker, message) => deliver(seatings, speaker, message));
    const subscription = bus.subscribe(subjectOf(roomId), (message) =>
      pass(seatOf(framesIn(message)), message)
    );
    const audience = { seatings, subscription };
    audiences.set(roomId, audience);
    return audience;
  }

  function unseat(connection: AudioConnection): void {
    const seating = allSeatings.get(connection);
    const audience = seating && audiences.get(seating.roomId);
    if (!audience) return;

    allSeatings.delete(connection);
    audience.seatings.delete(connection);
    if (audience.seatings.size > 0) return;
    audiences.delete(seating.roomId);
    // A subscription that failed has been reported by `seat`, and left nothing to undo.
    void audience.subscription.catch(() => undefined).then((unsubscribe) => unsubscribe?.());
  }

  // Once only: an honest app's frames are still on their way when its seat goes.
  function refuseUnseated(connection: AudioConnection): void {
    if (toldUnseated.has(connection)) return;
    toldUnseated.add(connection);
    throw invalidInput('the sender has no seat in a room');
  }

  function spendFrame(connection: AudioConnection): boolean {
    const spend = budgets.get(connection) ?? createFrameBudget(clock);
    budgets.set(connection, spend);
    return spend();
  }

  return {
    async seat(connection, seating) {
      if (allSeatings.get(connection)?.roomId !== seating.roomId) unseat(connection);
      const audience = audiences.get(seating.roomId) ?? gather(seating.roomId);
      audience.seatings.set(connection, seating);
      allSeatings.set(connection, seating);
      try {
        await audience.subscription;
      } catch (error) {
        if (audience.seatings.has(connection)) unseat(connection);
        throw error;
      }
    },
    unseat,
    forward(connection, message) {
      const frame = framesIn(message);
      if (!isAudioFrame(frame)) throw invalidInput('the audio frame has the wrong length');
      if (!spendFrame(connection)) throw tooFrequent(FRAME_COST_MS);

      const seating = allSeatings.get(connection);
      if (!seating) return refuseUnseated(connection);
      if (seating.muted) return;
      stampSeat(frame, seating.seat);
      bus.publish(subjectOf(seating.roomId), message);
    },
  };
}
