import { defineHook } from '@/backend/platform';

import type { EvidenceLine } from './tables';

export interface Block {
  blockerId: string;
  blockedId: string;
}

export interface Accusation {
  reporterId: string;
  targetId: string;
}

/** One way in which a reporter has come across the target. */
export interface Contact {
  roomId: string | null;
}

/** A block has just been stored: end what the two share, without letting the blocked one tell why. */
export const blockAdded = defineHook<Block>();

export const blockLifted = defineHook<Block>();

/** Answer with the contacts that the feature knows of. A report needs one, or a shared room. */
export const findingContacts = defineHook<Accusation, Contact[]>();

/** Answer with the last messages between the two, oldest first. */
export const gatheringEvidence = defineHook<Accusation & { limit: number }, EvidenceLine[]>();
