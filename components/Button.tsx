import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space, themes, TOUCH_TARGET, type Theme, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** `inverse` is white, for use on a gradient. */
export type ButtonVariant = 'solid' | 'tinted' | 'outline' | 'plain' | 'inverse';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
}

export function buttonColors({ colors, tones }: Theme, variant: ButtonVariant, tone: Tone) {
  const { solid, onSolid, tint, text } = tones[tone];
  const color = tone === 'neutral' ? colors.body : text;
  return {
    solid: { backgroundColor: solid, borderColor: solid, color: onSolid },
    tinted: { backgroundColor: tint, borderColor: tint, color },
    outline: { backgroundColor: colors.card, borderColor: colors.fieldEdge, color },
    plain: { backgroundColor: 'transparent', borderColor: 'transparent', color },
    inverse: {
      backgroundColor: colors.inverse,
      borderColor: colors.inverse,
      color: themes.light.tones[tone].text,
    },
  }[variant];
}

export function Button(props: ButtonProps) {
  const {
    label,
    variant = 'solid',
    tone = 'brand',
    icon,
    compact,
    busy,
    onPress,
    style,
    ...rest
  } = props;
  const { color, ...surface } = buttonColors(useTheme(), variant, tone);

  return (
    <Touchable
      aria-busy={busy}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[styles.button, compact && styles.compact, surface, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy && <Icon name={icon} color={color} size={compact ? 18 : 20} />}
      <Text
        centered
        variant={compact ? 'small' : 'body'}
        weight="semibold"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 52,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
