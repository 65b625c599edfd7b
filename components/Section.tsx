import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/theme';

import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Sits at the end of the title's line. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <Text variant="subheading" headingLevel={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
