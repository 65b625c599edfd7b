import { addToTallies } from '@/backend/features/progress';
import type { Platform } from '@/backend/platform';
import type { Transcript, TranscriptLine, TutorLine } from '@/schemas/tutor';

import { findSessionsOf, toAiSession, type Session } from '../sessions/store';
import { findLinesOf, findTurns, markDismissed } from './store';

/** More than this would rarely fit the model's context. */
const REMEMBERED_TURNS = 20;

/** The opener, for as long as no turn has stored it. */
export function unsavedLinesOf({ id, opener, startedAt }: Session): TutorLine[] {
  if (opener === null) return [];
  return [{ id, role: 'tutor', text: opener, createdAt: startedAt.toISOString() }];
}

export async function readTranscript({ db }: Platform, session: Session): Promise<Transcript> {
  const messages =
    session.messageCount === 0
      ? unsavedLinesOf(session)
      : await findTurns(db, session.id, { first: 0, last: session.messageCount });
  return { ...toAiSession(session), messages };
}

/** What Wren is told of the conversation so far. */
export async function recentLines({ db }: Platform, session: Session): Promise<TranscriptLine[]> {
  const last = session.messageCount;
  if (last === 0) return unsavedLinesOf(session);
  return findTurns(db, session.id, { first: last - REMEMBERED_TURNS + 1, last });
}

export async function exportTranscripts(
  { db }: Platform,
  learnerId: string
): Promise<Transcript[]> {
  const transcripts = new Map<string, Transcript>();
  for (const session of await findSessionsOf(db, learnerId)) {
    if (session.messageCount > 0) {
      transcripts.set(session.id, { ...toAiSession(session), messages: [] });
    }
  }
  for (const { sessionId, line } of await findLinesOf(db, learnerId)) {
    transcripts.get(sessionId)?.messages.push(line);
  }
  return [...transcripts.values()];
}

/** The corrections, which must be the learner's, stay in their transcripts and stop counting. */
export async function dismissCorrections(
  tx: Platform,
  learnerId: string,
  ids: string[]
): Promise<void> {
  const count = await markDismissed(tx.db, ids);
  await addToTallies(tx, learnerId, { corrections: -count });
}
