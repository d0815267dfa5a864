import { fireEvent } from '@testing-library/react-native';

import {
  checkInAs,
  choose,
  clearAllData,
  control,
  launch,
  libraryRows,
  notSee,
  pause,
  restart,
  rows,
  screen,
  see,
  setAppState,
  stored,
  tap,
  type,
  wait,
} from '../support/app';
import { device, dieAfterWrites, failStorage, gate, mendStorage, sizeOf } from '../support/device';
import { history } from '../support/history';
import { phone } from '../support/phone';
import {
  activity,
  checkIn,
  doneItem,
  forecast,
  fromStorage,
  item,
  MINUTE,
  MORNING,
  repeat,
  TODAY,
  toStorage,
} from '../support/records';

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

  test('a row that iOS fails to read and then stops listing is named, and nothing is written until the person gives it up', async () => {
    fillStorage();
    phone.breakReads('lose');
    await launch();
    await tap('Try again');
    await tap('Try again');
    see('Your activity library');
    expect(device.writes).toEqual([]);
    await tap('Open without it');
    await tap('Lose it and open');
    see('0/1');
  });

  test('data from a newer release asks for an update and is left alone', async () => {
    fillStorage({ 'planner:format': '3', [JANUARY]: '{"a":"new shape"}' });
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
      await restart();
      see(/^Partly damaged: Plans for December 2026\./);
      see('0/1');
      await tap('OK');
      await restart();
      notSee(/^Partly damaged/);
      expect(device.texts[`planner:set-aside:1:${DECEMBER}`]).toBe(text);
    },
  );

  test('never replaces an earlier copy', async () => {
    fillStorage({ [DECEMBER]: 'second', [`planner:set-aside:1:${DECEMBER}`]: 'first' });
    await launch();
    expect(Object.values(device.texts)).toEqual(expect.arrayContaining(['first', 'second']));
  });

  test('in a full store opens the rest, and is not written over until its text is safe', async () => {
    const before = fillStorage({ [JANUARY]: 'damaged'.repeat(200) });
    device.capacity = sizeOf(before) + 20;
    await launch();
    await checkInAs('Okay');
    await tap('Add to today');
    see(UNSAVED);
    expect(device.texts[JANUARY]).toBe(before[JANUARY]);
    device.capacity = Infinity;
    await tap('Try saving again');
    expect(device.texts[`planner:set-aside:1:${JANUARY}`]).toBe(before[JANUARY]);
    expect(JSON.parse(device.texts[JANUARY])).toHaveLength(1);
  });

  const CASES = [
    ['activities', 'planner:activities', (text) => text.replace(/"durationMin":\w+/, '"durationMin":"15"')],
    ['items', JANUARY, (text) => text.replace(/"rating":\w+/, '"rating":0')],
    ['items', JANUARY, (text) => text.replace('"status":"', '"status":')],
    ['items', JANUARY, (text) => text.slice(0, -30)],
    ['checkIns', 'planner:checkIns:2027-01', (text) => text.replace('"note":""', '"note":null')],
  ];

  test.each(CASES)('of %s loses only its damaged record (%#)', async (slice, key, damage) => {
    const data = history({ days: 10, activityCount: 30 });
    data.checkIns[3].note = 'Braces },{"id":"in a note"} and a \\';
    device.texts = toStorage(data);
    const text = (device.texts[key] = damage(device.texts[key]));
    await launch();
    expect(stored()[slice]).toHaveLength(data[slice].length - 1);
    expect(data[slice]).toEqual(expect.arrayContaining(stored()[slice]));
    expect(device.texts[`planner:set-aside:1:${key}`]).toBe(text);
  });

  test('that lacks only its last byte, or one setting, loses nothing else', async () => {
    const texts = toStorage({
      ...history({ days: 3, activityCount: 5 }),
      repeats: [repeat(activity('Dose'))],
      settings: { displayName: 'Zoë "Z"', unit: 'F' },
    });
    for (const [key, text] of Object.entries(texts))
      device.texts[key] = text.replace('"locationAsked":false,', '').slice(0, -1);
    await launch();
    expect(stored()).toEqual(fromStorage(texts));
  });

  test('that format 1 set aside whole gives its good records back, once, beside what was added since', async () => {
    const [lost, bad, since] = ['Lost', 'Bad', 'Since'].map((name) => activity(name, { sortOrder: 0 }));
    await launch(
      {
        ...toStorage({ activities: [since], settings: { unit: 'F' } }),
        'planner:format': '1',
        'planner:set-aside:1:planner:activities': JSON.stringify([lost, { ...bad, durationMin: '15' }]),
        'planner:set-aside:1:planner:settings': '{"unit":"C","displayName":"Zoë","locationEnabled":true}',
      },
      '/library',
    );
    expect(libraryRows()).toEqual(['Since', 'Lost']);
    expect(stored().settings).toMatchObject({ unit: 'F', displayName: 'Zoë', locationEnabled: false });
    await choose('Lost', 'Delete');
    await tap('Delete');
    await restart('/library');
    expect(libraryRows()).toEqual(['Since']);
  });

  test('of settings does not bring back the welcome or keep the place', async () => {
    fillStorage({ 'planner:settings': '{"unit":"K"}' });
    await launch();
    see(/^Partly damaged: Your settings\./);
    see('0/1');
    expect(stored().weather).toBeUndefined();
  });

  test('of weather is only a cache, and is dropped', async () => {
    fillStorage({ 'planner:weather': '{"lat":-33.87,' });
    await launch();
    notSee(/^Partly damaged/);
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

  test('a change that is not stored gets the warning, and no word of having been saved', async () => {
    await tap('Library', 'tab');
    for (const failing of [false, true]) {
      if (failing) failStorage(['set']);
      device.spoken = [];
      await tap(/^Read,/);
      await tap('Save');
      expect(device.spoken.includes('Activity saved')).toBe(!failing);
      expect(screen.queryAllByTestId('toast', { includeHiddenElements: true })).toHaveLength(failing ? 0 : 1);
    }
    see(UNSAVED);
  });

  test('a full store has a way out: a copy with the unsaved changes, then the oldest year goes', async () => {
    device.capacity = sizeOf(device.texts);
    await tap(/^Read/, 'checkbox');
    await tap('Make room');
    expect(control('Remove 2026')).toBeDisabled();
    await tap('Save a copy');
    expect(JSON.parse(device.sharedFiles[0].text).rows).toMatchObject({
      'items:2026-12': [{ rating: 5 }],
      'items:2027-01': [{ status: 'done' }],
    });
    await tap('Remove 2026');
    expect(device.texts[DECEMBER]).toBeDefined();
    await tap('Remove');
    notSee(UNSAVED);
    expect(stored().items).toMatchObject([{ date: TODAY, status: 'done' }]);
  });

  test('going to the background writes at once, with no timer', async () => {
    await fireEvent.press(control(/^Read/, 'checkbox'));
    expect(device.writes).toEqual([]);
    await setAppState('background');
    expect(stored().items[1].status).toBe('done');
  });

  test('a crash in a screen leads back to Today, with even unsaved changes whole', async () => {
    phone.breakStatistics();
    failStorage(['set']);
    await tap(/^Read/, 'checkbox');
    await tap('Statistics', 'tab');
    see('Something went wrong');
    await tap('Go to Today');
    see('1/1');
    device.mend();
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
    await clearAllData('delete');
    see('Nothing was cleared. Type DELETE in capitals.');
    expect(device.writes).toEqual([]);
  });

  test('leaves nothing, returns to first launch, and nothing comes back', async () => {
    failStorage(['set'], 'settings');
    await type('Display name', 'Unsaved');
    await clearAllData();
    mendStorage();
    await wait(MINUTE);
    expect(device.texts).toEqual({ 'another-app': 'theirs' });
    await tap('Add starter activities');
    await restart('/schedule');
    expect(rows()).toEqual([]);
    expect(stored()).toMatchObject({ items: [], checkIns: [], settings: { displayName: '', locationAsked: false } });
  });

  test.each([1, 2, 4, 6])('in a full store, killed after %d writes, is finished at the next launch', async (count) => {
    device.capacity = sizeOf(device.texts);
    dieAfterWrites(count);
    await clearAllData();
    mendStorage();
    await restart();
    see('Add my first activity');
    expect(device.texts).toEqual({ 'another-app': 'theirs' });
  });

  test('works on a store that takes no write at all', async () => {
    failStorage(['set']);
    await clearAllData();
    see('Add my first activity');
    expect(device.texts).toEqual({ 'another-app': 'theirs' });
  });

  test.each([
    ['at the next launch', () => restart()],
    ['by Try again', () => tap('Try again')],
  ])('cut short, is finished %s', async (_, finish) => {
    failStorage(['remove'], JANUARY);
    await clearAllData();
    see('Your data is not fully cleared yet');
    mendStorage();
    await finish();
    see('Add my first activity');
    expect(device.texts).toEqual({ 'another-app': 'theirs' });
  });
});
