import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';

import { AccountGroup } from './AccountGroup';
import { LearningGroup } from './LearningGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { ProfileCard } from './ProfileCard';
import { SafetyGroup } from './SafetyGroup';

export function SettingsScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen title={t('settings')}>
      <ProfileCard />
      <LearningGroup />
      <PreferencesGroup />
      <SafetyGroup />
      <AccountGroup />
    </Screen>
  );
}
