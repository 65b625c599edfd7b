import type { ProductId } from '@/domain/plans';

export interface Validity {
  validFrom: Date;
  expiresAt: Date;
}

/** One charge, as the store itself reports it. */
export interface StoreTransaction {
  /** The same for every receipt of this charge, and new for each renewal. */
  storeTxnId: string;
  product: ProductId;
  amountMinor: number;
  currency: string;
  at: Date;
  /** From a store that states the dates of a plan's period. They replace Saywren's own. */
  validity?: Validity;
}

export interface Receipts {
  /** Null for a receipt that the store does not vouch for. Rejects if it cannot be asked. */
  verify(receipt: string): Promise<StoreTransaction | null>;
}
