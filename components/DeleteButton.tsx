import type { UseMutationResult } from '@tanstack/react-query';
import type { Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/hooks/useErrorText';
import { useGoBack } from '@/hooks/useGoBack';

import { ConfirmDialog } from './ConfirmDialog';
import { IconButton } from './IconButton';
import { showToast } from './Toast';

interface DeleteButtonProps {
  title: string;
  message: string;
  doneMessage: string;
  backTo: Href;
  deletion: UseMutationResult<unknown, Error, void>;
}

/** For a header: asks, deletes what the screen shows, and leaves the screen. */
export function DeleteButton({ doneMessage, backTo, deletion, ...question }: DeleteButtonProps) {
  const { t } = useTranslation('common');
  const goBack = useGoBack(backTo);
  const errorText = useErrorText();
  const [isAsking, setIsAsking] = useState(false);

  function ask() {
    deletion.reset();
    setIsAsking(true);
  }

  function leave() {
    setIsAsking(false);
    showToast(doneMessage);
    goBack();
  }

  return (
    <>
      <IconButton icon="trash-outline" label={t('delete')} onPress={ask} />
      <ConfirmDialog
        destructive
        isOpen={isAsking}
        confirmLabel={t('delete')}
        busy={deletion.isPending}
        error={deletion.error ? errorText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: leave })}
        onCancel={() => setIsAsking(false)}
        {...question}
      />
    </>
  );
}
