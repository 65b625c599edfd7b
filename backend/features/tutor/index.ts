import { erasingAccount, exportingAccount } from '@/backend/features/accounts';
import type { Feature } from '@/backend/platform';

import { forgetExpiredClaims } from './claims/service';
import { closeIdleSessions } from './sessions/service';
import { removeSessionsOf } from './sessions/store';
import { exportTranscripts } from './transcripts/service';

export const tutorFeature: Feature = {
  sweeps: [closeIdleSessions, forgetExpiredClaims],
  listeners: [
    erasingAccount.listen(({ db }, { learnerId }) => removeSessionsOf(db, learnerId)),
    exportingAccount.listen(async (platform, { learnerId }) => ({
      sessions: await exportTranscripts(platform, learnerId),
    })),
  ],
};

export { sessionClosed } from './hooks';
export { tutorRouter } from './router';
export {
  addVoiceSeconds,
  deleteSession,
  endSession,
  requireOpenSession,
  requireSession,
  startSession,
} from './sessions/service';
export { toAiSession, type Session } from './sessions/store';
export { readTranscript } from './transcripts/service';
export { takeTurn } from './turns/service';
