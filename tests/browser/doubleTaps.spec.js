// Every kind of control on every screen and dialog: a double tap leaves the same data and screen as a single one.
const { drive, expect, test } = require('../support/browser');
const { PLACES, visit } = require('../support/places');

const STEPPERS = /^((Previous|Next) (day|month)|[+−] \d|Show (earlier|later) rows)/;
const REORDER_ARROWS = /^Move /;
const SLIPS = [
  [0, 0],
  [30, 0],
  [-30, 0],
  [0, 30],
  [0, -30],
];
const GAPS = [120, 250];

/** Runs in the page: one control of each kind. Those that differ only in their words, like a list's rows, are one kind. */
function controlKinds() {
  const top = document.querySelector('[role=dialog]') ?? document.querySelector('[role=main]');
  const kinds = new Map();
  for (const control of top.querySelectorAll(
    '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]',
  )) {
    if (!control.checkVisibility({ visibilityProperty: true }) || control.closest('[inert], [aria-disabled=true]'))
      continue;
    const [role, name] = [control.getAttribute('role'), control.getAttribute('aria-label')];
    const ofARow = /^(Swap|Options for|Edit check-in:|Remove check-in:)|^\w+day \d|[,.] /.exec(name);
    const kind =
      role === 'button' && !ofARow ? name : [role, ofARow?.[1], control.className, control.ariaChecked].join();
    if (!kinds.has(kind)) kinds.set(kind, [name, role]);
  }
  return [...kinds.values()];
}

/** Runs in the page. New ids and times differ from one run to the next, so they are left out. */
function snapshot() {
  const states = [...document.querySelectorAll('[aria-checked], [aria-expanded], input, textarea')]
    .filter((each) => each.checkVisibility({ visibilityProperty: true }))
    .map((each) => each.ariaChecked ?? each.ariaExpanded ?? each.value);
  const screens = [...document.querySelectorAll('[role=main], [role=dialog]')].map(({ innerText }) => innerText);
  const typing = document.activeElement.matches('input, textarea');
  return [
    location.href,
    ...screens,
    states.join(),
    `typing: ${typing}`,
    `shared: ${window.shared.length}`,
    ...Object.entries(localStorage).sort().flat(),
  ].map((text) => text.replace(/[\da-f]{8}-[\da-f-]{27}|T[\d:.]+Z|\b08:\d\d/g, ''));
}

for (const [stop, place] of Object.entries(PLACES)) {
  test(`in ${stop}, a double tap is a single tap`, async ({ browser, baseURL }) => {
    test.setTimeout(600_000);

    async function afresh(work) {
      const page = await browser.newPage();
      const app = await drive(page, baseURL);
      await visit(app, place);
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
      await page.clock.runFor(500);
      return work(app, page).finally(() => page.context().close());
    }

    /** One run takes every slip at both gaps: if none of them does anything, no single one does. */
    const outcome = (target, gaps) =>
      afresh(async (app, page) => {
        const [x, y] = await app.control(...target).evaluate((control) => {
          control.scrollIntoView({ block: 'center' });
          const { left, top, width, height } = control.getBoundingClientRect();
          return [left + width / 2, top + height / 2];
        });
        await page.clock.runFor(200);
        await page.mouse.click(x, y);
        for (const [index, gap] of gaps.entries()) {
          await page.clock.runFor(gap - (gaps[index - 1] ?? 0));
          // An odd number in all, so that slips that did count could not cancel out.
          for (const [across, down] of [...SLIPS, ...SLIPS.slice(0, index)])
            await page.mouse.click(x + across, y + down);
        }
        let [before, after] = [];
        do {
          await page.clock.runFor(400);
          await page.waitForTimeout(60);
          [before, after] = [after, await page.evaluate(snapshot)];
        } while (String(before) !== String(after) || app.isLoading());
        return after;
      });

    for (const target of await afresh((_, page) => page.evaluate(controlKinds))) {
      if (STEPPERS.test(target[0]) || (stop.startsWith('reorder') && REORDER_ARROWS.test(target[0]))) continue;
      expect.soft(await outcome(target, GAPS), target[0]).toEqual(await outcome(target, []));
    }
  });
}
