import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { InterestsField, LearningField, NameField, SpokenField } from '@/modules/accounts';

import { AvatarPicker } from './AvatarPicker';
import { ProfileEditor } from './ProfileEditor';

export function EditProfileScreen() {
  const { t } = useTranslation('settings');
  return (
    <ProfileEditor title={t('profile.title')}>
      {(fields) => (
        <>
          <AvatarPicker />
          <Card>
            <NameField {...fields} />
            <Text variant="small" tone="quiet">
              {t('profile.visibility')}
            </Text>
          </Card>
        </>
      )}
    </ProfileEditor>
  );
}

export function EditLanguagesScreen() {
  const { t } = useTranslation(['settings', 'accounts']);
  return (
    <ProfileEditor title={t('languages.title')}>
      {(fields) => (
        <>
          <Section title={t('accounts:fields.spoken')}>
            <SpokenField {...fields} />
          </Section>
          <Section title={t('languages.learning')}>
            <LearningField {...fields} />
          </Section>
        </>
      )}
    </ProfileEditor>
  );
}

export function EditInterestsScreen() {
  const { t } = useTranslation('settings');
  return (
    <ProfileEditor title={t('interests.title')}>
      {(fields) => (
        <>
          <Text tone="quiet">{t('interests.message')}</Text>
          <InterestsField {...fields} />
        </>
      )}
    </ProfileEditor>
  );
}
