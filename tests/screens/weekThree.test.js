import { STARTERS } from '@/data/starters';
import {
  checkInAs,
  control,
  doubleTap,
  goBack,
  labels,
  launch,
  notSee,
  pause,
  restart,
  rows,
  see,
  serveWeather,
  stored,
  tap,
  type,
  wait,
} from '../support/app';
import { device, gate } from '../support/device';
import { activity, checkIn, daysFrom, doneItem, HOUR, item, repeat, TODAY, WEATHER_ON } from '../support/records';

const openList = (level, data) => launch({ checkIns: [checkIn(level)], ...data }, '/suggestions');
const named = (...names) => names.map((name) => activity(name));
const ago = (days) => daysFrom(TODAY, -days);
const swapOptions = () =>
  labels('button', { name: /\. \d+ minutes\./ }).map((label) => label.replace(/\. \d+ minutes/, ''));

async function swap(out, into) {
  await tap(`Swap ${out}`);
  await tap(new RegExp(`^${into}\\.`));
}

describe('nothing goes on a day twice', () => {
  const [medication, rest] = named('Medication', 'Rest');
  const taken = { activities: [medication, rest], items: [{ ...doneItem(medication, TODAY, 5), startTime: '08:00' }] };

  test('a dose taken in the morning is neither counted, added nor shared again at noon', async () => {
    await launch(taken);
    await checkInAs('Overwhelmed');
    see('Done earlier today');
    see('1 ticked, about 15 minutes');
    expect(control(/^Medication/, 'checkbox')).toBeDisabled();
    await tap('Add to today');
    await tap('Share');
    expect(device.shared[0].split('\n').slice(1)).toEqual(['08:00 📖 Medication (15 min)', 'Anytime 📖 Rest (15 min)']);
  });

  test('"Do it again" makes it an ordinary row, once', async () => {
    await openList('okay', taken);
    await tap('Do it again: Medication');
    see('2 ticked, about 30 minutes');
    await tap('Add to today');
    expect(rows()).toEqual(['Medication', 'Medication', 'Rest']);
    await tap(/^Medication, Anytime/, 'checkbox');
    await tap('Today', 'tab');
    await tap('See suggestions');
    see('Nothing to add');
    see('1 already planned, about 15 minutes');
    await tap("See today's plan");
    expect(rows()).toHaveLength(3);
  });

  test('what was skipped is put back, and a repeat counts as planned', async () => {
    const skipped = item(rest, { status: 'skipped', startTime: '09:00', durationMin: 25 });
    await openList('okay', { activities: [medication, rest], items: [skipped], repeats: [repeat(medication)] });
    see("Already on today's plan");
    see('1 ticked, about 25 minutes');
    await tap('Add to today');
    expect(stored().items).toEqual([{ ...skipped, status: 'planned' }]);
  });
});

test('an activity that is switched off leaves the list and Swap, but can still be planned', async () => {
  await launch({ activities: named('Support worker', 'A', 'B', 'C', 'D') }, '/library');
  await tap(/^Support worker,/);
  expect(control('Suggest after a check-in', 'switch')).toBeChecked();
  await tap('Suggest after a check-in', 'switch');
  await tap('Save');
  await restart();
  await checkInAs('Overwhelmed');
  await tap('Swap A');
  expect(swapOptions()).toEqual(['D. Not tried yet']);
  await tap('Stop suggesting this');
  expect(rows()).toEqual(['B', 'C', 'D']);
  await tap('Undo');
  expect(rows()).toEqual(['A', 'B', 'C']);
  await restart(`/day/${TODAY}/add`);
  see('Support worker');
});

describe('Swap', () => {
  test('offers three that were not tried lately, then the rest by score, and keeps the 30 minutes', async () => {
    const top = ['A', 'B', 'C'].map((name) => activity(name, { favorite: true }));
    const [old, older, recent, liked] = named('Old', 'Older', 'Recent', 'Liked');
    const fresh = [activity('New'), activity('Newest', { createdAt: '2027-01-10T00:00:00.000Z' })];
    const items = [
      item(old, { date: ago(14) }),
      item(older, { date: ago(400) }),
      item(recent, { date: ago(13) }),
      doneItem(liked, ago(1), 3),
    ];
    await openList('overwhelmed', {
      activities: [...top, old, older, recent, liked, ...fresh, activity('Long', { durationMin: 31 })],
      items,
    });
    await tap('Swap B');
    see('Not tried lately');
    expect(swapOptions()).toEqual([
      'Newest. Not tried yet',
      'New. Not tried yet',
      'Older. Last planned 10 Dec 2025',
      'Liked. You rated this 3',
      'Old. Suits feeling overwhelmed',
      'Recent. Suits feeling overwhelmed',
    ]);
    await tap(/^Older/);
    expect(rows({ checked: true })).toEqual(['A', 'Older', 'C']);
    see('Last planned 10 Dec 2025');
    await tap('Swap A');
    expect(swapOptions()).toContain('B. Not tried yet');
  });

  test.each([
    [14, 'Last planned 31 Dec 2026'],
    [13, 'Suits feeling overwhelmed'],
  ])('planned %d days ago, an activity reads "%s"', async (days, reason) => {
    const activities = named('A', 'B', 'C', 'D');
    await openList('overwhelmed', { activities, items: [item(activities[3], { date: ago(days) })] });
    await tap('Swap A');
    expect(swapOptions()).toEqual([`D. ${reason}`]);
  });

  test('swaps and ticks survive "Update list", an edit that is abandoned, and a visit to the Library', async () => {
    const weather = gate();
    serveWeather(weather.opened);
    await launch({
      activities: [activity('Walk', { outdoor: true }), ...named('A', 'B', 'C', 'D', 'E')],
      settings: WEATHER_ON,
    });
    await checkInAs('Low energy');
    await tap(/^A\./, 'checkbox');
    await swap('A', 'E');
    await tap(/^C\./, 'checkbox');
    weather.open({ rain: 2 });
    await pause();
    await tap('Update list');
    await tap('Edit check-in');
    await tap('Overwhelmed', 'radio');
    await goBack();
    expect(rows()).toEqual(['B', 'E', 'C', 'D']);
    await goBack();
    await tap('Library', 'tab');
    await tap('Today', 'tab');
    await tap('See suggestions');
    await tap('Add to today');
    expect(rows()).toEqual(['B', 'E', 'D']);
  });

  test('leads to a new activity, which takes the row', async () => {
    await openList('overwhelmed', { activities: named('A', 'B', 'C') });
    await tap('Swap B');
    see('Everything that suits how you feel is already on the list.');
    await tap('New activity');
    await type('Name', 'Hum');
    await tap('Save');
    expect(rows({ checked: true })).toEqual(['A', 'Hum', 'C']);
  });
});

describe('Lighten my day', () => {
  test('takes off what an energized morning added and does not suit now, and Undo brings it all back', async () => {
    await launch({ activities: STARTERS.map((starter) => activity(starter.name, starter)) });
    await checkInAs('Energized');
    notSee('Lighten my day');
    await tap('Add to today');
    await tap(/^Short walk/, 'checkbox');
    await tap('Today', 'tab');
    await tap(/Check in again$/);
    await tap('Overwhelmed', 'radio');
    await tap('Save');
    const before = stored().items;
    see('Home workout, Visit a park, Cook a meal, Hobby time and Call or message');
    await doubleTap('Lighten my day');
    expect(stored().items).toMatchObject([{ nameSnapshot: 'Short walk', status: 'done' }]);
    await wait(HOUR);
    await tap('Undo');
    expect(stored().items).toEqual(before);
    await tap('Lighten my day');
    await tap('Add to today');
    notSee('Undo');
    await tap('Today', 'tab');
    see('1/4');
  });

  test('never touches what is timed, manual, repeating, done, skipped or suitable', async () => {
    const [run, hum] = [activity('Run', { energyLevels: ['energized'] }), activity('Hum')];
    const suggested = [
      { startTime: '09:00' },
      { source: 'manual' },
      { status: 'done' },
      { status: 'skipped' },
      { activityId: hum.id },
    ];
    await openList('low', {
      activities: [run, hum],
      items: suggested.map((more) => item(run, { source: 'suggestion', ...more })),
      repeats: [repeat(run)],
    });
    notSee('Lighten my day');
  });
});
