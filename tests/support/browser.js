// Drives the web export in Chromium. The clock, the forecast and the share sheet are the only fakes.
const { expect, test: base } = require('@playwright/test');

const { fromStorage, MORNING, reply, toStorage } = require('./records');

/** Longer than the app's guard against double taps. */
const REST_MS = 550;

async function drive(page, baseURL) {
  const context = page.context();
  const outside = [];
  let weather = {};
  let releaseWeather;
  const loading = new Set();
  page.on('request', (request) => request.resourceType() === 'script' && loading.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => loading.delete(request));

  // Nothing reaches the real provider, or anyone else: every outside request is answered here.
  await context.route(
    (url) => url.origin !== baseURL,
    async (route) => {
      outside.push(route.request());
      const answer = await weather;
      if (answer === 'offline') return route.abort('internetdisconnected');
      const json = reply(await page.evaluate(() => Date.now()), answer);
      return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
    },
  );
  await context.clock.install({ time: MORNING });
  await context.addInitScript(() => {
    window.shared = [];
    navigator.share = async ({ text }) => window.shared.push(text);
  });

  const control = (name, role = 'button') => page.getByRole(role, { name, exact: typeof name === 'string' }).first();
  const text = (words) =>
    page
      .locator('[role=main], [role=dialog]')
      .getByText(words, { exact: typeof words === 'string' })
      .filter({ visible: true });
  const labels = (role, options) =>
    page.getByRole(role, options).evaluateAll((found) => found.map((each) => each.getAttribute('aria-label')));
  const ready = () => page.getByRole('heading', { level: 1 }).waitFor();
  const rest = () => page.waitForTimeout(REST_MS);

  return {
    control,
    labels,
    rest,
    /** `data` is a set of records, or storage's own texts. */
    async launch(data, link = '/') {
      if (data) {
        await page.goto('/metadata.json');
        await page.evaluate(
          (texts) => {
            localStorage.clear();
            Object.assign(localStorage, texts);
          },
          data['planner:format'] ? data : toStorage(data),
        );
      }
      await page.goto(link);
      await page.getByRole('main').waitFor();
    },
    async restart(link = '/') {
      await page.goto(link);
      await ready();
    },
    tap: (name, role) => control(name, role).click(),
    /** Taps points this many milliseconds apart. The clock is held, so the gap is the same however busy the computer is. */
    async tapSpots(spots, gap) {
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
      for (const [x, y] of spots) {
        await page.mouse.click(x, y);
        await page.clock.runFor(gap);
      }
      await page.clock.resume();
    },
    type: (label, typed) => page.getByRole('textbox', { name: label, exact: true }).fill(typed),
    see: (words) => expect(text(words).first()).toBeVisible(),
    notSee: (words) => expect(text(words)).toHaveCount(0),
    rows: async (options) => (await labels('checkbox', options)).map((label) => label.split(/[.,] /)[0]),
    async stored() {
      await rest();
      return fromStorage(await page.evaluate(() => ({ ...localStorage })));
    },
    shared: () => page.evaluate(() => window.shared),
    withoutShareSheet: () => page.evaluate(() => (navigator.share = undefined)),
    setTextSize: (percent) =>
      page.addInitScript((size) => {
        addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size));
      }, percent),
    isLoading: () => loading.size > 0,
    requests: () => outside,
    dialogCount: () => page.getByRole('dialog').count(),
    /** Conditions, 'offline', or a promise of either. */
    setWeather: (next) => void (weather = next),
    holdWeather: () => void (weather = new Promise((resolve) => (releaseWeather = resolve))),
    async releaseWeather(next) {
      await ready();
      releaseWeather(next);
    },
    wait: (ms) => page.clock.fastForward(ms),
    async comeBackAt(instant) {
      await ready();
      await page.clock.fastForward(instant - (await page.evaluate(() => Date.now())));
    },
    offerFile(contents, name = 'copy.json', mimeType = 'application/json') {
      page.removeAllListeners('filechooser');
      page.on('filechooser', (chooser) =>
        chooser.setFiles({ name, mimeType, buffer: Buffer.from(contents) }).catch(() => {}),
      );
    },
    failWrites: () => page.evaluate(() => void (Storage.prototype.setItem = () => null.full)),
    breakReads: (how) =>
      page.addInitScript((fault) => {
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
          if (key !== 'planner:activities') return getItem.call(this, key);
          if (fault === 'fail') throw new Error('Storage failed.');
          return fault === 'hang' ? new Promise(() => {}) : null;
        };
      }, how),
    /** Only the statistics sum a week of lists. */
    breakStatistics: () =>
      page.evaluate(() => {
        const { flat } = Array.prototype;
        Reflect.set(Array.prototype, 'flat', function (...depth) {
          if (this.length === 7 && this.every(Array.isArray)) throw new Error('A crash on purpose.');
          return flat.apply(this, depth);
        });
      }),
    async openOtherTab() {
      const other = await context.newPage();
      await other.goto('/');
      await other.getByRole('heading').waitFor();
    },
    async denyLocation() {
      await context.clearPermissions();
      await context.grantPermissions([]);
    },
    /** The browser's own Back button. Unlike `page.goBack`, it does not wait for the address to change. */
    async pressBack() {
      const devtools = await context.newCDPSession(page);
      const { currentIndex, entries } = await devtools.send('Page.getNavigationHistory');
      await devtools.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
      await rest();
    },
  };
}

const test = base.extend({
  async app({ page, baseURL }, provide) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('dialog', (dialog) => (dialog.type() === 'beforeunload' ? dialog.accept() : faults.push(dialog.message())));
    await provide(await drive(page, baseURL));
    expect(faults).toEqual([]);
  },
});

module.exports = { drive, test, expect };
