import type { Billing, StorePurchase } from '@/lib/ports/billing';
import type { http as appHttp } from '@/state/server';

/** The app's side of the stand-in store. `http` signs its calls as the learner. */
export function createStandInBilling(http: typeof appHttp): Billing {
  const entitlements = () => http<StorePurchase[]>('GET', '/dev/store/entitlements');

  return {
    listProducts: () => http('GET', '/dev/store/products'),
    purchase: (productId) => http('POST', '/dev/store/purchase', { json: { productId } }),
    currentEntitlements: entitlements,
    restore: entitlements,
    finish: (receipt) => http('POST', '/dev/store/finish', { json: { receipt } }),
  };
}
