import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/useTheme';

import { buttonColors, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Not shown: it names the button for screen readers. */
  label: string;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: number;
  busy?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const {
    icon,
    label,
    variant = 'plain',
    tone = 'neutral',
    size = TOUCH_TARGET,
    busy,
    style,
    ...rest
  } = props;
  const { color, ...surface } = buttonColors(useTheme(), variant, tone);

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      style={[styles.disc, surface, { width: size, height: size }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} color={color} size={size / 2} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
