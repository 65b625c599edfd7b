import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Tone } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import type { ProgressSummary } from '@/schemas/progress';

import { Tile, TileGrid } from './TileGrid';

export function Figures({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { streak, bestStreak, hours, badges } = summary;
  const earned = badges.filter((badge) => badge.earnedAt !== null);

  return (
    <TileGrid>
      <Figure name="streak" value={t('days', { count: streak })} />
      <Figure name="bestStreak" value={t('days', { count: bestStreak })} />
      <Figure name="hours" value={format.number(hours, 1)} />
      <Figure name="badges" value={t('outOf', { part: earned.length, whole: badges.length })} />
    </TileGrid>
  );
}

const LOOKS = {
  streak: { icon: 'flame-outline', tone: 'warning' },
  bestStreak: { icon: 'trophy-outline', tone: 'plan' },
  hours: { icon: 'time-outline', tone: 'info' },
  badges: { icon: 'ribbon-outline', tone: 'brand' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function Figure({ name, value }: { name: keyof typeof LOOKS; value: string }) {
  const { t } = useTranslation('progress');
  const label = t(`figures.${name}`);

  return (
    <Tile label={label}>
      <IconTile size={40} {...LOOKS[name]} />
      <View style={styles.words}>
        <Text centered variant="heading" weight="bold" tone="heading">
          {value}
        </Text>
        <Text centered variant="small" tone="quiet">
          {label}
        </Text>
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  words: { alignSelf: 'stretch' },
});
