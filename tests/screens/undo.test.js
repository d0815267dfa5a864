import { choose, doubleTap, labels, launch, notSee, restart, see, stored, tap, wait } from '../support/app';
import { activity, checkIn, doneItem, HOUR, item, repeat, TODAY } from '../support/records';

const [read, cook, sing] = ['Read', 'Cook', 'Sing'].map((name) => activity(name));
const data = {
  activities: [read, cook, sing],
  items: [doneItem(read, TODAY, 4), item(cook), item(sing, { status: 'skipped' }), item(cook, { date: '2027-03-01' })],
  repeats: [repeat(cook, { from: '2027-01-20' })],
  checkIns: [checkIn('okay'), checkIn('low')],
};

const taps =
  (...names) =>
  async () => {
    for (const name of names) await tap(...[name].flat());
  };

test.each([
  ['unticking', '/schedule', taps([/^Read,/, 'checkbox'])],
  ['skipping', '/schedule', taps('Options for Cook', 'Skip')],
  ['removing', '/schedule', taps('Options for Read', 'Remove')],
  ['ticking what was skipped', '/schedule', taps([/^Sing,/, 'checkbox'])],
  ['removing a check-in', '/schedule', taps('2 check-ins', /^Remove check-in.*Okay/, 'Remove')],
  ['archiving', '/library', taps('Options for Cook', 'Archive')],
  ['deleting', '/library', taps('Options for Cook', 'Delete', 'Delete')],
  ['deleting in the Editor', '/library', taps(/^Cook,/, 'Delete activity', 'Delete')],
])('Undo after %s brings back exactly what was there, however late', async (_, link, change) => {
  await launch(data, link);
  const before = stored();
  await change();
  expect(stored()).not.toEqual(before);
  await wait(HOUR);
  await tap('Undo');
  expect(stored()).toEqual(before);
  notSee('Undo');
});

test.each([
  ['the next change', taps([/^Cook,/, 'checkbox'])],
  ['leaving the screen', taps(['Today', 'tab'], ['Schedule', 'tab'])],
])('the offer ends with %s', async (_, moveOn) => {
  await launch(data, '/schedule');
  await choose('Read', 'Remove');
  see('Undo');
  await moveOn();
  notSee('Undo');
});

test('a skipped item that is ticked and unticked is skipped again, even after a restart', async () => {
  await launch(data, '/schedule');
  await tap(/^Sing,/, 'checkbox');
  await restart('/schedule');
  await tap(/^Sing,/, 'checkbox');
  expect(stored().items).toEqual(data.items);
});

test.each([
  ['/schedule', /^Cook,/, 'checkbox', true],
  ['/suggestions', /^Sing/, 'checkbox', false],
  ['/library', 'Favorite: Read', 'checkbox', true],
  ['/library', 'Okay', 'checkbox', true],
  ['/settings', 'Include descriptions', 'switch', true],
])('on %s, a double tap on %s changes it once', async (link, name, role, checked) => {
  await launch(data, link);
  await doubleTap(name, role);
  expect(labels(role, { name, checked })).toHaveLength(1);
});
