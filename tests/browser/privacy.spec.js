const { expect, test } = require('../support/browser');
const { activity, item, WEATHER_ON } = require('../support/records');
const { PLACES, visit } = require('../support/places');

test('with location off, no request leaves the app on any screen, and no mood or name is in its history', async ({
  app,
  page,
}) => {
  test.slow();
  const places = Object.values(PLACES).filter(
    ({ data, link, before }) => data?.repeats && link !== '/weather' && !before,
  );
  for (const place of [...places, PLACES['check-in']]) {
    await visit(app, { ...place, data: { ...place.data, weather: undefined } });
    expect(page.url() + (await page.title())).not.toMatch(/overwhelmed|okay|physio/i);
  }
  expect(app.requests()).toEqual([]);
});

test('with location on, only the rough position leaves, once an hour at most', async ({ app, page }) => {
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await app.launch({ activities: [activity('Walk', { outdoor: true })], settings: WEATHER_ON });
  await app.see('Outdoor-friendly');
  for (const name of ['Okay', 'Save', 'Add to today']) await app.tap(name);
  await app.restart();
  await page.clock.fastForward('55:00');
  await app.tap(/Updated/);
  await app.see('Hour by hour');

  const forecastCall = 'GET https://api.met.no/weatherapi/locationforecast/2.0/compact?lat=-33.87&lon=151.21';
  const calls = () => app.requests().map((request) => `${request.method()} ${request.url()}`);
  expect(calls()).toEqual([forecastCall]);
  await page.clock.fastForward('06:00');
  await expect.poll(calls).toEqual([forecastCall, forecastCall]);

  const headers = await app.requests()[0].allHeaders();
  expect(headers.cookie).toBeUndefined();
  expect(headers.referer ?? '').not.toMatch(/\d\/./);
  expect((await page.evaluate(() => JSON.stringify(localStorage))) + logged.join()).not.toMatch(/33\.868|151\.209/);
});

test('a second tab writes nothing, and opens with the latest data once the first closes', async ({
  app,
  page,
  context,
}) => {
  await app.launch({ items: [item(activity('Read'))] }, '/schedule');
  const second = await context.newPage();
  await second.addInitScript(() => {
    window.writes = 0;
    Storage.prototype.setItem = Storage.prototype.removeItem = () => (window.writes += 1);
  });
  await second.goto('/');
  await expect(second.getByRole('main')).toContainText('The planner is open in another tab');
  await app.tap(/^Read/, 'checkbox');
  expect((await app.stored()).items).toMatchObject([{ status: 'done' }]);
  expect(await second.evaluate(() => window.writes)).toBe(0);
  await page.close();
  await expect(second.getByRole('main')).toContainText('1/1');
});

test('a full store shows the notice until there is room', async ({ app, page }) => {
  await app.launch({ items: [item(activity('Read'))] }, '/schedule');
  await page.evaluate(() => {
    for (let size = 2 ** 23, index = 0; size >= 1; index += 1) {
      try {
        localStorage.setItem(`f${index}`, 'x'.repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });
  await app.tap(/^Read/, 'checkbox');
  await app.see(/^Your latest changes are not saved yet/);
  await page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => /^f\d/.test(key) && localStorage.removeItem(key)),
  );
  await app.notSee(/^Your latest changes are not saved yet/);
  await app.restart();
  await app.see('1/1');
});

test('Clear all data leaves storage empty and returns to first launch', async ({ app, page }) => {
  await app.launch({ activities: [activity('Read')], settings: WEATHER_ON });
  await app.see('Outdoor-friendly');
  await app.tap('Settings');
  await app.tap('Clear all data');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.tap('Clear everything');
  await app.see('Add my first activity');
  await app.rest();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await expect(page).toHaveURL('/');
});

test('with no share sheet, the plan is shown as text and can be copied', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launch({ items: [item(activity('<b>Read</b>'))] }, '/schedule');
  await app.withoutShareSheet();
  await app.tap('Share');
  await app.see(/<b>Read<\/b> \(15 min\)/);
  await app.tap('Copy');
  await app.see(/^Copied/);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Plan for Thu 14 Jan\nAnytime 📖 <b>Read</b> (15 min)',
  );
});

test('after travel, the forecast is asked for the new place', async ({ app, page, context }) => {
  await app.launch({ settings: WEATHER_ON });
  await app.see('Outdoor-friendly');
  await context.setGeolocation({ latitude: -31.95, longitude: 115.86 });
  await page.clock.fastForward('05:00:00');
  await expect.poll(() => app.requests().at(-1).url()).toContain('lat=-31.95&lon=115.86');
});
