import * as z from 'zod';

import type { BillingServerEvent } from './billing';
import { friendClientEvents, type FriendServerEvent } from './friends';
import { matchClientEvents, type MatchServerEvent } from './matching';
import type { ProgressServerEvent } from './progress';
import type { RefusalBody } from './refusal';
import type { ReviewServerEvent } from './review';
import { roomClientEvents, type RoomServerEvent } from './rooms';
import type { SafetyServerEvent } from './safety';
import type { TopicCardServerEvent } from './topicCards';
import type { TutorServerEvent } from './tutor';
import { voiceClientEvents, type VoiceServerEvent } from './voice';

/** The first byte of a binary frame. */
export const FrameChannel = { roomAudio: 1, tutorVoice: 2 } as const;

/** After `signedOut` or `suspended`, reconnecting with the same token is of no use. */
export const CloseCode = {
  restarting: 1012,
  signedOut: 4401,
  suspended: 4403,
  authTimeout: 4408,
  flooding: 4429,
} as const;

export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(256) }),
  z.object({ type: z.literal('heartbeat') }),
  ...matchClientEvents,
  ...roomClientEvents,
  ...voiceClientEvents,
  ...friendClientEvents,
]);

/** An event as the app writes it. */
export type ClientEvent = z.input<typeof clientEventSchema>;
/** The same event once the server has parsed it. */
export type ParsedClientEvent = z.output<typeof clientEventSchema>;

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'profile.changed' }
  | ({ type: 'refused'; eventType: string | null; clientId?: string } & RefusalBody)
  | MatchServerEvent
  | RoomServerEvent
  | BillingServerEvent
  | ProgressServerEvent
  | VoiceServerEvent
  | TutorServerEvent
  | ReviewServerEvent
  | TopicCardServerEvent
  | FriendServerEvent
  | SafetyServerEvent;

export type EventOf<Event, Type> = Extract<Event, { type: Type }>;
