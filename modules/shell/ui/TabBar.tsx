import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { column } from '@/config/theme';
import { themedStyles } from '@/hooks/useTheme';

import { TabButton } from './TabButton';
import { TABS } from './tabs';

/** Ours rather than the navigator's, whose fixed height clips Devanagari and large text. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation('shell');

  const buttons = state.routes.map(({ key, name }, index) => {
    const tab = TABS.find(({ route }) => route === name);
    if (!tab) return null;
    const open = () => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <TabButton
        key={key}
        icon={tab.icon}
        label={t(tab.label)}
        newCount={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
        isSelected={index === state.index}
        onPress={open}
      />
    );
  });

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {buttons}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  tabs: { ...column, flexDirection: 'row' },
}));
