import type { PlanId, ProductId } from '@/domain/plans';

export interface StoreProduct {
  productId: ProductId;
  /** In the currency's smallest unit: cents, or whole yen. */
  amountMinor: number;
  /** ISO 4217. */
  currency: string;
}

export interface StorePurchase {
  productId: ProductId;
  /** What the server's receipt verifier takes. */
  receipt: string;
  /** What the store will charge for next. Null for a pack, and for a plan that will not renew. */
  renewsAs: PlanId | null;
}

export type PurchaseOutcome =
  | { status: 'purchased'; receipt: string }
  /** Nothing is charged now: the running plan will renew as this product. */
  | { status: 'scheduled' }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** The store that takes the learner's money. Each call rejects if the store cannot be reached. */
export interface Billing {
  listProducts(): Promise<StoreProduct[]>;
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** The running plan's latest charge and every charge not yet finished, oldest first. Silent. */
  currentEntitlements(): Promise<StorePurchase[]>;
  /** The same, after syncing with the store, which may ask the learner to sign in to it. */
  restore(): Promise<StorePurchase[]>;
  /** Tells the store that the server has granted this charge. Safe to repeat. */
  finish(receipt: string): Promise<void>;
}
