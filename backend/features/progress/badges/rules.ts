import { secondsInHour } from 'date-fns/constants';

import { BADGE_CODES, type Badge, type BadgeCode, type TallyName } from '@/schemas/progress';

export interface Tally {
  name: TallyName;
  total: number;
}

const GOALS: Record<BadgeCode, Pick<Badge, 'tally' | 'goal'>> = {
  first_session: { tally: 'sessions', goal: 1 },
  corrections_100: { tally: 'corrections', goal: 100 },
  streak_7: { tally: 'bestStreak', goal: 7 },
  streak_30: { tally: 'bestStreak', goal: 30 },
  hours_1: { tally: 'seconds', goal: secondsInHour },
  hours_10: { tally: 'seconds', goal: 10 * secondsInHour },
  first_lesson: { tally: 'lessons', goal: 1 },
  lessons_10: { tally: 'lessons', goal: 10 },
  first_partner: { tally: 'partners', goal: 1 },
  partners_10: { tally: 'partners', goal: 10 },
  first_room: { tally: 'rooms', goal: 1 },
  rooms_10: { tally: 'rooms', goal: 10 },
};

export function totalOf(tallies: Tally[], name: TallyName): number {
  return tallies.find((tally) => tally.name === name)?.total ?? 0;
}

export function badgesReached(tallies: Tally[]): BadgeCode[] {
  return BADGE_CODES.filter((code) => totalOf(tallies, GOALS[code].tally) >= GOALS[code].goal);
}

export function describeBadges(
  tallies: Tally[],
  earned: { code: BadgeCode; earnedAt: Date }[]
): Badge[] {
  return BADGE_CODES.map((code) => {
    const { tally, goal } = GOALS[code];
    const earnedAt = earned.find((badge) => badge.code === code)?.earnedAt.toISOString() ?? null;
    return { code, tally, goal, reached: Math.min(goal, totalOf(tallies, tally)), earnedAt };
  });
}
