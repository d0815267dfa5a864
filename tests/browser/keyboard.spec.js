const { expect, test } = require('../support/browser');

test('the whole day can be done by keyboard alone', async ({ app, page }) => {
  const focused = page.locator(':focus');

  async function tabTo(name, role) {
    const target = app.control(name, role);
    await target.waitFor();
    for (let presses = 0; presses < 60; presses += 1) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await expect(target).toHaveCSS('outline-width', '3px');
  }

  async function use(name, role = 'button') {
    await tabTo(name, role);
    await page.keyboard.press(role === 'button' ? 'Enter' : 'Space');
    await app.rest();
  }

  await app.launch();
  await use('Add starter activities');
  await expect(focused).toHaveText('Today');
  await use('How are you feeling?');
  await expect(focused).toHaveText('How are you feeling?');
  await use('Low energy', 'radio');
  await use('Save');
  await expect(focused).toHaveText('Suggestions');
  await expect(page).toHaveTitle(/^Suggestions/);
  await use('Swap Drink and snack');
  await use(/^Stretch/);
  await expect(app.control('Swap Stretch')).toBeFocused();
  await use(/^Stretch/, 'checkbox');
  await expect(page.getByRole('log')).toContainText('3 ticked, about 55 minutes');
  await use('Add to today');
  await expect(focused).toHaveText('Schedule');
  await expect(page.getByRole('log')).toContainText('3 activities added to today');

  await use('Options for Short walk');
  await page.keyboard.press('Escape');
  await expect(app.control('Options for Short walk')).toBeFocused();
  await use('Options for Short walk');
  await use('Remove');
  await use('Undo');
  await use('Options for Short walk');
  await use('Change time, duration and repeat');
  await expect(focused).toHaveText('Short walk');
  await tabTo('Start time', 'textbox');
  await page.keyboard.type('9am');
  await use('Save');
  await use('Options for Listen to music');
  await use('Move up');
  await expect(app.control('Options for Listen to music')).toBeFocused();
  await use(/^Short walk/, 'checkbox');
  await use('4 stars', 'radio');
  await use('Share');

  expect(await app.shared()).toEqual([
    'Plan for Thu 14 Jan — feeling: low energy\n09:00 🚶 Short walk (20 min)\nAnytime 🎧 Listen to music (20 min)\nAnytime 🛋️ Quiet break (15 min)',
  ]);
  expect((await app.stored()).items[1]).toMatchObject({ status: 'done', rating: 4 });

  await use('Options for Quiet break');
  await use('Remove');
  await expect(focused).toHaveText('Schedule');

  await use('Library', 'tab');
  await use('Options for Quiet break');
  await use('Delete');
  await expect(app.control('Keep it')).toBeFocused();
  await use('Keep it');
  await expect(app.control('Options for Quiet break')).toBeFocused();
});
