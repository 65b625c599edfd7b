import * as z from 'zod';

import type { LangCode } from '@/domain/languages';

import { langSchema, levelSchema, typedLine } from './common';

export const DISPLAY_NAME_MAX = 30;
export const AVATAR_MAX_BYTES = 15 * 1024 * 1024;
export const DELETE_CONFIRMATION = 'DELETE';

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, 'accounts:refusals.emailNotValid')
  .pipe(z.email('accounts:refusals.emailNotValid'));

function distinct<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const courseSchema = z.object({ lang: langSchema, level: levelSchema });
export type Course = z.infer<typeof courseSchema>;

const interestSchema = typedLine({
  min: 1,
  max: 30,
  reason: 'accounts:refusals.interestsLength',
}).toLowerCase();

export const profileFormSchema = z.object({
  displayName: typedLine({ min: 2, max: DISPLAY_NAME_MAX, reason: 'accounts:refusals.nameLength' }),
  spokenLangs: z.array(langSchema).min(1, 'accounts:refusals.spokenNeeded').overwrite(distinct),
  learning: z
    .array(courseSchema)
    .min(1, 'accounts:refusals.learningNeeded')
    .refine(
      (courses) => distinct(courses.map(({ lang }) => lang)).length === courses.length,
      'accounts:refusals.learningRepeated'
    ),
  interests: z
    .array(interestSchema)
    .max(20, 'accounts:refusals.interestsLength')
    .overwrite(distinct)
    .default([]),
  timezone: z.string().trim().refine(isTimezone, 'accounts:refusals.timezoneNotValid'),
  isAdult: z.literal(true, 'accounts:refusals.adultsOnly'),
});
export type ProfileForm = z.infer<typeof profileFormSchema>;

export const preferencesSchema = z
  .object({
    activeLang: langSchema,
    interfaceLang: langSchema,
    timezone: profileFormSchema.shape.timezone,
    notificationsOn: z.boolean(),
  })
  .partial();
export type Preferences = z.infer<typeof preferencesSchema>;

export const deleteAccountSchema = z.object({
  confirmation: z
    .string()
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .refine((typed) => typed === DELETE_CONFIRMATION, 'accounts:refusals.confirmationNeeded'),
});

/** What any learner may see of another. */
export interface Person {
  id: string;
  /** Empty once the account is deleted. */
  displayName: string;
  /** A path on the server. */
  avatarUrl: string | null;
  isDeleted: boolean;
}

/** What learners see of themselves. Until `isOnboarded`, the name and the lists are empty. */
export interface Profile {
  id: string;
  email: string;
  displayName: string;
  avatarUrl: string | null;
  spokenLangs: LangCode[];
  learning: Course[];
  activeLang: LangCode;
  interfaceLang: LangCode;
  interests: string[];
  timezone: string;
  notificationsOn: boolean;
  isOnboarded: boolean;
  status: 'active' | 'suspended' | 'deleted';
  suspensionReason: string | null;
  /** Auto-muted pending review: may not speak or write to people. */
  isMuted: boolean;
  createdAt: string;
}

export interface SignedIn {
  token: string;
  profile: Profile;
}
