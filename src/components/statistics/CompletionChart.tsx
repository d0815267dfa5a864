import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { WEEKDAYS } from '@/data/weekdays';
import type { Completion } from '@/logic/statistics';
import { completionLine, weekdayLines } from '@/logic/statisticsWords';
import { ChartFrame } from './ChartFrame';

type Props = { completion: Completion; byWeekday: readonly Completion[] };

const TITLE = 'Completion rate';

export function CompletionChart({ completion, byWeekday }: Props) {
  if (completion.total === 0) {
    return (
      <Card>
        <Heading>{TITLE}</Heading>
        <AppText color="secondary">
          Nothing was planned on the past days in this range. Today counts from tomorrow.
        </AppText>
      </Card>
    );
  }
  return (
    <ChartFrame
      title={TITLE}
      top={100}
      scale={['100%', '50%', '0%']}
      ticks={WEEKDAYS.map((weekday) => weekday.charAt(0))}
      lines={() => weekdayLines(byWeekday)}
      draw={({ CompletionBars }, size) => <CompletionBars byWeekday={byWeekday} size={size} />}
    >
      <AppText variant="section" color="accent">
        {completionLine(completion)}
      </AppText>
      <AppText variant="small" color="secondary">
        Items done on past days, and by weekday from Monday. A thin line is 0%, and a gap has nothing to count.
      </AppText>
    </ChartFrame>
  );
}
