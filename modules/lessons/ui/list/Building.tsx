import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ScreenStates';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

export function Building() {
  const { t } = useTranslation('lessons');
  const { colors } = useTheme();
  const title = t('create.building');
  useAnnouncement(title);

  return (
    <EmptyState icon="sparkles-outline" title={title} message={t('create.buildingNote')}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </EmptyState>
  );
}
