import * as z from 'zod';

import { defineJob } from '@/backend/jobs';
import { inTransaction, spendAllowance, type Platform, type RateLimit } from '@/backend/platform';
import { HOUR_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';
import { idSchema } from '@/schemas/common';

import { deleteAvatarOf } from './avatars/store';
import { accessEnded, deletingAccount, erasingAccount, exportingAccount } from './hooks';
import { closeAllLogins } from './logins/service';
import { lockUndeletedProfile, updateProfile, type ProfileChanges } from './profiles/store';

const EXPORTS: RateLimit = { name: 'exports', max: 5, perMs: HOUR_MS };

// `Required`, so that a column added later cannot be forgotten here.
const BLANK_PROFILE: Required<ProfileChanges> = {
  status: 'deleted',
  email: null,
  displayName: '',
  avatarUrl: null,
  spokenLangs: [],
  learning: [],
  activeLang: 'en',
  interfaceLang: 'en',
  interests: [],
  timezone: 'UTC',
  notificationsOn: false,
  isOnboarded: false,
  suspensionReason: null,
  isMuted: false,
};

export const eraseAccount = defineJob({
  name: 'erase-account',
  input: z.object({ learnerId: idSchema }),
  async run(platform, account) {
    await inTransaction(platform, (tx) => erasingAccount.call(tx, account));
  },
});

/** Ends access and blanks the profile now. A job erases the rest, which can be large. */
export function deleteAccount(platform: Platform, learnerId: string): Promise<void> {
  return inTransaction(platform, async (tx) => {
    const profile = await lockUndeletedProfile(tx.db, learnerId);
    if (!profile) return;

    await deletingAccount.call(tx, profile);
    await updateProfile(tx.db, learnerId, BLANK_PROFILE);
    await deleteAvatarOf(tx.db, learnerId);
    await closeAllLogins(tx, learnerId);
    await accessEnded.call(tx, { learnerId });
    await eraseAccount.enqueue(tx, { learnerId });
  });
}

export async function exportAccount(
  platform: Platform,
  profile: Profile
): Promise<Record<string, unknown>> {
  await spendAllowance(platform, EXPORTS, profile.id);
  const answers = await exportingAccount.call(platform, { learnerId: profile.id });
  const sections = answers.flatMap((answer) => Object.entries(answer));

  return { exportedAt: platform.clock.now(), profile, ...Object.fromEntries(sections) };
}
