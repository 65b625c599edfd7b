import { randomUUID } from 'node:crypto';

import {
  notFound,
  Refusal,
  spendAllowance,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import type { StoreTransaction, Validity } from '@/backend/ports/receipts';
import { MINUTE_MS } from '@/domain/durations';
import { isPlan, PRODUCTS, type ProductId } from '@/domain/plans';
import type { Profile } from '@/schemas/accounts';

import { findProfile } from '../../accounts';
import { announceBalance, withLedger } from '../ledger/balance';
import { findGrantsExpiringAfter, insertGrant } from '../ledger/grantStore';
import { planStart, validityFrom } from './rules';
import { findLatestPeriod, findPayerOf, insertPayment } from './store';

// Each one is a call to the store.
const REDEMPTIONS: RateLimit = { name: 'redemptions', max: 120, perMs: MINUTE_MS };

interface NewGrant extends Validity {
  userId: string;
  product: ProductId;
  purchaseRef: string;
}

async function addGrant(tx: Platform, grant: NewGrant): Promise<void> {
  // The account may have been deleted, and its ledger erased, while the store was being asked.
  const owner = await findProfile(tx.db, grant.userId);
  if (owner?.status === 'deleted') throw notFound();

  const { voiceSeconds, messages } = PRODUCTS[grant.product];
  await insertGrant(tx.db, { ...grant, voiceSeconds, messages });
  await announceBalance(tx, grant.userId);
}

// Reckoned from the charge, so that keeping a receipt back does not make its credit last longer.
async function validityOf(
  { db }: Platform,
  learner: Profile,
  { product, at }: StoreTransaction
): Promise<Validity> {
  if (!isPlan(product)) return validityFrom(at, product, learner.timezone);

  const latest = await findLatestPeriod(db, learner.id, at);
  const grants = await findGrantsExpiringAfter(db, learner.id, at);
  const waiting = grants.filter((grant) => grant.validFrom > at);
  return validityFrom(planStart({ product, at }, latest, waiting), product, learner.timezone);
}

/** Turns a receipt into one payment and one grant, however often it is presented. */
export async function redeemReceipt(
  platform: Platform,
  learner: Profile,
  receipt: string
): Promise<void> {
  await spendAllowance(platform, REDEMPTIONS, learner.id);
  const charge = await platform.receipts.verify(receipt);
  if (!charge) throw new Refusal('BAD_REQUEST', 'billing:refusals.receiptNotValid');

  const { product, storeTxnId } = charge;
  await withLedger(platform, learner.id, async (tx) => {
    if (await insertPayment(tx.db, { ...charge, userId: learner.id })) {
      const validity = charge.validity ?? (await validityOf(tx, learner, charge));
      await addGrant(tx, { userId: learner.id, product, purchaseRef: storeTxnId, ...validity });
    } else if ((await findPayerOf(tx.db, storeTxnId)) !== learner.id) {
      throw new Refusal('CONFLICT', 'billing:refusals.receiptUsed');
    }
  });
}

/** An Instant Session with no payment behind it. The caller puts the gift on the record. */
export function grantPack(platform: Platform, learner: Profile): Promise<void> {
  const gift = { userId: learner.id, purchaseRef: `staff:${randomUUID()}` };
  const validity = validityFrom(platform.clock.now(), 'instant', learner.timezone);

  return withLedger(platform, learner.id, (tx) =>
    addGrant(tx, { ...gift, ...validity, product: 'instant' })
  );
}
