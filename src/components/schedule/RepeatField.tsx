import type { ReactNode } from 'react';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChoiceChip } from '@/components/ui/ChipGroup';
import type { Day } from '@/data/model';
import { EVERY_DAY, WEEKDAYS } from '@/data/weekdays';
import { useAnnounceChanges } from '@/hooks/useAnnouncements';
import { toggled } from '@/logic/order';
import { repeatHint } from '@/logic/repeatWords';

type Props = { weekdays: number[]; from: Day; onChange: (weekdays: number[]) => void; children: ReactNode };

export function RepeatField({ weekdays, from, onChange, children }: Props) {
  const daily = weekdays.length === EVERY_DAY.length;
  const hint = repeatHint(weekdays, from);
  useAnnounceChanges(hint);
  return (
    <Card>
      <AppText variant="strong">Repeat</AppText>
      <Row role="group" aria-label="Repeat">
        <ChoiceChip
          role="checkbox"
          label="Every day"
          checked={daily}
          onPress={() => onChange(daily ? [] : EVERY_DAY)}
        />
        {WEEKDAYS.map((name, weekday) => (
          <ChoiceChip
            key={name}
            role="checkbox"
            label={name}
            shortLabel={name.slice(0, 3)}
            checked={weekdays.includes(weekday)}
            onPress={() => onChange(toggled(weekdays, weekday).sort())}
          />
        ))}
      </Row>
      <AppText variant="small" color="secondary">
        {hint}
      </AppText>
      {weekdays.length > 0 && children}
    </Card>
  );
}
