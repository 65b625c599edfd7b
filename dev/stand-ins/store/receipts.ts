import { createHmac, randomUUID } from 'node:crypto';

import * as z from 'zod';

import type { Receipts } from '@/backend/ports/receipts';
import { PRODUCT_IDS, type ProductId } from '@/domain/plans';

import { priceOf, type Currency } from './prices';

// No secret: the signature only makes a receipt that was edited fail, as a real one would.
const SIGNING_KEY = 'stand-in store';

const chargeSchema = z.object({
  storeTxnId: z.string(),
  product: z.enum(PRODUCT_IDS),
  amountMinor: z.number(),
  currency: z.string(),
  at: z.coerce.date(),
});

function signed(payload: string): string {
  return `${payload}.${createHmac('sha256', SIGNING_KEY).update(payload).digest('base64url')}`;
}

export function receiptOf(charge: z.input<typeof chargeSchema>): string {
  return signed(Buffer.from(JSON.stringify(charge)).toString('base64url'));
}

/** The receipt of a new charge. */
export function issueReceipt(product: ProductId, at: Date, currency: Currency = 'USD'): string {
  const storeTxnId = `dev-${randomUUID()}`;
  return receiptOf({ storeTxnId, product, at, ...priceOf(product, currency) });
}

export const standInReceipts: Receipts = {
  async verify(receipt) {
    const [payload = ''] = receipt.split('.');
    if (receipt !== signed(payload)) return null;
    return chargeSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
  },
};
