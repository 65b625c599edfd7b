import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, TOUCH_TARGET } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

const LARGEST_SHOWN_COUNT = 99;

interface TabButtonProps {
  icon: IconName;
  label: string;
  newCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ icon, label, newCount, isSelected, onPress }: TabButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation('shell');
  const tone = isSelected ? 'brand' : 'quiet';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={newCount > 0 ? t('tabs.withNew', { label, count: newCount }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon name={icon} size={24} tone={tone} />
        {newCount > 0 && (
          <Text weight="semibold" allowFontScaling={false} style={[styles.label, styles.count]}>
            {newCount > LARGEST_SHOWN_COUNT ? `${LARGEST_SHOWN_COUNT}+` : newCount}
          </Text>
        )}
      </View>
      <Text
        weight="medium"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingTop: 6,
    paddingBottom: space.xs,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: 2, borderRadius: radius.round },
  selectedPill: { backgroundColor: colors.fixMark },
  // Five labels share one row, so they keep their size, as in the platforms' own tab bars.
  label: { fontSize: 12, lineHeight: 20 },
  count: {
    position: 'absolute',
    top: -space.xs,
    left: 30,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    textAlign: 'center',
    color: tones.danger.onSolid,
    backgroundColor: tones.danger.solid,
  },
}));
