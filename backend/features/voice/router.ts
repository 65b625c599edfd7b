import { learnerCall, router } from '@/backend/trpc';

export const voiceRouter = router({
  /** Those in which the server speaks. For any other, the device needs a voice of its own. */
  languages: learnerCall.query(({ ctx }) => ctx.platform.tutorVoice?.languages ?? []),
});
