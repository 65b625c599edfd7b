import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { QueryView, type Loadable } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { sumOf } from '@/domain/sumOf';
import { useFormat } from '@/hooks/useFormat';
import type { MistakeFigures } from '@/schemas/review';

import { perHundredWords } from '../../logic/rates';
import { WeeklyRates } from './WeeklyRates';

export function MistakeSection({ query }: { query: Loadable<MistakeFigures> }) {
  const { t } = useTranslation('review');
  return (
    <Section title={t('figures.title')}>
      <QueryView query={query}>
        {(figures) => (
          <>
            <Rates {...figures} />
            {figures.cards > 0 && <Mastered {...figures} />}
          </>
        )}
      </QueryView>
    </Section>
  );
}

function Rates({ weeks, categories }: MistakeFigures) {
  const { t } = useTranslation(['review', 'common']);
  const format = useFormat();
  const words = sumOf(weeks, (week) => week.words);
  const total = sumOf(weeks, (week) => week.mistakes);
  const made = categories.filter(({ mistakes }) => mistakes > 0);

  if (words === 0) {
    return (
      <Card>
        <Text centered tone="quiet">
          {t('figures.empty')}
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <Text variant="small" weight="semibold" headingLevel={3}>
        {t('figures.byWeek')}
      </Text>
      <WeeklyRates weeks={weeks} />
      {made.length > 0 && (
        <Text variant="small" weight="semibold" headingLevel={3}>
          {t('figures.byCategory')}
        </Text>
      )}
      {made.map(({ category, mistakes }) => (
        <Share
          key={category}
          label={t(`common:correction.categories.${category}`)}
          value={format.number(perHundredWords(mistakes, words), 1)}
          fraction={mistakes / total}
        />
      ))}
    </Card>
  );
}

function Mastered({ cards, mastered }: MistakeFigures) {
  const { t } = useTranslation('review');
  const value = t('figures.outOf', { part: mastered, whole: cards });
  return (
    <Card>
      <Share label={t('figures.mastered')} value={value} fraction={mastered / cards} />
    </Card>
  );
}

function Share({ label, value, fraction }: { label: string; value: string; fraction: number }) {
  return (
    <View role="group" aria-label={label} style={styles.share}>
      <View style={styles.line}>
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
        <Text variant="small" weight="semibold" tone="heading">
          {value}
        </Text>
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  share: { gap: space.xs },
  line: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
});
