import { View } from 'react-native';

import { radius, space, TOUCH_TARGET } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import type { Choice } from './choices';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedSwitchProps<Value> {
  /** Not shown: it names the switch for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedSwitch<Value>(props: SegmentedSwitchProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.choices.map(({ value, label, icon, lang }) => {
        const isChosen = value === props.value;
        const tone = isChosen ? 'brand' : 'neutral';
        return (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={isChosen}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            {icon && <Icon name={icon} tone={tone} size={16} />}
            <Text variant="small" weight="semibold" tone={tone} lang={lang}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 2;

const useStyles = themedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderRadius: radius.md - TRACK_PADDING,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.accent },
}));
