import { secondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import type { Badge } from '@/schemas/progress';

import { BadgeMedal } from './BadgeMedal';
import { Tile } from './TileGrid';

export function BadgeTile({ badge }: { badge: Badge }) {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const { code, earnedAt } = badge;
  const title = t(`badges.${code}.title`);

  return (
    <Tile label={title}>
      <BadgeMedal code={code} isLocked={earnedAt === null} />
      <View style={styles.words}>
        <Text centered weight="semibold" headingLevel={3}>
          {title}
        </Text>
        <Text centered variant="caption" tone="quiet">
          {t(`badges.${code}.rule`)}
        </Text>
      </View>
      {earnedAt === null ? (
        <HowFarAlong badge={badge} />
      ) : (
        <Text centered variant="caption" weight="semibold" tone="brand">
          {t('badges.earned', { date: format.date(earnedAt) })}
        </Text>
      )}
    </Tile>
  );
}

function HowFarAlong({ badge: { tally, reached, goal } }: { badge: Badge }) {
  const { t } = useTranslation('progress');
  // Rounded down, so that a locked badge never reads as reached.
  const inHours = {
    part: Math.floor((reached * 10) / secondsInHour) / 10,
    whole: goal / secondsInHour,
  };
  const progress = t('outOf', tally === 'seconds' ? inHours : { part: reached, whole: goal });

  return (
    <View style={styles.howFar}>
      <ProgressBar fraction={reached / goal} label={t('badges.locked', { progress })} />
      <View aria-hidden style={styles.count}>
        <Icon name="lock-closed-outline" tone="quiet" size={12} />
        <Text variant="caption" tone="quiet" style={styles.countWords}>
          {progress}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
  howFar: { alignSelf: 'stretch', gap: space.xs },
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  countWords: { flexShrink: 1 },
});
