import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { space } from '@/config/theme';
import { isRefusal } from '@/lib/api';
import { CODE_LENGTH } from '@/schemas/signIn';

import { signInWithCode } from '../../data/signInCalls';
import { useSendCode } from '../../data/useSendCode';
import { CodeCells } from './CodeCells';
import { FormHeading } from './FormHeading';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation('accounts');
  const [code, setCode] = useState('');
  const [mailNumber, setMailNumber] = useState(1);
  // One for all tries, so that a code whose answer was lost still works when it is tried again.
  const [attemptId] = useState(randomUUID);
  const verify = useMutation({ mutationFn: signInWithCode });
  const sendCode = useSendCode();

  function submit(typed: string) {
    sendCode.reset();
    verify.mutate({ email, code: typed, attemptId });
  }

  function changeCode(typed: string) {
    setCode(typed);
    if (typed.length === CODE_LENGTH) submit(typed);
    else verify.reset();
  }

  function startOver() {
    changeCode('');
    setMailNumber(mailNumber + 1);
  }

  return (
    <>
      <FormHeading title={t('code.title')} message={t('code.message', { email })} />
      <CodeCells
        key={mailNumber}
        code={code}
        onChange={changeCode}
        invalid={isRefusal(verify.error, 'accounts:refusals.codeNotValid')}
      />
      <ErrorNotice error={sendCode.error ?? verify.error} />
      {sendCode.isSuccess && <Notice tone="brand" icon="mail-outline" message={t('code.resent')} />}
      <Button
        label={t('code.signIn')}
        disabled={code.length < CODE_LENGTH}
        busy={verify.isPending}
        onPress={() => submit(code)}
      />
      <View style={styles.otherWays}>
        <Button
          compact
          variant="plain"
          label={t('code.resend')}
          busy={sendCode.isPending}
          onPress={() => sendCode.mutate(email, { onSuccess: startOver })}
        />
        <Button compact variant="plain" label={t('code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  otherWays: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    margin: -space.sm,
  },
});
