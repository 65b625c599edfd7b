import {
  STREAK_MIN_MESSAGES,
  STREAK_MIN_SECONDS,
  type Practice,
  type ProgressSummary,
} from '@/schemas/progress';

import type { PracticeDay } from '../tables';
import { daysAfter, startOf, type LocalDate } from './calendar';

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

/**
 * The streak that the last counted day hands on to `date`: all of it, unless a full day lies
 * between them. A date that a journey east shortened, or skipped, is not a full day.
 */
export function streakCarriedTo(
  date: LocalDate,
  timezone: string,
  lastCounted: PracticeDay | undefined
): number {
  if (!lastCounted) return 0;

  const isUnbroken =
    date <= daysAfter(lastCounted.date, 1) || startOf(date, timezone) < lastCounted.nextDayEndsAt;
  return isUnbroken ? lastCounted.streak : 0;
}

/** Gives each of the counted `days`, oldest first, its streak. `before` is the one before them. */
export function numberStreaks(before: PracticeDay | undefined, days: PracticeDay[]): PracticeDay[] {
  const numbered: PracticeDay[] = [];
  for (const day of days) {
    const carried = streakCarriedTo(day.date, day.timezone, numbered.at(-1) ?? before);
    numbered.push({ ...day, streak: carried + 1 });
  }
  return numbered;
}
