import type { Platform } from '@/backend/platform';

import { createSampleLearners } from './learners';

export async function addSampleData(platform: Platform): Promise<void> {
  await createSampleLearners(platform);
}
