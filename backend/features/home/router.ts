import { learnerCall, router } from '@/backend/trpc';
import type { HomeSummary } from '@/schemas/progress';

import { balanceOf } from '../billing';
import { summariseToday } from '../progress';

export const homeRouter = router({
  summary: learnerCall.query(async ({ ctx }): Promise<HomeSummary> => {
    const [today, balance] = await Promise.all([
      summariseToday(ctx.platform, ctx.learner),
      balanceOf(ctx.platform, ctx.learner.id),
    ]);
    return { ...today, balance };
  }),
});
