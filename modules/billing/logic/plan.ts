import { isPlan, isUpgrade, type PlanId } from '@/domain/plans';
import type { BillingSummary } from '@/schemas/billing';

import type { ClaimedPurchase } from './claiming';

export interface RunningPlan {
  product: PlanId;
  endsAt: string;
  /** What follows it. Null once it is cancelled in the store. */
  next: PlanId | null;
}

type Offer = 'subscribe' | 'upgrade' | 'downgrade' | 'keep' | 'current' | 'next';

/** The server knows what is paid for. Only the store knows what it will charge for next. */
export function runningPlan(
  { entitlement, grants }: BillingSummary,
  inStore: ClaimedPurchase[] = []
): RunningPlan | null {
  if (!entitlement.active) return null;

  const { product, renewsAt } = entitlement;
  const waiting = grants.filter((grant) => !grant.hasStarted).map((grant) => grant.product);
  const { renewsAs = product } = inStore.findLast(({ productId }) => productId === product) ?? {};
  return { product, endsAt: renewsAt, next: waiting.find(isPlan) ?? renewsAs };
}

export function offerOf(plan: PlanId, running: RunningPlan | null): Offer {
  if (!running) return 'subscribe';
  if (plan === running.product) return plan === running.next ? 'current' : 'keep';
  if (plan === running.next) return 'next';
  return isUpgrade(running.product, plan) ? 'upgrade' : 'downgrade';
}
