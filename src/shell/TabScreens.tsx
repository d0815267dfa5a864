import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TABS, TabStrip } from '@/components/nav/TabStrip';
import { palette } from '@/theme/tokens';

const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: palette.screen } };
const tabBar = (props: BottomTabBarProps) => <TabStrip {...props} />;

export function TabScreens() {
  return (
    <Tabs backBehavior="history" screenOptions={OPTIONS} tabBar={tabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
