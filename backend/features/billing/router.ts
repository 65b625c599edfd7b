import * as z from 'zod';

import { learnerCall, router } from '@/backend/trpc';
import { redeemSchema } from '@/schemas/billing';
import { cursorSchema } from '@/schemas/paging';

import { pageOfUsage } from './ledger/usageStore';
import { redeemReceipt } from './purchases/service';
import { pageOfPayments } from './purchases/store';
import { summariseBilling } from './summary';

const pagedCall = learnerCall.input(z.object({ cursor: cursorSchema }).default({}));

export const billingRouter = router({
  summary: learnerCall.query(({ ctx }) => summariseBilling(ctx.platform, ctx.learner.id)),

  usage: pagedCall.query(({ ctx, input }) =>
    pageOfUsage(ctx.platform.db, ctx.learner.id, input.cursor)
  ),

  payments: pagedCall.query(({ ctx, input }) =>
    pageOfPayments(ctx.platform.db, ctx.learner.id, input.cursor)
  ),

  redeem: learnerCall.input(redeemSchema).mutation(async ({ ctx, input }) => {
    await redeemReceipt(ctx.platform, ctx.learner, input.receipt);
    return summariseBilling(ctx.platform, ctx.learner.id);
  }),
});
