import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { NATIVE_NAMES } from '@/domain/languages';
import { useInterestLabel } from '@/hooks/useInterestLabel';
import { useProfile } from '@/hooks/useProfile';

const BETWEEN_ITEMS = '\u00a0· ';

export function LearningGroup() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const labelOf = useInterestLabel();
  const { learning, interests } = useProfile();
  const courses = learning.map(({ lang, level }) => `${NATIVE_NAMES[lang]}\u00a0${level}`);

  return (
    <ListGroup title={t('groups.learning')}>
      <ListRow
        icon="language-outline"
        title={t('languages.title')}
        subtitle={courses.join(BETWEEN_ITEMS)}
        onPress={() => router.push('/settings/languages')}
      />
      <ListRow
        icon="heart-outline"
        tone="warning"
        title={t('interests.title')}
        subtitle={interests.map(labelOf).join(BETWEEN_ITEMS) || t('interests.none')}
        onPress={() => router.push('/settings/interests')}
      />
      <ListRow
        icon="diamond-outline"
        tone="plan"
        title={t('subscription.title')}
        subtitle={t('subscription.subtitle')}
        onPress={() => router.push('/subscription')}
      />
    </ListGroup>
  );
}
