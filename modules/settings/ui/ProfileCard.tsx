import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useLargeText } from '@/hooks/useLargeText';
import { useProfile } from '@/hooks/useProfile';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const router = useRouter();
  const profile = useProfile();
  const isLargeText = useLargeText();

  return (
    <PressableCard onPress={() => router.push('/settings/profile')} style={styles.card}>
      {!isLargeText && <Avatar person={profile} size={64} />}
      <View style={styles.words}>
        <Text variant="subheading" tone="heading" numberOfLines={1}>
          {profile.displayName}
        </Text>
        <Text variant="small" tone="quiet" numberOfLines={1}>
          {profile.email}
        </Text>
        <Text variant="small" weight="semibold" tone="brand">
          {t('profile.title')}
        </Text>
      </View>
      <Icon name="chevron-forward-outline" tone="quiet" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
