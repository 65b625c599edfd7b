import { and, count, eq, inArray, not, sql, sum } from 'drizzle-orm';

import type { Database } from '@/backend/db/database';
import { onlyRow } from '@/backend/db/rows';
import type { LearnerLine } from '@/schemas/tutor';

import { corrections } from '../../tutor/tables';
import { checkedLines, reviewCards } from '../tables';

const { messageId, userId, week, words } = checkedLines;

export async function insertCheckedLine(
  db: Database,
  { id, text }: LearnerLine,
  place: { userId: string; week: string }
): Promise<void> {
  await db
    .insert(checkedLines)
    .values({ ...place, messageId: id, words: sql`word_count(${text})` });
}

/** For the given weeks, or for all. */
export function sumWordsByWeek(db: Database, learnerId: string, weeks?: string[]) {
  return db
    .select({ week, words: sum(words).mapWith(Number) })
    .from(checkedLines)
    .where(and(eq(userId, learnerId), weeks && inArray(week, weeks)))
    .groupBy(week)
    .orderBy(week);
}

export function countMistakes(db: Database, learnerId: string, weeks: string[]) {
  // The order makes it a lookup for each line, where a plain join may read everyone's corrections.
  const ofLine = db
    .select({ category: corrections.category })
    .from(corrections)
    .where(and(eq(corrections.messageId, messageId), not(corrections.dismissed)))
    .orderBy(corrections.position)
    .as('of_line');
  const { category } = ofLine;

  return db
    .select({ week, category, mistakes: count() })
    .from(checkedLines)
    .crossJoinLateral(ofLine)
    .where(and(eq(userId, learnerId), inArray(week, weeks)))
    .groupBy(week, category);
}

export function countCards(db: Database, learnerId: string) {
  const mastered = sql`count(*) filter (where ${reviewCards.isMastered})`.mapWith(Number);
  return db
    .select({ cards: count(), mastered })
    .from(reviewCards)
    .where(eq(reviewCards.userId, learnerId))
    .then(onlyRow);
}
