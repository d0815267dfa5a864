import * as fc from 'fast-check';

import { suggestActivities } from '@/logic/suggestions';
import { labels, launch, pause, rows, screen, stored, tap } from '../support/app';
import { resetDevice } from '../support/device';
import { activity, checkIn, daysFrom, forecast, item, LEVELS, MORNING, TODAY } from '../support/records';

const CAPS = { energized: 6, okay: 6, low: 4, overwhelmed: 3 };
const nth = (list, n) => list[n % list.length];

const anyCase = fc.record({
  level: fc.constantFrom(...LEVELS, 'low', 'overwhelmed'),
  library: fc.array(
    fc.record({
      energyLevels: fc.subarray(LEVELS, { minLength: 2 }),
      durationMin: fc.constantFrom(5, 10, 30, 31),
      outdoor: fc.boolean(),
      favorite: fc.boolean(),
      suggest: fc.constantFrom(undefined, true, true, false),
    }),
    { minLength: 6, maxLength: 14 },
  ),
  plan: fc.array(
    fc.record({
      of: fc.nat(),
      back: fc.constantFrom(0, 0, 0, 3, 20),
      status: fc.constantFrom('planned', 'planned', 'done', 'skipped'),
      source: fc.constantFrom('suggestion', 'suggestion', 'manual'),
    }),
    { minLength: 4, maxLength: 12 },
  ),
  rain: fc.constantFrom(0, 2),
  taps: fc.array(fc.tuple(fc.constantFrom('tick', 'swap', 'again', 'lighten'), fc.nat(), fc.nat()), {
    minLength: 4,
    maxLength: 7,
  }),
});

test('over any library, plan and taps, the list keeps its promises', async () => {
  const made = new Set();

  async function run({ level, library, plan, rain, taps }) {
    resetDevice();
    jest.setSystemTime(MORNING);
    const activities = library.map((fields, index) => activity(`No${index}`, fields));
    const items = plan.map(({ of, back, ...more }) =>
      item(nth(activities, of), { date: daysFrom(TODAY, -back), rating: more.status === 'done' ? 5 : null, ...more }),
    );
    await launch(
      { activities, items, checkIns: [checkIn(level)], weather: forecast(MORNING, { rain }) },
      '/suggestions',
    );
    const weather = { tempC: 21, windMs: 3, precipNextHourMm: rain };
    expect(rows()).toEqual(
      suggestActivities({ activities, items, level, today: TODAY, weather }).map((row) => row.activity.name),
    );

    const again = [];
    const steps = {
      async tick(n) {
        const label = nth(labels('checkbox', { disabled: false }), n);
        return label && tap(label, 'checkbox').then(() => true);
      },
      async swap(n, m) {
        if (rows().length === 0) return false;
        await tap(`Swap ${nth(rows(), n)}`);
        const option = nth(labels('button', { name: /^No\d+\./ }), m);
        await tap(option ?? 'Close');
        return option;
      },
      async again(n) {
        const label = nth(labels('button', { name: /^Do it again/, disabled: false }), n);
        return label && tap(label).then(() => again.push(label.split(': ')[1]));
      },
      async lighten() {
        if (!screen.queryByText('Lighten my day')) return false;
        const before = stored().items;
        await tap('Lighten my day');
        expect(stored().items.length).toBeLessThan(before.length);
        await tap('Undo');
        expect(stored().items).toEqual(before);
        return true;
      },
    };
    for (const [step, n, m] of taps) {
      if (await steps[step](n, m)) made.add(step);
      expect(new Set(rows()).size).toBe(rows().length);
      expect(rows().length).toBeLessThanOrEqual(CAPS[level]);
      for (const { energyLevels, durationMin, suggest } of activities.filter(({ name }) => rows().includes(name))) {
        expect([energyLevels.includes(level), suggest !== false, level !== 'overwhelmed' || durationMin <= 30]).toEqual(
          [true, true, true],
        );
      }
    }

    const ticked = rows({ checked: true, disabled: false });
    if (ticked.length > 0) await tap('Add to today');
    for (const { id, name } of activities) {
      const count = (list) => list.filter(({ activityId, date }) => activityId === id && date === TODAY).length;
      const gains = ticked.includes(name) && (count(items) === 0 || again.includes(name));
      expect(count(stored().items)).toBe(count(items) + Number(gains));
    }
    await screen.unmount();
    await pause();
  }

  await fc.assert(fc.asyncProperty(anyCase, run), { seed: 8, numRuns: 20, endOnFailure: true });
  expect(made.size).toBe(4);
});
