import * as z from 'zod';

import { courseSchema } from '@/schemas/accounts';
import { langSchema } from '@/schemas/common';
import { storedValue } from '@/state/accountStorage';

import type { ProfileDraft } from '../logic/profileDraft';

const storedSchema = z.object({
  displayName: z.string(),
  spokenLangs: z.array(langSchema),
  learning: z.array(courseSchema),
  interests: z.array(z.string()),
  isAdult: z.boolean(),
});

/** Kept on the device, so that a reload or a restart loses no answer. */
export const onboardingDraft = storedValue<ProfileDraft>('accounts.onboarding', storedSchema, {
  displayName: '',
  spokenLangs: [],
  learning: [],
  interests: [],
  isAdult: false,
});
