import { subDays } from 'date-fns/subDays';

import { redeemReceipt } from '@/backend/features/billing';
import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import { issueReceipt } from '../stand-ins/store/receipts';

const PURCHASES = [
  { product: 'instant', daysAgo: 28 },
  { product: 'plus_month', daysAgo: 22 },
  { product: 'instant', daysAgo: 2 },
] as const;

export async function addSamplePurchases(platform: Platform, learners: Profile[]): Promise<void> {
  for (const learner of learners) {
    for (const { product, daysAgo } of PURCHASES) {
      const receipt = issueReceipt(product, subDays(platform.clock.now(), daysAgo));
      await redeemReceipt(platform, learner, receipt);
    }
  }
}
