import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';

export function SafetyGroup() {
  const { t } = useTranslation(['settings', 'safety']);
  const router = useRouter();
  return (
    <ListGroup title={t('groups.safety')}>
      <ListRow
        icon="people-circle-outline"
        tone="info"
        title={t('safety:recent.title')}
        onPress={() => router.push('/recent-people')}
      />
      <ListRow
        icon="ban-outline"
        tone="warning"
        title={t('safety:blocked.title')}
        onPress={() => router.push('/settings/blocked-people')}
      />
      <ListRow
        icon="book-outline"
        title={t('safety:rules.title')}
        onPress={() => router.push('/settings/community-rules')}
      />
    </ListGroup>
  );
}
