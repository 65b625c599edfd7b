import { learnerCall, router } from '@/backend/trpc';
import { inRoomSchema, turnCardSchema } from '@/schemas/topicCards';

import { currentCard, turnCard } from './service';

export const topicCardsRouter = router({
  current: learnerCall
    .input(inRoomSchema)
    .query(({ ctx, input }) => currentCard(ctx.platform, ctx.learner, input.roomId)),

  turn: learnerCall
    .input(turnCardSchema)
    .mutation(({ ctx, input }) => turnCard(ctx.platform, ctx.learner.id, input)),
});
