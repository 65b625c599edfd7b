import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { useRouter } from 'expo-router';
import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { radius, space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { PracticeWeek } from '@/schemas/progress';

import { longestWeekSeconds, scaleTopSeconds } from '../logic/chartScale';

// Only this needs react-native-svg, which a browser should not have to load at launch.
const WeekBars = lazy(() => import('./WeekBars'));

const PLOT_HEIGHT = 140;

function useDuration(): (seconds: number) => string {
  const { t } = useTranslation('progress');
  const format = useFormat();

  return (seconds) => {
    const hours = seconds / secondsInHour;
    if (hours < 1) return t('minutes', { minutes: format.number(seconds / secondsInMinute) });
    return t('hours', { hours: format.number(hours, Number.isInteger(hours) ? 0 : 1) });
  };
}

export function HoursChart({ weeks }: { weeks: PracticeWeek[] }) {
  const { t } = useTranslation('progress');
  const { colors, tones } = useTheme();
  const format = useFormat();
  const duration = useDuration();
  const fills = { tutor: colors.accent, people: tones.info.text };
  const longestSeconds = longestWeekSeconds(weeks);
  const topSeconds = scaleTopSeconds(longestSeconds);
  const [firstWeek] = weeks;

  if (!firstWeek || longestSeconds === 0) return <NoHoursYet />;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Axis labels={[topSeconds, topSeconds / 2, 0].map(duration)} direction="vertical" />
        <View style={styles.fill}>
          <View style={styles.plot}>
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <Suspense>
                <WeekBars weeks={weeks} topSeconds={topSeconds} fills={fills} />
              </Suspense>
            </View>
            {weeks.map((week) => (
              <SpokenWeek key={week.startsOn} week={week} />
            ))}
          </View>
          <Axis
            labels={[format.shortDate(firstWeek.startsOn), t('chart.thisWeek')]}
            direction="horizontal"
          />
        </View>
      </View>
      <View aria-hidden style={styles.legend}>
        <Key label={t('chart.tutor')} color={fills.tutor} />
        <Key label={t('chart.people')} color={fills.people} />
      </View>
    </Card>
  );
}

/** Lies over a week's bar, and is what a screen reader finds there. */
function SpokenWeek({ week }: { week: PracticeWeek }) {
  const { t } = useTranslation('progress');
  const format = useFormat();
  const duration = useDuration();
  const label = t('chart.week', {
    date: format.shortDate(week.startsOn),
    tutor: duration(week.aiSeconds),
    people: duration(week.peerSeconds),
  });
  return <View accessible role="img" aria-label={label} style={styles.fill} />;
}

function Axis({ labels, direction }: { labels: string[]; direction: 'horizontal' | 'vertical' }) {
  return (
    <View aria-hidden style={styles[direction]}>
      {labels.map((label) => (
        <Text key={label} variant="caption" tone="quiet" style={styles.label}>
          {label}
        </Text>
      ))}
    </View>
  );
}

function Key({ label, color }: { label: string; color: string }) {
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="small">{label}</Text>
    </View>
  );
}

function NoHoursYet() {
  const { t } = useTranslation('progress');
  const router = useRouter();
  return (
    <Card>
      <Text centered tone="quiet">
        {t('chart.empty')}
      </Text>
      <Button variant="tinted" label={t('chart.start')} onPress={() => router.navigate('/')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xl },
  row: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  plot: { flexDirection: 'row', height: PLOT_HEIGHT },
  // Half a line taller at each end, which centres the labels on the grid lines.
  vertical: {
    height: PLOT_HEIGHT + 2 * space.sm,
    marginTop: -space.sm,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  horizontal: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingTop: space.xs,
  },
  label: { flexShrink: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: 12, height: 12, borderRadius: radius.xs },
});
