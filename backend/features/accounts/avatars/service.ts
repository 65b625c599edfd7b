import { randomUUID } from 'node:crypto';

import {
  inTransaction,
  requireUnmuted,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { HOUR_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';

import { changeProfile } from '../profiles/service';
import { toAvatarImage } from './picture';
import { deleteAvatarOf, putAvatar } from './store';

const AVATAR_UPLOADS: RateLimit = { name: 'avatar-uploads', max: 20, perMs: HOUR_MS };

export async function replaceAvatar(
  platform: Platform,
  learnerId: string,
  upload: Buffer
): Promise<Profile> {
  await spendAllowance(platform, AVATAR_UPLOADS, learnerId);
  const image = await toAvatarImage(upload);
  // Each picture gets a new address that nobody can guess, so it can be cached without a token.
  const id = randomUUID();

  return inTransaction(platform, async (tx) => {
    const profile = await changeProfile(tx, learnerId, (current) => {
      requireUnmuted(current);
      return { avatarUrl: `/avatars/${id}` };
    });
    await putAvatar(tx.db, { id, userId: learnerId, image });
    return profile;
  });
}

export function removeAvatar(platform: Platform, learnerId: string): Promise<Profile> {
  return inTransaction(platform, async (tx) => {
    const profile = await changeProfile(tx, learnerId, () => ({ avatarUrl: null }));
    await deleteAvatarOf(tx.db, learnerId);
    return profile;
  });
}
