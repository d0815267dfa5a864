import * as fc from 'fast-check';

import { addActivities, addStarters, changeActivity, deleteActivity } from '@/storage/actions/library';
import { addItems, addSuggested, checkIn, rate, setStatus } from '@/storage/actions/plan';
import { activitiesReordered } from '@/storage/slices/activities';
import { itemRemoved } from '@/storage/slices/items';
import { settingsChanged } from '@/storage/slices/settings';
import { currentDay } from '@/services/clock';
import { STARTERS } from '@/data/starters';
import { device, failStorage, mendStorage, resetDevice } from '../support/device';
import { daysFrom, HOUR, LEVELS, MORNING } from '../support/records';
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
    addItems(
      daysFrom(currentDay(), n - 20),
      [{ activity: activities[0], startTime: '09:00', durationMin: 5 }],
      'manual',
    ),
  finish: ({ items }, n) => items[0] && setStatus(nth(items, n), 'done'),
  rate: ({ items }, n) => items[0] && rate(nth(items, n), (n % 5) + 1),
  remove: ({ items }, n) => items[0] && itemRemoved(nth(items, n)),
  name: (_, n) => settingsChanged({ displayName: `Name ${n}` }),
};
const EVENTS = ['wait', 'wait', 'nextWeek', 'failWrites', 'mend', 'restart', 'kill', 'kill', 'failedOpening'];

/** The data in the pieces that are each saved whole: the library, the display name, and each month. */
function pieces(session) {
  const { activities, items, checkIns, settings } = contents(session);
  const found = { activities: JSON.stringify(activities), name: settings.displayName };
  for (const record of [...items, ...checkIns]) {
    const key = `${record.level ? 'checkIns' : 'items'} ${record.date.slice(0, 7)}`;
    found[key] = (found[key] ?? '') + JSON.stringify(record);
  }
  return found;
}

async function run(steps) {
  resetDevice();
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
    expect(session.store.getState().health.unreadable).toEqual([]);
    for (const key of Object.keys(Object.assign({}, found, ...states))) {
      expect(states.map((state) => state[key])).toContain(found[key]);
    }
    states = [found];
  }

  /** Lets `n` more rows through. The next write never ends, as when the process dies. */
  async function kill(n) {
    let left = n;
    device.beforeStorage = () => left-- <= 0 && new Promise(() => {});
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
    } else if (step === 'kill' || step === 'failedOpening') {
      await kill(n % 4);
      await reopen(step === 'failedOpening');
    }
  }
}

test('whatever was saved is there after any run of actions, faults, kills and restarts', () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(ACTIONS), 'plan', 'plan', ...EVENTS), fc.nat(90));
  return fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), run), { seed: 4, numRuns: 150 });
});
