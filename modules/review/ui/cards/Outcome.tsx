import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CorrectionLine } from '@/components/CorrectionCard';
import { SayButton } from '@/components/SayButton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { markChanges } from '@/domain/changedWords';
import { scheduleAnswer } from '@/domain/reviewSchedule';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePorts } from '@/lib/ports';
import { recite } from '@/lib/speech/recite';

import { useDismissal } from '../../data/useDismissal';
import type { Attempt } from '../../data/useSitting';
import { DismissButton } from '../DismissButton';

interface OutcomeProps {
  attempt: Attempt;
  onCountAsRight: () => void;
  onNext: () => void;
}

export function Outcome({ attempt, onCountAsRight, onNext }: OutcomeProps) {
  const { t } = useTranslation('review');
  const { card, verdict } = attempt;
  const title = t(`outcome.${verdict.kind}`);
  const { isDismissed } = useDismissal(card.correctionId);
  useAnnouncement(title);

  return (
    <>
      <Card>
        <View style={styles.line}>
          <View role="alert" style={styles.fill}>
            <Text variant="subheading" headingLevel={2}>
              {title}
            </Text>
          </View>
          <SpokenFix {...attempt} />
        </View>
        <Comparison {...attempt} />
        {card.reason !== '' && (
          <Text selectable variant="small" lang={card.reasonLang ?? undefined}>
            {card.reason}
          </Text>
        )}
        {!isDismissed && <NextReturn {...attempt} />}
      </Card>
      <Button label={t('outcome.next')} onPress={onNext} />
      {verdict.kind === 'different' && !isDismissed && (
        <Button variant="outline" label={t('outcome.countAsRight')} onPress={onCountAsRight} />
      )}
      <DismissButton correctionId={card.correctionId} source={card.source} />
    </>
  );
}

/** Says the fix once by itself. Only a press of the button reports that there is no voice. */
function SpokenFix({ card: { corrected: text, lang, source } }: Attempt) {
  const ports = usePorts();
  const isPrivate = source === 'partner';
  useEffect(() => recite(ports, { text, lang, isPrivate }).stop, [ports, text, lang, isPrivate]);
  return <SayButton text={text} lang={lang} isPrivate={isPrivate} />;
}

function Comparison({ card, verdict }: Attempt) {
  const { t } = useTranslation('review');
  const isAnswer = verdict.kind === 'different';
  const runs = markChanges(isAnswer ? verdict.answer : card.original, card.corrected);

  return (
    <View style={styles.comparison}>
      {verdict.kind !== 'right' && (
        <>
          <Text variant="caption" weight="medium" tone="quiet">
            {isAnswer ? t('outcome.answer') : t(`question.${card.source}`)}
          </Text>
          <CorrectionLine side="original" runs={runs.original} lang={card.lang} />
        </>
      )}
      <CorrectionLine side="corrected" runs={runs.corrected} lang={card.lang} />
    </View>
  );
}

function NextReturn({ card, verdict, answeredAt }: Attempt) {
  const { t } = useTranslation('review');
  const { days, isMastered } = scheduleAnswer(card.memory, verdict.kind === 'right', answeredAt);

  return (
    <View style={styles.line}>
      <Text variant="small" tone="quiet" style={styles.fill}>
        {t('outcome.returns', { count: days })}
      </Text>
      {isMastered && <Tag tone="brand" icon="ribbon-outline" label={t('outcome.mastered')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  comparison: { gap: space.sm },
});
