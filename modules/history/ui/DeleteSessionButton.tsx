import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';

import { useDeleteSession } from '../data/sessionList';

export function DeleteSessionButton({ id }: { id: string }) {
  const { t } = useTranslation('history');
  return (
    <DeleteButton
      title={t('delete.title')}
      message={t('delete.message')}
      doneMessage={t('delete.done')}
      backTo="/history"
      deletion={useDeleteSession(id)}
    />
  );
}
