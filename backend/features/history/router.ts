import { deleteSession, readTranscript, requireSession } from '@/backend/features/tutor';
import { learnerCall, router } from '@/backend/trpc';
import { historyPageSchema, savedSessionSchema } from '@/schemas/history';

import { listLanguages, listSessions } from './store';

export const historyRouter = router({
  list: learnerCall
    .input(historyPageSchema)
    .query(({ ctx, input }) => listSessions(ctx.platform.db, ctx.learner.id, input)),

  languages: learnerCall.query(({ ctx }) => listLanguages(ctx.platform.db, ctx.learner.id)),

  get: learnerCall.input(savedSessionSchema).query(async ({ ctx, input }) => {
    const session = await requireSession(ctx.platform, ctx.learner.id, input.id);
    return readTranscript(ctx.platform, session);
  }),

  delete: learnerCall
    .input(savedSessionSchema)
    .mutation(({ ctx, input }) => deleteSession(ctx.platform, ctx.learner.id, input.id)),
});
