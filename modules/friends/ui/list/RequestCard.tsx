import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { space } from '@/config/theme';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { Person } from '@/schemas/accounts';

import { useFriendChange } from '../../data/friends';

export function RequestCard({ person, onOptions }: { person: Person; onOptions: () => void }) {
  const { t } = useTranslation(['friends', 'safety']);
  const name = person.displayName;
  const offlineReason = useOfflineReason();
  const accept = useFriendChange('accept', person.id, t('befriend.made', { name }));
  const decline = useFriendChange('decline', person.id);
  const answer = { compact: true, disabled: offlineReason !== undefined, style: styles.answer };

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar person={person} size={48} />}
        title={name}
        subtitle={offlineReason ?? t('requests.wants')}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('safety:actionsFor', { name })}
            onPress={onOptions}
          />
        }
      />
      <View style={styles.answers}>
        <Button
          {...answer}
          variant="tinted"
          tone="neutral"
          label={t('requests.decline')}
          aria-label={t('requests.declineFrom', { name })}
          busy={decline.isPending}
          onPress={decline.mutate}
        />
        <Button
          {...answer}
          label={t('requests.accept')}
          aria-label={t('requests.acceptFrom', { name })}
          busy={accept.isPending}
          onPress={accept.mutate}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.lg,
    paddingTop: 0,
  },
  answer: { flexGrow: 1 },
});
