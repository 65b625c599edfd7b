import * as z from 'zod';

import { learnerCall, router } from '@/backend/trpc';
import { cursorSchema } from '@/schemas/paging';
import { aboutPersonSchema, reportSchema } from '@/schemas/safety';

import { blockPerson, unblockPerson } from './blocks/service';
import { listBlockedPeople } from './blocks/store';
import { listRecentPeople } from './meetings/store';
import { deleteNotice, hasNotice } from './notices/store';
import { fileReport } from './reports/service';

const pageSchema = z.object({ cursor: cursorSchema });

export const safetyRouter = router({
  block: learnerCall
    .input(aboutPersonSchema)
    .mutation(({ ctx, input }) =>
      blockPerson(ctx.platform, { blockerId: ctx.learner.id, blockedId: input.userId })
    ),

  unblock: learnerCall
    .input(aboutPersonSchema)
    .mutation(({ ctx, input }) =>
      unblockPerson(ctx.platform, { blockerId: ctx.learner.id, blockedId: input.userId })
    ),

  report: learnerCall
    .input(reportSchema)
    .mutation(({ ctx, input }) => fileReport(ctx.platform, ctx.learner.id, input)),

  hasReviewNotice: learnerCall.query(({ ctx }) => hasNotice(ctx.platform.db, ctx.learner.id)),

  clearReviewNotice: learnerCall.mutation(({ ctx }) =>
    deleteNotice(ctx.platform.db, ctx.learner.id)
  ),

  blockedPeople: learnerCall
    .input(pageSchema)
    .query(({ ctx, input }) => listBlockedPeople(ctx.platform.db, ctx.learner.id, input.cursor)),

  recentPeople: learnerCall
    .input(pageSchema)
    .query(({ ctx: { platform, learner }, input }) =>
      listRecentPeople(platform.db, learner.id, { ...input, now: platform.clock.now() })
    ),
});
