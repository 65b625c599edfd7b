import type { Platform } from '@/backend/platform';

import { addSampleFriendship } from './friends';
import { createSampleLearners } from './learners';
import { addSampleLessons } from './lessons';
import { addSamplePractice } from './practice';
import { addSamplePurchases } from './purchases';
import { addSampleReports } from './reports';
import { addSampleReviews } from './review';
import { addSampleSessions } from './tutor';

export async function addSampleData(platform: Platform): Promise<void> {
  const learners = await createSampleLearners(platform);

  await addSamplePurchases(platform, learners);
  await addSampleSessions(platform, learners);
  await addSampleLessons(platform, learners);
  await addSampleFriendship(platform, learners);
  await addSampleReviews(platform, learners);
  await addSamplePractice(platform, learners);
  await addSampleReports(platform);
}
