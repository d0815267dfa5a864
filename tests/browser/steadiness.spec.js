const { expect, test } = require('../support/browser');
const { history } = require('../support/history');
const { activity, checkIn, forecast, HOUR, MORNING, WEATHER_ON } = require('../support/records');

const boxes = (locator) => locator.evaluateAll((found) => found.map((each) => each.getBoundingClientRect().toJSON()));

test('a late forecast moves no row and neither button', async ({ app, page }) => {
  let arrive;
  app.setWeather(new Promise((resolve) => (arrive = resolve)));
  const activities = [activity('Walk', { outdoor: true }), ...['A', 'B', 'C', 'D'].map((name) => activity(name))];
  await app.launch({ activities, checkIns: [checkIn('low')], settings: WEATHER_ON }, '/suggestions');
  await app.see('weather unknown');
  const targets = page.getByRole('checkbox').or(page.getByRole('button', { name: /^(Skip|Add to today)$/ }));
  const before = await boxes(targets);
  arrive({ rain: 2, tempC: 3, windMs: 12 });
  await app.see('3°, rain, cold and wind');
  await app.see('Update list');
  expect(await boxes(targets)).toEqual(before);
  expect(Math.min(...before.slice(0, 4).map(({ height }) => height))).toBeGreaterThanOrEqual(56);
});

test('with large text, a forecast that replaces an old one moves no row', async ({ app, page }) => {
  let arrive;
  app.setWeather(new Promise((resolve) => (arrive = resolve)));
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextSize('200%');
  const activities = [activity('Walk', { outdoor: true, favorite: true }), activity('Read')];
  await app.launch({ activities, checkIns: [checkIn('low')], weather: forecast(MORNING - 12 * HOUR) }, '/suggestions');
  await app.see('This forecast is out of date');
  await app.rest();
  const before = await boxes(page.getByRole('checkbox'));
  arrive({ rain: 2, symbol: 'heavyrainshowersandthunder_day' });
  await app.see('21°, storm now');
  expect(await boxes(page.getByRole('checkbox'))).toEqual(before);
});

test('nothing is animated on the way from check-in to the plan', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.moved = [];
    for (const name of ['animationstart', 'transitionrun'])
      addEventListener(name, (event) => window.moved.push(event.type));
  });
  await app.launch({ activities: [activity('Rest')] });
  for (const name of ['Overwhelmed', 'Save', 'Add to today']) await app.tap(name);
  await app.see('Today, Thu 14 Jan');
  expect(await page.evaluate(() => window.moved)).toEqual([]);
});

test('a long search result scrolls to its end, and keeps its place behind other screens', async ({ app, page }) => {
  await app.launch({ activities: Array.from({ length: 80 }, (_, index) => activity(`Thing ${index}`)) }, '/library');
  await app.type('Search', 'thing');
  const last = app.control(/^Thing 79,/);
  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 900);
    await expect(last).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await app.tap('Today', 'tab');
  await app.tap('Library', 'tab');
  await app.rest();
  await expect(last).toBeInViewport();
  await last.click();
  await app.rest();
  await app.tap('Back');
  await app.rest();
  await expect(last).toBeInViewport();
});

test('a day of eight items fits the screen', async ({ app, page }) => {
  await app.launch(history({ days: 1, activityCount: 12, itemsPerDay: 8 }), '/schedule');
  await expect(page.getByRole('checkbox')).toHaveCount(8);
  for (const row of await page.getByRole('checkbox').all()) await expect(row).toBeInViewport({ ratio: 1 });
});

for (const [days, range] of [
  [3, 7],
  [30, 30],
  [90, 90],
]) {
  test(`the charts of ${days} days with gaps stay inside their frames`, async ({ app, page }) => {
    const data = history({ days, activityCount: 12, gaps: days > 3 ? 0.25 : 0 });
    await app.launch(data, '/statistics');
    await app.tap(`${range} days`, 'radio');
    const [bars, line] = [page.getByTestId('plot').nth(0), page.getByTestId('plot').nth(1)];
    await expect(line.locator('circle')).toHaveCount(new Set(data.checkIns.map(({ date }) => date)).size);
    const [[frame], [lineFrame]] = [await boxes(bars), await boxes(line)];
    for (const { top, bottom } of await boxes(line.locator('circle'))) {
      expect([top > lineFrame.top, bottom < lineFrame.bottom - 20]).toEqual([true, true]);
    }
    const marks = await bars.evaluate((plot) =>
      [...plot.querySelectorAll('div')]
        .filter((each) => /^rgb\((139|158|255, (224|154))/.test(getComputedStyle(each).backgroundColor))
        .map((each) => each.getBoundingClientRect().toJSON()),
    );
    expect(marks).toHaveLength(new Set(data.checkIns.map(({ date, level }) => date + level)).size);
    for (const { left, right } of [...marks, ...(await boxes(line.locator('circle')))]) {
      expect(left).toBeGreaterThan(frame.left - 1);
      expect(right).toBeLessThan(frame.right + 1);
    }
  });
}

test('overwhelmed, with the starters, the rows and the offer to lighten fit, and no toast covers the footer', async ({
  app,
  page,
}) => {
  await app.launch();
  for (const step of [
    'Add starter activities',
    'Energized',
    'Save',
    'Add to today',
    ['Today', 'tab'],
    /Check in again$/,
    ['Overwhelmed', 'radio'],
    'Save',
  ]) {
    await app.tap(...[step].flat());
  }
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  for (const part of [
    ...(await page.getByRole('checkbox').all()),
    app.control('Lighten my day'),
    app.control('Add to today'),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
  await app.tap('Swap Quiet break');
  await app.tap(/^Stretch/);
  await expect(page.getByTestId('toast')).toBeVisible();
  await app.rest();
  const [[toast], [footer]] = [
    await boxes(page.getByTestId('toast')),
    await boxes(page.getByTestId('footer').filter({ visible: true })),
  ];
  expect(toast.bottom).toBeLessThan(footer.top);
  await page.reload();
  await app.see('Edit check-in');
});

test("on a small phone, the Editor's message about levels is brought into view", async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.launch({}, '/activity/new');
  await app.type('Name', 'Knit');
  await app.tap('Save');
  await expect(page.getByRole('main').getByText('Choose at least one energy level.')).toBeInViewport({ ratio: 1 });
});

test('a note of many lines stays a small chip on Today', async ({ app }) => {
  await app.launch({ checkIns: [checkIn('low', { note: 'A line\n'.repeat(40) })] });
  expect((await app.control(/Check in again$/).boundingBox()).height).toBeLessThan(100);
});

test('Statistics keeps its place behind another tab', async ({ app }) => {
  await app.launch(history({ days: 7, activityCount: 12 }), '/statistics');
  await app.tap('Show as text: Completion rate');
  await app.tap('Today', 'tab');
  await app.tap('Statistics', 'tab');
  await expect(app.control('Show as text: Completion rate')).toBeInViewport();
});

test('a Library row keeps the focus that it gets as soon as it is there', async ({ app }) => {
  await app.launch({ activities: [activity('Read')] }, '/library');
  await app.control('Options for Read').focus();
  await app.rest();
  await app.rest();
  await expect(app.control('Options for Read')).toBeFocused();
});
