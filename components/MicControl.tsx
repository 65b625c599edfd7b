import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';
import { View } from 'react-native';

import { radius } from '@/config/theme';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Motion } from './Motion';
import { Touchable } from './Touchable';

const SIZE = 88;
const HALO_AT_REST = 1.12;
const HALO_GROWTH = 0.2;

export type MicGesture = { onTap: () => void } | { onHold: () => void; onRelease: () => void };

interface MicControlProps {
  /** Not shown: it tells screen readers what a press does now. */
  label: string;
  gesture: MicGesture;
  isLive: boolean;
  /** How loud the voice is, from 0 to 1. */
  level: number;
  disabled?: boolean;
}

function useHandlers(gesture: MicGesture) {
  // The gesture can change under a thumb, and the end of a hold must not then count as a tap.
  const beganAsHold = useRef(false);

  return {
    onPressIn: () => {
      beganAsHold.current = 'onHold' in gesture;
      if (!('onHold' in gesture)) return;
      void impactAsync(ImpactFeedbackStyle.Medium);
      gesture.onHold();
    },
    onPressOut: () => {
      if (!('onRelease' in gesture)) return;
      void impactAsync(ImpactFeedbackStyle.Light);
      gesture.onRelease();
    },
    onPress: () => {
      const isTap = !beganAsHold.current;
      beganAsHold.current = false;
      if (!isTap || !('onTap' in gesture)) return;
      void impactAsync(ImpactFeedbackStyle.Medium);
      gesture.onTap();
    },
    // Without it, a touch browser opens its own menu under a long press.
    onLongPress: 'onHold' in gesture ? () => {} : undefined,
  };
}

/** The large microphone: a green outline at rest, red and swelling with the voice when live. */
export function MicControl(props: MicControlProps) {
  const { label, gesture, isLive, level, disabled } = props;
  const styles = useStyles();
  const { tones } = useTheme();
  const handlers = useHandlers(gesture);
  const scale = isLive ? HALO_AT_REST + level * HALO_GROWTH : 0;

  return (
    <View>
      <Motion glideMs={150} style={[styles.disc, styles.halo, { transform: [{ scale }] }]}>
        <Motion effect={isLive ? 'pulse' : undefined} style={[styles.disc, styles.live]} />
      </Motion>
      <Touchable
        aria-label={label}
        disabled={disabled}
        // A thumb that drifts while its owner speaks must not end the turn.
        pressRetentionOffset={SIZE}
        style={[styles.disc, isLive ? styles.live : styles.resting]}
        {...handlers}
      >
        <Icon
          name="mic-outline"
          size={40}
          color={isLive ? tones.danger.onSolid : tones.brand.text}
        />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
  },
  halo: { position: 'absolute', opacity: 0.25 },
  resting: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.card },
  live: { backgroundColor: tones.danger.solid },
}));
