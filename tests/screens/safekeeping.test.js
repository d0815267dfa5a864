import { fireEvent } from '@testing-library/react-native';

import * as statistics from '@/logic/statistics';
import {
  checkInAs,
  control,
  launch,
  notSee,
  pause,
  restart,
  rows,
  see,
  setAppState,
  stored,
  tap,
  type,
  wait,
} from '../support/app';
import { device, failStorage, gate, mendStorage } from '../support/device';
import { activity, checkIn, doneItem, forecast, item, MINUTE, MORNING, toStorage } from '../support/records';

const UNSAVED = /^Your latest changes are not saved yet/;
const JANUARY = 'planner:items:2027-01';
const DECEMBER = 'planner:items:2026-12';

function fillStorage(changes) {
  const read = activity('Read');
  const data = {
    activities: [read],
    items: [doneItem(read, '2026-12-20', 5), item(read)],
    checkIns: [checkIn('okay', { date: '2027-01-02' })],
    weather: forecast(MORNING),
  };
  device.texts = { ...toStorage(data), ...changes };
  return { ...device.texts };
}

async function clearAll(word = ' DELETE ') {
  await tap('Clear all data');
  await type('Type DELETE to confirm', word);
  await tap('Clear everything');
}

describe('opening', () => {
  test('writes nothing', async () => {
    fillStorage();
    await launch();
    see('0/1');
    expect(device.writes).toEqual([]);
  });

  test('a slow read shows a calm screen, touches nothing, and opens when it ends', async () => {
    fillStorage();
    const disk = gate();
    device.beforeStorage = () => disk.opened;
    await launch();
    await wait(MINUTE);
    see('Opening is taking a while');
    disk.open();
    await pause();
    see('0/1');
    expect(device.writes).toEqual([]);
  });

  test('a slow read that wakes after Try again does not undo newer work', async () => {
    fillStorage({ [JANUARY]: 'damaged' });
    const disk = gate();
    device.beforeStorage = (operation) => operation === 'get' && disk.opened;
    await launch();
    await wait(6000);
    mendStorage();
    await tap('Try again');
    await checkInAs('Okay');
    await tap('Add to today');
    disk.open();
    await pause();
    expect(JSON.parse(device.texts[JANUARY])).toHaveLength(1);
  });

  test.each(['list', 'get'])('a failed %s touches nothing, and Try again opens the app', async (operation) => {
    fillStorage();
    failStorage([operation]);
    await launch();
    await wait(MINUTE);
    see('Your data could not be opened');
    mendStorage();
    await tap('Try again');
    see('0/1');
    expect(device.writes).toEqual([]);
  });

  test('data from a newer release asks for an update and is left alone', async () => {
    fillStorage({ 'planner:format': '2', [JANUARY]: '{"a":"new shape"}' });
    await launch();
    await wait(MINUTE);
    see('Please update the app');
    expect(device.writes).toEqual([]);
  });
});

describe('a damaged row', () => {
  test.each(['{"cut off', '', 'null', '{}', '[null]', '[{"id":"only"}]'])(
    '%j is set aside, and the rest opens',
    async (text) => {
      fillStorage({ [DECEMBER]: text });
      await launch();
      see(/^Could not be read: Plans for December 2026\./);
      see('0/1');
      await tap('OK');
      await restart();
      notSee(/^Could not be read/);
      expect(device.texts[`planner:set-aside:1:${DECEMBER}`]).toBe(text);
    },
  );

  test('never replaces an earlier copy', async () => {
    fillStorage({ [DECEMBER]: 'second', [`planner:set-aside:1:${DECEMBER}`]: 'first' });
    await launch();
    expect(Object.values(device.texts)).toEqual(expect.arrayContaining(['first', 'second']));
  });

  test('that cannot be copied keeps the app closed', async () => {
    const before = fillStorage({ [JANUARY]: 'damaged' });
    failStorage(['set']);
    await launch();
    see('Your data could not be opened');
    expect(device.texts).toEqual(before);
  });

  test('of settings does not bring back the welcome or keep the place', async () => {
    fillStorage({ 'planner:settings': '{"unit":"K"}' });
    await launch();
    see(/^Could not be read: Your settings\./);
    see('0/1');
    expect(stored().weather).toBeUndefined();
  });

  test('of weather is only a cache, and is dropped', async () => {
    fillStorage({ 'planner:weather': '{"lat":-33.87,' });
    await launch();
    notSee(/^Could not be read/);
    expect(JSON.stringify(device.texts)).not.toContain('33.87');
  });
});

describe('saving', () => {
  beforeEach(async () => {
    fillStorage();
    await launch(undefined, '/schedule');
  });

  test('writes only the month that changed', async () => {
    await tap(/^Read/, 'checkbox');
    expect(device.writes).toEqual([['set', JANUARY]]);
  });

  test.each([
    ['by itself', () => wait(5000)],
    ['on request', () => tap('Try saving again')],
  ])('a failed write keeps its notice until a retry %s succeeds', async (_, retry) => {
    failStorage(['set'], 'items');
    await tap(/^Read/, 'checkbox');
    await tap('Library', 'tab');
    await tap('Favorite: Read', 'checkbox');
    await retry();
    see(UNSAVED);
    mendStorage();
    await retry();
    notSee(UNSAVED);
    await restart();
    see('1/1');
  });

  test('going to the background writes at once, with no timer', async () => {
    await fireEvent.press(control(/^Read/, 'checkbox'));
    expect(device.writes).toEqual([]);
    await setAppState('background');
    expect(stored().items[1].status).toBe('done');
  });

  test('a crash in a screen leads back to Today, with even unsaved changes whole', async () => {
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    const crash = jest.spyOn(statistics, 'computeStatistics').mockImplementation(() => null.crash);
    failStorage(['set']);
    await tap(/^Read/, 'checkbox');
    await tap('Statistics', 'tab');
    see('Something went wrong');
    await tap('Go to Today');
    see('1/1');
    crash.mockRestore();
    quiet.mockRestore();
    await tap('Statistics', 'tab');
    see('Most done');
  });
});

describe('Clear all data', () => {
  beforeEach(async () => {
    fillStorage({ [`planner:set-aside:1:${DECEMBER}`]: 'old', 'another-app': 'theirs' });
    await launch();
    await tap('Settings');
  });

  test('needs DELETE in capitals', async () => {
    await clearAll('delete');
    see('Nothing was cleared. Type DELETE in capitals.');
    expect(device.writes).toEqual([]);
  });

  test('leaves nothing, returns to first launch, and nothing comes back', async () => {
    failStorage(['set'], 'settings');
    await type('Display name', 'Unsaved');
    await clearAll();
    mendStorage();
    await wait(MINUTE);
    expect(device.texts).toEqual({ 'another-app': 'theirs' });
    await tap('Add starter activities');
    await restart('/schedule');
    expect(rows()).toEqual([]);
    expect(stored()).toMatchObject({ items: [], checkIns: [], settings: { displayName: '', locationAsked: false } });
  });

  test('works on a full store', async () => {
    failStorage(['set']);
    await clearAll();
    see('Add my first activity');
    expect(device.texts).toEqual({ 'another-app': 'theirs' });
  });

  test.each([
    ['at the next launch', () => restart()],
    ['by Try again', () => tap('Try again')],
  ])('cut short, is finished %s', async (_, finish) => {
    failStorage(['remove'], JANUARY);
    await clearAll();
    see('Your data is not fully cleared yet');
    mendStorage();
    await finish();
    see('Add my first activity');
    expect(device.texts).toEqual({ 'another-app': 'theirs' });
  });
});
