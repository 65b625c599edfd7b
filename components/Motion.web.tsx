import { StyleSheet, View, type ViewStyle } from 'react-native';

import { EFFECTS, timingOf, type MotionProps } from './motionEffects';

const reducedMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

/** A browser runs CSS motion by itself, which keeps Reanimated out of the first download. */
export function Motion({ effect, delayMs, glideMs, style, ...rest }: MotionProps) {
  const movement = [css(timingOf({ effect, delayMs, glideMs })), effect && keyframes[effect]];
  return <View style={[style, !reducedMotion.matches && movement]} {...rest} />;
}

function css(properties: object): ViewStyle {
  return properties;
}

const keyframes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(EFFECTS).map(([name, { from }]) => [
      name,
      css({ animationKeyframes: [{ from }] }),
    ])
  )
);
