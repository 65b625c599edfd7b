import { radius, space, TOUCH_TARGET } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles } from '@/hooks/useTheme';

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
  const tone = selected ? 'brand' : 'body';
  const shownIcon = selected ? 'checkmark-outline' : icon;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {shownIcon && <Icon name={shownIcon} tone={tone} size={16} />}
      <Text variant="small" weight="medium" tone={tone} lang={lang} style={styles.label}>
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
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: tones.brand.tint },
  label: { flexShrink: 1 },
}));
