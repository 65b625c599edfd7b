import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabsLayout() {
  const { t } = useTranslation('shell');

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ route, label }) => (
        <Tabs.Screen key={route} name={route} options={{ title: t(label) }} />
      ))}
    </Tabs>
  );
}
