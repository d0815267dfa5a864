// Repeats against a plain model, in which every day of a repeat is added by hand as an item of its own.
import * as fc from 'fast-check';

import { itemsBetween, weekdaysOfItem } from '@/logic/repeats';
import { buildShareText } from '@/logic/shareText';
import { computeStatistics } from '@/logic/statistics';
import { suggestActivities } from '@/logic/suggestions';
import { currentDay } from '@/services/clock';
import { changeActivity, deleteActivity } from '@/storage/actions/library';
import { changeItem, planActivity, reorderDay, replanFrom, takeOffPlan } from '@/storage/actions/plan';
import { selectDayItems } from '@/storage/selectors';
import { device, resetDevice } from '../support/device';
import { activity, daysFrom, HOUR, item, MORNING, TODAY, toStorage } from '../support/records';
import { openSession } from '../support/session';

const DAYS = Array.from({ length: 80 }, (_, index) => daysFrom(TODAY, index - 12));
const weekdayOf = (day) => (new Date(day).getUTCDay() + 6) % 7;
const nth = (list, n) => list[n % list.length];
const face = ({ date, activityId, nameSnapshot, startTime, durationMin, status, rating, source }) =>
  [date, activityId, nameSnapshot, startTime, durationMin, status, rating, source].join();

async function run(steps) {
  resetDevice();
  jest.setSystemTime(MORNING);
  device.texts = toStorage({ activities: ['A', 'B', 'C', 'D'].map((name) => activity(name)) });
  let session = await openSession();
  let byHand = [];
  let serial = 0;
  // A day that a repeat has been on, or was removed from, is not filled again.
  const removed = new Set();
  const handDay = (day) =>
    byHand
      .filter(({ date }) => date === day)
      .sort((a, b) => (a.startTime ?? 'z').localeCompare(b.startTime ?? 'z') || a.sortOrder - b.sortOrder);
  const drop = (matches) => (byHand = byHand.filter((each) => !matches(each)));

  function addByHand(of, dates, timing, series) {
    for (const date of dates) {
      const taken =
        series && (removed.has(series + date) || byHand.some((each) => each.series === series && each.date === date));
      if (!taken) byHand.push(item(of, { date, ...timing, sortOrder: (serial += 1), series }));
    }
  }

  for (const { kind, n, offset, weekdays, timing } of steps) {
    const { dispatch, getState } = session.store;
    const today = currentDay();
    const day = daysFrom(today, offset);
    const of = nth(getState().activities, n);
    const [real, twin] = [nth(selectDayItems(getState(), day), n), nth(handDay(day), n)];
    const repeating = real && weekdaysOfItem(getState().repeats, real).length > 0;
    const dates = DAYS.filter((date) => date >= day && weekdays.includes(weekdayOf(date)));
    const later = (each) => each.series === twin.series && each.date > day && each.status !== 'done';

    if (kind === 'add' && of) {
      dispatch(planActivity(day, of, timing));
      addByHand(of, [day], timing);
    } else if (kind === 'repeat' && of) {
      dispatch(planActivity(day, of, timing, weekdays));
      addByHand(of, dates, timing, `series ${(serial += 1)} `);
    } else if (kind === 'mark' && real) {
      const changes = nth([{ status: 'done', rating: (n % 5) + 1 }, { status: 'skipped', rating: null }, timing], n);
      dispatch(changeItem(real, changes));
      Object.assign(twin, changes);
    } else if (kind === 'reverse') {
      dispatch(
        reorderDay(
          day,
          selectDayItems(getState(), day)
            .filter(({ startTime }) => !startTime)
            .map(({ id }) => id)
            .reverse(),
        ),
      );
      const untimed = handDay(day).filter(({ startTime }) => !startTime);
      untimed
        .map(({ sortOrder }) => sortOrder)
        .reverse()
        .forEach((sortOrder, index) => (untimed[index].sortOrder = sortOrder));
    } else if (kind === 'removeOne' && real) {
      dispatch(takeOffPlan(real, 'day'));
      removed.add(twin.series + day);
      drop((each) => each === twin);
    } else if (kind === 'removeLater' && repeating) {
      dispatch(takeOffPlan(real, 'later'));
      drop((each) => each === twin || later(each));
    } else if (kind === 'changeLater' && repeating) {
      // The model knows a series only by its items, so it changes only those that run to its horizon under one name.
      const rest = byHand.filter((each) => each === twin || later(each));
      const { periods } = getState().repeats.find(({ id }) => id === real.repeatId);
      if (
        !rest.some(({ date }) => date > DAYS.at(-8)) ||
        periods.some(({ nameSnapshot }) => nameSnapshot !== twin.nameSnapshot)
      )
        continue;
      const onItsWeekday = weekdaysOfItem(getState().repeats, real).includes(weekdayOf(day));
      dispatch(replanFrom(real, timing, weekdays));
      for (const each of rest) Object.assign(each, timing);
      drop(
        (each) =>
          rest.includes(each) &&
          each.status !== 'done' &&
          !dates.includes(each.date) &&
          (each !== twin || onItsWeekday),
      );
      addByHand(
        { id: twin.activityId, name: twin.nameSnapshot, emoji: twin.emojiSnapshot },
        dates,
        timing,
        twin.series,
      );
    } else if (kind === 'rename' && of) {
      dispatch(changeActivity(of.id, { name: `Name ${n}` }));
      for (const each of byHand)
        if (each.activityId === of.id && each.date >= today && each.status !== 'done' && of.name !== `Name ${n}`)
          each.nameSnapshot = `Name ${n}`;
    } else if (kind === 'delete' && of) {
      dispatch(deleteActivity(of.id));
      drop((each) => each.activityId === of.id && each.date > today && each.status !== 'done');
    } else if (kind === 'clock') {
      jest.setSystemTime(MORNING + ((n % 40) - 5) * 24 * HOUR);
    } else if (kind === 'restart') {
      await session.close();
      setTimeZone(nth(['Australia/Sydney', 'America/Los_Angeles'], n));
      session = await openSession();
    }
  }

  const state = session.store.getState();
  const { activities, settings } = state;
  const today = currentDay();
  expect(DAYS.flatMap((day) => selectDayItems(state, day).map(face))).toEqual(
    DAYS.flatMap((day) => handDay(day).map(face)),
  );
  const outputs = (items) => [
    buildShareText({ day: today, items: items.filter(({ date }) => date === today), activities, settings }),
    suggestActivities({ activities, items, level: 'okay', today, weather: null }),
    computeStatistics({ activities, items, checkIns: [], today, range: 30 }),
  ];
  expect(outputs(itemsBetween(state, DAYS[0], today))).toEqual(outputs(byHand));
  await session.close();
}

test('repeats give the same days, text, suggestions and statistics as adding every item by hand', () => {
  const step = fc.record({
    kind: fc.constantFrom(
      'add',
      'repeat',
      'repeat',
      'mark',
      'mark',
      'reverse',
      'removeOne',
      'removeLater',
      'changeLater',
      'changeLater',
      'rename',
      'delete',
      'clock',
      'restart',
    ),
    n: fc.nat(200),
    offset: fc.integer({ min: -4, max: 6 }),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    timing: fc.record({
      startTime: fc.constantFrom(null, null, '08:00', '14:00'),
      durationMin: fc.constantFrom(null, 20),
    }),
  });
  return fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), run), { seed: 10, numRuns: 150 });
});
