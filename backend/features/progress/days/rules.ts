import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import { DAY_MS } from '@/domain/durations';
import {
  STREAK_MIN_MESSAGES,
  STREAK_MIN_SECONDS,
  type Practice,
  type ProgressSummary,
} from '@/schemas/progress';

import type { PracticeDay } from '../tables';
import { daysAfter, startOf, type LocalDate } from './calendar';

// A flight over the date line skips half a date or more, and spends the rest of it in the air.
const DATE_LINE_JUMP_MS = DAY_MS / 2;

interface LocalDay {
  date: LocalDate;
  timezone: string;
}

export function secondsOf(day: Practice): number {
  return day.aiSeconds + day.peerSeconds;
}

export function countsTowardStreak(day: Practice): boolean {
  return secondsOf(day) >= STREAK_MIN_SECONDS || day.aiMessages >= STREAK_MIN_MESSAGES;
}

export function stillNeeded(day: Practice): ProgressSummary['todayNeeds'] {
  if (countsTowardStreak(day)) return null;
  return {
    seconds: STREAK_MIN_SECONDS - secondsOf(day),
    messages: STREAK_MIN_MESSAGES - day.aiMessages,
  };
}

/** No full day lies between the two, by either of the clocks that the learner has lived by. */
function follows(earlier: PracticeDay, { date, timezone }: LocalDay, now: Date): boolean {
  const isNextDate = date <= daysAfter(earlier.date, 1);
  const isNextDateByOldClock = now < earlier.nextDayEndsAt;
  const skippedMs = differenceInMilliseconds(earlier.nextDayEndsAt, startOf(date, timezone));

  return isNextDate || isNextDateByOldClock || skippedMs >= DATE_LINE_JUMP_MS;
}

export function streakOn(today: LocalDay, lastCounted: PracticeDay | undefined, now: Date): number {
  return lastCounted && follows(lastCounted, today, now) ? lastCounted.streak : 0;
}

/** Gives each of the counted `days`, oldest first, its streak. `before` is the one before them. */
export function numberStreaks(
  before: PracticeDay | undefined,
  days: PracticeDay[],
  now: Date
): PracticeDay[] {
  const numbered: PracticeDay[] = [];
  for (const day of days) {
    const previous = numbered.at(-1) ?? before;
    // A day that once continued a streak does so for good, however late it is numbered again.
    const carried = previous && day.streak > 1 ? previous.streak : streakOn(day, previous, now);
    numbered.push({ ...day, streak: carried + 1 });
  }
  return numbered;
}
