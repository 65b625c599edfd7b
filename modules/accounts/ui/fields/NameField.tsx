import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/TextField';
import { useErrorText } from '@/hooks/useErrorText';
import { DISPLAY_NAME_MAX } from '@/schemas/accounts';

import type { FieldProps } from './useProfileForm';

export function NameField({ draft, change, nameProblem }: FieldProps) {
  const { t } = useTranslation('accounts');
  const errorText = useErrorText();
  const input = useRef<TextInput>(null);

  // The field may have been scrolled out of sight by the time the form is submitted.
  useEffect(() => {
    if (nameProblem) input.current?.focus();
  }, [nameProblem]);

  return (
    <TextField
      ref={input}
      label={t('fields.displayName')}
      value={draft.displayName}
      onChangeText={(displayName) => change({ displayName })}
      error={nameProblem && errorText(nameProblem.reason)}
      maxCharacters={DISPLAY_NAME_MAX}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
