const { expect, test } = require('../support/browser');
const { activity, item } = require('../support/records');

const many = (count) => Array.from({ length: count }, (_, index) => activity(`Thing ${index}`));
const orderOf = (records, name) => records.sort((a, b) => a.sortOrder - b.sortOrder).map((record) => record[name]);

/** The drag list ignores a drag until it has measured its rows and given each a position of its own. */
async function placedHandle(page, index) {
  const handle = page.getByTestId('drag-handle').nth(index);
  const handlesInRow = (node) =>
    node.closest('[style*="position: absolute"]')?.querySelectorAll('[data-testid=drag-handle]').length;
  await expect.poll(() => handle.evaluate(handlesInRow)).toBe(1);
  return handle;
}

const POINTERS = {
  mouse: async (page) => ({
    down: (x, y) => page.mouse.move(x, y).then(() => page.mouse.down()),
    move: (x, y) => page.mouse.move(x, y),
    up: () => page.mouse.up(),
  }),
  async touch(page) {
    const devtools = await page.context().newCDPSession(page);
    const send = (type) => (x, y) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints: type === 'touchEnd' ? [] : [{ x, y }] });
    return { down: send('touchStart'), move: send('touchMove'), up: send('touchEnd') };
  },
};

for (const [kind, pointerFor] of Object.entries(POINTERS)) {
  test.describe(`by ${kind}`, () => {
    test.use({ hasTouch: kind === 'touch' });

    async function pull(page, target, across, down) {
      await page.waitForLoadState('networkidle');
      await page.waitForTimeout(1000);
      const pointer = await pointerFor(page);
      const box = await target.boundingBox();
      const [x, y] = [box.x + box.width * 0.8, box.y + box.height / 2];
      await pointer.down(x, y);
      await page.waitForTimeout(200);
      for (let step = 1; step <= 15; step += 1) {
        await pointer.move(x + (across * step) / 15, y + (down * step) / 15);
        await page.waitForTimeout(25);
      }
      await page.waitForTimeout(200);
      await pointer.up();
    }

    async function scroll(page, target) {
      const before = (await target.boundingBox()).y;
      if (kind === 'touch') await pull(page, target, 0, -150);
      else await target.hover().then(() => page.mouse.wheel(0, 150));
      await expect.poll(async () => (await target.boundingBox()).y).toBeLessThan(before - 80);
    }

    test('a swipe archives, a short one does nothing, and the Library still scrolls', async ({ app, page }) => {
      await app.launch({ activities: many(12) }, '/library');
      await pull(page, app.control(/^Thing 0,/), -50, 0);
      await pull(page, app.control(/^Thing 1,/), -170, 0);
      await expect
        .poll(async () => (await app.stored()).activities.filter(({ archived }) => archived))
        .toMatchObject([{ name: 'Thing 1' }]);
      await scroll(page, app.control(/^Thing 3,/));
      await expect(page).toHaveURL(/library$/);
      await app.tap(/^Thing 0,/);
      await app.see('Edit activity');
    });

    test('a drag reorders a long Library, which still scrolls', async ({ app, page }) => {
      await app.launch({ activities: many(45) }, '/reorder-library');
      await pull(page, await placedHandle(page, 0), 0, 140);
      const expected = many(45).map(({ name }) => name);
      expected.splice(0, 3, 'Thing 1', 'Thing 2', 'Thing 0');
      await expect.poll(async () => orderOf((await app.stored()).activities, 'name')).toEqual(expected);
      await scroll(page, page.getByText('Thing 5', { exact: true }));
      await app.tap('Show later rows');
      await app.tap('Thing 44', 'radio');
      await app.tap('Move to top');
      await expect(app.control('Thing 44', 'radio')).toBeInViewport({ ratio: 1 });
      expect(orderOf((await app.stored()).activities, 'name')).toEqual(['Thing 44', ...expected.slice(0, -1)]);
    });

    test('a drag reorders Anytime, and leaves timed items alone', async ({ app, page }) => {
      const items = many(4).map((each, index) => item(each, { startTime: index === 0 ? '09:00' : null }));
      await app.launch({ items }, '/schedule');
      await app.tap('Reorder');
      await pull(page, await placedHandle(page, 2), 0, -140);
      await app.rest();
      await app.tap('Back');
      await expect.poll(app.rows).toEqual(['Thing 0', 'Thing 3', 'Thing 1', 'Thing 2']);
    });
  });
}
