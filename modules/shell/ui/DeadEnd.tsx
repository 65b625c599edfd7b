import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import { EmptyState } from '@/components/ScreenStates';
import { themedStyles } from '@/hooks/useTheme';

/** Stands in for a screen that cannot be shown, and offers a way on. */
export function DeadEnd(props: ComponentProps<typeof EmptyState>) {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <ScreenHeader title="Saywren" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
