import * as fc from 'fast-check';

import { STARTERS } from '@/data/starters';
import { currentDay } from '@/services/clock';
import { checkIn } from '@/storage/actions/checkIns';
import { addActivities, addStarters, changeActivity, deleteActivity } from '@/storage/actions/library';
import { changeItem, planActivity, setStatus, takeOffPlan } from '@/storage/actions/plan';
import { addSuggested } from '@/storage/actions/suggestions';
import { readCopy } from '@/storage/persistence/copy';
import { activitiesReordered } from '@/storage/slices/activities';
import { settingsChanged } from '@/storage/slices/settings';
import sample from '../samples/format-1.json';
import { device, dieAfterWrites, failStorage, mendStorage, resetDevice } from '../support/device';
import { history } from '../support/history';
import { activity, copyOf, daysFrom, fromStorage, HOUR, LEVELS, MORNING } from '../support/records';
import { contents, openSession } from '../support/session';

const nth = (list, n) => list[n % list.length];

/** Real actions. Each gives nothing when it has nothing to act on. */
const ACTIONS = {
  starters: () => addStarters(),
  create: (_, n) => addActivities([{ ...STARTERS[0], name: `Own ${n}` }]),
  rename: ({ activities }, n) => activities[0] && changeActivity(nth(activities, n).id, { name: `Renamed ${n}` }),
  delete: ({ activities }, n) => activities[0] && deleteActivity(nth(activities, n).id),
  reorder: ({ activities }) => activitiesReordered(activities.map(({ id }) => id).reverse()),
  checkIn: (_, n) => checkIn(nth(LEVELS, n), `Note ${n}`),
  suggest: ({ activities }) => addSuggested(currentDay(), activities.slice(0, 3)),
  plan: ({ activities }, n) =>
    activities[0] &&
    planActivity(
      daysFrom(currentDay(), n - 20),
      activities[0],
      { startTime: '09:00', durationMin: 5 },
      n % 4 ? [] : [n % 7],
    ),
  finish: ({ items }, n) => items[0] && setStatus(nth(items, n), 'done'),
  rate: ({ items }, n) => items[0] && changeItem(nth(items, n), { rating: (n % 5) + 1 }),
  remove: ({ items }, n) => items[0] && takeOffPlan(nth(items, n), 'day'),
  name: (_, n) => settingsChanged({ displayName: `Name ${n}` }),
};
const EVENTS = [
  'wait',
  'wait',
  'nextWeek',
  'failWrites',
  'mend',
  'restart',
  'kill',
  'kill',
  'failedOpening',
  'restore',
];

const COPY = copyOf({ ...history({ days: 50, activityCount: 3, itemsPerDay: 1 }), settings: { displayName: 'Copy' } });
const FORMAT_1 = {
  ...sample,
  'planner:set-aside:1:planner:activities': JSON.stringify([activity('Lost'), { id: 'bad' }]),
};

async function startRestore(session) {
  session.closeForRestoring(readCopy(COPY, session.store.getState()).data, () => {}).then(openSession);
  await jest.advanceTimersByTimeAsync(100);
}

/** The data in the pieces that are each saved whole: the library, the display name, and each month. */
function pieces(session) {
  const { activities, items, checkIns, repeats, settings } = contents(session);
  const found = {
    repeats: JSON.stringify(repeats),
    activities: JSON.stringify(activities),
    name: settings.displayName,
  };
  for (const record of [...items, ...checkIns]) {
    const key = `${record.level ? 'checkIns' : 'items'} ${record.date.slice(0, 7)}`;
    found[key] = (found[key] ?? '') + JSON.stringify(record);
  }
  return found;
}

async function run(texts, steps) {
  resetDevice();
  device.texts = { ...texts };
  jest.setSystemTime(MORNING);
  let session = await openSession();
  // Every state since the last one known to be saved. After a kill, each piece must come from one of them.
  let states = [pieces(session)];

  async function reopen(readFails) {
    const texts = { ...device.texts };
    jest.clearAllTimers();
    if (readFails) {
      failStorage(['get', 'list']);
      await expect(openSession()).rejects.toThrow();
      expect(device.texts).toEqual(texts);
    }
    mendStorage();
    session = await openSession();
    const found = pieces(session);
    expect(FORMAT_1).toMatchObject(session.store.getState().setAside);
    for (const key of Object.keys(Object.assign({}, found, ...states))) {
      expect(states.map((state) => state[key])).toContain(found[key]);
    }
    states = [found];
  }

  /** Lets `n` more rows through. The next write never ends, as when the process dies. */
  async function kill(n) {
    dieAfterWrites(n);
    session.save();
    await jest.advanceTimersByTimeAsync(20);
  }

  for (const [step, n] of [...steps, ['restart', 0]]) {
    const action = ACTIONS[step]?.(contents(session), n);
    if (action) {
      session.store.dispatch(action);
      states.push(pieces(session));
    } else if (step === 'wait') {
      await jest.advanceTimersByTimeAsync(6000);
      // With no notice showing, the person is entitled to think that it is saved.
      if (!session.store.getState().health.unsaved) states = [pieces(session)];
    } else if (step === 'nextWeek') jest.setSystemTime(Date.now() + 7 * 24 * HOUR);
    else if (step === 'failWrites') failStorage(['set', 'remove'], nth(['', 'items', 'activities', 'format'], n));
    else if (step === 'mend') mendStorage();
    else if (step === 'restart') {
      mendStorage();
      await session.close();
      states = [pieces(session)];
      await reopen();
    } else if (step === 'restore') {
      mendStorage();
      await session.save();
      const restored = readCopy(COPY, session.store.getState()).data;
      const wholes = (states = [pieces(session), pieces({ store: { getState: () => restored } })]);
      dieAfterWrites(n % 40);
      await startRestore(session);
      await reopen();
      expect(wholes).toContainEqual(pieces(session));
    } else if (step === 'kill' || step === 'failedOpening') {
      await kill(n % 4);
      await reopen(step === 'failedOpening');
    }
  }
}

test('whatever was saved is there after any run of actions, faults, restores, kills and restarts', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), 'plan', 'plan', ...EVENTS), fc.nat(90));
  return fc.assert(
    fc.asyncProperty(fc.constantFrom({}, FORMAT_1), fc.array(step, { maxLength: 50, size: 'max' }), run),
    { seed: 4, numRuns: 150 },
  );
});

/** Kills the work at its first write, then at its second, and so on. Gives what the next launch finds each time. */
async function killedAtEveryWrite(work) {
  const found = [];
  for (let count = 0; count === 0 || found.at(-1).cutShort; count += 1) {
    resetDevice();
    device.texts = { ...FORMAT_1 };
    dieAfterWrites(count);
    await work(await openSession());
    const cutShort = device.writes.length === count;
    jest.clearAllTimers();
    mendStorage();
    await (await openSession()).close();
    found.push({ cutShort, texts: JSON.stringify(Object.entries(device.texts).sort()) });
  }
  return found.map(({ texts }) => texts);
}

test('the migration from format 1 gives the same data wherever it is killed', async () => {
  const found = await killedAtEveryWrite(() => jest.advanceTimersByTimeAsync(100));
  expect([found.length, new Set(found).size]).toEqual([5, 1]);
  expect(fromStorage(device.texts).activities).toHaveLength(14);
});

test('a restore leaves all of the old data or all of the new, and nothing else, wherever it is killed', async () => {
  const found = await killedAtEveryWrite(startRestore);
  expect(found.length).toBeGreaterThan(30);
  expect([...new Set(found)]).toEqual([expect.stringContaining('Zoë'), expect.stringContaining('Copy')]);
});

test('in a store of any size, a restore is refused or goes all the way', async () => {
  const outcomes = new Set();
  for (let capacity = 25_000; capacity < 45_000; capacity += 500) {
    resetDevice();
    device.capacity = capacity;
    const session = await openSession();
    session.closeForRestoring(readCopy(COPY, session.store.getState()).data, () => {}).catch(() => {});
    await jest.advanceTimersByTimeAsync(100);
    outcomes.add(contents(await openSession()).items.length);
  }
  expect([...outcomes]).toEqual([0, 50]);
});
