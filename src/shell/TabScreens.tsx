import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/nav/TabBar';
import { palette } from '@/theme/tokens';
import { WarmUp } from './WarmUp';

const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: palette.screen } };
// In any order but that of their files, the router would draw every screen a second time at start-up.
const SCREENS = TABS.map(({ name }) => name).sort();

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabScreens() {
  return (
    <>
      <Tabs backBehavior="history" screenOptions={OPTIONS} tabBar={tabBar}>
        {SCREENS.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <WarmUp />
    </>
  );
}
