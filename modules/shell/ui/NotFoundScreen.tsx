import { useTranslation } from 'react-i18next';

import { DeadEnd } from './DeadEnd';
import { GoHomeButton } from './GoHomeButton';

export function NotFoundScreen() {
  const { t } = useTranslation('shell');
  return (
    <DeadEnd icon="compass-outline" title={t('notFound.title')} message={t('notFound.body')}>
      <GoHomeButton />
    </DeadEnd>
  );
}
