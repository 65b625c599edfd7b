import { StyleSheet, View } from 'react-native';

import { radius } from '@/config/theme';
import { useTheme } from '@/hooks/useTheme';

import { Motion } from './Motion';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Not shown: it names the bar for screen readers. */
  label: string;
  /** White, for use on a gradient. */
  inverse?: boolean;
}

export function ProgressBar({ fraction, label, inverse }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: inverse ? colors.inverseLine : colors.line }]}
    >
      <Motion
        glideMs={300}
        style={[
          styles.bar,
          { backgroundColor: inverse ? colors.inverse : colors.accent, width: `${percent}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.round },
});
