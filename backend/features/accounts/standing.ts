import { inTransaction, type Platform } from '@/backend/platform';
import { learnerTopic } from '@/backend/realtime';
import type { Profile } from '@/schemas/accounts';
import { CloseCode } from '@/schemas/socket';

import { accessEnded } from './hooks';
import { changeProfile } from './profiles/service';

/** What is held against an account. It is suspended for as long as there is a reason. */
export type Standing = Pick<Profile, 'isMuted' | 'suspensionReason'>;

/** A suspended learner stays signed in, which lets the app show why, and nothing else. */
export function setStanding(
  platform: Platform,
  learnerId: string,
  { isMuted, suspensionReason }: Standing
): Promise<void> {
  const status = suspensionReason === null ? 'active' : 'suspended';

  return inTransaction(platform, async (tx) => {
    await changeProfile(tx, learnerId, () => ({ status, isMuted, suspensionReason }));
    if (status === 'active') return;

    learnerTopic.publish(tx, learnerId, { kind: 'close', code: CloseCode.suspended });
    await accessEnded.call(tx, { learnerId });
  });
}
