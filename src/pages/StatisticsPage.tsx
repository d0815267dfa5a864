import { useDeferredValue, useState } from 'react';

import { Page } from '@/components/layout/Page';
import { RangeFigures } from '@/components/statistics/RangeFigures';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { RANGES, type Range } from '@/logic/statistics';

export function StatisticsPage() {
  const [range, setRange] = useState<Range>(RANGES[0]);
  // The chip answers the tap at once, and the charts follow.
  const drawn = useDeferredValue(range);

  return (
    <Page title="Statistics" subtitle="Patterns in your days, just for you.">
      <ChipGroup
        label="Range"
        hideLabel
        options={RANGES}
        labelOf={(days) => `${days} days`}
        chosen={range}
        onChoose={setRange}
      />
      <RangeFigures range={drawn} />
    </Page>
  );
}
