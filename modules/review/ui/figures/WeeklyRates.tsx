import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { radius, space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import type { MistakeWeek } from '@/schemas/review';

import { perHundredWords } from '../../logic/rates';

const TALLEST_BAR = 88;

const rateOf = ({ mistakes, words }: MistakeWeek) => perHundredWords(mistakes, words);

export function WeeklyRates({ weeks }: { weeks: MistakeWeek[] }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const format = useFormat();
  const topRate = Math.max(1, ...weeks.map(rateOf));

  return (
    <View>
      <View style={styles.plot}>
        {weeks.map((week) => (
          <Bar key={week.startsOn} week={week} topRate={topRate} />
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        <Text variant="caption" tone="quiet">
          {weeks[0] && format.shortDate(weeks[0].startsOn)}
        </Text>
        <Text variant="caption" tone="quiet">
          {t('figures.thisWeek')}
        </Text>
      </View>
    </View>
  );
}

/** A week with no words has no figure, which tells it from one with no mistakes. */
function Bar({ week, topRate }: { week: MistakeWeek; topRate: number }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const format = useFormat();
  const date = format.shortDate(week.startsOn);
  const rate = format.number(rateOf(week), rateOf(week) < 10 ? 1 : 0);
  const hasWords = week.words > 0;
  const label = hasWords ? t('figures.week', { date, rate }) : t('figures.silentWeek', { date });

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      {hasWords && (
        <Text centered variant="caption" weight="medium">
          {rate}
        </Text>
      )}
      <View style={[styles.bar, { height: (TALLEST_BAR * rateOf(week)) / topRate }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plot: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  column: { flex: 1, justifyContent: 'flex-end' },
  bar: {
    width: '60%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.xs,
    borderTopRightRadius: radius.xs,
    backgroundColor: colors.accent,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: space.xs },
}));
