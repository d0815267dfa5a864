const { source: axeSource } = require('axe-core');

const { expect, test } = require('../support/browser');
const { BROWSER_PLACES, visit } = require('../support/places');

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function axeViolations(page) {
  if (!(await page.evaluate(() => window.axe !== undefined))) await page.evaluate(axeSource);
  const { violations } = await page.evaluate(
    (values) => window.axe.run({ runOnly: { type: 'tag', values } }),
    WCAG_22_AA,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** Runs in the page: controls that are small, nameless or out of reach, and text that is cut off or overlaps. */
function layoutFaults() {
  const top = document.querySelector('[role=dialog]') ?? document.querySelector('[role=main]');
  const faults = [];
  const ancestors = (element) => (element === top ? [] : [element.parentElement, ...ancestors(element.parentElement)]);
  const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

  const showing = (element) => element.checkVisibility({ visibilityProperty: true });

  /** The box around a text's words. The space at the end of a line hangs outside it. */
  function inkBox(node) {
    const boxes = [...node.data.matchAll(/\S+/g)].map(({ index, 0: word }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return range.getBoundingClientRect();
    });
    const edge = (side, most) => most(...boxes.map((box) => box[side]));
    return {
      left: edge('left', Math.min),
      top: edge('top', Math.min),
      right: edge('right', Math.max),
      bottom: edge('bottom', Math.max),
    };
  }

  const texts = [];
  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { currentNode: node } = walker;
    const element = node.parentElement;
    if (!/[\p{L}\d]/u.test(node.data) || !showing(element) || element.closest('textarea')) continue;
    // Cut short on purpose, with an ellipsis.
    if (getComputedStyle(element).webkitLineClamp !== 'none') continue;
    const box = inkBox(node);
    const scroller = ancestors(element).find(scrolls);
    const holders = ancestors(element).filter((each) => (!scroller || scroller.contains(each)) && each !== scroller);
    const spills = holders.some((holder) => {
      const { left, right, bottom } = holder.getBoundingClientRect();
      return right > left && (box.left < left - 1 || box.right > right + 1 || box.bottom > bottom + 4);
    });
    if (spills || box.left < 0 || box.right > innerWidth) faults.push(`cut off: ${node.data}`);
    texts.push({ words: node.data, box, scroller });
  }
  texts.forEach((a, index) =>
    texts.slice(index + 1).forEach((b) => {
      const across = Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left);
      const down = Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top);
      if (a.scroller === b.scroller && across > 2 && down > 4) faults.push(`overlap: ${a.words} / ${b.words}`);
    }),
  );

  const controls = 'button, a, input, textarea, [role=link], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  for (const control of top.querySelectorAll(controls)) {
    if (!showing(control) || control.closest('[inert]')) continue;
    const name = control.getAttribute('aria-label');
    control.scrollIntoView({ block: 'center' });
    const { left, right, top: above, bottom, width, height } = control.getBoundingClientRect();
    const hit = document.elementFromPoint((left + right) / 2, (above + bottom) / 2);
    if (!name) faults.push(`nameless: ${control.outerHTML.slice(0, 80)}`);
    // A calendar's day is as wide as seven columns allow.
    const leastWidth = /^\w+day \d+ /.test(name) ? Math.min(47.9, (innerWidth - 34) / 7) : 47.9;
    if (width < leastWidth || height < 47.9) faults.push(`small: ${name} (${width} by ${height})`);
    if (!control.contains(hit) && !control.matches('[aria-disabled]')) faults.push(`out of reach: ${name}`);
  }
  return faults;
}

const SCREENS = [
  { name: 'a phone', viewport: { width: 390, height: 844 }, text: '100%' },
  { name: 'a small phone with 200% text', viewport: { width: 320, height: 568 }, text: '200%' },
  { name: 'a tablet', viewport: { width: 1024, height: 768 }, text: '100%' },
];

for (const { name, viewport, text } of SCREENS) {
  test.describe(`on ${name}`, () => {
    test.use({ viewport });
    for (const [stop, place] of Object.entries(BROWSER_PLACES)) {
      test(`${stop} is accessible`, async ({ app, page }, { project }) => {
        await app.setTextSize(text);
        await visit(app, place);
        await app.rest();
        await expect(page.getByTestId('tap-guard')).toHaveCount(0);
        await page.screenshot({ path: `${project.outputDir}/${viewport.width}/${stop}.png` });
        expect([...(await axeViolations(page)), ...(await page.evaluate(layoutFaults))]).toEqual([]);
      });
    }
  });
}
