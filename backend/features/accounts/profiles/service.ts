import {
  inTransaction,
  notFound,
  Refusal,
  requireUnmuted,
  type Platform,
} from '@/backend/platform';
import { learnerTopic } from '@/backend/realtime';
import { courseIn } from '@/domain/courses';
import type { LangCode } from '@/domain/languages';
import type { Course, Preferences, Profile, ProfileForm } from '@/schemas/accounts';

import { personChanged } from '../hooks';
import { activeLangAfter, differsToOthers } from './rules';
import { lockUndeletedProfile, updateProfile, type ProfileChanges } from './store';

/** The one way to change a profile, so that the learner's open sockets always hear of it. */
export function changeProfile(
  platform: Platform,
  learnerId: string,
  changesTo: (current: Profile) => ProfileChanges
): Promise<Profile> {
  return inTransaction(platform, async (tx) => {
    const current = await lockUndeletedProfile(tx.db, learnerId);
    if (!current) throw notFound();

    const changes = changesTo(current);
    if (Object.keys(changes).length === 0) return current;

    const profile = await updateProfile(tx.db, learnerId, changes);
    learnerTopic.publish(tx, learnerId, { kind: 'profile', profile });
    if (differsToOthers(current, profile)) await personChanged.call(tx, profile);
    return profile;
  });
}

export function requireCourse({ learning }: Profile, lang: LangCode): Course {
  const course = courseIn(learning, lang);
  if (!course) throw new Refusal('BAD_REQUEST', 'accounts:refusals.notLearning');
  return course;
}

export function saveProfile(
  platform: Platform,
  learnerId: string,
  form: ProfileForm
): Promise<Profile> {
  const { isAdult, ...details } = form;

  return changeProfile(platform, learnerId, (current) => {
    if (current.isOnboarded && form.displayName !== current.displayName) requireUnmuted(current);
    return {
      ...details,
      activeLang: activeLangAfter(current, form.learning),
      isOnboarded: isAdult,
    };
  });
}

export function setPreferences(
  platform: Platform,
  learnerId: string,
  preferences: Preferences
): Promise<Profile> {
  return changeProfile(platform, learnerId, (current) => {
    if (preferences.activeLang) requireCourse(current, preferences.activeLang);
    return preferences;
  });
}
