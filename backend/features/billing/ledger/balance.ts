import type { Sweep } from '@/backend/jobs';
import { holdLock, inTransaction, Refusal, type Platform } from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import type { Balance } from '@/schemas/billing';
import type { SessionKind } from '@/schemas/tutor';

import { claimExpiredGrants, findGrantsExpiringAfter } from './grantStore';
import { balanceAt } from './rules';
import { addToUsageLine } from './usageStore';

/** What credit is being spent on. */
export interface CreditUse {
  learnerId: string;
  sessionId: string;
  kind: SessionKind;
  lang: LangCode;
}

export function noCredit(): Refusal {
  return new Refusal('PAYMENT_REQUIRED', 'billing:refusals.noCredit');
}

/** Every change to a learner's credit runs in here, one at a time across all servers. */
export function withLedger<Result>(
  platform: Platform,
  learnerId: string,
  change: (tx: Platform) => Promise<Result>
): Promise<Result> {
  return inTransaction(platform, async (tx) => {
    await holdLock(tx, `ledger:${learnerId}`);
    return change(tx);
  });
}

export async function balanceOf({ db, clock }: Platform, learnerId: string): Promise<Balance> {
  const now = clock.now();
  return balanceAt(await findGrantsExpiringAfter(db, learnerId, now), now);
}

export async function announceBalance(tx: Platform, learnerId: string): Promise<void> {
  notify(tx, learnerId, { type: 'balance.changed', balance: await balanceOf(tx, learnerId) });
}

export function recordUsage(
  { db, clock }: Platform,
  { learnerId, sessionId, kind, lang }: CreditUse,
  taken: Partial<Balance> & { grantId: string }
): Promise<void> {
  return addToUsageLine(db, {
    userId: learnerId,
    sessionId,
    kind,
    lang,
    at: clock.now(),
    ...taken,
  });
}

/** A grant stops counting by its date alone. This only tells an open app to fetch the renewal. */
export const announceExpiries: Sweep = {
  name: 'announce expired grants',
  everyMs: 5 * SECOND_MS,
  async run(platform) {
    const learnerIds = await claimExpiredGrants(platform.db, platform.clock.now());
    for (const learnerId of learnerIds) notify(platform, learnerId, { type: 'grant.expired' });
  },
};
