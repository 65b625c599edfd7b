import { View, type ViewProps } from 'react-native';

import { radius, shadows, space } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().card, style]} {...rest} />;
}

export function PressableCard({ style, ...rest }: TouchableProps) {
  return <Touchable style={[useStyles().card, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
