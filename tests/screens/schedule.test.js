import { Share } from 'react-native';

import { choose, control, doubleTap, labels, launch, notSee, rows, see, stored, tap, type } from '../support/app';
import { device } from '../support/device';
import { activity, checkIn, daysFrom, doneItem, item, TODAY } from '../support/records';

const planned = (name, more) => item(activity(name), more);

test('the day runs by start time, then Anytime, with overlaps marked and late ends trimmed', async () => {
  const items = [
    planned('Loose'),
    planned('Late', { startTime: '23:30', durationMin: 60 }),
    planned('Long', { startTime: '09:00', durationMin: 60 }),
    planned('Inside', { startTime: '09:30', durationMin: null }),
    planned('Touching', { startTime: '10:00', durationMin: 30 }),
    planned('Off', { startTime: '10:00', status: 'skipped' }),
    planned('Twin A', { startTime: '12:00', durationMin: null }),
    planned('Twin B', { startTime: '12:00', durationMin: null }),
  ];
  await launch({ items }, '/schedule');
  expect(labels('checkbox')).toEqual([
    'Long, 09:00 to 10:00, Overlaps',
    'Inside, 09:30, Overlaps',
    'Touching, 10:00 to 10:30',
    'Off, 10:00 to 10:15, Skipped',
    'Twin A, 12:00, Overlaps',
    'Twin B, 12:00, Overlaps',
    'Late, 23:30 to 23:59',
    'Loose, Anytime, 15 minutes',
  ]);
  await tap('Today', 'tab');
  see('0/8');
  see('1 skipped');
  expect(labels('button', { name: /, \d\d:\d\d/ })).toEqual([
    'Long, 09:00 to 10:00',
    'Inside, 09:30',
    'Touching, 10:00 to 10:30',
  ]);
});

test('the picker adds once, to the day it shows, and a future item cannot be ticked', async () => {
  await launch({ activities: [activity('Read'), activity('Cook')] }, '/schedule');
  await tap('Next day');
  expect(control('Share')).toBeDisabled();
  await tap('Add');
  await tap(/^Cook/);
  await type('Start time', '25:00');
  await tap('Add to plan');
  see(/^Use a time such as/);
  await type('Start time', '2 pm');
  await tap('+ 15 minutes');
  see('Starts at 2:15 pm.');
  await doubleTap('Add to plan');
  see('Tomorrow, Fri 15 Jan');
  expect(stored().items).toMatchObject([{ date: '2027-01-15', startTime: '14:15', durationMin: 15, source: 'manual' }]);
  expect(control(/^Cook/, 'checkbox')).toBeDisabled();
});

test('the item menu times, skips, moves and removes', async () => {
  await launch({ items: ['A', 'B', 'C', 'D'].map((name) => planned(name)) }, '/schedule');
  await choose('D', 'Change time, duration and repeat');
  await tap('+ 1 hour');
  await type('Duration in minutes', '');
  await tap('Save');
  await choose('A', 'Move down');
  expect(rows()).toEqual(['D', 'B', 'A', 'C']);
  await tap('Reorder');
  await tap('C', 'radio');
  await tap('Move up');
  await tap('Back');
  await choose('B', 'Skip');
  await choose('C', 'Skip');
  await choose('C', 'Unskip');
  await choose('A', 'Remove');

  expect(labels('checkbox')).toEqual(['D, 09:00', 'B, Anytime, 15 minutes, Skipped', 'C, Anytime, 15 minutes']);
});

test('a tick records its time, a rating can be changed or cleared, and unticking clears both', async () => {
  await launch({ items: [planned('Read')] }, '/schedule');
  const completedAt = new Date().toISOString();
  await tap(/^Read/, 'checkbox');
  await tap('2 stars', 'radio');
  expect(stored().items).toMatchObject([{ status: 'done', rating: 2, completedAt }]);
  await tap('Clear the rating');
  expect(stored().items).toMatchObject([{ status: 'done', rating: null, completedAt }]);
  await tap('4 stars', 'radio');
  await tap(/^Read/, 'checkbox');
  expect(stored().items).toMatchObject([{ status: 'planned', rating: null, completedAt: null }]);
});

test('2:30 is not saved until one tap says am or pm', async () => {
  await launch({ items: [planned('Physio')] }, '/schedule');
  await choose('Physio', 'Change time, duration and repeat');
  await type('Start time', '2:30');
  see('Is that am or pm?');
  await tap('Save');
  see('Choose am or pm.');
  await tap('pm', 'radio');
  await tap('Save');
  expect(stored().items).toMatchObject([{ startTime: '14:30' }]);
});

test("a description shows on Today's first item alone, and in an item's menu", async () => {
  const activities = [
    activity('Shower', { description: 'Water, soap, towel' }),
    activity('Dress', { description: 'Socks first' }),
  ];
  await launch({ activities, items: activities.map((each) => item(each)) });
  see('Water, soap, towel');
  notSee('Socks first');
  await tap('See the whole day');
  await tap('Options for Dress');
  see('Socks first');
});

test.each([
  ['finds nothing', [activity('Read')]],
  ['has an empty Library', []],
])('a picker that %s makes the activity and goes on to plan it', async (_, activities) => {
  await launch({ activities }, '/schedule');
  await tap('Next day');
  await tap('Add');
  if (activities.length === 0) await tap('Add activity');
  await type(activities.length > 0 ? 'Search' : 'Name', ' Dentist ');
  if (activities.length > 0) await tap('New activity: Dentist');
  await tap('Okay', 'checkbox');
  await tap('Save');
  await type('Start time', 'noon');
  await tap('Add to plan');
  see('Tomorrow, Fri 15 Jan');
  expect(labels('checkbox')).toEqual(['Dentist, 12:00']);
});

test('the calendar leads to a day five weeks back, where each check-in can be read, edited and removed', async () => {
  const date = '2026-12-10';
  const checkIns = [
    checkIn('okay', { date, note: 'Slept well', createdAt: '2026-12-09T21:15:00.000Z' }),
    checkIn('low', { date, createdAt: '2026-12-10T04:00:00.000Z' }),
  ];
  await launch({ checkIns }, '/schedule');
  await tap(/Open the calendar$/);
  await tap('Previous month');
  await tap('Thursday 10 December, feeling low energy');
  see('Feeling low energy');
  notSee('Slept well');
  await tap('2 check-ins');
  see('Slept well');
  await tap('Edit check-in: 08:15, Okay');
  await type('Note (optional)', 'Slept badly');
  await tap('Save');
  see('Slept badly');
  see('Feeling low energy');
  await tap('Remove check-in: 15:00, Low energy');
  await tap('Remove');
  see('Feeling okay');
  expect(stored().checkIns).toEqual([{ ...checkIns[0], note: 'Slept badly' }]);
});

describe('sharing', () => {
  test('leaves descriptions out while that setting is off', async () => {
    const shower = activity('Shower', { description: 'Private steps' });
    await launch({ activities: [shower], items: [item(shower)] }, '/schedule');
    await tap('Share');
    expect(device.shared).toEqual(['Plan for Thu 14 Jan\nAnytime 📖 Shower (15 min)']);
  });
  test("gives that day's feeling, the name and descriptions, and never notes or ratings", async () => {
    const date = daysFrom(TODAY, -1);
    const walk = activity('Short\nwalk', { description: 'By the\r\nriver' });
    const items = [doneItem(walk, date, 5), planned('Deleted', { date, status: 'skipped', durationMin: null })];
    const checkIns = [checkIn('low', { date }), checkIn('energized', { date, note: 'secret' }), checkIn('okay')];
    await launch({ activities: [walk], items, checkIns }, '/settings');
    await type('Display name', '  Zoë ');
    await tap('Include descriptions', 'switch');
    await tap('Back');
    await tap('Schedule', 'tab');
    await tap('Previous day');
    await tap('Share');
    expect(device.shared).toEqual([
      'Zoë: Plan for Wed 13 Jan — feeling: energized\nAnytime 📖 Short walk (15 min)\n  By the river\nAnytime 📖 Deleted — skipped',
    ]);
  });

  test('closing the sheet is no error, and with no sheet the text can be copied', async () => {
    await launch({ items: [planned('Read')] }, '/schedule');
    Share.share = () => Promise.reject(Object.assign(new Error('Closed'), { name: 'AbortError' }));
    await tap('Share');
    notSee('Copy');
    Share.share = () => Promise.reject(new Error('Not supported'));
    await tap('Share');
    see('Plan for Thu 14 Jan\nAnytime 📖 Read (15 min)');
    see('Copy');
  });
});

test.each([
  '/activity/gone',
  '/day/2027-02-30/add',
  '/day/tomorrow/reorder',
  '/day/2027-01-14/time?item=gone',
  '/day/2027-01-14/time?activity=gone',
  '/day/2027-01-14/check-in?id=gone',
  '/nowhere',
])('the link %s offers a way back', async (link) => {
  await launch({}, link);
  await tap('Go to Today');
  see('Thursday 14 January');
});

test.each(['2027-13-01', '0001-01-01', '2027-1-4', '__proto__'])(
  'the Schedule for %s offers today instead',
  async (date) => {
    await launch({}, `/schedule?date=${date}`);
    await tap("Show today's plan");
    see('Today, Thu 14 Jan');
  },
);
