import { and, desc, eq } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { findTurnsBegunBy } from '@/backend/features/tutor';
import { aiMessages } from '@/backend/features/tutor/tables';
import type { Attempt } from '@/schemas/lessons';

import { lessonAttempts } from '../tables';

/** Any before these are still in History. */
const MAX_ATTEMPTS_SHOWN = 100;

interface AttemptAtStep {
  step: number;
  attempt: Attempt;
}

export async function insertAttempt(
  db: Database,
  attempt: typeof lessonAttempts.$inferInsert
): Promise<void> {
  await db.insert(lessonAttempts).values(attempt);
}

export async function hasAttempt(
  db: Database,
  moduleId: string,
  clientId: string
): Promise<boolean> {
  const sent = await db
    .select({ id: aiMessages.id })
    .from(lessonAttempts)
    .innerJoin(aiMessages, eq(aiMessages.id, lessonAttempts.messageId))
    .where(and(eq(lessonAttempts.moduleId, moduleId), eq(aiMessages.clientId, clientId)));
  return sent.length > 0;
}

/** Oldest first. */
export async function findAttempts(db: Database, moduleId: string): Promise<AttemptAtStep[]> {
  const newest = await db
    .select()
    .from(lessonAttempts)
    .where(eq(lessonAttempts.moduleId, moduleId))
    .orderBy(desc(lessonAttempts.sequence))
    .limit(MAX_ATTEMPTS_SHOWN);
  const lineIds = newest.map(({ messageId }) => messageId);
  const turns = await findTurnsBegunBy(db, lineIds);

  return newest.toReversed().flatMap(({ messageId, step, verdict }) => {
    const turn = turns.find(({ learnerLine }) => learnerLine.id === messageId);
    if (!turn) return [];
    return { step, attempt: { verdict, learnerLine: turn.learnerLine, tutorLine: turn.tutorLine } };
  });
}

export async function removeAttempts(db: Database, moduleId: string): Promise<void> {
  await db.delete(lessonAttempts).where(eq(lessonAttempts.moduleId, moduleId));
}
