const { readFileSync } = require('node:fs');

const { expect, test } = require('../support/browser');
const { history } = require('../support/history');
const { activity, copyOf, item } = require('../support/records');

test('a downloaded copy, renamed and of another type, restores after Clear all data', async ({ app, page }) => {
  await app.launch(history({ days: 400, activityCount: 30 }), '/settings');
  const before = await app.stored();
  const download = page.waitForEvent('download');
  await app.tap('Save a copy');
  await app.tap('Save the file');
  expect((await download).suggestedFilename()).toBe('day-planner-2027-01-14.json');
  app.offerFile(readFileSync(await (await download).path()), 'attachment (1).txt', 'text/plain');
  await app.tap('Clear all data');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.tap('Clear everything');
  await app.see('Add my first activity');
  await app.tap('Restore from a copy');
  await app.tap('Restore');
  await app.see('0/10');
  expect(await app.stored()).toEqual(before);
});

test("ten years are too many for a browser's store, and the old data stays", async ({ app }) => {
  await app.launch({ activities: [activity('Read')] }, '/settings');
  const before = await app.stored();
  app.offerFile(copyOf(history({ days: 3653, activityCount: 30 })));
  await app.tap('Restore from a copy');
  await app.tap('Restore');
  await app.see(/^This device has no room for that copy/);
  await app.restart();
  expect(await app.stored()).toEqual(before);
});

test('a store that is nearly full says so beforehand, until the oldest year is removed', async ({ app }) => {
  await app.launch(history({ days: 1420, activityCount: 30 }));
  await app.see(/is nearly full/);
  for (const name of ['Make room', 'Save a copy', 'Remove 2023', 'Remove']) await app.tap(name);
  await app.notSee(/is nearly full/);
  expect((await app.stored()).items[0].date).toBe('2024-01-01');
});

test('a reload asks first while changes are unsaved', async ({ app, page }) => {
  await app.launch({ items: [item(activity('Read'))] }, '/schedule');
  await app.failWrites();
  await app.tap(/^Read/, 'checkbox');
  await app.see('Try saving again');
  const [question] = await Promise.all([page.waitForEvent('dialog'), page.reload()]);
  expect(question.type()).toBe('beforeunload');
});
