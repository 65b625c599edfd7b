import type { Receipts } from '../ports/receipts';

/** With no store to ask, no receipt can be trusted. */
export const noStoreReceipts: Receipts = {
  verify: async () => null,
};
