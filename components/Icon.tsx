import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/hooks/useTheme';

import { toneColor, type TextTone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** For a solid fill, where no tone applies. */
  color?: string;
}

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'body', color }: IconProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor(theme, tone)} />;
}
