import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { pressOnSpace } from './browserKeys';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, the keyboard, and a visible answer to a press. */
export function Touchable({ role = 'button', disabled, onPress, style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(role !== 'button' && !disabled && pressOnSpace(onPress))}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
