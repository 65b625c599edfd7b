import { learnerCall, newcomerCall, router, signedInCall } from '@/backend/trpc';
import { deleteAccountSchema, preferencesSchema, profileFormSchema } from '@/schemas/accounts';

import { removeAvatar } from './avatars/service';
import { deleteAccount, exportAccount } from './leaving';
import { saveProfile, setPreferences } from './profiles/service';

export const profileRouter = router({
  get: signedInCall.query(({ ctx }) => ctx.learner),

  save: newcomerCall
    .input(profileFormSchema)
    .mutation(({ ctx, input }) => saveProfile(ctx.platform, ctx.learner.id, input)),

  setPreferences: newcomerCall
    .input(preferencesSchema)
    .mutation(({ ctx, input }) => setPreferences(ctx.platform, ctx.learner.id, input)),

  removeAvatar: learnerCall.mutation(({ ctx }) => removeAvatar(ctx.platform, ctx.learner.id)),
});

export const accountRouter = router({
  // A mutation, so that no client caches it or fetches it again by itself.
  export: learnerCall.mutation(({ ctx }) => exportAccount(ctx.platform, ctx.learner)),

  delete: newcomerCall
    .input(deleteAccountSchema)
    .mutation(({ ctx }) => deleteAccount(ctx.platform, ctx.learner.id)),
});
