import { subDays } from 'date-fns/subDays';

import { listDue, recordResults, suggestFix } from '@/backend/features/review';
import type { Platform } from '@/backend/platform';
import type { Profile } from '@/schemas/accounts';
import type { ReviewAnswer } from '@/schemas/review';

import { createStoppedClock } from '../stand-ins/clock';

const SITTINGS_DAYS_AGO = [18, 15, 9, 1];
const MISSED_YESTERDAY = 3;

/** The sample sessions have made the cards. This masters the oldest and leaves a few due. */
export async function addSampleReviews(platform: Platform, learners: Profile[]): Promise<void> {
  for (const learner of learners) {
    for (const daysAgo of SITTINGS_DAYS_AGO) await review(platform, learner, daysAgo);
  }

  const [robin, paloma] = learners;
  if (!robin || !paloma) return;
  await suggestFix(platform, paloma, {
    chat: { userId: robin.id },
    seq: 3,
    corrected: 'Hice tu tortilla de patatas. Se me rompió, pero estaba muy rica.',
    note: 'When it happens to you by accident, we add “me”.',
  });
}

async function review(present: Platform, learner: Profile, daysAgo: number): Promise<void> {
  const then = subDays(present.clock.now(), daysAgo);
  const platform = { ...present, clock: createStoppedClock(then) };
  const { items } = await listDue(platform, learner);
  const missed = daysAgo === 1 ? MISSED_YESTERDAY : 0;

  const answers = items
    .toSorted((a, b) => a.round - b.round)
    .map(({ id: cardId, round }, index): ReviewAnswer => {
      return {
        kind: 'answer',
        cardId,
        round,
        isRight: index >= missed,
        answeredAt: then.toISOString(),
      };
    });
  await recordResults(platform, learner, answers);
}
