import { createStore } from 'zustand/vanilla';

import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import type { Realtime } from '@/lib/ports/realtime';
import type { RefusalBody } from '@/schemas/refusal';
import { ROOM_MESSAGES_SHOWN, type RoomMessage } from '@/schemas/rooms';

interface Draft {
  clientId: string;
  text: string;
}

type Undelivered = Draft & ({ status: 'sending' } | { status: 'refused'; refusal: RefusalBody });
type Delivered = RoomMessage & { status: 'delivered' };
export type ChatLine = Delivered | Undelivered;

export interface ChatOptions {
  realtime: Realtime;
  roomId: string;
  learnerId: string;
  newId: () => string;
}

export type RoomChat = ReturnType<typeof createRoomChat>;

/** One learner's copy of a room's chat: every message once, in the server's order. */
export function createRoomChat({ realtime, roomId, learnerId, newId }: ChatOptions) {
  const lines = createStore<ChatLine[]>(() => []);
  const undelivered = new Map<string, Undelivered>();
  let delivered: Delivered[] = [];
  let isSeated = false;

  const publish = () => lines.setState([...delivered, ...undelivered.values()], true);

  function transmit({ clientId, text }: Draft): void {
    if (isSeated) realtime.send({ type: 'room.message', roomId, clientId, text });
  }

  function send(text: string, clientId = newId()): void {
    undelivered.set(clientId, { status: 'sending', clientId, text });
    publish();
    transmit({ clientId, text });
  }

  function receive(messages: RoomMessage[]): void {
    const bySeq = new Map(delivered.map((line) => [line.seq, line]));
    for (const message of messages) {
      bySeq.set(message.seq, { ...message, status: 'delivered' });
      if (message.sender.id === learnerId) undelivered.delete(message.clientId);
    }
    delivered = [...bySeq.values()].sort((a, b) => a.seq - b.seq).slice(-ROOM_MESSAGES_SHOWN);
    publish();
  }

  function markRefused(refusal: RefusalBody & { clientId?: string }): void {
    const line = refusal.clientId && undelivered.get(refusal.clientId);
    if (!line) return;
    undelivered.set(line.clientId, { ...line, status: 'refused', refusal });
    publish();
  }

  return {
    lines,
    /** Given the `clientId` of a refused line, it tries that line again. */
    send,
    discard(clientId: string): void {
      undelivered.delete(clientId);
      publish();
    },
    lastSeq: () => delivered.at(-1)?.seq ?? 0,
    listen: (): Cancel =>
      cancelAll(
        realtime.on('room.message', (event) => event.roomId === roomId && receive([event])),
        realtime.on('refused', markRefused)
      ),
    /** New messages wait, so that they cannot overtake those that the drop cut off. */
    pause(): void {
      isSeated = false;
    },
    resume(missed: RoomMessage[]): void {
      isSeated = true;
      receive(missed);
      for (const line of undelivered.values()) if (line.status === 'sending') transmit(line);
    },
  };
}
