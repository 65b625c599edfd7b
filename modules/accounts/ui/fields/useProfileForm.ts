import { useState } from 'react';

import {
  firstProblem,
  type Problem,
  type ProfileDraft,
  type ProfileField,
} from '../../logic/profileDraft';

export interface FieldProps {
  draft: ProfileDraft;
  change: (changes: Partial<ProfileDraft>) => void;
  nameProblem?: Problem;
}

/** Checks a draft when it is submitted, and forgets the problem when its field is changed. */
export function useProfileForm(draft: ProfileDraft, onChange: FieldProps['change']) {
  const [problem, setProblem] = useState<Problem>();
  const isAboutName = problem?.field === 'displayName';

  function change(changes: Partial<ProfileDraft>) {
    if (problem && problem.field in changes) setProblem(undefined);
    onChange(changes);
  }

  function passes(fields: readonly ProfileField[]): boolean {
    const found = firstProblem(draft, fields);
    setProblem(found);
    return !found;
  }

  const fieldProps: FieldProps = { draft, change, nameProblem: isAboutName ? problem : undefined };
  // A list of choices is taller than the screen, so its problem goes beside the button.
  const choiceProblem = isAboutName ? undefined : problem?.reason;
  return { fieldProps, choiceProblem, passes };
}
