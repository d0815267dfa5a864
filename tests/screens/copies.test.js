import { Platform } from 'react-native';

import { clearAllData, launch, notSee, pause, restart, screen, see, stored, tap, type, wait } from '../support/app';
import { device, resetDevice, sizeOf } from '../support/device';
import { history } from '../support/history';
import { activity, checkIn, copyOf, forecast, MINUTE, MORNING, repeat } from '../support/records';

const mine = () => {
  const data = history({ days: 40, activityCount: 6, itemsPerDay: 2 });
  data.checkIns[0].note = 'قراءة 👩🏽‍🦽\n"two" lines\u2028';
  return {
    ...data,
    repeats: [repeat(data.activities[0])],
    settings: { displayName: 'Zoë', unit: 'F' },
    weather: forecast(MORNING),
  };
};
const other = { activities: [activity('Other')], checkIns: [checkIn('low', { date: '2024-05-01' })] };

async function saveCopy() {
  await tap('Save a copy');
  see(/your notes too, and it is not locked/);
  await tap('Save the file');
  return device.sharedFiles.at(-1).text;
}

async function pick(contents) {
  device.fileToPick = contents;
  await tap('Restore from a copy');
}

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ['as it was saved', (text) => text],
  ['with a byte order mark and other line ends', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ['indented, with its keys in another order', (text) => JSON.stringify(JSON.parse(text), reversed, 4)],
  ['saved again as Latin-1', (text) => Buffer.from(text, 'latin1')],
])('a copy %s brings everything to a new phone, but not the place or the consent', async (_, handle) => {
  await launch(mine(), '/settings');
  const before = stored();
  see('No copy made yet');
  const text = await saveCopy();
  see('Last copy made Thu 14 Jan 2027, 08:00');
  expect(text).not.toMatch(/33\.87|151\.21|location/);

  await screen.unmount();
  await pause();
  resetDevice();
  await launch();
  await pick(handle(text));
  see('It holds 6 activities, 80 plan items, 1 repeat and 80 check-ins, from December 2026 to January 2027.');
  expect([device.writes, device.files]).toEqual([[], {}]);
  await tap('Restore');
  await pause();
  see('0/3');
  expect(device.spoken).toContain('Your copy is restored');
  expect(stored()).toEqual({
    ...before,
    weather: undefined,
    settings: { ...before.settings, locationEnabled: false, locationAsked: false },
  });
});

test('over other data it says so, offers a copy first, and replaces without merging', async () => {
  await launch(mine(), '/settings');
  await pick(copyOf(other));
  see(/^It will replace everything on this device: 6 activities/);
  await tap('Save a copy first');
  expect(JSON.parse(device.sharedFiles[0].text).rows.activities).toHaveLength(6);
  await tap('Restore');
  expect(stored()).toMatchObject({
    ...other,
    items: [],
    repeats: [],
    settings: { displayName: '', locationEnabled: true },
  });
});

const NOT_A_COPY = /^That is a picture or another kind of file/;
test.each([
  ['a photo', () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]), NOT_A_COPY],
  ['an empty file', () => ' \n', /^That file is empty/],
  ['a cut file', () => copyOf(other).slice(0, -9), /^That file is cut short/],
  ["another app's JSON", () => '{"format":2,"rows":{}}', /another app’s data/],
  ['a list', () => '[]', /another app’s data/],
  ['a newer format', () => copyOf(other).replace('"format":2', '"format":99'), /saved by a newer version/],
  ['a file over 64 MB', () => ({ length: 65 * 1024 * 1024 }), /^That file is over 64 MB/],
])('%s gets a message that names the cause, and changes nothing', async (_, contents, message) => {
  await launch(mine(), '/settings');
  await pick(contents());
  see(message);
  notSee('Restore');
  expect([device.writes, device.files]).toEqual([[], {}]);
});

test('a copy too big for the store is refused, with the old data intact and still saving', async () => {
  await launch(other, '/settings');
  const before = { ...device.texts };
  device.capacity = sizeOf(before) + 20_000;
  await pick(copyOf(mine()));
  await tap('Restore');
  see(/^This device has no room for that copy/);
  expect(device.texts).toEqual(before);
  await tap('Close');
  await type('Display name', 'Sam');
  expect(stored().settings.displayName).toBe('Sam');
});

test('a damaged record in a copy costs only itself, and its text goes into the next copy', async () => {
  await launch({}, '/settings');
  await pick(copyOf({ activities: [activity('Good'), activity('Bad', { durationMin: '15' })] }));
  see('Partly damaged: Your activity library. The rest will be restored.');
  await tap('Restore');
  await restart('/settings');
  const { rows: saved } = JSON.parse(await saveCopy());
  expect(saved.activities).toMatchObject([{ name: 'Good' }]);
  expect(saved['set-aside:1:planner:activities']).toContain('"Bad"');
});

test.each([
  ['by itself', () => wait(5 * MINUTE)],
  ['at the next launch', () => restart()],
  ['with Clear all data', () => clearAllData()],
])('the temporary file goes %s', async (_, then) => {
  device.files['cache/http-cache/journal'] = 'lat=-33.87';
  await launch(other, '/settings');
  await saveCopy();
  expect(Object.keys(device.files)).toEqual(Platform.OS === 'ios' ? [] : ['cache/copies/day-planner-2027-01-14.json']);
  await then();
  expect(device.files).toEqual({});
});
