import { learnerCall, router } from '@/backend/trpc';
import type { HomeSummary } from '@/schemas/progress';

import { balanceOf } from '../billing';
import { standingOf } from '../progress';

export const homeRouter = router({
  summary: learnerCall.query(async ({ ctx }): Promise<HomeSummary> => {
    const [standing, balance] = await Promise.all([
      standingOf(ctx.platform, ctx.learner),
      balanceOf(ctx.platform, ctx.learner.id),
    ]);
    return { ...standing, balance };
  }),
});
