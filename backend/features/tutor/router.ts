import { learnerCall, router } from '@/backend/trpc';
import { aboutLineSchema } from '@/schemas/lineHelp';
import { explainInSchema, inSessionSchema, sendSchema, startSessionSchema } from '@/schemas/tutor';

import { hintsFor } from './hints';
import { readingOf, translationOf } from './lineHelp/service';
import { endSession, explainIn, startSession } from './sessions/service';
import { readTranscript } from './transcripts/service';
import { streamTo } from './turns/deltas';
import { takeTurn } from './turns/service';

export const tutorRouter = router({
  start: learnerCall.input(startSessionSchema).mutation(async ({ ctx, input }) => {
    const session = await startSession(ctx.platform, ctx.learner, input);
    return readTranscript(ctx.platform, session);
  }),

  // It outlives its request on purpose: an answer that a bad link lost is there for the retry.
  send: learnerCall.input(sendSchema).mutation(({ ctx: { platform, learner }, input }) =>
    takeTurn(platform, learner, {
      ...input,
      inputMode: 'typed',
      paidWith: 'message',
      onDelta: streamTo(platform, learner.id, input.clientId),
    })
  ),

  hints: learnerCall.input(inSessionSchema).mutation(async ({ ctx, input }) => ({
    hints: await hintsFor(ctx.platform, ctx.learner, input.sessionId),
  })),

  translation: learnerCall
    .input(aboutLineSchema)
    .mutation(({ ctx, input }) => translationOf(ctx.platform, ctx.learner, input.lineId)),

  reading: learnerCall
    .input(aboutLineSchema)
    .mutation(({ ctx, input }) => readingOf(ctx.platform, ctx.learner, input.lineId)),

  explainIn: learnerCall
    .input(explainInSchema)
    .mutation(({ ctx, input }) => explainIn(ctx.platform, ctx.learner, input)),

  end: learnerCall
    .input(inSessionSchema)
    .mutation(({ ctx, input }) => endSession(ctx.platform, ctx.learner.id, input.sessionId)),
});
