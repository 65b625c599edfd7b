import { subSeconds } from 'date-fns/subSeconds';

import type { Platform } from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { sumOf } from '@/domain/sumOf';

import { recordUsage, withLedger, type CreditUse } from './balance';
import { addToUsed, findGrantsExpiringAfter } from './grantStore';
import { balanceAt, longestCallSeconds, shareOutSeconds } from './rules';

interface SecondsSpent {
  /** Fewer than were asked for when the credit ran out. */
  spentSeconds: number;
  /** As `secondsToTalk` gives it. */
  remainingSeconds: number;
}

/** How long a call could go on from now. */
export async function secondsToTalk({ db, clock }: Platform, learnerId: string): Promise<number> {
  const now = clock.now();
  return longestCallSeconds(await findGrantsExpiringAfter(db, learnerId, now), now);
}

/** Charges for the whole `seconds` of talk that led up to `endedAt`, as far as credit reaches. */
export function spendSeconds(
  platform: Platform,
  use: CreditUse,
  seconds: number,
  endedAt = platform.clock.now()
): Promise<SecondsSpent> {
  const { learnerId } = use;
  const talk = { from: subSeconds(endedAt, seconds), seconds };

  return withLedger(platform, learnerId, async (tx) => {
    const grants = await findGrantsExpiringAfter(tx.db, learnerId, talk.from);
    const shares = shareOutSeconds(grants, talk, endedAt);
    for (const share of shares) {
      await addToUsed(tx.db, share.grantId, share);
      await recordUsage(tx, use, share);
    }

    const now = tx.clock.now();
    const left = await findGrantsExpiringAfter(tx.db, learnerId, now);
    notify(tx, learnerId, { type: 'balance.changed', balance: balanceAt(left, now) });
    return {
      spentSeconds: sumOf(shares, (share) => share.voiceSeconds),
      remainingSeconds: longestCallSeconds(left, now),
    };
  });
}
