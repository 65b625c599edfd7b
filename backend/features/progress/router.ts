import { learnerCall, router } from '@/backend/trpc';
import { celebratedSchema } from '@/schemas/progress';

import { badgesToCelebrate } from './badges/service';
import { markCelebrated } from './badges/store';
import { msUntilMidnight } from './days/service';
import { summariseProgress } from './summary';

export const progressRouter = router({
  summary: learnerCall.query(({ ctx }) => summariseProgress(ctx.platform, ctx.learner)),

  untilMidnight: learnerCall.query(({ ctx }) => ({
    ms: msUntilMidnight(ctx.platform, ctx.learner),
  })),

  newBadges: learnerCall.query(({ ctx }) => badgesToCelebrate(ctx.platform, ctx.learner.id)),

  markCelebrated: learnerCall
    .input(celebratedSchema)
    .mutation(({ ctx, input }) => markCelebrated(ctx.platform.db, ctx.learner.id, input.code)),
});
