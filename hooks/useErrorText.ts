import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure } from '@/lib/api';

/** Puts into words a thrown error, a refusal, or a bare reason such as a zod message. */
export function useErrorText(): (problem: unknown) => string {
  const { t } = useTranslation('shell');

  return useCallback(
    (problem) => {
      if (typeof problem === 'string') {
        return t(problem, { defaultValue: t('failures.unexpected') });
      }
      const failure = toFailure(problem);
      if (failure.kind !== 'refusal') return t(`failures.${failure.kind}`);

      // A newer server may give a reason that this build has no text for.
      const { reason, values, message } = failure.refusal;
      return t(reason, { ...values, defaultValue: message });
    },
    [t]
  );
}
