import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CorrectionLine } from '@/components/CorrectionCard';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { ReviewCard } from '@/schemas/review';

import type { Verdict } from '../../data/useSitting';
import { DismissButton } from '../DismissButton';
import { AnswerForm } from './AnswerForm';

interface QuestionProps {
  card: ReviewCard;
  onVerdict: (verdict: Verdict) => void;
}

export function Question({ card, onVerdict }: QuestionProps) {
  const { t } = useTranslation(['review', 'common']);
  const { source, original, category, lang } = card;
  const reveal = () => onVerdict({ kind: 'revealed' });

  return (
    <>
      <Card>
        <View style={styles.line}>
          <Text weight="semibold" headingLevel={2}>
            {t(`question.${source}`)}
          </Text>
          {source !== 'partner' && <Tag label={t(`common:correction.categories.${category}`)} />}
        </View>
        <CorrectionLine side="original" runs={[{ text: original, isChanged: false }]} lang={lang} />
        <AnswerForm card={card} onVerdict={onVerdict} />
      </Card>
      <View style={styles.line}>
        <Button compact variant="plain" label={t('question.reveal')} onPress={reveal} />
        {/* The card stays up, so that a double tap cannot dismiss the next one too. */}
        <DismissButton correctionId={card.correctionId} source={source} onDismiss={reveal} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
