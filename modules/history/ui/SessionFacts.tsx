import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/Tag';
import { space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import type { AiSession } from '@/schemas/tutor';

interface SessionFactsProps {
  session: AiSession;
  correctionCount: number;
}

export function SessionFacts({ session, correctionCount }: SessionFactsProps) {
  const { t } = useTranslation('history');
  const format = useFormat();

  return (
    <View style={styles.facts}>
      {session.endedAt === null && <Tag tone="info" label={t('facts.open')} />}
      {session.voiceSeconds > 0 && (
        <Tag label={t('facts.spoken', { time: format.timer(session.voiceSeconds) })} />
      )}
      <Tag label={t('facts.messages', { count: session.messageCount })} />
      {correctionCount > 0 && (
        <Tag tone="brand" label={t('facts.corrections', { count: correctionCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
