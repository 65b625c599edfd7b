import { Refusal } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import type { Standing } from '../accounts';

export const GOOD_STANDING: Standing = { isMuted: false, suspensionReason: null };

export function isInGoodStanding({ isMuted, suspensionReason }: Standing): boolean {
  return !isMuted && suspensionReason === null;
}

/** Guards whatever would carry a learner's words to other people. */
export function requireUnmuted({ isMuted }: Profile): void {
  if (isMuted) throw new Refusal('FORBIDDEN', 'safety:refusals.muted');
}

export function requireSomeoneElse(learnerId: string, otherId: string): void {
  if (learnerId === otherId) throw new Refusal('BAD_REQUEST', 'safety:refusals.notYourself');
}
