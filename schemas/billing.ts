import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import type { Period, PlanId, ProductId, Tier } from '@/domain/plans';

import type { SessionKind } from './tutor';

export const redeemSchema = z.object({ receipt: z.string().trim() });

export interface Balance {
  voiceSeconds: number;
  messages: number;
}

export interface CreditGrant {
  id: string;
  product: ProductId;
  source: 'instant' | Tier;
  voiceSeconds: number;
  messages: number;
  usedSeconds: number;
  usedMessages: number;
  validFrom: string;
  expiresAt: string;
  /** The `storeTxnId` of its payment, unless it was a gift from staff. */
  purchaseRef: string;
  /** False for a period that is paid for and begins at the next renewal. */
  hasStarted: boolean;
}

export type Entitlement =
  | { active: false; plan: 'none'; lapsed: { product: PlanId; at: string } | null }
  | { active: true; plan: Tier; period: Period; product: PlanId; renewsAt: string };

export interface Payment {
  id: string;
  product: ProductId;
  amountMinor: number;
  currency: string;
  at: string;
  storeTxnId: string;
}

/** What one tutor session took from one grant. */
export interface UsageLine {
  id: string;
  sessionId: string;
  kind: SessionKind;
  lang: LangCode;
  grantId: string;
  product: ProductId;
  voiceSeconds: number;
  messages: number;
  at: string;
}

export interface BillingSummary extends Balance {
  entitlement: Entitlement;
  /** Those that have not expired, soonest expiry first. */
  grants: CreditGrant[];
  /** The first page of `billing.payments`. */
  payments: Payment[];
  /** The first page of `billing.usage`. */
  usage: UsageLine[];
}

export type BillingServerEvent =
  { type: 'balance.changed'; balance: Balance } | { type: 'grant.expired' };
