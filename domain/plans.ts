/** From the smallest plan to the largest. */
export const PLAN_IDS = ['plus_week', 'plus_month', 'premium_week', 'premium_month'] as const;
export const PRODUCT_IDS = ['instant', ...PLAN_IDS] as const;

export type PlanId = (typeof PLAN_IDS)[number];
export type ProductId = (typeof PRODUCT_IDS)[number];
export type Tier = 'plus' | 'premium';
export type Period = 'week' | 'month';

interface Product {
  source: 'instant' | Tier;
  /** How long one purchase of it lasts. */
  period: Period;
  voiceSeconds: number;
  messages: number;
}

export const PRODUCTS = {
  instant: { source: 'instant', period: 'week', voiceSeconds: 15 * 60, messages: 60 },
  plus_week: { source: 'plus', period: 'week', voiceSeconds: 60 * 60, messages: 300 },
  plus_month: { source: 'plus', period: 'month', voiceSeconds: 240 * 60, messages: 1200 },
  premium_week: { source: 'premium', period: 'week', voiceSeconds: 150 * 60, messages: 800 },
  premium_month: { source: 'premium', period: 'month', voiceSeconds: 600 * 60, messages: 3000 },
} as const satisfies Record<ProductId, Product>;

export function isPlan(product: ProductId): product is PlanId {
  return product !== 'instant';
}

/** A higher tier, or the longer period of the same tier. */
export function isUpgrade(from: PlanId, to: PlanId): boolean {
  return PLAN_IDS.indexOf(to) > PLAN_IDS.indexOf(from);
}
