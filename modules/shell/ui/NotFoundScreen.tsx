import { useTranslation } from 'react-i18next';

import { LoneScreen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';

import { GoHomeButton } from './GoHomeButton';

export function NotFoundScreen() {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <LoneScreen title={t('common:appName')}>
      <EmptyState icon="compass-outline" title={t('notFound.title')} message={t('notFound.body')}>
        <GoHomeButton />
      </EmptyState>
    </LoneScreen>
  );
}
