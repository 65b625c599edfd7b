import { createStore } from 'zustand/vanilla';

import type { Cancel, Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import type { RoomAudio } from '@/lib/audio/roomAudio';
import { cancelAll } from '@/lib/cancelAll';
import type { RefusalBody } from '@/schemas/refusal';
import { SEAT_HOLD_MS, type RoomEnding, type RoomView } from '@/schemas/rooms';
import type { EventOf, ServerEvent } from '@/schemas/socket';

import { createRoomChat, type ChatOptions } from './chat';
import { memberIn } from './members';
import { forgetEndedStreams, microphoneProblemOf } from './sound';

const REJOIN_RETRY_MS = 2 * SECOND_MS;

export interface Presence {
  status: 'inside' | 'reconnecting';
  room: RoomView;
  muted: boolean;
  enteredAt: Date;
  /** A text room has none. */
  audio: RoomAudio | undefined;
}

export type VisitState =
  | { status: 'joining'; muted?: boolean }
  | Presence
  | { status: 'over'; ending: RoomEnding; room?: RoomView }
  | { status: 'failed'; refusal: RefusalBody };

interface VisitOptions extends ChatOptions {
  clock: Clock;
  openAudio: () => RoomAudio;
}

type Joined = EventOf<ServerEvent, 'room.joined'>;

export function isPresent(state: VisitState): state is Presence {
  return state.status === 'inside' || state.status === 'reconnecting';
}

/** One device's stay in one room, from asking for a seat to giving back all that it took. */
export class Visit {
  readonly store = createStore<VisitState>(() => ({ status: 'joining' }));
  readonly chat;
  private readonly options;
  private clientId = '';
  private stopListening: Cancel | undefined;
  private cancelGivingUp: Cancel | undefined;
  private cancelRetry: Cancel | undefined;

  constructor(options: VisitOptions) {
    this.options = options;
    this.chat = createRoomChat(options);
  }

  enter(): void {
    const { realtime, roomId, newId } = this.options;
    const onEnding = (event: { roomId: string; reason: RoomEnding }) => {
      if (event.roomId === roomId) this.end(event.reason);
    };

    this.finishAs({ status: 'joining' });
    this.clientId = newId();
    this.stopListening = cancelAll(
      this.chat.listen(),
      realtime.quickenHeartbeat(),
      realtime.onStatus((status) => (status === 'ready' ? this.askForSeat() : this.onLinkLost())),
      realtime.on('room.joined', (event) => this.onJoined(event)),
      realtime.on('room.changed', ({ room }) => room.id === roomId && this.show(room)),
      realtime.on('room.refused', onEnding),
      // While joining, this can only be the answer to an earlier visit's goodbye.
      realtime.on('room.left', (event) => isPresent(this.state) && onEnding(event)),
      realtime.on('refused', (event) => this.onRefused(event))
    );
    this.askForSeat();
  }

  leave(): void {
    if (this.state.status === 'over' || this.state.status === 'failed') return;
    this.giveUpSeat('left');
  }

  setMuted(muted: boolean): void {
    const { state } = this;
    const { realtime, roomId } = this.options;
    if (state.status !== 'joining' && !isPresent(state)) return;

    this.store.setState({ muted });
    if (isPresent(state)) state.audio?.setMuted(muted || state.status === 'reconnecting');
    if (state.status === 'inside' && muted !== state.muted) {
      realtime.send({ type: 'room.mute', roomId, muted });
    }
  }

  remove(userId: string): void {
    this.options.realtime.send({ type: 'room.remove', roomId: this.options.roomId, userId });
  }

  private get state(): VisitState {
    return this.store.getState();
  }

  private askForSeat(): void {
    const { state, clientId } = this;
    const { realtime, roomId } = this.options;
    if (state.status !== 'joining' && state.status !== 'reconnecting') return;

    const rejoin = state.status === 'reconnecting' ? { afterSeq: this.chat.lastSeq() } : undefined;
    realtime.send({ type: 'room.join', roomId, clientId, muted: state.muted, rejoin });
  }

  private onJoined({ clientId, room, messages, elapsedMs }: Joined): void {
    const { state } = this;
    const { clock, learnerId } = this.options;
    if (state.status !== 'joining' && !isPresent(state)) return;
    if (clientId !== this.clientId) {
      // A link has opened another visit on top of this one, and a device has one seat.
      if (isPresent(state)) this.end('elsewhere');
      return;
    }

    this.cancelGivingUp?.();
    this.show(room);
    const muted = memberIn(room, learnerId)?.muted ?? true;
    const enteredAt = new Date(clock.now().getTime() - elapsedMs);
    const audio = isPresent(state) ? state.audio : this.openSound(room);
    this.store.setState({ status: 'inside', room, muted, enteredAt, audio }, true);

    // Mute may have been pressed since the seat was asked for. Where the two differ, silence wins.
    this.setMuted(muted || state.muted === true);
    this.chat.resume(messages);
  }

  private openSound({ mode }: RoomView): RoomAudio | undefined {
    if (mode === 'text') return undefined;

    const audio = this.options.openAudio();
    // So that the others can see why nothing comes.
    audio.subscribe(() => microphoneProblemOf(audio.getState()) && this.setMuted(true));
    return audio;
  }

  private show(room: RoomView): void {
    const { state } = this;
    if (!isPresent(state)) return;
    if (state.audio) forgetEndedStreams(state.audio, state.room, room);
    this.store.setState({ room });
  }

  private onLinkLost(): void {
    const { state } = this;
    if (state.status !== 'inside') return;

    state.audio?.setMuted(true);
    this.chat.pause();
    this.cancelGivingUp = this.options.clock.after(SEAT_HOLD_MS, () => this.giveUpSeat('dropped'));
    this.store.setState({ ...state, status: 'reconnecting' });
  }

  private onRefused(refusal: EventOf<ServerEvent, 'refused'>): void {
    if (refusal.eventType === 'room.mute') this.setMuted(true);
    if (refusal.eventType !== 'room.join') return;

    if (this.state.status === 'joining') this.finishAs({ status: 'failed', refusal });
    else this.cancelRetry = this.options.clock.after(REJOIN_RETRY_MS, () => this.askForSeat());
  }

  private giveUpSeat(ending: RoomEnding): void {
    this.options.realtime.send({ type: 'room.leave', roomId: this.options.roomId });
    this.end(ending);
  }

  private end(ending: RoomEnding): void {
    const { state } = this;
    this.finishAs({ status: 'over', ending, room: isPresent(state) ? state.room : undefined });
  }

  private finishAs(next: VisitState): void {
    const { state } = this;
    this.stopListening?.();
    this.cancelGivingUp?.();
    this.cancelRetry?.();
    this.chat.pause();
    if (isPresent(state)) void state.audio?.close();
    this.store.setState(next, true);
  }
}
