import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import type { ModuleSummary } from '@/schemas/lessons';

import { useDeleteModule } from '../data/modules';

export function DeleteModuleButton({ module }: { module: ModuleSummary }) {
  const { t } = useTranslation('lessons');
  return (
    <DeleteButton
      title={t('delete.title')}
      message={t('delete.message')}
      doneMessage={t('delete.done')}
      backTo="/lessons"
      deletion={useDeleteModule(module)}
    />
  );
}
