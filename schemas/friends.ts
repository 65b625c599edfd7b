import * as z from 'zod';

import type { LangCode } from '@/domain/languages';

import type { Person } from './accounts';
import { clientIdSchema, idSchema, langSchema, typedText } from './common';
import type { RefusalBody } from './refusal';
import { ROOM_MODES, type RoomMode } from './rooms';

export const DIRECT_MESSAGE_MAX = 1000;
/** Unread messages and requests are counted up to here. */
export const COUNT_MAX = 100;

export const directTextSchema = typedText({
  min: 1,
  max: DIRECT_MESSAGE_MAX,
  reason: 'friends:refusals.messageLength',
});

export const chatPageSchema = z.object({
  userId: idSchema,
  /** A `seq`: the page ends just before it. */
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .nullish(),
});
export type ChatPageQuery = z.infer<typeof chatPageSchema>;

export const invitationFormSchema = z.object({
  userId: idSchema,
  lang: langSchema,
  mode: z.enum(ROOM_MODES),
});
export type InvitationForm = z.infer<typeof invitationFormSchema>;

const sendSchema = z.object({
  type: z.literal('dm.send'),
  toId: idSchema,
  clientId: clientIdSchema,
  // Checked by its handler, so that a wrong length is answered with `dm.refused`.
  text: z.string(),
});
export type OutgoingMessage = Omit<z.infer<typeof sendSchema>, 'type'>;

const readSchema = z.object({
  type: z.literal('dm.read'),
  userId: idSchema,
  /** The last message that the reader has seen. Left out, all of them count as read. */
  upToSeq: z.int32().optional(),
});
export type ReadReport = Omit<z.infer<typeof readSchema>, 'type'>;

export const friendClientEvents = [sendSchema, readSchema] as const;

export interface DirectMessage {
  id: string;
  /** Its place in the chat, from 1 and with no gaps, so that a missed message shows. */
  seq: number;
  clientId: string;
  fromId: string;
  toId: string;
  /** Empty once its sender's account is erased. */
  text: string;
  sentAt: string;
  readAt: string | null;
}

export interface Reading {
  readerId: string;
  senderId: string;
  upToSeq: number;
  readAt: string;
}

/** `requested`: by the learner. `incoming`: by the other. `blocked`: only ever by the learner. */
export type Standing = 'none' | 'requested' | 'incoming' | 'friends' | 'blocked';

export interface Relation {
  standing: Standing;
  /** Known only if the two are, or once were, friends. */
  person: Person | null;
  isOnline: boolean;
}

export interface Friend {
  person: Person;
  isOnline: boolean;
  unreadCount: number;
  lastMessage: DirectMessage | null;
}

export interface Invitation {
  id: string;
  from: Person;
  lang: LangCode;
  mode: RoomMode;
  /** Set once it is accepted. */
  roomId: string | null;
}

export type FriendServerEvent =
  | ({ type: 'dm.sent' } & DirectMessage)
  | ({ type: 'dm.message'; senderName: string } & DirectMessage)
  | ({ type: 'dm.refused'; clientId: string } & RefusalBody)
  | ({ type: 'dm.read' } & Reading)
  | { type: 'friends.requested'; person: Person }
  | { type: 'friends.changed'; userId: string }
  | { type: 'invitations.changed' };
