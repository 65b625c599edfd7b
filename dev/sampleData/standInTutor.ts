import { createOpenAiTutorModel } from '@/backend/adapters/openAiTutorModel';
import type { Platform } from '@/backend/platform';

import { startStandInTutor } from '../stand-ins/tutor';

/** Sample data never waits for a real model, even where one is set. */
export async function withStandInTutor(
  platform: Platform,
  work: (platform: Platform) => Promise<unknown>
): Promise<void> {
  const standIn = await startStandInTutor();
  const { clock } = platform;
  const tutorModel = createOpenAiTutorModel({ url: standIn.url, model: 'stand-in', clock });
  await work({ ...platform, tutorModel }).finally(() => standIn.close());
}
