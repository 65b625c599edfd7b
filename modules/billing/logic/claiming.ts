import type { ProductId } from '@/domain/plans';
import { isRefusal } from '@/lib/api';
import type { Billing, StorePurchase } from '@/lib/ports/billing';

/** The two sides of a purchase: the store that charges, and the server that grants. */
export interface Till {
  billing: Billing;
  redeem: (receipt: string) => Promise<unknown>;
}

/** With no receipt, which has no place in the offline cache. */
export type ClaimedPurchase = Omit<StorePurchase, 'receipt'>;

/** `cutOff`: charged, and not yet granted. The store reports it again until it is. */
type BuyingResult = 'added' | 'scheduled' | 'cancelled' | 'refused' | 'cutOff';

// Finished only once it is granted, so that the store keeps a purchase through a crash.
async function claim({ billing, redeem }: Till, receipt: string): Promise<void> {
  await redeem(receipt);
  // The credit is there. If the store misses this, it reports the charge again, to no effect.
  await billing.finish(receipt).catch(() => {});
}

function isFinalRefusal(error: unknown): boolean {
  return (
    isRefusal(error, 'billing:refusals.receiptUsed') ||
    isRefusal(error, 'billing:refusals.receiptNotValid')
  );
}

export async function buy(till: Till, productId: ProductId): Promise<BuyingResult> {
  const outcome = await till.billing.purchase(productId);
  if (outcome.status !== 'purchased') return outcome.status;

  try {
    await claim(till, outcome.receipt);
    return 'added';
  } catch (error) {
    if (isFinalRefusal(error)) throw error;
    return 'cutOff';
  }
}

/** In order, since a period's start depends on the one before. A failure holds up no other. */
export async function claimAll(till: Till, purchases: StorePurchase[]): Promise<ClaimedPurchase[]> {
  const failures: unknown[] = [];
  for (const { receipt } of purchases) {
    await claim(till, receipt).catch((error: unknown) => failures.push(error));
  }

  if (failures.length > 0) throw failures[0];
  return purchases.map(({ productId, renewsAs }) => ({ productId, renewsAs }));
}
