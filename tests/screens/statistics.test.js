import { fireEvent, within } from '@testing-library/react-native';

import { launch, notSee, pause, screen, see, tap } from '../support/app';
import { activity, checkIn, daysFrom, doneItem, item, TODAY } from '../support/records';

const list = (title) =>
  within(screen.getByTestId(title))
    .getAllByText(/./)
    .map(({ props }) => props.children);

// The week is Friday 8 to Thursday 14 January. Each expected figure is worked out in the comment beside it.
function week() {
  const [swim, read, cook] = ['Swim', 'Read', 'Cook'].map((name) => activity(name));
  const items = [
    doneItem(swim, '2027-01-07', 1),
    doneItem(swim, '2027-01-08', 4),
    doneItem(read, '2027-01-08', 5),
    item(cook, { date: '2027-01-08', status: 'skipped' }),
    doneItem({ ...cook, name: 'Old name' }, '2027-01-11', 5),
    item(read, { date: '2027-01-11' }),
    doneItem(swim, '2027-01-13', 5),
    doneItem(swim, '2027-01-13'),
    doneItem(read, TODAY, 4),
    item(cook, { date: TODAY }),
    item(swim, { date: '2027-01-15' }),
  ];
  const checkIns = [
    ['2027-01-07', 'energized'],
    ['2027-01-08', 'low'],
    ['2027-01-08', 'okay'],
    ['2027-01-12', 'overwhelmed'],
    [TODAY, 'energized'],
    [TODAY, 'energized'],
    [TODAY, 'low'],
  ].map(([date, level]) => checkIn(level, { date }));
  // Cook has been deleted.
  return { activities: [swim, read], items, checkIns };
}

test("a week's figures", async () => {
  await launch(week(), '/statistics');
  for (const plot of screen.getAllByTestId('plot', { includeHiddenElements: true })) {
    await fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });
  }
  await pause();
  // Swim: (4 + 5) / 2 over three completions. Read: (5 + 4) / 2, today's included. Cook has one rating.
  const [swim, read] = ['Done 3 times, rated 4.5', 'Done 2 times, rated 4.5'];
  expect(list('Most done')).toEqual(['Swim', swim, 'Read', read, 'Cook', 'Done 1 time, rated 5.0']);
  expect(list('Most enjoyed')).toEqual(['Swim', swim, 'Read', read]);
  // Past days only: 2 of 3 on Friday, 1 of 2 on Monday, 2 of 2 on Wednesday.
  see('71% (5 of 7)');
  for (const chart of ['Check-ins by day', 'Energy over time', 'Completion rate']) await tap(`Show as text: ${chart}`);
  for (const line of [
    'Friday: 67% (2 of 3)',
    'Monday: 50% (1 of 2)',
    'Thursday: not counted yet',
    'Sunday: nothing planned',
  ])
    see(line);
  see('Fri 8 Jan: 1 okay, 1 low energy');
  // (2 + 3) / 2, then 1, then (4 + 4 + 2) / 3. The days between are gaps.
  expect(screen.getAllByText(/Jan: \d\.\d$/).map(({ props }) => props.children)).toEqual([
    'Fri 8 Jan: 2.5',
    'Tue 12 Jan: 1.0',
    'Thu 14 Jan: 3.3',
  ]);

  // The higher the energy, the nearer the top.
  const dots = screen
    .getByLabelText(/^Energy over time chart/)
    .queryAll(({ type }) => type === 'RNSVGCircle')
    .map(({ props }) => Math.round(props.cy));
  expect(dots).toEqual([63, 115, 33]);

  await tap('30 days', 'radio');
  // 7 January now counts: (1 + 4 + 5) / 3.
  expect(list('Most enjoyed')).toEqual(['Read', read, 'Swim', 'Done 4 times, rated 3.3']);
  see('75% (6 of 8)');
});

test('below three check-ins a message stands in for the mood charts, and no past items is not 0%', async () => {
  await launch(
    { checkIns: [checkIn('okay'), checkIn('low')], items: [doneItem(activity('Read'), TODAY)] },
    '/statistics',
  );
  see('Your mood charts appear after 3 check-ins. These 7 days have 2.');
  notSee('Energy over time');
  see('Done 1 time, not rated');
  see(/^Nothing was planned on the past days/);
  notSee(/0%/);
});

test('the energy line runs through its dots', async () => {
  await launch(
    {
      checkIns: ['low', 'energized', 'overwhelmed'].map((level, index) =>
        checkIn(level, { date: daysFrom(TODAY, index - 2) }),
      ),
    },
    '/statistics',
  );
  await fireEvent(screen.getAllByTestId('plot', { includeHiddenElements: true })[1], 'layout', {
    nativeEvent: { layout: { width: 280 } },
  });
  const paths = screen.container.queryAll(({ type }) => type === 'RNSVGPath').map(({ props }) => props.d);
  expect(paths.join(' ')).toMatch(/180 80\D+220 10\D.*260 115/);
});

test('seven 5s and thirteen 4s are 4.4', async () => {
  const swim = activity('Swim');
  await launch(
    { items: Array.from({ length: 20 }, (_, index) => doneItem(swim, TODAY, index < 7 ? 5 : 4)) },
    '/statistics',
  );
  see('Done 20 times, rated 4.4');
});

test('after a visit elsewhere the text is still open, with the latest figures', async () => {
  await launch(week(), '/statistics');
  await tap('Show as text: Completion rate');
  await tap('Schedule', 'tab');
  await tap(/^Cook/, 'checkbox');
  await tap('Statistics', 'tab');
  see('Monday: 50% (1 of 2)');
  see('Done 2 times, rated 5.0');
});
