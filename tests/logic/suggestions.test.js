import * as fc from 'fast-check';

import { STARTERS } from '@/data/starters';
import { suggestActivities } from '@/logic/suggestions';
import { activity, daysFrom, LEVELS, TODAY } from '../support/records';
import cases from './suggestion-cases.json';

const CAPS = { energized: 6, okay: 6, low: 4, overwhelmed: 3 };
const ids = (list) => list.map((entry) => entry.activity.id);

test.each(cases)('$name', ({ input, expected }) => {
  const found = suggestActivities(input).map((entry) => ({ id: entry.activity.id, score: entry.score }));
  expect(found).toEqual(expected.map(({ id, score }) => ({ id, score: expect.closeTo(score, 5) })));
});

const anyInput = fc.record({
  activities: fc
    .array(
      fc.record({
        energyLevels: fc.subarray(LEVELS, { minLength: 1 }),
        outdoor: fc.boolean(),
        favorite: fc.boolean(),
        archived: fc.constantFrom(false, false, false, true),
        durationMin: fc.constantFrom(null, 5, 30, 31, 480),
        sortOrder: fc.nat(8),
      }),
      { maxLength: 16, size: 'max' },
    )
    .map((list) => list.map((fields, index) => ({ ...fields, id: `a${index}` }))),
  items: fc.array(
    fc.record({
      activityId: fc.nat(17).map((index) => `a${index}`),
      date: fc.constantFrom(-31, -30, -29, -3, 0, 0, 1).map((by) => daysFrom(TODAY, by)),
      status: fc.constantFrom('planned', 'done', 'skipped'),
      rating: fc.constantFrom(null, 1, 2, 3, 4, 5),
    }),
    { maxLength: 60, size: 'max' },
  ),
  level: fc.constantFrom(...LEVELS),
  today: fc.constant(TODAY),
  weather: fc.option(
    fc.record({
      tempC: fc.constantFrom(4.9, 5, 20, 35, 35.1),
      windMs: fc.constantFrom(0, 10, 10.1),
      precipNextHourMm: fc.constantFrom(0, 0.49, 0.5),
    }),
  ),
});

const forAnyInput = (check) => fc.assert(fc.property(anyInput, check), { seed: 14, numRuns: 300 });

const eligible = ({ activities, level }) =>
  activities.filter(
    (a) => !a.archived && a.energyLevels.includes(level) && !(level === 'overwhelmed' && a.durationMin > 30),
  );

/** The specification's formula, word for word. */
function specScore({ items, weather }, { id, favorite, outdoor }) {
  const own = items.filter(({ activityId }) => activityId === id);
  const stars = own
    .filter(({ date, rating }) => rating && date > '2026-12-15' && date <= TODAY)
    .map(({ rating }) => rating);
  const average = stars.length ? stars.reduce((a, b) => a + b) / stars.length : 2.5;
  const bad =
    weather && (weather.precipNextHourMm >= 0.5 || weather.tempC < 5 || weather.tempC > 35 || weather.windMs > 10);
  return (favorite ? 3 : 0) + 2 * average - (own.some(({ date }) => date === TODAY) ? 2 : 0) - (outdoor && bad ? 3 : 0);
}

test('the list is as long as the cap allows, with nothing archived, unsuited or too long', () =>
  forAnyInput((input) => {
    const list = suggestActivities(input);
    expect(list).toHaveLength(Math.min(CAPS[input.level], eligible(input).length));
    expect(eligible(input)).toEqual(expect.arrayContaining(list.map((entry) => entry.activity)));
  }));

test("each score is the formula's, and the sum of the parts that explain it", () =>
  forAnyInput((input) => {
    for (const entry of suggestActivities(input)) {
      expect(entry.score).toBeCloseTo(specScore(input, entry.activity), 9);
      expect(entry.score).toBeCloseTo(
        Object.values(entry.parts).reduce((a, b) => a + b),
        9,
      );
    }
  }));

test('nothing outranks what comes before it, on the list or off it', () =>
  forAnyInput((input) => {
    const listed = suggestActivities(input).map((entry) => entry.activity);
    listed.forEach((above, index) => {
      for (const below of eligible(input).filter((other) => !listed.slice(0, index + 1).includes(other))) {
        const lead = specScore(input, above) - specScore(input, below);
        expect(Math.abs(lead) < 1e-9 ? below.sortOrder - above.sortOrder : lead).toBeGreaterThanOrEqual(0);
      }
    });
  }));

test('the order of the input does not matter', () =>
  forAnyInput((input) => {
    const reversed = { ...input, activities: input.activities.toReversed(), items: input.items.toReversed() };
    expect(suggestActivities(reversed)).toEqual(suggestActivities(input));
  }));

test.each(LEVELS)('the starters fill the %s list with indoor things in a storm', (level) => {
  const activities = STARTERS.map((starter) => activity(starter.name, starter));
  const weather = { tempC: 2, windMs: 20, precipNextHourMm: 5 };
  const list = suggestActivities({ activities, items: [], level, today: TODAY, weather });
  expect(new Set(ids(list)).size).toBe(CAPS[level]);
  expect(list.filter((entry) => entry.activity.outdoor)).toEqual([]);
});
