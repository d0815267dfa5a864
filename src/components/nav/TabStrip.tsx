import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Fours } from '@/components/common/Flow';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { GroundContext, Words } from '@/components/common/Words';
import { useSetting } from '@/hooks/useSettings';
import { corner, extent, frame, gap, palette } from '@/theme/tokens';

export const TABS = [
  { name: 'index', label: 'Today', icon: 'sunny' },
  { name: 'schedule', label: 'Schedule', icon: 'calendar' },
  { name: 'library', label: 'Library', icon: 'albums' },
  { name: 'statistics', label: 'Statistics', icon: 'stats-chart' },
] as const;

type Props = { tab: (typeof TABS)[number]; active: boolean; onOpen: () => void };

function TabButton({ tab: { label, icon }, active, onOpen }: Props) {
  return (
    <Touch role="tab" label={label} checked={active} onPress={() => active || onOpen()} style={styles.tab}>
      <View style={[styles.pill, active && styles.activePill]}>
        <GroundContext value={active ? 'light' : 'dark'}>
          <Glyph name={active ? icon : `${icon}-outline`} />
        </GroundContext>
      </View>
      <Words variant="tab">{label}</Words>
    </Touch>
  );
}

export function TabStrip({ state, navigateToTab, insets }: BottomTabBarProps) {
  const started = useSetting('onboardingDone');
  const current = state.routes[state.index]?.name;
  // The welcome stands where Today will be.
  if (!started && current === 'index') return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Fours role="tablist" style={[frame.column, styles.tabs]}>
        {TABS.map((tab) => {
          const route = state.routes.find(({ name }) => name === tab.name);
          return (
            <TabButton
              key={tab.name}
              tab={tab}
              active={tab.name === current}
              onOpen={() => route && navigateToTab(route.key)}
            />
          );
        })}
      </Fours>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.main },
  tabs: { padding: 0 },
  tab: {
    flexGrow: 1,
    minWidth: extent.oneWord,
    alignItems: 'center',
    paddingVertical: gap.xs + 2,
    borderRadius: corner.row,
  },
  pill: { paddingHorizontal: gap.lg, paddingVertical: gap.xs, borderRadius: corner.row },
  activePill: { backgroundColor: palette.activePill },
});
