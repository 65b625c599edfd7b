import { addMilliseconds } from 'date-fns/addMilliseconds';

import type { Sweep } from '@/backend/jobs';
import {
  holdLock,
  inTransaction,
  Refusal,
  requireUnmuted,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';
import type { InvitationForm } from '@/schemas/friends';
import { SEAT_HOLD_MS } from '@/schemas/rooms';

import { openPairRoom } from '../../rooms';
import { findFriendship } from '../friendships/store';
import type { InvitationRow } from '../tables';
import {
  deleteInvitations,
  insertInvitation,
  lockInvitationTo,
  those,
  updateInvitation,
} from './store';

const INVITATIONS: RateLimit = { name: 'invitations', max: 30, perMs: HOUR_MS };
const OPEN_FOR_MS = MINUTE_MS;

function tellBoth(platform: Platform, changed: InvitationRow[]): void {
  for (const learnerId of new Set(changed.flatMap(({ fromId, toId }) => [fromId, toId]))) {
    notify(platform, learnerId, { type: 'invitations.changed' });
  }
}

export async function inviteFriend(
  platform: Platform,
  inviter: Profile,
  { userId, lang, mode }: InvitationForm
): Promise<{ id: string }> {
  requireUnmuted(inviter);
  await spendAllowance(platform, INVITATIONS, inviter.id);
  const friendship = await findFriendship(platform.db, inviter.id, userId);
  if (friendship?.state !== 'accepted')
    throw new Refusal('FORBIDDEN', 'friends:refusals.notFriends');

  return inTransaction(platform, async (tx) => {
    await holdLock(tx, `invitation:${inviter.id}`);
    const replaced = await deleteInvitations(tx.db, those.from(inviter.id));
    const expiresAt = addMilliseconds(tx.clock.now(), OPEN_FOR_MS);
    const invitation = await insertInvitation(tx.db, {
      fromId: inviter.id,
      toId: userId,
      lang,
      mode,
      expiresAt,
    });
    tellBoth(tx, [...replaced, invitation]);
    return { id: invitation.id };
  });
}

/** The room opens only now, since its seats are held for less time than an answer may take. */
export function acceptInvitation(
  platform: Platform,
  learnerId: string,
  id: string
): Promise<{ roomId: string }> {
  return inTransaction(platform, async (tx) => {
    const now = tx.clock.now();
    const invitation = await lockInvitationTo(tx.db, learnerId, id);
    if (!invitation || invitation.expiresAt <= now) {
      throw new Refusal('NOT_FOUND', 'friends:refusals.invitationOver');
    }
    if (invitation.roomId) return { roomId: invitation.roomId };

    const { lang, mode, fromId } = invitation;
    const roomId = await openPairRoom(tx, { lang, mode, learnerIds: [fromId, learnerId] });
    await updateInvitation(tx.db, id, { roomId, expiresAt: addMilliseconds(now, SEAT_HOLD_MS) });
    tellBoth(tx, [invitation]);
    return { roomId };
  });
}

/** For the one who sent it and the one who turns it down alike. */
export async function dismissInvitation(
  platform: Platform,
  learnerId: string,
  id: string
): Promise<void> {
  tellBoth(platform, await deleteInvitations(platform.db, those.unanswered(id, learnerId)));
}

export async function withdrawInvitationsBetween(
  platform: Platform,
  ...pair: string[]
): Promise<void> {
  tellBoth(platform, await deleteInvitations(platform.db, those.between(pair)));
}

export async function withdrawInvitationsOf(platform: Platform, learnerId: string): Promise<void> {
  tellBoth(platform, await deleteInvitations(platform.db, those.involving(learnerId)));
}

export const expireInvitations: Sweep = {
  name: 'expire invitations',
  everyMs: 2 * SECOND_MS,
  async run(platform) {
    tellBoth(platform, await deleteInvitations(platform.db, those.expiredBy(platform.clock.now())));
  },
};
