import { addItems, setStatus } from '@/storage/actions/plan';
import { MIGRATIONS } from '@/storage/persistence/migrations';
import { checkedIn } from '@/storage/slices/checkIns';
import { itemsAdded } from '@/storage/slices/items';
import { activitiesAdded } from '@/storage/slices/activities';
import sample from '../samples/format-1.json';
import { launch, rows, see, tap } from '../support/app';
import { device, failStorage, mendStorage } from '../support/device';
import { history } from '../support/history';
import { activity, fromStorage, toStorage } from '../support/records';
import { contents, openSession } from '../support/session';

test('the sample of format 1 opens whole', async () => {
  device.texts = { ...sample };
  jest.setSystemTime(Date.parse('2027-01-14T08:10+11:00'));
  expect(contents(await openSession())).toMatchObject(fromStorage(sample));
  await launch();
  see('Feeling low energy');
  see('61°F, Rain');
  await tap('Schedule', 'tab');
  expect(rows()).toEqual(['Short walk', 'Café 🇦🇺']);
});

test('ten years round-trip exactly, in small rows, and a tick writes one of them', async () => {
  const data = history({ days: 3653, activityCount: 300 });
  const first = await openSession();
  first.store.dispatch(activitiesAdded(data.activities));
  data.checkIns.forEach((record) => first.store.dispatch(checkedIn(record)));
  for (let index = 0; index < data.items.length; index += 10) {
    first.store.dispatch(itemsAdded({ date: data.items[index].date, items: data.items.slice(index, index + 10) }));
  }
  await first.close();
  expect(Math.max(...Object.values(device.texts).map((text) => Buffer.byteLength(text)))).toBeLessThan(150_000);

  const second = await openSession();
  const { activities, items, checkIns } = contents(second);
  expect(JSON.stringify({ activities, items, checkIns }) === JSON.stringify(data)).toBe(true);
  expect(Object.values(second.store.getState().items).every(Object.isFrozen)).toBe(true);
  device.writes = [];
  second.store.dispatch(setStatus(items.at(-1), 'done'));
  await second.save();
  expect(device.writes).toEqual([['set', 'planner:items:2027-01']]);
});

test('a row that Android could not read back is reported as unsaved, not written', async () => {
  const session = await openSession();
  const picks = Array(100).fill({ activity: activity('👨‍👩‍👧‍👦'.repeat(40)), startTime: null, durationMin: null });
  for (let day = 10; day < 30; day += 1) {
    session.store.dispatch(addItems(`2027-01-${day}`, picks, 'manual'));
    await session.save();
  }
  expect(Buffer.byteLength(device.texts['planner:items:2027-01'])).toBeLessThan(2 * 1024 * 1024);
  expect(session.store.getState().health.unsaved).toBe(true);
});

describe('a migration', () => {
  const rename = (texts) =>
    new Map([['planner:activities', texts.get('planner:activities').replace('"Old"', '"New"')]]);
  beforeEach(() => (device.texts = toStorage({ activities: [activity('Old')] })));
  afterEach(() => MIGRATIONS.pop());

  test('writes the version last, so one cut short runs again', async () => {
    MIGRATIONS.push(rename);
    failStorage(['set'], 'activities');
    await expect(openSession()).rejects.toThrow();
    expect(device.texts['planner:format']).toBe('1');
    mendStorage();
    expect(contents(await openSession()).activities).toMatchObject([{ name: 'New' }]);
    expect(device.texts['planner:format']).toBe('2');
  });

  test('that throws leaves storage untouched', async () => {
    MIGRATIONS.push(() => {
      throw new Error('A faulty migration.');
    });
    await launch();
    see('Your data could not be opened');
    expect(device.writes).toEqual([]);
  });
});
