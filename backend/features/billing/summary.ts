import type { Platform } from '@/backend/platform';
import { PRODUCTS } from '@/domain/plans';
import type { BillingSummary, CreditGrant } from '@/schemas/billing';

import { findGrantsExpiringAfter } from './ledger/grantStore';
import { balanceAt } from './ledger/rules';
import { pageOfUsage } from './ledger/usageStore';
import { entitlementAt } from './purchases/rules';
import { findLatestPeriod, pageOfPayments } from './purchases/store';
import type { Grant } from './tables';

function toCreditGrant(grant: Grant, now: Date): CreditGrant {
  return {
    id: grant.id,
    product: grant.product,
    source: PRODUCTS[grant.product].source,
    voiceSeconds: grant.voiceSeconds,
    messages: grant.messages,
    usedSeconds: grant.usedSeconds,
    usedMessages: grant.usedMessages,
    validFrom: grant.validFrom.toISOString(),
    expiresAt: grant.expiresAt.toISOString(),
    purchaseRef: grant.purchaseRef,
    hasStarted: grant.validFrom <= now,
  };
}

export async function summariseBilling(
  { db, clock }: Platform,
  learnerId: string
): Promise<BillingSummary> {
  const now = clock.now();
  const [grants, latestPeriod, payments, usage] = await Promise.all([
    findGrantsExpiringAfter(db, learnerId, now),
    findLatestPeriod(db, learnerId, now),
    pageOfPayments(db, learnerId),
    pageOfUsage(db, learnerId),
  ]);

  return {
    ...balanceAt(grants, now),
    entitlement: entitlementAt(latestPeriod, now),
    grants: grants.map((grant) => toCreditGrant(grant, now)),
    payments: payments.items,
    usage: usage.items,
  };
}
