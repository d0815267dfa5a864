import { EmptyState } from '@/components/ui/EmptyState';
import { useStatistics } from '@/hooks/useStatistics';
import { MIN_CHECK_INS, MIN_RATINGS, type Range } from '@/logic/statistics';
import { CompletionChart } from './CompletionChart';
import { MoodCharts } from './MoodCharts';
import { TopActivities } from './TopActivities';

type Props = { range: Range };

export function RangeFigures({ range }: Props) {
  const { checkInCount, moodDays, mostDone, mostEnjoyed, completion, completionByWeekday } = useStatistics(range);
  return (
    <>
      {checkInCount < MIN_CHECK_INS ? (
        <EmptyState
          title="Not enough check-ins yet"
          detail={`Your mood charts appear after ${MIN_CHECK_INS} check-ins. These ${range} days have ${checkInCount}.`}
        />
      ) : (
        <MoodCharts days={moodDays} />
      )}
      <TopActivities title="Most done" whenEmpty="Activities appear here once you mark them done." figures={mostDone} />
      <TopActivities
        title="Most enjoyed"
        whenEmpty={`An activity appears here once it has ${MIN_RATINGS} ratings.`}
        figures={mostEnjoyed}
      />
      <CompletionChart completion={completion} byWeekday={completionByWeekday} />
    </>
  );
}
