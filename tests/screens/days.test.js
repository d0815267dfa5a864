import { checkInAs, comeBackAt, launch, notSee, restart, rows, see, stored, tap, wait } from '../support/app';
import { device } from '../support/device';
import { activity, checkIn, doneItem, forecast, HOUR, item, MINUTE, MORNING } from '../support/records';

/** An instant by the clock on the wall, in the zone that the device is in. */
const at = (local) => new Date(local).getTime();

// Each zone with the days on which its clocks change in 2027.
describe.each([
  ['Australia/Sydney', '2027-04-04', '2027-10-03', 'Sat 3 Apr', 'Sat 2 Oct'],
  ['Australia/Adelaide', '2027-04-04', '2027-10-03', 'Sat 3 Apr', 'Sat 2 Oct'],
  ['Australia/Lord_Howe', '2027-04-04', '2027-10-03', 'Sat 3 Apr', 'Sat 2 Oct'],
  ['America/Los_Angeles', '2027-11-07', '2027-03-14', 'Sat 6 Nov', 'Sat 13 Mar'],
  ['UTC', '2027-04-04', '2027-10-03', 'Sat 3 Apr', 'Sat 2 Oct'],
])('in %s', (zone, longDay, shortDay, beforeLong, beforeShort) => {
  beforeEach(() => setTimeZone(zone));

  test.each(['08:00', '23:30'])('records made at %s carry the local date', async (time) => {
    jest.setSystemTime(at(`2027-01-14T${time}`));
    await launch({ activities: [activity('Read')] });
    see('Thursday 14 January');
    await checkInAs('Okay');
    await tap('Add to today');
    expect(stored()).toMatchObject({ checkIns: [{ date: '2027-01-14' }], items: [{ date: '2027-01-14' }] });
  });

  test('Suggestions left open past midnight adds nothing to yesterday', async () => {
    jest.setSystemTime(at('2027-01-31T23:58'));
    await launch({ activities: [activity('Read')] });
    await checkInAs('Okay');
    await wait(2 * MINUTE);
    see("It's a new day");
    notSee('Add to today');
    await tap('Check in');
    await tap('Low energy', 'radio');
    await tap('Save');
    await tap('Add to today');
    expect(stored().items).toMatchObject([{ date: '2027-02-01' }]);
  });

  test('the next morning starts fresh', async () => {
    jest.setSystemTime(at('2027-01-14T21:00'));
    await launch({ checkIns: [checkIn('low')], items: [item(activity('Read'))] }, '/schedule');
    await comeBackAt(at('2027-01-15T07:00'));
    see('Today, Fri 15 Jan');
    see('Nothing planned');
    await tap('Today', 'tab');
    see('How are you feeling?');
    expect(stored().items).toMatchObject([{ status: 'planned' }]);
  });

  test.each([
    [longDay, beforeLong, 1],
    [shortDay, beforeShort, -1],
  ])('%s, when the clocks change, is one day that ends at midnight', async (day, dayBefore, lengthening) => {
    const length = at(`${day}T23:59`) + MINUTE - at(`${day}T00:00`);
    expect(Math.sign(length - 24 * HOUR)).toBe(zone === 'UTC' ? 0 : lengthening);
    jest.setSystemTime(at(`${day}T00:01`));
    await launch({ items: [item(activity('Read'), { date: day })] }, '/schedule');
    await comeBackAt(at(`${day}T23:59`));
    expect(rows()).toEqual(['Read']);
    await tap('Previous day');
    see(`Yesterday, ${dayBefore}`);
    await tap('Next day');
    await wait(MINUTE);
    see('Nothing planned');
    await tap('Previous day');
    expect(rows()).toEqual(['Read']);
  });

  test('ratings count for 30 days across a change of the clocks', async () => {
    const [plain, outside, inside] = ['Plain', 'Outside', 'Inside'].map((name) => activity(name));
    jest.setSystemTime(at('2027-04-10T00:10'));
    const items = [doneItem(outside, '2027-03-11', 5), doneItem(inside, '2027-03-12', 5)];
    await launch({ activities: [plain, outside, inside], items });
    await checkInAs('Okay');
    expect(rows()).toEqual(['Inside', 'Plain', 'Outside']);
  });
});

test('a tap that beats the midnight tick still adds nothing to yesterday', async () => {
  await launch({ activities: [activity('Read')], checkIns: [checkIn('okay')] }, '/suggestions');
  jest.setSystemTime(at('2027-01-15T00:00:01'));
  await tap('Add to today');
  see(/It's a new day/);
  expect(stored().items).toEqual([]);
});

test('a Schedule that is out of sight says nothing at midnight', async () => {
  await launch({}, '/schedule');
  await tap('Today', 'tab');
  await comeBackAt(at('2027-01-15T00:05'));
  see('Friday 15 January');
  expect(device.spoken).toEqual([]);
});

test('a picker left open past midnight saves to the date it shows', async () => {
  await launch({ activities: [activity('Read')] }, '/schedule');
  await tap('Add');
  await tap(/^Read/);
  await comeBackAt(at('2027-01-15T00:05'));
  see('Thursday 14 January');
  await tap('Add to plan');
  see('Today, Fri 15 Jan');
  expect(device.spoken).toContain('Read added to Thu 14 Jan');
  await tap('Previous day');
  expect(rows()).toEqual(['Read']);
});

test.each(['by the arrows', 'by a link'])(
  'on a new day the Schedule is on the new today, after another was chosen %s',
  async (how) => {
    await launch({}, how === 'by a link' ? '/schedule?date=2027-01-15' : '/schedule');
    if (how === 'by the arrows') await tap('Next day');
    see('Tomorrow, Fri 15 Jan');
    see('Not today');
    await tap('Today', 'tab');
    await comeBackAt(at('2027-01-16T09:00'));
    await tap('Schedule', 'tab');
    see('Today, Sat 16 Jan');
    notSee('Not today');
  },
);

test("after a flight today is the system's, though the engine keeps the old zone, and no record shifts", async () => {
  await launch({ activities: [activity('Read')] });
  await checkInAs('Okay');
  await tap('Add to today');
  const before = stored();
  global.systemTimeZone = 'America/Los_Angeles';
  await comeBackAt(MORNING + HOUR);
  expect(new Date().getDate()).toBe(14);
  see('Today, Wed 13 Jan');
  await tap('Next day');
  expect(rows()).toEqual(['Read']);
  await restart();
  expect(stored()).toEqual(before);
});

test('with the clock set back, the check-in saved last is current and a forecast from the future is not valid', async () => {
  device.provider = () => Promise.reject(new Error('Network Error'));
  await launch({ activities: [activity('Walk', { outdoor: true })], weather: forecast(MORNING, { rain: 3 }) });
  await checkInAs('Energized');
  see('21°, rain');
  await comeBackAt(MORNING - 2 * HOUR);
  see('weather unknown');
  expect(device.requests).toHaveLength(1);
  await tap('Skip');
  await tap(/Check in again$/);
  await tap('Low energy', 'radio');
  await tap('Save');
  await restart();
  see('Feeling low energy');
});
