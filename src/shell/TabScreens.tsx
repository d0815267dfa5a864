import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useState } from 'react';

import { TabBar, TABS } from '@/components/nav/TabBar';
import { palette } from '@/theme/tokens';
import { WarmUp } from './WarmUp';

const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: palette.screen } };
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabScreens() {
  // "Add to today" ends on the Schedule, so that tab is made ready while Today is being read.
  const [started, setStarted] = useState(false);
  return (
    <>
      <Tabs backBehavior="history" screenOptions={OPTIONS} tabBar={tabBar}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} options={{ lazy: !(started && name === 'schedule') }} />
        ))}
      </Tabs>
      <WarmUp onCheckInReady={() => setStarted(true)} />
    </>
  );
}
