import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { SessionSummary } from '@/schemas/history';

import { SessionFacts } from './SessionFacts';
import { useSessionHeading } from './useSessionHeading';

const LOOKS = {
  chat: { icon: 'chatbubble-ellipses-outline', tone: 'info' },
  voice: { icon: 'mic-outline', tone: 'brand' },
  lesson: { icon: 'book-outline', tone: 'plan' },
} as const;

export function SessionCard({ session }: { session: SessionSummary }) {
  const router = useRouter();
  const { title, subtitle } = useSessionHeading(session);

  return (
    <PressableCard onPress={() => router.push(`/sessions/${session.id}`)} style={styles.card}>
      <View style={styles.heading}>
        <IconTile size={40} {...LOOKS[session.kind]} />
        <View style={styles.titles}>
          <Text weight="semibold" tone="heading" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="quiet">
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward-outline" tone="quiet" />
      </View>
      <Text variant="small" lang={session.lang} numberOfLines={2}>
        {session.preview}
      </Text>
      <SessionFacts session={session} correctionCount={session.correctionCount} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  titles: { flex: 1 },
});
