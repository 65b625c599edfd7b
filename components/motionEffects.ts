import type { ViewProps } from 'react-native';

export const EFFECTS = {
  fadeIn: { from: { opacity: 0 }, durationMs: 150, rounds: 1 },
  dropIn: { from: { opacity: 0, transform: 'translateY(-16px)' }, durationMs: 200, rounds: 1 },
  riseIn: { from: { opacity: 0, transform: 'translateY(16px)' }, durationMs: 200, rounds: 1 },
  popIn: { from: { opacity: 0, transform: 'scale(0.6)' }, durationMs: 300, rounds: 1 },
  pulse: { from: { opacity: 0.4, transform: 'scale(0.85)' }, durationMs: 700, rounds: 'infinite' },
} as const;

export interface MotionProps extends ViewProps {
  /** Played from the moment the view appears. */
  effect?: keyof typeof EFFECTS;
  delayMs?: number;
  /** A change of style glides to its new value over this long. */
  glideMs?: number;
}

/** In the CSS terms that both Reanimated and browsers take. */
export function timingOf({ effect, delayMs = 0, glideMs }: MotionProps) {
  const animation =
    effect &&
    ({
      animationDuration: `${EFFECTS[effect].durationMs}ms`,
      animationIterationCount: EFFECTS[effect].rounds,
      animationDelay: `${delayMs}ms`,
      animationDirection: 'alternate',
      animationFillMode: 'backwards',
    } as const);
  const transition =
    glideMs === undefined
      ? undefined
      : ({ transitionProperty: 'all', transitionDuration: `${glideMs}ms` } as const);
  return { ...animation, ...transition };
}
