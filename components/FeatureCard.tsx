import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/config/theme';
import { useLargeText } from '@/hooks/useLargeText';

import { PressableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tag } from './Tag';
import { Text } from './Text';

interface FeatureCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
  tag?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function FeatureCard({ icon, tone, title, description, tag, ...press }: FeatureCardProps) {
  const isLargeText = useLargeText();
  return (
    <PressableCard style={styles.card} {...press}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text weight="semibold" tone="heading" style={styles.title}>
            {title}
          </Text>
          {tag !== undefined && <Tag label={tag} tone="brand" />}
        </View>
        <Text variant="small" tone="quiet">
          {description}
        </Text>
      </View>
      <Icon name="chevron-forward-outline" tone="quiet" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  title: { flexShrink: 1 },
});
