import { useTranslation } from 'react-i18next';

import { ExitGuard } from './ExitGuard';

export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation('common');
  return (
    <ExitGuard
      isActive={hasChanges}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
