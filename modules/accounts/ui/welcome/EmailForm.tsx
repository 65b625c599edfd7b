import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { TextField } from '@/components/TextField';
import { settings } from '@/config/settings';
import { emailSchema } from '@/schemas/accounts';

import { useSendCode } from '../../data/useSendCode';
import { FormHeading } from './FormHeading';
import { GoogleSignIn } from './GoogleSignIn';

const googleClientId = Platform.select(settings.googleClientIds);

interface EmailFormProps {
  lastEmail: string;
  onSent: (email: string) => void;
}

export function EmailForm({ lastEmail, onSent }: EmailFormProps) {
  const { t } = useTranslation('accounts');
  const [typed, setTyped] = useState(lastEmail);
  const [wasSubmitted, setSubmitted] = useState(false);
  const sendCode = useSendCode();
  const email = emailSchema.safeParse(typed).data;

  function submit() {
    setSubmitted(true);
    if (email && !sendCode.isPending) sendCode.mutate(email, { onSuccess: () => onSent(email) });
  }

  return (
    <>
      <FormHeading title={t('welcome.title')} message={t('welcome.message')} />
      <TextField
        label={t('welcome.email')}
        placeholder={t('welcome.emailExample')}
        value={typed}
        onChangeText={setTyped}
        error={wasSubmitted && !email ? t('refusals.emailNotValid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={sendCode.error} />
      <Button label={t('welcome.sendCode')} busy={sendCode.isPending} onPress={submit} />
      {googleClientId !== undefined && <GoogleSignIn clientId={googleClientId} />}
    </>
  );
}
