import type { Platform } from '@/backend/platform';
import { sumOf } from '@/domain/sumOf';
import type { Profile } from '@/schemas/accounts';
import { CORRECTION_CATEGORIES } from '@/schemas/corrections';
import type { MistakeFigures } from '@/schemas/review';
import type { LearnerLine } from '@/schemas/tutor';

import { dateAt, mondayOf, recentMondays } from '../../progress';
import { countCards, countMistakes, insertCheckedLine, sumWordsByWeek } from './store';

/** A line that was not checked, or was in another language, would pass for a faultless one. */
export async function countLine(
  { db, clock }: Platform,
  learner: Profile,
  line: LearnerLine
): Promise<void> {
  if (!line.checked || line.howToSay !== null) return;

  const week = mondayOf(dateAt(clock.now(), learner.timezone));
  await insertCheckedLine(db, line, { userId: learner.id, week });
}

function totalOf(counts: { mistakes: number }[]): number {
  return sumOf(counts, ({ mistakes }) => mistakes);
}

export async function figuresOf(
  { db, clock }: Platform,
  learner: Profile
): Promise<MistakeFigures> {
  const mondays = recentMondays(dateAt(clock.now(), learner.timezone));
  const [written, counts, cards] = await Promise.all([
    sumWordsByWeek(db, learner.id, mondays),
    countMistakes(db, learner.id, mondays),
    countCards(db, learner.id),
  ]);

  const weeks = mondays.map((startsOn) => ({
    startsOn,
    words: written.find(({ week }) => week === startsOn)?.words ?? 0,
    mistakes: totalOf(counts.filter(({ week }) => week === startsOn)),
  }));
  const categories = CORRECTION_CATEGORIES.map((category) => ({
    category,
    mistakes: totalOf(counts.filter((count) => count.category === category)),
  }));
  return { ...cards, weeks, categories: categories.sort((a, b) => b.mistakes - a.mistakes) };
}
