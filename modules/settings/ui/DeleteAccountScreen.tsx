import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/Toast';
import { DELETE_CONFIRMATION, deleteAccountSchema } from '@/schemas/accounts';

import { deleteMyAccount } from '../data/leaving';
import { ExportRow } from './AccountGroup';

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({
    mutationFn: deleteMyAccount,
    onSuccess: () => showToast(t('deletion.done')),
  });

  return (
    <Screen title={t('deletion.title')} backTo="/settings">
      <Section title={t('deletion.heading')}>
        <Text>{t('deletion.removed')}</Text>
        <Text>{t('deletion.anonymised')}</Text>
      </Section>
      <Notice tone="warning" icon="card-outline" message={t('deletion.storeNotice')} />
      <ListGroup>
        <ExportRow />
      </ListGroup>
      <TextField
        label={t('deletion.confirm', { word: DELETE_CONFIRMATION })}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorNotice error={deletion.error} />
      <Button
        tone="danger"
        label={t('deletion.action')}
        disabled={!deleteAccountSchema.safeParse({ confirmation }).success}
        busy={deletion.isPending}
        onPress={() => deletion.mutate(confirmation)}
      />
    </Screen>
  );
}
