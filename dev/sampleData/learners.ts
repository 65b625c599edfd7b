import { openLogin, saveProfile } from '@/backend/features/accounts';
import type { Platform } from '@/backend/platform';
import type { Profile, ProfileForm } from '@/schemas/accounts';

import { TEST_LOGINS } from '../testLogins';

type SampleForm = Omit<ProfileForm, 'timezone' | 'isAdult'>;

// Both learn French at B1, so that they can be matched with each other.
const SPANISH_LEARNER: SampleForm = {
  displayName: 'Robin',
  spokenLangs: ['en'],
  learning: [
    { lang: 'es', level: 'A2' },
    { lang: 'fr', level: 'B1' },
    { lang: 'ja', level: 'A1' },
  ],
  interests: ['travel', 'food', 'music'],
};

const ENGLISH_LEARNER: SampleForm = {
  displayName: 'Paloma',
  spokenLangs: ['es'],
  learning: [
    { lang: 'en', level: 'B1' },
    { lang: 'fr', level: 'B1' },
  ],
  interests: ['films', 'food', 'nature'],
};

export async function createLearner(
  platform: Platform,
  email: string,
  form: SampleForm
): Promise<Profile | undefined> {
  const { profile } = await openLogin(platform, email);
  if (profile.isOnboarded) return undefined;

  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return saveProfile(platform, profile.id, { ...form, timezone, isAdult: true });
}

/** The two test logins with a past, unless the database has them already. */
export async function createSampleLearners(platform: Platform): Promise<Profile[]> {
  const learners = [
    await createLearner(platform, TEST_LOGINS.spanishLearner.email, SPANISH_LEARNER),
    await createLearner(platform, TEST_LOGINS.englishLearner.email, ENGLISH_LEARNER),
  ];
  return learners.filter((learner) => learner !== undefined);
}
