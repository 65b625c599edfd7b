import { radius, space, TOUCH_TARGET } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  lang?: LangCode;
  /** Given, the chip is a checkbox (or what `role` says); left out, it is a button. */
  selected?: boolean;
}

export function Chip({ label, icon, lang, selected, style, ...rest }: ChipProps) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const color = selected ? tones.brand.onSolid : colors.body;
  const shownIcon = selected ? 'checkmark-outline' : icon;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {shownIcon && <Icon name={shownIcon} color={color} size={16} />}
      <Text variant="small" weight="medium" lang={lang} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xxl,
    borderWidth: 1,
    borderColor: colors.chipEdge,
    backgroundColor: colors.card,
  },
  selected: { borderColor: tones.brand.solid, backgroundColor: tones.brand.solid },
  label: { flexShrink: 1 },
}));
