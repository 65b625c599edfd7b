import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CorrectionCard } from '@/components/CorrectionCard';
import { IconTile } from '@/components/IconTile';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import type { LearnerLine } from '@/schemas/tutor';

/** What Wren made of one line of the learner's. */
export function LineFeedback({ line, lang }: { line: LearnerLine; lang: LangCode }) {
  const { t } = useTranslation('tutor');
  return (
    <>
      {!line.checked && (
        <View style={styles.unchecked}>
          <Tag tone="warning" icon="help-circle-outline" label={t('feedback.notChecked')} />
        </View>
      )}
      {line.howToSay !== null && <HowToSay text={line.howToSay} lang={lang} />}
      {line.corrections.map(({ id, ...card }) => (
        <CorrectionCard key={id} lang={lang} reasonLang={line.reasonLang} {...card} />
      ))}
    </>
  );
}

function HowToSay({ text, lang }: { text: string; lang: LangCode }) {
  const { t } = useTranslation('tutor');
  return (
    <Card role="group" aria-label={t('feedback.howToSay')} style={styles.howToSay}>
      <IconTile icon="language-outline" tone="info" size={40} />
      <View style={styles.words}>
        <Text variant="caption" weight="medium" tone="quiet">
          {t('feedback.howToSay')}
        </Text>
        <Text selectable weight="semibold" tone="heading" lang={lang}>
          {text}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  unchecked: { alignSelf: 'flex-end' },
  howToSay: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});
