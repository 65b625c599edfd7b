import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { useErrorText } from '@/hooks/useErrorText';
import { useGoBack } from '@/hooks/useGoBack';

import { useDeleteSession } from '../data/sessionList';

export function DeleteSessionButton({ id }: { id: string }) {
  const { t } = useTranslation(['history', 'common']);
  const goBack = useGoBack('/history');
  const errorText = useErrorText();
  const deletion = useDeleteSession();
  const [isAsking, setIsAsking] = useState(false);

  function ask() {
    deletion.reset();
    setIsAsking(true);
  }

  function leave() {
    setIsAsking(false);
    showToast(t('delete.done'));
    goBack();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={t('common:delete')} onPress={ask} />
      <ConfirmDialog
        destructive
        isOpen={isAsking}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        busy={deletion.isPending}
        error={deletion.error ? errorText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate({ id }, { onSuccess: leave })}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
