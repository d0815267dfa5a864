import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { ChoiceGroup } from '@/components/common/Choice';
import { Page } from '@/components/common/Page';
import { RangeFigures } from '@/components/statistics/RangeFigures';
import { RANGES, type Range } from '@/logic/statistics';

export function StatisticsPage() {
  const [range, setRange] = useState<Range>(RANGES[0]);
  // Charts on a hidden tab would be drawn again on every tick elsewhere.
  const focused = useIsFocused();
  return (
    <Page title="Statistics" subtitle="Patterns in your days, just for you.">
      <ChoiceGroup
        label="Range"
        hideLabel
        options={RANGES}
        labelOf={(days) => `${days} days`}
        chosen={range}
        onChoose={setRange}
      />
      {focused && <RangeFigures range={range} />}
    </Page>
  );
}
