import { learnerCall, router } from '@/backend/trpc';
import { chatSchema, fixChoiceSchema, resultsSchema, suggestionSchema } from '@/schemas/review';

import { listDue, recordResults } from './cards/service';
import { figuresOf } from './figures/service';
import { addFix, listFixes, suggestFix } from './fixes/service';

export const reviewRouter = router({
  due: learnerCall.query(({ ctx }) => listDue(ctx.platform, ctx.learner)),

  record: learnerCall
    .input(resultsSchema)
    .mutation(({ ctx, input }) => recordResults(ctx.platform, ctx.learner, input.results)),

  figures: learnerCall.query(({ ctx }) => figuresOf(ctx.platform, ctx.learner)),

  fixes: learnerCall
    .input(chatSchema)
    .query(({ ctx, input }) => listFixes(ctx.platform, ctx.learner.id, input)),

  suggestFix: learnerCall
    .input(suggestionSchema)
    .mutation(({ ctx, input }) => suggestFix(ctx.platform, ctx.learner, input)),

  addFix: learnerCall
    .input(fixChoiceSchema)
    .mutation(({ ctx, input }) => addFix(ctx.platform, ctx.learner, input)),
});
