import { defineHook } from '@/backend/platform';

/** The learner ended or deleted a session: stop whatever still runs in it. */
export const sessionClosed = defineHook<{ learnerId: string; sessionId: string }>();
