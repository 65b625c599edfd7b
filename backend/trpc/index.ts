import { initTRPC } from '@trpc/server';

import type { Profile } from '@/schemas/accounts';

import type { Platform } from '../platform';
import { requireActive, requireOnboarded, requireSignedIn } from '../platform/access';
import { refusalOfCall } from '../platform/refusal';

interface CallContext {
  platform: Platform;
  /** Looked up once for a whole batch. */
  caller: Profile | undefined;
}

const trpc = initTRPC.context<CallContext>().create({
  isDev: false,
  errorFormatter({ shape, error, ctx }) {
    const { body } = refusalOfCall(error, ctx?.platform.logger);
    return { ...shape, message: body.message, data: { ...shape.data, refusal: body } };
  },
});

function callGuardedBy(admit: (caller: Profile | undefined) => Profile) {
  return trpc.procedure.use(({ ctx, next }) => next({ ctx: { learner: admit(ctx.caller) } }));
}

export const router = trpc.router;

/** The usual procedure: for a learner who has a profile and is not suspended. */
export const learnerCall = callGuardedBy(requireOnboarded);

/** Also for someone who has not finished onboarding. */
export const newcomerCall = callGuardedBy(requireActive);

/** Also for someone who is suspended. */
export const signedInCall = callGuardedBy(requireSignedIn);
