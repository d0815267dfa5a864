import { deleteActivity } from '@/storage/actions/library';
import { addItems, newItem, setStatus } from '@/storage/actions/plan';
import { readCopy, writeCopy } from '@/storage/persistence/copy';
import { MIGRATIONS } from '@/storage/persistence/migrations';
import { activitiesAdded } from '@/storage/slices/activities';
import { checkInSaved } from '@/storage/slices/checkIns';
import { planChanged } from '@/storage/slices/items';
import copy2 from '../samples/copy-format-2.json';
import sample from '../samples/format-1.json';
import sample2 from '../samples/format-2.json';
import { control, launch, rows, see, tap } from '../support/app';
import { device, failStorage, mendStorage, resetDevice, sizeOf } from '../support/device';
import { history } from '../support/history';
import { activity, fromStorage, item, repeat, toStorage } from '../support/records';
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
  await tap('Library', 'tab');
  await tap(/^Quiet break/);
  expect(control('Suggest after a check-in', 'switch')).toBeChecked();
  expect(device.texts).toEqual({ ...sample, 'planner:format': '2', 'planner:weather': expect.any(String) });
});

test('the sample of format 1 opens in a store with no room to migrate it', async () => {
  device.texts = { ...sample };
  device.capacity = sizeOf(sample);
  expect(contents(await openSession())).toMatchObject(fromStorage(sample));
});

test('a clearing that format 1 began is finished', async () => {
  device.texts = { ...sample, 'planner:clearing': '1' };
  await openSession();
  expect(device.texts).toEqual({});
});

test('the samples of format 2, stored and as a copy, open whole', async () => {
  await launch(sample2, '/schedule');
  expect(rows()).toEqual(['Short walk', 'Stretch', 'Café 🇦🇺']);
  expect(device.writes).toEqual([]);
  const session = await openSession();
  expect(contents(session)).toEqual(fromStorage(sample2));
  const state = session.store.getState();
  const { data, damaged } = readCopy(JSON.stringify(copy2), state);
  expect([damaged, { ...state, ...data }]).toEqual(['', state]);
});

test('rows are written so that a delete cut short can be done again, and the version goes last', async () => {
  const swim = activity('Swim');
  const data = {
    activities: [swim],
    items: [item(swim), item(swim, { date: '2027-01-20' }), item(swim, { date: '2027-02-01' })],
    repeats: [repeat(swim)],
  };
  device.texts = { ...toStorage(data), 'planner:format': '1' };
  const session = await openSession();
  session.store.dispatch(deleteActivity(swim.id));
  await session.save();
  expect(device.writes.map((write) => write.join(' ').replace('planner:', ''))).toEqual([
    'remove items:2027-02',
    'set items:2027-01',
    'set repeats',
    'set activities',
    'set format',
  ]);
});

test('ten years round-trip exactly through storage and a copy, in small rows, and a tick writes one of them', async () => {
  const data = history({ days: 3653, activityCount: 300 });
  const first = await openSession();
  first.store.dispatch(activitiesAdded(data.activities));
  data.checkIns.forEach((record) => first.store.dispatch(checkInSaved(record)));
  for (let index = 0; index < data.items.length; index += 10) {
    first.store.dispatch(planChanged({ put: data.items.slice(index, index + 10) }));
  }
  await first.close();
  expect(Math.max(...Object.values(device.texts).map((text) => Buffer.byteLength(text)))).toBeLessThan(150_000);

  const progress = [];
  const saving = writeCopy((await openSession()).store.getState(), '', () => {});
  await jest.advanceTimersByTimeAsync(1000);
  resetDevice();
  const empty = await openSession();
  const restoring = empty.closeForRestoring(readCopy(await saving, empty.store.getState()).data, (done) =>
    progress.push(done),
  );
  await jest.advanceTimersByTimeAsync(1000);
  await restoring;
  expect(progress.length).toBeGreaterThan(10);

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
  const family = activity('👨‍👩‍👧‍👦'.repeat(40));
  const dayOf = (date) =>
    Array.from({ length: 100 }, () => newItem(date, family, { startTime: null, durationMin: null }, 'manual'));
  for (let day = 10; day < 30; day += 1) {
    session.store.dispatch(addItems(`2027-01-${day}`, dayOf(`2027-01-${day}`)));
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
    await (await openSession()).close();
    expect(device.texts['planner:format']).toBe('2');
    mendStorage();
    await (await openSession()).close();
    expect(fromStorage(device.texts).activities).toMatchObject([{ name: 'New' }]);
    expect(device.texts['planner:format']).toBe('3');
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
