import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { gradients, radius, space, type GradientName } from '@/config/theme';

interface HeroProps extends ViewProps {
  gradient?: GradientName;
}

/** The gradient panel at the top of a main screen. Text on it takes the `inverse` tone. */
export function Hero({ gradient = 'green', style, ...rest }: HeroProps) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.hero, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.lg, padding: space.gutter, borderRadius: radius.xl, overflow: 'hidden' },
});
