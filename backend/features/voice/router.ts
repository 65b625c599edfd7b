import { secondsToTalk } from '@/backend/features/billing';
import { learnerCall, router } from '@/backend/trpc';

export const voiceRouter = router({
  /** What the app must know before it lets a call begin. */
  readiness: learnerCall.query(async ({ ctx: { platform, learner } }) => ({
    remainingSeconds: await secondsToTalk(platform, learner.id),
    voicedLangs: platform.tutorVoice?.languages ?? [],
  })),
});
