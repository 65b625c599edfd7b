import * as z from 'zod';

import { profileFormSchema, type ProfileForm } from '@/schemas/accounts';

/** A profile while it is being filled in, before its rules hold. */
export interface ProfileDraft extends Omit<ProfileForm, 'timezone' | 'isAdult'> {
  isAdult: boolean;
}

export type ProfileField = keyof ProfileDraft;

export interface Problem {
  field: ProfileField;
  reason: string;
}

const draftRules = profileFormSchema.omit({ timezone: true });

export function firstProblem(
  draft: ProfileDraft,
  fields: readonly ProfileField[]
): Problem | undefined {
  const { error } = draftRules.safeParse(draft);
  if (!error) return undefined;
  const { fieldErrors } = z.flattenError(error);
  const problems = fields.flatMap(
    (field) => fieldErrors[field]?.map((reason) => ({ field, reason })) ?? []
  );
  return problems[0];
}
