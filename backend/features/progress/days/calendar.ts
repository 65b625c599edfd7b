import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';

import { DAY_MS, SECOND_MS } from '@/domain/durations';

const CHART_WEEKS = 8;

/** A day on a calendar, as `2027-03-01`. These sort as text. */
export type LocalDate = string;

function dateInUtc(moment: Date): LocalDate {
  return moment.toISOString().slice(0, 10);
}

export function dateAt(moment: Date, timezone: string): LocalDate {
  return dateInUtc(addMinutes(moment, tzOffset(timezone, moment)));
}

export function daysAfter(date: LocalDate, days: number): LocalDate {
  return dateInUtc(new Date(Date.parse(date) + days * DAY_MS));
}

export function mondayOf(date: LocalDate): LocalDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return daysAfter(date, -daysSinceMonday);
}

/** The weeks that charts show, oldest first and ending with this one. */
export function recentMondays(today: LocalDate): LocalDate[] {
  const first = daysAfter(mondayOf(today), -7 * (CHART_WEEKS - 1));
  return Array.from({ length: CHART_WEEKS }, (_, index) => daysAfter(first, 7 * index));
}

/** Its first moment, also where the clocks change at midnight and 00:00 comes twice or never. */
export function startOf(date: LocalDate, timezone: string): Date {
  const midnights = [-1, 1]
    .map((days) => tzOffset(timezone, new Date(daysAfter(date, days))))
    .map((offsetMinutes) => subMinutes(new Date(date), offsetMinutes));
  return min(midnights.filter((midnight) => dateAt(midnight, timezone) >= date));
}

interface DayPart {
  date: LocalDate;
  seconds: number;
}

/** The `seconds` that led up to `endedAt`, by the day in which each began. Oldest first. */
export function splitAtMidnight(seconds: number, endedAt: Date, timezone: string): DayPart[] {
  const startedAt = subSeconds(endedAt, seconds);
  const lastDate = dateAt(endedAt, timezone);
  const parts: DayPart[] = [];
  let placedSeconds = 0;

  for (let date = dateAt(startedAt, timezone); date < lastDate; date = daysAfter(date, 1)) {
    const midnight = startOf(daysAfter(date, 1), timezone);
    const secondsByMidnight = Math.ceil((midnight.getTime() - startedAt.getTime()) / SECOND_MS);
    parts.push({ date, seconds: secondsByMidnight - placedSeconds });
    placedSeconds = secondsByMidnight;
  }
  return [...parts, { date: lastDate, seconds: seconds - placedSeconds }];
}
