import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/Toast';
import { useErrorText } from '@/hooks/useErrorText';
import { SignOutDialog } from '@/modules/accounts';

import { exportMyData } from '../data/leaving';

export function AccountGroup() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  return (
    <ListGroup title={t('groups.account')}>
      <ExportRow />
      <SignOutRow />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('deletion.title')}
        onPress={() => router.push('/settings/delete-account')}
      />
    </ListGroup>
  );
}

export function ExportRow() {
  const { t } = useTranslation('settings');
  const errorText = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: exportMyData,
    onError: (error) => showToast(errorText(error), 'danger'),
  });

  return (
    <ListRow
      icon="download-outline"
      tone="neutral"
      title={t('export.title')}
      subtitle={isPending ? t('export.preparing') : t('export.subtitle')}
      disabled={isPending}
      onPress={mutate}
    />
  );
}

function SignOutRow() {
  const { t } = useTranslation('accounts');
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('signOut.action')}
        onPress={() => setAsking(true)}
      />
      <SignOutDialog isOpen={isAsking} onCancel={() => setAsking(false)} />
    </>
  );
}
