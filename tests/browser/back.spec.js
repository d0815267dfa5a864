const { expect, test } = require('../support/browser');
const { activity } = require('../support/records');

const heading = (page) => page.getByRole('heading', { level: 1 });

test("the browser's Back leads to Today from a first step and from the suggestions", async ({ app, page }) => {
  await app.launch();
  await app.tap('Check in');
  await app.pressBack();
  await expect(heading(page)).toHaveText('Today');
  await app.tap('Okay');
  await app.tap('Save');
  await app.see('Edit check-in');
  await app.pressBack();
  await expect(heading(page)).toHaveText('Today');
});

test('Back closes a dialog first, asks before typing is lost, and then leaves the tab', async ({ app, page }) => {
  await app.launch({ activities: [activity('Read')] });
  await app.tap('Library', 'tab');
  await app.tap('Options for Read');
  await app.pressBack();
  expect(await app.dialogCount()).toBe(0);
  await expect(heading(page)).toHaveText('Library');

  await app.tap('Add activity');
  await app.type('Name', 'Half');
  await app.pressBack();
  await app.tap('Keep editing');
  await expect(page).toHaveURL(/activity\/new$/);
  await app.pressBack();
  await app.tap('Discard');
  await expect(heading(page)).toHaveText('Library');
  await app.rest();
  await app.pressBack();
  await expect(heading(page)).toHaveText('Today');
});

test('Back from a new plan does not return to the list that made it', async ({ app, page }) => {
  await app.launch({ activities: [activity('Read')] });
  for (const name of ['Okay', 'Save', 'Add to today']) await app.tap(name);
  await expect(page).toHaveURL(/schedule$/);
  await app.rest();
  await app.pressBack();
  await expect(heading(page)).toHaveText('Today');
});
