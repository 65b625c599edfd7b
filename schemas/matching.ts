import * as z from 'zod';

import { SECOND_MS } from '@/domain/durations';
import { isAtMost } from '@/domain/levels';

import { clientIdSchema, langSchema, levelSchema } from './common';
import { ROOM_MODES } from './rooms';

export const SEARCH_MS = 90 * SECOND_MS;
/** Those who are waiting are counted up to here. */
export const WAITING_COUNT_MAX = 100;

export const partnerWishesSchema = z.object({
  lang: langSchema,
  minLevel: levelSchema,
  maxLevel: levelSchema,
  mode: z.enum(ROOM_MODES),
  sameInterests: z.boolean().default(false),
});
export type PartnerWishes = z.infer<typeof partnerWishesSchema>;

const matchRequestSchema = partnerWishesSchema
  .extend({
    type: z.literal('match.request'),
    /** The same when a search is sent again after a reconnect, in case it has been answered. */
    clientId: clientIdSchema.optional(),
  })
  .refine(({ minLevel, maxLevel }) => isAtMost(minLevel, maxLevel), 'matching:refusals.levelOrder');
export type MatchRequest = z.infer<typeof matchRequestSchema>;

export const matchClientEvents = [
  matchRequestSchema,
  z.object({ type: z.literal('match.cancel') }),
] as const;

export type MatchOutcome =
  | { type: 'match.found'; roomId: string }
  | { type: 'match.expired' }
  /** The learner has begun to search on another device. */
  | { type: 'match.replaced' };

export type MatchServerEvent = { type: 'match.waiting' } | MatchOutcome;
