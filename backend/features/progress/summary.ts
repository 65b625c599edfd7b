import { secondsInHour } from 'date-fns/constants';

import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';
import type { PracticeWeek, ProgressSummary } from '@/schemas/progress';

import { describeBadges, totalOf } from './badges/rules';
import { findBadges, findTallies } from './badges/store';
import { dateAt, recentMondays } from './days/calendar';
import { stillNeeded } from './days/rules';
import { todayOf } from './days/service';
import { sumByWeek } from './days/store';

async function recentWeeks({ db, clock }: Platform, learner: Profile): Promise<PracticeWeek[]> {
  const today = dateAt(clock.now(), learner.timezone);
  const mondays = recentMondays(today);
  const practised = await sumByWeek(db, learner.id, mondays[0] ?? today);

  return mondays.map((startsOn) => {
    const week = practised.find((candidate) => candidate.startsOn === startsOn);
    return week ?? { startsOn, aiSeconds: 0, peerSeconds: 0 };
  });
}

export async function summariseProgress(
  platform: Platform,
  learner: Profile
): Promise<ProgressSummary> {
  const [today, weeks, tallies, earned] = await Promise.all([
    todayOf(platform, learner),
    recentWeeks(platform, learner),
    findTallies(platform.db, learner.id),
    findBadges(platform.db, learner.id),
  ]);

  return {
    streak: today.streak,
    bestStreak: totalOf(tallies, 'bestStreak'),
    hours: Math.round((totalOf(tallies, 'seconds') * 10) / secondsInHour) / 10,
    todayNeeds: stillNeeded(today.practice),
    weeks,
    badges: describeBadges(tallies, earned),
  };
}
