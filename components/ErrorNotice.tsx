import { useErrorText } from '@/hooks/useErrorText';

import { Notice, type NextStep } from './Notice';

/** Puts a failed call or a refusal into words, and draws nothing while there is none. */
export function ErrorNotice({ error, action }: { error: unknown; action?: NextStep }) {
  const errorText = useErrorText();
  return error ? <Notice tone="danger" message={errorText(error)} action={action} /> : null;
}
