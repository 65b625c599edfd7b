import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/Tag';
import { WrenCorrection } from '@/modules/review';
import type { LearnerLine } from '@/schemas/tutor';

import type { LineOfWren } from '../lineHelp/LineTools';
import { PhraseCard } from '../lineHelp/PhraseCard';

interface LineFeedbackProps extends Pick<LineOfWren, 'lang' | 'onConsult'> {
  line: LearnerLine;
}

/** What Wren made of one line of the learner's. */
export function LineFeedback({ line, lang, onConsult }: LineFeedbackProps) {
  const { t } = useTranslation('tutor');
  return (
    <>
      {!line.checked && line.corrections.length === 0 && (
        <View style={styles.unchecked}>
          <Tag tone="warning" icon="help-circle-outline" label={t('feedback.notChecked')} />
        </View>
      )}
      {line.howToSay !== null && (
        <PhraseCard
          key={line.id}
          title={t('feedback.howToSay')}
          lineId={line.id}
          text={line.howToSay}
          lang={lang}
          onConsult={onConsult}
        />
      )}
      {line.corrections.map((card) => (
        <WrenCorrection
          key={card.id}
          inputMode={line.inputMode}
          lang={lang}
          reasonLang={line.reasonLang}
          {...card}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ unchecked: { alignSelf: 'flex-end' } });
