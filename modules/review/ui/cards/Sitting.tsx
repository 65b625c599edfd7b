import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { DueCards } from '@/schemas/review';

import { useSitting } from '../../data/useSitting';
import { NothingDue } from './NothingDue';
import { Outcome } from './Outcome';
import { Question } from './Question';

export function Sitting({ due }: { due: DueCards }) {
  const { t } = useTranslation('review');
  const sitting = useSitting(due.items);
  const { done, total } = sitting;
  if (sitting.status === 'resting') return <NothingDue due={due} hasReviewed={done > 0} />;

  const place = t('progress', { number: done + 1, total });
  const answered = sitting.status === 'showing' ? done + 1 : done;
  return (
    <>
      <View style={styles.progress}>
        <ProgressBar fraction={answered / total} label={place} />
        <Text aria-hidden variant="caption" tone="quiet">
          {place}
        </Text>
      </View>
      {sitting.status === 'asking' ? (
        <Question key={sitting.card.id} card={sitting.card} onVerdict={sitting.judge} />
      ) : (
        <Outcome
          attempt={sitting.attempt}
          onCountAsRight={sitting.countAsRight}
          onNext={sitting.next}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.sm } });
