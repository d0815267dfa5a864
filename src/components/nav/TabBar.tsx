import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Grid } from '@/components/layout/Grid';
import { AppText, SurfaceContext } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSetting } from '@/hooks/useSettings';
import { borderRadius, gap, layoutStyles, palette, sizes } from '@/theme/tokens';

export const TABS = [
  { name: 'index', label: 'Today', icon: 'sunny' },
  { name: 'schedule', label: 'Schedule', icon: 'calendar' },
  { name: 'library', label: 'Library', icon: 'albums' },
  { name: 'statistics', label: 'Statistics', icon: 'stats-chart' },
] as const;

type Props = { tab: (typeof TABS)[number]; active: boolean; onOpen: (name: string) => void };

function TabButton({ tab, active, onOpen }: Props) {
  const { label, icon } = tab;
  // VoiceOver has no trait for a tab, so on iOS the name says it.
  const spoken =
    Platform.OS === 'ios'
      ? ({ role: 'button', label: `${label}, tab, ${TABS.indexOf(tab) + 1} of ${TABS.length}` } as const)
      : ({ role: 'tab', label } as const);
  return (
    <Touchable {...spoken} selected={active} onPress={() => active || onOpen(tab.name)} style={styles.tab}>
      <View style={[styles.pill, active && styles.activePill]}>
        <SurfaceContext value={active ? 'light' : 'dark'}>
          <Icon name={active ? icon : `${icon}-outline`} />
        </SurfaceContext>
      </View>
      <AppText variant="tab">{label}</AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  const started = useSetting('onboardingDone');
  const current = state.routes[state.index]?.name;
  // The router hands these over anew at every navigation, which would draw all four buttons again.
  const latest = useRef({ state, navigateToTab });
  useEffect(() => {
    latest.current = { state, navigateToTab };
  });

  function open(tabName: string) {
    const route = latest.current.state.routes.find(({ name }) => name === tabName);
    if (route) latest.current.navigateToTab(route.key);
  }

  // The welcome stands where Today will be.
  if (!started && current === 'index') return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Grid role="tablist" style={[layoutStyles.column, styles.tabs]}>
        {TABS.map((tab) => (
          <TabButton key={tab.name} tab={tab} active={tab.name === current} onOpen={open} />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.primary },
  tabs: { padding: 0 },
  tab: {
    flexGrow: 1,
    minWidth: sizes.oneWord,
    alignItems: 'center',
    paddingVertical: gap.xs + 2,
    borderRadius: borderRadius.row,
  },
  pill: { paddingHorizontal: gap.lg, paddingVertical: gap.xs, borderRadius: borderRadius.row },
  activePill: { backgroundColor: palette.activePill },
});
