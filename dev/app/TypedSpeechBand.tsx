import { useState } from 'react';
import { Platform, View } from 'react-native';

import { Input } from '@/components/Input';
import { column, space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { speakTyped } from './typedSpeech';

/** Stands in for the learner's voice in a browser that cannot recognise speech. */
export function TypedSpeechBand({ isOffered }: { isOffered: boolean }) {
  const styles = useStyles();
  const [text, setText] = useState('');

  function speak(): void {
    speakTyped(text);
    setText('');
  }

  if (!isOffered || Platform.OS !== 'web') return null;
  return (
    <View role="complementary" aria-label="Stand-in recogniser" style={styles.band}>
      <Input
        aria-label="Typed speech"
        placeholder="Type to speak (... is a pause)"
        value={text}
        onChangeText={setText}
        onSubmitEditing={speak}
        style={styles.input}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  band: { padding: space.xs, backgroundColor: colors.fill },
  input: { ...column, paddingVertical: space.sm },
}));
