import { receiptFor } from '@/tests/support/credits';

import { ALLOWED, mutation, query } from '../rows';

export const rows = [
  query('billing.summary', { stranger: ALLOWED }),
  query('billing.usage', { stranger: ALLOWED }),
  query('billing.payments', { stranger: ALLOWED }),
  mutation('billing.redeem', {
    async input({ owner }) {
      const receipt = await receiptFor(owner, 'instant');
      await owner.api.billing.redeem.mutate({ receipt });
      return { receipt };
    },
    stranger: 'billing:refusals.receiptUsed',
  }),
];
