import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { TABS, TabBar } from '@/components/nav/TabBar';
import { useAfterFirstFrame } from '@/hooks/useLazyModule';
import { palette } from '@/theme/tokens';

const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: palette.screen } };
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabScreens() {
  // "Add to today" ends on the Schedule, so that tab is made ready while Today is being read.
  const started = useAfterFirstFrame();
  return (
    <Tabs backBehavior="history" screenOptions={OPTIONS} tabBar={tabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ lazy: !(started && name === 'schedule') }} />
      ))}
    </Tabs>
  );
}
