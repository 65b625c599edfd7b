import { randomUUID } from 'node:crypto';

import { addToTallies, recordPractice } from '@/backend/features/progress';
import { inTransaction, type Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import { lineSaved } from '../hooks';
import type { TutorTurn } from '../model';
import { lockSession, updateSession, type Session } from '../sessions/store';
import { unsavedLinesOf } from '../transcripts/service';
import { deleteTurn, insertLines, type SavedTurn } from '../transcripts/store';
import { chatSeconds, type TurnRequest } from './rules';

export interface TurnInProgress {
  learner: Profile;
  /** As it was when the model was asked. */
  session: Session;
  request: TurnRequest;
  replaced: SavedTurn | undefined;
}

/** Gives nothing if the session has been deleted. */
export function saveTurn(
  platform: Platform,
  turn: TurnInProgress,
  answer: TutorTurn
): Promise<SavedTurn | undefined> {
  return inTransaction(platform, async (tx) => {
    // While the model wrote, other turns may have been saved.
    const session = await lockSession(tx.db, turn.session);
    if (!session) return undefined;
    turn.request.signal?.throwIfAborted();

    const now = tx.clock.now();
    const number = turn.replaced?.number ?? session.messageCount + 1;
    const saved = { number, ...toLines(turn, answer, now) };
    const messageCount = Math.max(number, session.messageCount);

    if (turn.replaced) await deleteTurn(tx.db, session.id, number);
    await storeLines(tx, session, saved);
    await lineSaved.call(tx, {
      learner: turn.learner,
      lang: session.lang,
      line: saved.learnerLine,
    });
    await updateSession(tx.db, session, { messageCount, opener: null, lastActiveAt: now });
    await turn.request.onSaved?.(tx, saved.learnerLine, answer);
    await countProgress(tx, { ...turn, session }, saved);
    return saved;
  });
}

function toLines(
  { session, request }: TurnInProgress,
  { reply, corrections, checked, howToSay }: TutorTurn,
  now: Date
): Omit<SavedTurn, 'number'> {
  const createdAt = now.toISOString();
  return {
    learnerLine: {
      id: randomUUID(),
      role: 'user',
      text: request.text,
      createdAt,
      clientId: request.clientId,
      inputMode: request.inputMode,
      reasonLang: session.explainLang ?? session.lang,
      corrections: corrections.map((card) => ({ ...card, id: randomUUID(), dismissed: false })),
      checked,
      howToSay,
      task: request.task ?? null,
    },
    tutorLine: { id: randomUUID(), role: 'tutor', text: reply, createdAt },
  };
}

function storeLines({ db }: Platform, session: Session, saved: SavedTurn): Promise<void> {
  const sessionId = session.id;
  return insertLines(db, [
    ...unsavedLinesOf(session).map((line) => ({ sessionId, turn: 0, line })),
    { sessionId, turn: saved.number, line: saved.learnerLine },
    { sessionId, turn: saved.number, line: saved.tutorLine },
  ]);
}

async function countProgress(tx: Platform, turn: TurnInProgress, saved: SavedTurn): Promise<void> {
  const { session, request, replaced } = turn;
  const learnerId = session.userId;

  if (!replaced) {
    const isMetered = request.paidWith === 'seconds';
    const seconds = isMetered ? 0 : chatSeconds(session.lastActiveAt, tx.clock.now());
    await recordPractice(tx, { learnerId, partner: 'tutor', seconds, messages: 1 });
  }

  const countedBefore = replaced?.learnerLine.corrections.length ?? 0;
  await addToTallies(tx, learnerId, {
    sessions: session.messageCount === 0 ? 1 : 0,
    corrections: Math.max(0, saved.learnerLine.corrections.length - countedBefore),
  });
}
