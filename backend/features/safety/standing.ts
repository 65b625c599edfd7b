import { Refusal } from '@/backend/platform';

import type { Standing } from '../accounts';

export const GOOD_STANDING: Standing = { isMuted: false, suspensionReason: null };

export function isInGoodStanding({ isMuted, suspensionReason }: Standing): boolean {
  return !isMuted && suspensionReason === null;
}

export function requireSomeoneElse(learnerId: string, otherId: string): void {
  if (learnerId === otherId) throw new Refusal('BAD_REQUEST', 'safety:refusals.notYourself');
}
