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

export { withClaim } from './claims/service';
export { findingLine, lineSaved, recallingMistakes, sessionClosed, type HelpedLine } from './hooks';
export { withHelp } from './lineHelp/store';
export {
  askForJson,
  ENGLISH_NAMES,
  isRomanisationOf,
  lineUpKana,
  spellOut,
  toPlainText,
  type PastMistake,
  type Prompt,
  type TutorTurn,
} from './model';
export { refusingModelErrors } from './modelRefusal';
export { tutorRouter } from './router';
export {
  addVoiceSeconds,
  chooseExplainLang,
  deleteSession,
  endSession,
  requireOpenSession,
  requireSession,
  startSession,
} from './sessions/service';
export { findSession, toAiSession, type Session } from './sessions/store';
export { dismissCorrections, readTranscript } from './transcripts/service';
export { findTurnsBegunBy } from './transcripts/store';
export { streamTo } from './turns/deltas';
export { takeTurn } from './turns/service';
export { keepUnanswered } from './turns/unanswered';
