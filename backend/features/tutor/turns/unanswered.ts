import { randomUUID } from 'node:crypto';

import { addToTallies, recordPractice } from '@/backend/features/progress';
import { inTransaction, type Platform } from '@/backend/platform';
import type { LearnerLine } from '@/schemas/tutor';

import { withClaim } from '../claims/service';
import { lockSession, updateSession, type Session } from '../sessions/store';
import { unsavedLinesOf } from '../transcripts/service';
import { findSentLine, insertLines } from '../transcripts/store';
import { claimNameOf, MAX_TURNS_PER_SESSION } from './rules';

type Words = Pick<LearnerLine, 'clientId' | 'text'>;

/**
 * Adds what the transcript lacks of a spoken turn, with no model call, also to a session that has
 * ended. Tells whether the transcript now holds the words.
 */
export function keepUnanswered(platform: Platform, call: Session, words: Words): Promise<boolean> {
  const name = claimNameOf(call.userId, call.id, words.clientId);
  return withClaim(platform, { name }, () =>
    inTransaction(platform, (tx) => keepWhatIsMissing(tx, call, words))
  );
}

async function keepWhatIsMissing(tx: Platform, call: Session, words: Words): Promise<boolean> {
  const session = await lockSession(tx.db, call);
  if (!session) return false;

  // No id from a device has a slash, so no turn can clash with this one.
  const clientId = `${words.clientId}/kept`;
  if (await findSentLine(tx.db, session.id, clientId)) return true;

  const answered = await findSentLine(tx.db, session.id, words.clientId);
  const text = wordsAfter(answered?.text ?? '', words.text);
  if (text === '') return true;
  if (!hasRoomForLine(session)) return false;

  await appendLine(tx, session, { clientId, text });
  return true;
}

/** The learner may have gone on with a turn whose first part has its answer and cards. */
function wordsAfter(answered: string, text: string): string {
  return text.startsWith(answered) ? text.slice(answered.length).trim() : text;
}

/** A line counts toward the day, so each takes a paid second. */
function hasRoomForLine({ messageCount, voiceSeconds }: Session): boolean {
  return messageCount < Math.min(voiceSeconds, MAX_TURNS_PER_SESSION);
}

async function appendLine(tx: Platform, session: Session, words: Words): Promise<void> {
  const { id: sessionId, userId: learnerId } = session;
  const now = tx.clock.now();
  const turn = session.messageCount + 1;

  await insertLines(tx.db, [
    ...unsavedLinesOf(session).map((line) => ({ sessionId, turn: 0, line })),
    { sessionId, turn, line: toUncheckedLine(session, words, now) },
  ]);
  await updateSession(tx.db, session, { messageCount: turn, opener: null, lastActiveAt: now });
  await recordPractice(tx, { learnerId, partner: 'tutor', seconds: 0, messages: 1 });
  if (turn === 1) await addToTallies(tx, learnerId, { sessions: 1 });
}

function toUncheckedLine(session: Session, words: Words, now: Date): LearnerLine {
  return {
    ...words,
    id: randomUUID(),
    role: 'user',
    createdAt: now.toISOString(),
    inputMode: 'spoken',
    reasonLang: session.explainLang ?? session.lang,
    corrections: [],
    checked: false,
    howToSay: null,
    task: null,
  };
}
