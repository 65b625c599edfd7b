import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';

export function Ticks({ lines, inverse }: { lines: string[]; inverse?: boolean }) {
  return (
    <View role="list" style={styles.list}>
      {lines.map((line) => (
        <View key={line} role="listitem" style={styles.line}>
          <Icon name="checkmark-circle-outline" tone={inverse ? 'inverse' : 'plan'} />
          <Text variant="small" tone={inverse ? 'inverse' : 'body'} style={styles.words}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
