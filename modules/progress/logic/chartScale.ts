import { secondsInHour, secondsInMinute } from 'date-fns/constants';

import type { PracticeWeek } from '@/schemas/progress';

const SHORT_SCALES = [10, 30, 60].map((minutes) => minutes * secondsInMinute);
const LONG_SCALE_STEP = 2 * secondsInHour;

export function longestWeekSeconds(weeks: PracticeWeek[]): number {
  return Math.max(...weeks.map((week) => week.aiSeconds + week.peerSeconds));
}

/** The top of the axis: it holds the longest week, and its half is a round number too. */
export function scaleTopSeconds(longestSeconds: number): number {
  const short = SHORT_SCALES.find((seconds) => seconds >= longestSeconds);
  return short ?? Math.ceil(longestSeconds / LONG_SCALE_STEP) * LONG_SCALE_STEP;
}
