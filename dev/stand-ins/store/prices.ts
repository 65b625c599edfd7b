import type { ProductId } from '@/domain/plans';

export const CURRENCIES = ['USD', 'JPY'] as const;
export type Currency = (typeof CURRENCIES)[number];

const PRICES_MINOR: Record<ProductId, Record<Currency, number>> = {
  instant: { USD: 199, JPY: 300 },
  plus_week: { USD: 499, JPY: 800 },
  plus_month: { USD: 1499, JPY: 2400 },
  premium_week: { USD: 999, JPY: 1500 },
  premium_month: { USD: 2999, JPY: 4500 },
};

export function priceOf(product: ProductId, currency: Currency) {
  return { amountMinor: PRICES_MINOR[product][currency], currency };
}
