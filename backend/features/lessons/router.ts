import { learnerCall, router } from '@/backend/trpc';
import {
  answerSchema,
  atStepSchema,
  inModuleSchema,
  moduleListSchema,
  newModuleSchema,
} from '@/schemas/lessons';

import { createModule } from './building/service';
import { deleteModule, listModules, presentModule, requireModule } from './modules/service';
import type { ModuleKey } from './modules/store';
import { answerStep } from './playing/answers';
import { leaveStep, practiseAgain, revealTarget } from './playing/moves';
import { openSitting } from './playing/sessions';

function keyOf(learner: { id: string }, module: { id: string }): ModuleKey {
  return { id: module.id, userId: learner.id };
}

export const lessonsRouter = router({
  list: learnerCall.input(moduleListSchema).query(async ({ ctx, input }) => ({
    items: await listModules(ctx.platform, ctx.learner.id, input.lang),
  })),

  create: learnerCall.input(newModuleSchema).mutation(async ({ ctx, input }) => {
    const module = await createModule(ctx.platform, ctx.learner, input);
    return presentModule(ctx.platform, module);
  }),

  get: learnerCall.input(inModuleSchema).query(async ({ ctx, input }) => {
    const module = await requireModule(ctx.platform, keyOf(ctx.learner, input));
    return presentModule(ctx.platform, module);
  }),

  open: learnerCall.input(atStepSchema).mutation(async ({ ctx, input }) => {
    const { session } = await openSitting(ctx.platform, ctx.learner, input);
    return { sessionId: session.id };
  }),

  answer: learnerCall.input(answerSchema).mutation(async ({ ctx, input }) => {
    const module = await answerStep(ctx.platform, ctx.learner, input);
    return presentModule(ctx.platform, module);
  }),

  reveal: learnerCall.input(atStepSchema).mutation(async ({ ctx, input }) => {
    const module = await revealTarget(ctx.platform, keyOf(ctx.learner, input), input.step);
    return presentModule(ctx.platform, module);
  }),

  next: learnerCall.input(atStepSchema).mutation(async ({ ctx, input }) => {
    const module = await leaveStep(ctx.platform, keyOf(ctx.learner, input), input.step);
    return presentModule(ctx.platform, module);
  }),

  restart: learnerCall.input(inModuleSchema).mutation(async ({ ctx, input }) => {
    const module = await practiseAgain(ctx.platform, keyOf(ctx.learner, input));
    return presentModule(ctx.platform, module);
  }),

  delete: learnerCall
    .input(inModuleSchema)
    .mutation(({ ctx, input }) => deleteModule(ctx.platform, keyOf(ctx.learner, input))),
});
