import * as z from 'zod';

import type { LangCode } from '@/domain/languages';

import { idSchema } from './common';

export const inRoomSchema = z.object({ roomId: idSchema });

export const turnCardSchema = inRoomSchema.extend({
  /** Of the card that the member sees, so that two who turn it at once move on by one. */
  number: z.int32().nonnegative(),
});
export type CardTurn = z.infer<typeof turnCardSchema>;

export interface CardWords {
  lang: LangCode;
  /** A question to talk about, or the scene of a role play. */
  prompt: string;
  /** The viewer's part in a role play. */
  role: string | null;
}

export interface TopicCard extends CardWords {
  /** How many cards the room has turned. */
  number: number;
  /** For a viewer who does not speak the room's language: the same in one that they do. */
  meaning: CardWords | null;
}

export interface TopicCardServerEvent {
  type: 'topicCard.turned';
  roomId: string;
}
