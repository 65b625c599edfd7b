import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import type { Cancel } from '@/domain/clock';
import { parseStored } from '@/lib/parseStored';
import type { TokenStore } from '@/lib/ports/tokenStore';
import { courseSchema, type Profile, type SignedIn } from '@/schemas/accounts';
import { langSchema } from '@/schemas/common';

// Apart from the cache, so that the app opens signed in even when the cache is dropped.
const PROFILE_KEY = 'saywren.profile';

const profileSchema: z.ZodType<Profile> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  spokenLangs: z.array(langSchema),
  learning: z.array(courseSchema),
  activeLang: langSchema,
  interfaceLang: langSchema,
  interests: z.array(z.string()),
  timezone: z.string(),
  notificationsOn: z.boolean(),
  isOnboarded: z.boolean(),
  status: z.enum(['active', 'suspended', 'deleted']),
  suspensionReason: z.string().nullable(),
  isMuted: z.boolean(),
  createdAt: z.string(),
});

export async function readSavedSession(tokenStore: TokenStore): Promise<SignedIn | null> {
  const [token, json] = await Promise.all([tokenStore.read(), AsyncStorage.getItem(PROFILE_KEY)]);
  const profile = parseStored(profileSchema, json);
  // An iPhone's keychain outlives the app, so a token alone is from an earlier install.
  return token && profile ? { token, profile } : null;
}

export function rememberProfile(profile: Profile): Promise<void> {
  return AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function forgetSavedSession(tokenStore: TokenStore): Promise<void> {
  await Promise.all([tokenStore.clear(), AsyncStorage.removeItem(PROFILE_KEY)]);
}

/** A browser's tabs share one saved session, and any of them may sign it in or out. */
export function onAccountChangedInOtherTab(listener: () => void): Cancel {
  if (process.env.EXPO_OS !== 'web') return () => {};

  const idIn = (json: string | null) => parseStored(profileSchema, json)?.id;
  function onStorage({ key, oldValue, newValue }: StorageEvent): void {
    if (key === PROFILE_KEY && idIn(oldValue) !== idIn(newValue)) listener();
  }

  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
