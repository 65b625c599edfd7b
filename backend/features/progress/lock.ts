import { holdLock, inTransaction, type Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import { findProfile } from '../accounts';

export function holdProgress(tx: Platform, learnerId: string): Promise<void> {
  return holdLock(tx, `progress:${learnerId}`);
}

/** Changes run one at a time, and not at all for a deleted account, whose call may just be ending. */
export function changeProgress(
  platform: Platform,
  learnerId: string,
  change: (tx: Platform, learner: Profile) => Promise<void>
): Promise<void> {
  return inTransaction(platform, async (tx) => {
    await holdProgress(tx, learnerId);
    const learner = await findProfile(tx.db, learnerId);
    if (learner && learner.status !== 'deleted') await change(tx, learner);
  });
}
