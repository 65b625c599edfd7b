import Animated, { useReducedMotion } from 'react-native-reanimated';

import { EFFECTS, timingOf, type MotionProps } from './motionEffects';

/** A view that moves, off the JavaScript thread, unless the reader asked for less motion. */
export function Motion({ effect, delayMs, glideMs, style, ...rest }: MotionProps) {
  const isStill = useReducedMotion();
  const movement = {
    ...timingOf({ effect, delayMs, glideMs }),
    ...(effect && { animationName: { from: EFFECTS[effect].from } }),
  };
  return <Animated.View style={[style, !isStill && movement]} {...rest} />;
}
