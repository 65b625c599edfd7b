import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import type { TranscriptLine } from '@/schemas/tutor';

import { LineFeedback } from './LineFeedback';

interface TranscriptRowProps {
  line: TranscriptLine;
  lang: LangCode;
  /** Drawn under a line of Wren's. */
  Actions?: ComponentType<{ lineId: string; text: string; lang: LangCode }>;
}

export const TranscriptRow = memo(function TranscriptRow(props: TranscriptRowProps) {
  const { line, lang, Actions } = props;
  if (line.role === 'tutor') {
    // Lists reuse their rows, and the key keeps one line's state from passing to the next.
    const actions = Actions && (
      <Actions key={line.id} lineId={line.id} text={line.text} lang={lang} />
    );
    return <Bubble isOwn={false} text={line.text} lang={lang} footer={actions} />;
  }
  return (
    <View style={styles.withFeedback}>
      <Bubble isOwn text={line.text} lang={lang} />
      <LineFeedback line={line} lang={lang} />
    </View>
  );
});

const styles = StyleSheet.create({ withFeedback: { gap: space.sm } });
