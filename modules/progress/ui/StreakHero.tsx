import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Hero } from '@/components/Hero';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { radius, space } from '@/config/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { useProfile } from '@/hooks/useProfile';
import { useTheme } from '@/hooks/useTheme';
import { STREAK_MIN_MESSAGES, STREAK_MIN_SECONDS, type ProgressSummary } from '@/schemas/progress';

function moodOf({ streak, todayNeeds }: ProgressSummary) {
  if (!todayNeeds) return 'counts';
  return streak > 0 ? 'keep' : 'start';
}

export function StreakHero({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const profile = useProfile();
  const isLargeText = useLargeText();

  return (
    <Hero>
      <View style={styles.learner}>
        <View style={[styles.ring, { borderColor: colors.inverseLine }]}>
          <Avatar person={profile} size={80} />
        </View>
        <View style={[styles.words, isLargeText && styles.wordsBelow]}>
          <Text variant="title" tone="inverse" headingLevel={2}>
            {profile.displayName}
          </Text>
          <Text tone="inverse">{t(`today.${moodOf(summary)}`)}</Text>
        </View>
      </View>
      {summary.todayNeeds && <TodayGoal {...summary.todayNeeds} />}
    </Hero>
  );
}

function TodayGoal({ seconds, messages }: { seconds: number; messages: number }) {
  const { t } = useTranslation('progress');
  const fractionLeft = Math.min(seconds / STREAK_MIN_SECONDS, messages / STREAK_MIN_MESSAGES);

  return (
    <View style={styles.goal}>
      <ProgressBar inverse fraction={1 - fractionLeft} label={t('today.goal')} />
      <Text variant="small" tone="inverse">
        {t('today.needs', { seconds, count: messages })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  learner: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.lg },
  ring: { borderWidth: 3, borderRadius: radius.round },
  words: { flexGrow: 1, flexBasis: 136, gap: space.xs },
  wordsBelow: { flexBasis: '100%' },
  goal: { gap: space.sm },
});
