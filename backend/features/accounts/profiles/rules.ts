import { courseIn } from '@/domain/courses';
import type { LangCode } from '@/domain/languages';
import type { Course, Person, Profile } from '@/schemas/accounts';

/** The active language stays while it is still being learned; otherwise the first one takes over. */
export function activeLangAfter(profile: Profile, learning: Course[]): LangCode | undefined {
  const staysActive = profile.isOnboarded && courseIn(learning, profile.activeLang);
  return staysActive ? profile.activeLang : learning[0]?.lang;
}

export function asPerson({ id, displayName, avatarUrl, status }: Profile): Person {
  return { id, displayName, avatarUrl, isDeleted: status === 'deleted' };
}

export function differsToOthers(before: Profile, after: Profile): boolean {
  const shown = ['displayName', 'avatarUrl', 'isMuted'] as const;
  return shown.some((field) => before[field] !== after[field]);
}
