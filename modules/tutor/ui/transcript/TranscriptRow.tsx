import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { TranscriptLine } from '@/schemas/tutor';

import type { LineOfWren } from '../lineHelp/LineTools';
import { WrenBubble } from '../lineHelp/WrenBubble';
import { LineFeedback } from './LineFeedback';

interface TranscriptRowProps extends Pick<LineOfWren, 'lang' | 'onConsult'> {
  line: TranscriptLine;
  /** Puts a lesson's prompt above the line that answers it. */
  showsTask?: boolean;
}

export const TranscriptRow = memo(function TranscriptRow(props: TranscriptRowProps) {
  const { line, showsTask, ...help } = props;
  if (line.role === 'tutor') {
    // Lists reuse their rows, and the key keeps one line's state from passing to the next.
    return <WrenBubble key={line.id} lineId={line.id} text={line.text} {...help} />;
  }
  return (
    <View style={styles.withFeedback}>
      {showsTask && Boolean(line.task) && (
        <Text centered variant="small" tone="quiet" lang={line.reasonLang}>
          {line.task}
        </Text>
      )}
      <Bubble isOwn text={line.text} lang={help.lang} />
      <LineFeedback line={line} {...help} />
    </View>
  );
});

const styles = StyleSheet.create({ withFeedback: { gap: space.sm } });
