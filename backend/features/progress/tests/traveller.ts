import { changeProfile } from '@/backend/features/accounts';
import { createStoppedClock } from '@/dev/stand-ins/clock';

import { msUntilMidnight, recordPractice, summariseToday } from '../days/service';
import { findDays } from '../days/store';
import { summariseProgress } from '../summary';

/** A learner who can be put at any moment, in any zone, without moving the server's clock. */
export async function travellerIn(server, firstZone) {
  let { profile } = await server.addLearner({ timezone: firstZone });
  const at = (moment) => ({ ...server.platform, clock: createStoppedClock(new Date(moment)) });

  return {
    practise: (moment, done = {}) =>
      recordPractice(at(moment), {
        learnerId: profile.id,
        partner: 'tutor',
        seconds: 120,
        ...done,
      }),
    async moveTo(timezone) {
      profile = await changeProfile(server.platform, profile.id, () => ({ timezone }));
    },
    streakAt: async (moment) => (await summariseToday(at(moment), profile)).streak,
    summaryAt: (moment) => summariseProgress(at(moment), profile),
    msUntilMidnightAt: (moment) => msUntilMidnight(at(moment), profile),
    days: () => findDays(server.platform.db, profile.id),
  };
}
