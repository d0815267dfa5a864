import { choose, labels, launch, restart, see, stored, tap, type } from '../support/app';
import { device } from '../support/device';
import { activity, doneItem, item, repeat, TODAY } from '../support/records';

const CHANGE = 'Change time, duration and repeat';
const [medication, worker, physio] = ['Medication', 'Support worker', 'Physio'].map((name) =>
  activity(name, { durationMin: null }),
);
const daily = { activities: [medication], repeats: [repeat(medication, { from: '2027-01-11', startTime: '08:00' })] };

/** What each of these days holds, from the one showing. It ends on the day after them. */
async function days(count) {
  const found = [];
  while (found.length < count) {
    found.push(labels('checkbox').join('; '));
    await tap('Next day');
  }
  return found;
}

test('a real week is entered once, in 20 taps or fewer, and takes no storage ahead', async () => {
  await launch({ activities: [medication, worker, physio] });
  const steps = [
    ['Schedule', 'tab'],
    ...[
      [/^Medication/, '8', 'Every day'],
      [/^Support/, '10', 'Tuesday', 'Thursday'],
      [/^Physio/, '2pm', 'Friday'],
    ].flatMap(([name, time, ...chips]) => [
      ['Add'],
      [name],
      { time },
      ...chips.map((chip) => [chip, 'checkbox']),
      ['Add to plan'],
    ]),
  ];
  for (const step of steps) await (step.time ? type('Start time', step.time) : tap(...step));
  expect(steps.length).toBeLessThanOrEqual(20);
  expect(stored().items).toEqual([]);

  jest.setSystemTime(new Date('2030-01-07T09:00'));
  await restart('/schedule');
  const [dose, visit] = ['Medication, 08:00', 'Medication, 08:00; Support worker, 10:00'];
  expect(await days(7)).toEqual([dose, visit, dose, visit, `${dose}; Physio, 14:00`, dose, dose]);
});

test.each([
  ['This day only', ['08:00', '09:00', '', '08:00']],
  ['This day and all later ones', ['08:00', '09:00', '', '09:00']],
])('a change for "%s" leaves earlier days alone, and a removed day removed', async (scope, times) => {
  await launch(daily, '/schedule');
  await tap('Next day');
  await choose('Medication', 'Remove');
  await tap('This day only');
  await tap('Go to today');
  await choose('Medication', CHANGE);
  await tap('+ 1 hour');
  await tap('Save');
  await tap(scope);
  see('Undo');
  await tap('Previous day');
  expect(await days(4)).toEqual(times.map((time) => time && `Medication, ${time}`));
});

test('removing this day and all later ones ends it', async () => {
  await launch(daily, '/schedule');
  await choose('Medication', 'Remove');
  await tap('This day and all later ones');
  await tap('Previous day');
  expect(await days(3)).toEqual(['Medication, 08:00', '', '']);
});

test('an item that starts to repeat is not doubled, and the form has the suggestion switch', async () => {
  await launch({ activities: [worker], items: [doneItem(worker, TODAY, 5)] }, '/schedule');
  await choose('Support worker', CHANGE);
  await tap('Thursday', 'checkbox');
  await tap('Friday', 'checkbox');
  await tap('Suggest after a check-in', 'switch');
  await tap('Save');
  expect(stored()).toMatchObject({ activities: [{ suggest: false }], items: [{ rating: 5 }] });
  expect(await days(3)).toEqual(['Support worker, Anytime', 'Support worker, Anytime', '']);
});

test('the Editor lists repeats, archiving leaves them, and deleting ends them after today', async () => {
  await launch(daily, '/library');
  await choose('Medication', 'Archive');
  await tap(/^Medication,/);
  see('Every day, 08:00');
  await tap('Delete activity');
  see('Its repeats will end after today.');
  await tap('Delete');
  await tap('Schedule', 'tab');
  await tap('Share');
  expect(device.shared).toEqual(['Plan for Thu 14 Jan\n08:00 📖 Medication']);
  expect(await days(2)).toEqual(['Medication, 08:00', '']);
  await tap('Statistics', 'tab');
  see('0% (0 of 3)');
});

test('a repeat that would take a day past 100 items is refused by name, and that day loses nothing', async () => {
  const items = Array.from({ length: 99 }, () => item(worker, { date: '2027-02-05' }));
  await launch({ ...daily, activities: [physio], items }, `/day/${TODAY}/time?activity=${physio.id}`);
  const before = stored();
  await tap('Friday', 'checkbox');
  await tap('Add to plan');
  see('A day can hold 100 items, and Fri 5 Feb is full. Nothing was changed.');
  await restart(`/day/2027-02-05/time?activity=${physio.id}`);
  await tap('Add to plan');
  see('A day can hold 100 items, and this one has 100. Nothing was added.');
  expect(stored()).toEqual(before);
});
