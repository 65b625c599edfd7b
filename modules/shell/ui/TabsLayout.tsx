import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useWaitingCount } from '@/modules/friends';

import { TabBar } from './TabBar';
import { TABS } from './tabs';

// A browser's Back retraces each step. Android's goes to Home, and from there out of the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export function TabsLayout() {
  const { t } = useTranslation('shell');
  const waitingCount = useWaitingCount();

  return (
    <Tabs
      backBehavior={BACK_BEHAVIOR}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ route, label }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{ title: t(label), tabBarBadge: route === 'friends' ? waitingCount : 0 }}
        />
      ))}
    </Tabs>
  );
}
