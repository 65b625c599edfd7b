import { DAY_MS } from '@/domain/durations';
import type { Standing } from '@/schemas/friends';

import type { Friendship } from '../tables';

const ASK_AGAIN_AFTER_MS = 7 * DAY_MS;

export type Bond = Pick<Friendship, 'requesterId' | 'addresseeId' | 'state' | 'activeAt'>;

/** A request that was declined, or stopped by a block, looks to its sender like one that waits. */
export function standingIn(bond: Bond | undefined, learnerId: string, now: Date): Standing {
  if (!bond || bond.state === 'ended') return 'none';
  if (bond.state === 'accepted') return 'friends';

  const isRequester = bond.requesterId === learnerId;
  if (bond.state === 'pending') return isRequester ? 'requested' : 'incoming';

  const isRecent = now.getTime() - bond.activeAt.getTime() < ASK_AGAIN_AFTER_MS;
  return isRequester && isRecent ? 'requested' : 'none';
}

interface Request extends Pick<Bond, 'requesterId' | 'addresseeId'> {
  isBlocked: boolean;
}

export function afterRequest(
  bond: Bond | undefined,
  request: Request,
  now: Date
): Bond | undefined {
  const { requesterId, addresseeId, isBlocked } = request;
  const standing = standingIn(bond, requesterId, now);
  if (standing === 'friends' || standing === 'requested') return bond;

  const fresh = { requesterId, addresseeId, activeAt: now };
  if (isBlocked) return { ...fresh, state: 'blocked' };

  const requestsCross = bond && standingIn(bond, addresseeId, now) === 'requested';
  return requestsCross
    ? { ...bond, state: 'accepted', activeAt: now }
    : { ...fresh, state: 'pending' };
}

/**
 * To the one who is blocked, it looks like being removed, or like a request that goes unanswered.
 * Lifting the block undoes none of it: that would show it up, or let a request be sent again.
 */
export function afterBlock(bond: Bond | undefined, now: Date): Bond | undefined {
  if (bond?.state === 'accepted') return { ...bond, state: 'ended', activeAt: now };
  if (bond?.state === 'pending') return { ...bond, state: 'blocked', activeAt: now };
  return bond;
}
