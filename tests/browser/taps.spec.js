const { expect, test } = require('../support/browser');
const { activity, doneItem, item, TODAY } = require('../support/records');

const things = (count) => Array.from({ length: count }, (_, index) => activity(`Thing ${index}`));
const row = (app, index) => app.control(new RegExp(`^Thing ${index},`), 'checkbox');

async function middleOf(control) {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
}

test('quick taps down a list all count, and none of them lands on a star', async ({ app }) => {
  await app.launch({ items: things(5).map((each) => item(each)) }, '/schedule');
  const spots = await Promise.all([0, 1, 2, 4, 4].map((index) => middleOf(row(app, index))));
  await app.tapSpots(spots, 150);
  expect((await app.stored()).items.map(({ status, rating }) => rating ?? status)).toEqual([
    'done',
    'done',
    'done',
    'planned',
    'done',
  ]);
});

test('a double tap on a rated item unticks it once, and Undo brings the rating back', async ({ app }) => {
  const items = things(8).map((each) => doneItem(each, TODAY, 4));
  await app.launch({ items }, '/schedule');
  await app.tapSpots(Array(2).fill(await middleOf(row(app, 4))), 200);
  expect((await app.stored()).items.filter(({ rating }) => !rating)).toMatchObject([
    { nameSnapshot: 'Thing 4', status: 'planned' },
  ]);
  await app.tap('Undo');
  expect((await app.stored()).items).toEqual(items);
});

test('the stars of the lowest row in view show, and no row moves, even at the end of the list', async ({
  app,
  page,
}) => {
  await app.launch(
    { items: things(12).map((each, index) => item(each, { startTime: `${10 + index}:00` })) },
    '/schedule',
  );
  await row(app, 11).scrollIntoViewIfNeeded();
  await app.rest();
  const before = await middleOf(row(app, 11));
  for (const shown of [page.getByRole('radiogroup'), app.control('Undo'), page.getByRole('radiogroup')]) {
    await app.tapSpots([before], 600);
    await expect(shown).toBeInViewport({ ratio: 1 });
    expect(await middleOf(row(app, 11))).toEqual(before);
    expect((await shown.boundingBox()).y).toBeGreaterThan(before[1] + 20);
  }
});

for (const index of [0, 4]) {
  test(`the question before deleting row ${index} stays, however late the second tap`, async ({ app }) => {
    await app.launch({ activities: things(6) }, '/library');
    await app.tap(`Options for Thing ${index}`);
    const [x, y] = await middleOf(app.control('Delete'));
    await app.tapSpots(
      [
        [x, y],
        [x, y],
        [x, y - 30],
        [x, y + 30],
        [x, y],
      ],
      600,
    );
    await app.see('Keep it');
    expect((await app.stored()).activities).toHaveLength(6);
  });
}

test("late taps on Check-in's Save add nothing", async ({ app }) => {
  await app.launch({ activities: things(3) });
  await app.tap('Okay');
  await app.tapSpots(Array(3).fill(await middleOf(app.control('Save'))), 600);
  await app.see('3 ticked, about 45 minutes');
  expect((await app.stored()).items).toEqual([]);
});

for (const [width, text] of [
  [390, '100%'],
  [320, '200%'],
]) {
  test(`at ${width} wide, four taps on one spot go four days on`, async ({ app, page }) => {
    await page.setViewportSize({ width, height: 700 });
    await app.setTextSize(text);
    await app.launch({ items: [item(activity('Read'))] }, '/schedule');
    await app.tapSpots(Array(4).fill(await middleOf(app.control('Next day'))), 200);
    await app.see('Monday 18 January');
  });
}

test('four taps on one spot move a row up four places', async ({ app }) => {
  await app.launch({ activities: things(7) }, '/reorder-library');
  await app.tap('Thing 5', 'radio');
  await app.tapSpots(Array(4).fill(await middleOf(app.control('Move up'))), 200);
  await app.see('Thing 5: 2 of 7');
});
