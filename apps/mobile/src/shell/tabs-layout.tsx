import { Tabs } from 'expo-router/js-tabs';

import { HasTabBarContext } from '@/ui/screen';
import { TabBar } from './tab-bar';

export function TabsLayout() {
  return (
    <HasTabBarContext value={true}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
      </Tabs>
    </HasTabBarContext>
  );
}
