import {
  holdLock,
  inTransaction,
  notFound,
  Refusal,
  requireUnmuted,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { HOUR_MS } from '@/domain/durations';
import type { Profile } from '@/schemas/accounts';
import type { Relation, Standing } from '@/schemas/friends';

import { asPerson, findProfile } from '../../accounts';
import { blocksAmong, type Block } from '../../safety';
import { withdrawInvitationsBetween } from '../invitations/service';
import { isOnlineNow } from '../presence/store';
import { forgetReminder } from '../reminders/store';
import { afterBlock, afterRequest, standingIn, type Bond } from './rules';
import { findFriendship, saveBond } from './store';

const REQUESTS: RateLimit = { name: 'friend requests', max: 60, perMs: HOUR_MS };

type Pair = [learnerId: string, otherId: string];
type Change = (bond: Bond | undefined, facts: { now: Date; blocks: Block[] }) => Bond | undefined;

function isBlocker(blocks: Block[], learnerId: string): boolean {
  return blocks.some(({ blockerId }) => blockerId === learnerId);
}

/** Every change between two people waits its turn here, and is told to those who can see it. */
function changeBond(platform: Platform, pair: Pair, change: Change) {
  const [learnerId, otherId] = pair;

  return inTransaction(platform, async (tx) => {
    await holdLock(tx, `friendship:${pair.toSorted().join()}`);
    const now = tx.clock.now();
    const before = await findFriendship(tx.db, ...pair);
    const after = change(before, { now, blocks: await blocksAmong(tx.db, pair) });

    // An event that changes nothing for its receiver would give away a block or a refusal.
    function tellIfChanged(receiverId: string, userId: string): void {
      if (standingIn(before, receiverId, now) === standingIn(after, receiverId, now)) return;
      notify(tx, receiverId, { type: 'friends.changed', userId });
    }

    if (after && after !== before) await saveBond(tx.db, before?.id, after);
    if (after?.state === 'ended') await withdrawInvitationsBetween(tx, ...pair);
    await forgetReminder(tx.db, learnerId);
    tellIfChanged(learnerId, otherId);
    tellIfChanged(otherId, learnerId);
    return { bond: after, isChanged: after !== before };
  });
}

export async function requestFriendship(
  platform: Platform,
  requester: Profile,
  addresseeId: string
): Promise<{ standing: Standing }> {
  const requesterId = requester.id;
  if (requesterId === addresseeId) throw new Refusal('BAD_REQUEST', 'safety:refusals.notYourself');
  requireUnmuted(requester);
  await spendAllowance(platform, REQUESTS, requesterId);
  const addressee = await findProfile(platform.db, addresseeId);
  if (!addressee?.isOnboarded) throw notFound();

  const { bond, isChanged } = await changeBond(
    platform,
    [requesterId, addresseeId],
    (current, { now, blocks }) => {
      if (isBlocker(blocks, requesterId))
        throw new Refusal('FORBIDDEN', 'friends:refusals.unblockFirst');
      return afterRequest(current, { requesterId, addresseeId, isBlocked: blocks.length > 0 }, now);
    }
  );

  if (isChanged && bond?.state === 'pending') {
    notify(platform, addresseeId, { type: 'friends.requested', person: asPerson(requester) });
  }
  return { standing: standingIn(bond, requesterId, platform.clock.now()) };
}

/** Giving the same answer twice, as two devices may, is no fault. */
export async function answerRequest(
  platform: Platform,
  pair: Pair,
  state: 'accepted' | 'declined'
): Promise<void> {
  const [learnerId] = pair;

  await changeBond(platform, pair, (bond, { now }) => {
    const isRepeat =
      bond?.state === state && (state === 'accepted' || bond.addresseeId === learnerId);
    if (isRepeat) return bond;
    if (bond && standingIn(bond, learnerId, now) === 'incoming')
      return { ...bond, state, activeAt: now };
    throw new Refusal('NOT_FOUND', 'friends:refusals.noRequest');
  });
}

export async function removeFriend(platform: Platform, pair: Pair): Promise<void> {
  await changeBond(platform, pair, (bond) =>
    bond?.state === 'accepted' ? { ...bond, state: 'ended' } : bond
  );
}

export async function followBlock(tx: Platform, block: Block): Promise<void> {
  await changeBond(tx, [block.blockerId, block.blockedId], (bond, { now }) =>
    afterBlock(bond, now)
  );
}

export async function relationTo({ db, clock }: Platform, pair: Pair): Promise<Relation> {
  const [learnerId, otherId] = pair;
  const now = clock.now();
  const [friendship, blocks, other] = await Promise.all([
    findFriendship(db, ...pair),
    blocksAmong(db, pair),
    findProfile(db, otherId),
  ]);
  const standing = isBlocker(blocks, learnerId)
    ? 'blocked'
    : standingIn(friendship, learnerId, now);

  return {
    standing,
    person: other && friendship?.wasEverAccepted ? asPerson(other) : null,
    isOnline: standing === 'friends' && (await isOnlineNow(db, otherId, now)),
  };
}
