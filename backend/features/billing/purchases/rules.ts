import { tz } from '@date-fns/tz';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMonths } from 'date-fns/addMonths';
import { isEqual } from 'date-fns/isEqual';

import type { Validity } from '@/backend/ports/receipts';
import { DAY_MS } from '@/domain/durations';
import { isUpgrade, PRODUCTS, type PlanId, type ProductId } from '@/domain/plans';
import type { Entitlement } from '@/schemas/billing';

export interface PlanPeriod extends Validity {
  product: PlanId;
}

/** A month follows the learner's calendar, and is cut to the last day of a shorter one. */
export function validityFrom(start: Date, product: ProductId, timezone: string): Validity {
  const end =
    PRODUCTS[product].period === 'month'
      ? addMonths(start, 1, { in: tz(timezone) })
      : addMilliseconds(start, 7 * DAY_MS);
  return { validFrom: start, expiresAt: new Date(end.getTime()) };
}

/**
 * A first plan and an upgrade start at once. A downgrade, or a renewal that was charged early,
 * starts when the running period, and those that wait in line behind it, are over.
 */
export function planStart(
  bought: { product: PlanId; at: Date },
  latest: PlanPeriod | undefined,
  waiting: Validity[]
): Date {
  if (!latest || latest.expiresAt <= bought.at) return bought.at;
  if (isUpgrade(latest.product, bought.product)) return bought.at;

  return waiting.reduce(
    (end, period) => (isEqual(period.validFrom, end) ? period.expiresAt : end),
    latest.expiresAt
  );
}

/** `latest` is the period that started last. What an upgrade left behind is credit, not a plan. */
export function entitlementAt(latest: PlanPeriod | undefined, now: Date): Entitlement {
  if (!latest) return { active: false, plan: 'none', lapsed: null };

  const { product } = latest;
  const end = latest.expiresAt.toISOString();
  if (latest.expiresAt <= now) return { active: false, plan: 'none', lapsed: { product, at: end } };

  const { source, period } = PRODUCTS[product];
  return { active: true, plan: source, period, product, renewsAt: end };
}
