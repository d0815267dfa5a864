import { computeStatistics } from '@/logic/statistics';
import { history } from '../support/history';
import { daysFrom, TODAY } from '../support/records';

// The figures for a small, fixed week are in screens/statistics.test.js. Here they are counted another way, at scale.
test.each([7, 30, 90])('%d days of generated use agree with a plain tally', (range) => {
  const data = history({ days: 120, activityCount: 20, gaps: 0.25 });
  const stats = computeStatistics({ ...data, today: TODAY, range });
  const first = daysFrom(TODAY, 1 - range);

  const weekdays = Array.from({ length: 7 }, () => ({ done: 0, total: 0 }));
  const tallies = {};
  for (const { date, status, rating, activityId } of data.items.filter((entry) => entry.date >= first)) {
    const tally = (tallies[activityId] ??= { done: 0, stars: 0, rated: 0 });
    tally.done += Number(status === 'done');
    tally.stars += rating ?? 0;
    tally.rated += Number(rating !== null);
    if (date === TODAY) continue;
    const weekday = weekdays[[6, 0, 1, 2, 3, 4, 5][new Date(date).getUTCDay()]];
    weekday.total += 1;
    weekday.done += Number(status === 'done');
  }
  const bestFive = (values) => values.sort((a, b) => b - a).slice(0, 5);
  const all = Object.values(tallies);

  expect(stats.completionByWeekday).toMatchObject(weekdays);
  expect(stats.mostDone.map(({ completions }) => completions)).toEqual(bestFive(all.map(({ done }) => done)));
  expect(stats.mostEnjoyed.map(({ averageRating }) => averageRating)).toEqual(
    bestFive(all.filter(({ rated }) => rated > 1).map(({ stars, rated }) => stars / rated)),
  );
  expect(stats.moodDays.map(({ energy }) => energy)).toEqual(
    Array.from({ length: range }, (_, index) => {
      const [a, b] = data.checkIns.filter(({ date }) => date === daysFrom(first, index));
      const score = { energized: 4, okay: 3, low: 2, overwhelmed: 1 };
      return a ? (score[a.level] + score[b.level]) / 2 : null;
    }),
  );
});
