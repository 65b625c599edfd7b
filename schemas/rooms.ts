import * as z from 'zod';

import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Level } from '@/domain/levels';

import type { Person } from './accounts';
import { clientIdSchema, idSchema, langSchema, levelSchema, typedLine, typedText } from './common';
import { cursorSchema } from './paging';

export const TOPIC_MAX = 60;
export const ROOM_MESSAGE_MAX = 1000;
/** How much of a room's chat the app holds, and so the most that it is sent on joining. */
export const ROOM_MESSAGES_SHOWN = 500;
export const SEAT_HOLD_MS = 20 * SECOND_MS;

export const ROOM_MODES = ['voice', 'text'] as const;
export type RoomMode = (typeof ROOM_MODES)[number];

/** `elsewhere`: on another device or in another room. `noShow`: a matched pair never got together. */
export const LEAVING_REASONS = [
  'left',
  'dropped',
  'removed',
  'elsewhere',
  'partnerLeft',
  'noShow',
  'closed',
] as const;
export type LeavingReason = (typeof LEAVING_REASONS)[number];

/** Why someone is outside a room. `unavailable` covers closed, unknown and blocked alike. */
export type RoomEnding = LeavingReason | 'full' | 'unavailable';

export const newRoomSchema = z.object({
  lang: langSchema,
  topic: typedLine({ min: 3, max: TOPIC_MAX, reason: 'rooms:refusals.topicLength' }),
  level: levelSchema,
});
export type NewRoom = z.infer<typeof newRoomSchema>;

export const roomListSchema = z.object({ lang: langSchema, cursor: cursorSchema });
export type RoomListQuery = z.infer<typeof roomListSchema>;

const joinSchema = z.object({
  type: z.literal('room.join'),
  roomId: idSchema,
  /** The same for as long as one device stays in the room, across its reconnects. */
  clientId: clientIdSchema.optional(),
  muted: z.boolean().optional(),
  /** Asks only for the seat that this device had, and for the chat that it has missed. */
  rejoin: z.object({ afterSeq: z.int().nonnegative() }).optional(),
});
export type JoinRequest = z.infer<typeof joinSchema>;

const postSchema = z.object({
  type: z.literal('room.message'),
  roomId: idSchema,
  clientId: clientIdSchema.optional(),
  text: typedText({ min: 1, max: ROOM_MESSAGE_MAX, reason: 'rooms:refusals.messageLength' }),
});
export type RoomPost = z.infer<typeof postSchema>;

export const roomClientEvents = [
  joinSchema,
  postSchema,
  z.object({ type: z.literal('room.leave'), roomId: idSchema }),
  z.object({ type: z.literal('room.mute'), roomId: idSchema, muted: z.boolean() }),
  z.object({ type: z.literal('room.remove'), roomId: idSchema, userId: idSchema }),
] as const;

export interface Room {
  id: string;
  type: 'one_on_one' | 'group';
  mode: RoomMode;
  lang: LangCode;
  topic: string | null;
  level: Level | null;
  hostId: string | null;
  maxParticipants: number;
  /** `open` while it is empty. */
  state: 'open' | 'live' | 'closed';
  createdAt: string;
}

export interface ListedRoom extends Room {
  host: Person;
  people: Person[];
}

/** One member, as another sees them. */
export interface RoomMember {
  person: Person;
  /** In the room's language, if they learn or speak it. */
  level: Level | null;
  sharedInterests: string[];
  /** Marks their audio frames. */
  seat: number;
  /** Changes when the seat's sound starts to come from another device. */
  stream: number;
  muted: boolean;
  /** False while the seat is only being held for them. */
  isConnected: boolean;
  /** By the viewer. A block the other way is never told. */
  isBlocked: boolean;
}

export interface RoomView extends Room {
  /** Earliest first. */
  members: RoomMember[];
}

export interface RoomMessage {
  /** Rises with each message, in uneven steps: a gap does not show that one was withheld. */
  seq: number;
  clientId: string;
  sender: Person;
  text: string;
  sentAt: string;
}

export type RoomServerEvent =
  | {
      type: 'room.joined';
      roomId: string;
      clientId?: string;
      room: RoomView;
      messages: RoomMessage[];
      elapsedMs: number;
    }
  | { type: 'room.refused'; roomId: string; reason: RoomEnding }
  | { type: 'room.changed'; roomId: string; room: RoomView }
  | { type: 'room.host'; roomId: string; hostId: string | null }
  | ({ type: 'room.message'; roomId: string } & RoomMessage)
  | { type: 'room.left'; roomId: string; reason: LeavingReason };
