import { subDays } from 'date-fns/subDays';

import { badgesToCelebrate, markCelebrated, recordPractice } from '@/backend/features/progress';
import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';

import { createStoppedClock } from '../stand-ins/clock';

const TALKS = [
  { daysAgo: 47, minutes: 9 },
  { daysAgo: 40, minutes: 17 },
  { daysAgo: 33, minutes: 14 },
  { daysAgo: 30, minutes: 11 },
  { daysAgo: 24, minutes: 21 },
  { daysAgo: 16, minutes: 26 },
  { daysAgo: 11, minutes: 12 },
  { daysAgo: 7, minutes: 23 },
  { daysAgo: 2, minutes: 18 },
];

/** Time with people. Run it last, so that no badge of the sample past is celebrated as news. */
export async function addSamplePractice(platform: Platform, learners: Profile[]): Promise<void> {
  for (const { id: learnerId } of learners) {
    for (const { daysAgo, minutes } of TALKS) {
      const clock = createStoppedClock(subDays(platform.clock.now(), daysAgo));
      await recordPractice(
        { ...platform, clock },
        { learnerId, partner: 'people', seconds: minutes * 60 }
      );
    }
    for (const code of await badgesToCelebrate(platform, learnerId)) {
      await markCelebrated(platform.db, learnerId, code);
    }
  }
}
