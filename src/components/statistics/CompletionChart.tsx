import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Words } from '@/components/common/Words';
import type { Completion } from '@/logic/statistics';
import { completionLine, weekdayLines, WEEKDAYS } from '@/logic/statisticsWords';
import { ChartFrame } from './ChartFrame';

type Props = { completion: Completion; byWeekday: readonly Completion[] };

const TITLE = 'Completion rate';

export function CompletionChart({ completion, byWeekday }: Props) {
  if (completion.total === 0) {
    return (
      <Card>
        <Heading>{TITLE}</Heading>
        <Words tone="soft">Nothing was planned on the past days in this range. Today counts from tomorrow.</Words>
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
      <Words variant="section" tone="accent">
        {completionLine(completion)}
      </Words>
      <Words variant="small" tone="soft">
        Items done on past days, and by weekday from Monday.
      </Words>
    </ChartFrame>
  );
}
