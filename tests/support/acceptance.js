// The specification's twelve acceptance checks, written once. Jest and Chromium each bring their own `app` driver.
const {
  activity,
  checkIn,
  daysFrom,
  doneItem,
  forecast,
  item,
  MINUTE,
  MORNING,
  TODAY,
  WEATHER_ON,
} = require('./records');

async function checkInAs(app, level) {
  await app.tap(level);
  await app.tap('Save');
  await app.see('Edit check-in');
}

const CHECKS = {
  async '1. Fresh install'(app, expect) {
    await app.launch();
    await app.see(/stays on this device/);
    await app.tap('Add my first activity');
    await app.tap('Back');
    await app.see('Thursday 14 January');
    await app.tap('Library', 'tab');
    await app.see('No activities yet');
    expect((await app.stored()).activities).toEqual([]);
  },

  async '2. Creating an activity'(app, expect) {
    await app.launch({}, '/library');
    await app.tap('Add activity');
    await app.type('Name', 'Stretch');
    await app.type('Emoji', '🧘');
    await app.tap('Low energy', 'checkbox');
    await app.tap('Overwhelmed', 'checkbox');
    await app.type('Duration in minutes', '15');
    await app.tap('Save');
    await app.see('Stretch');
    await app.restart('/library');
    await app.see('Stretch');
    expect((await app.stored()).activities).toMatchObject([
      { name: 'Stretch', emoji: '🧘', energyLevels: ['low', 'overwhelmed'], durationMin: 15, category: 'Other' },
    ]);
  },

  async '3. Name validation'(app, expect) {
    await app.launch({}, '/activity/new');
    await app.type('Name', '   ');
    await app.tap('Okay', 'checkbox');
    await app.tap('Save');
    await app.see('Enter a name of 1 to 40 characters.');
    expect((await app.stored()).activities).toEqual([]);
  },

  async '4. Suggestions for overwhelmed'(app, expect) {
    const activities = [60, 30, 10, 10, 10, 10, 10, 10].map((durationMin, index) =>
      activity(`Thing ${index}`, { durationMin, energyLevels: ['overwhelmed'], favorite: index === 0 }),
    );
    await app.launch({ activities });
    await checkInAs(app, 'Overwhelmed');
    expect(await app.rows()).toEqual(['Thing 1', 'Thing 2', 'Thing 3']);
  },

  async '5. Suggestions with an empty library'(app, expect) {
    await app.launch({});
    await checkInAs(app, 'Okay');
    await app.see('Add activities to get suggestions');
    expect(await app.rows()).toEqual([]);
    await app.tap('Add activity');
    await app.see('New activity');
  },

  async '6. Adding suggestions to the schedule'(app, expect) {
    await app.launch({ activities: ['Read', 'Cook', 'Sing'].map((name) => activity(name)) });
    await checkInAs(app, 'Okay');
    await app.tap(/^Cook/, 'checkbox');
    await app.tap('Add to today');
    await app.see('Today, Thu 14 Jan');
    expect(await app.rows()).toEqual(['Read', 'Sing']);
    expect((await app.stored()).items).toMatchObject([
      { nameSnapshot: 'Read', source: 'suggestion', date: TODAY, startTime: null, durationMin: 15 },
      { nameSnapshot: 'Sing', source: 'suggestion', date: TODAY, startTime: null, durationMin: 15 },
    ]);
  },

  async '7. Completion and statistics'(app, expect) {
    const [read, cook] = [activity('Read'), activity('Cook')];
    const items = [item(read, { date: daysFrom(TODAY, -1) }), item(read), item(cook)];
    await app.launch({ activities: [read, cook], items }, '/schedule');
    await app.tap(/^Read,/, 'checkbox');
    await app.tap('5 stars', 'radio');
    await app.tap('Today', 'tab');
    await app.see('1/2');
    await app.tap('Statistics', 'tab');
    await app.see('An activity appears here once it has 2 ratings.');
    await app.tap('Schedule', 'tab');
    await app.tap('Previous day');
    await app.see('Yesterday, Wed 13 Jan');
    await app.tap(/^Read,/, 'checkbox');
    await app.tap('5 stars', 'radio');
    await app.tap('Statistics', 'tab');
    await app.see('Done 2 times, rated 5.0');
    await app.notSee('An activity appears here once it has 2 ratings.');
    expect((await app.stored()).items.map(({ rating }) => rating)).toEqual([5, 5, null]);
  },

  async '8. Sharing'(app, expect) {
    const walk = activity('Short walk', { emoji: '🚶', durationMin: 20 });
    const read = activity('Read', { durationMin: null });
    const items = [item(read), item(walk, { startTime: '09:00' })];
    await app.launch({ activities: [walk, read], items, checkIns: [checkIn('low', { note: 'private' })] }, '/schedule');
    await app.tap('Share');
    expect(await app.shared()).toEqual([
      'Plan for Thu 14 Jan — feeling: low energy\n09:00 🚶 Short walk (20 min)\nAnytime 📖 Read',
    ]);
  },

  async '9. Location denied'(app, expect) {
    await app.denyLocation();
    await app.launch({ activities: [activity('Walk', { outdoor: true })] });
    await app.tap(/^Tap to see the weather/);
    await app.see('Weather off — enable in Settings');
    await checkInAs(app, 'Okay');
    await app.see('weather unknown');
    await app.tap('Add to today');
    await app.see('Today, Thu 14 Jan');
    expect(await app.rows()).toEqual(['Walk']);
    expect(await app.requests()).toEqual([]);
  },

  async '10. Offline weather'(app, expect) {
    await app.setWeather('offline');
    await app.launch({ weather: forecast(MORNING - 30 * MINUTE, { tempC: 18 }) });
    await app.see('18°C, Mostly clear');
    await app.see('Updated 07:30');
    expect(await app.dialogCount()).toBe(0);
    expect(await app.requests()).toEqual([]);
  },

  async '11. Rain penalty'(app, expect) {
    await app.setWeather({ rain: 2, symbol: 'rain' });
    const activities = [activity('Park', { outdoor: true, favorite: true }), activity('Dance', { favorite: true })];
    await app.launch({ activities, settings: WEATHER_ON });
    await app.see('Not outdoor-friendly: rain');
    await checkInAs(app, 'Energized');
    await app.see('21°, rain');
    expect(await app.rows()).toEqual(['Dance', 'Park']);
  },

  async '12. Deleting an activity'(app, expect) {
    const swim = activity('Swim');
    const items = [doneItem(swim, daysFrom(TODAY, -1)), item(swim, { date: daysFrom(TODAY, 1) })];
    await app.launch({ activities: [swim], items }, '/library');
    await app.tap(/^Swim,/);
    await app.tap('Delete activity');
    await app.see('Remove from 1 upcoming day?');
    await app.tap('Delete');
    await app.see('No activities yet');
    await app.tap('Schedule', 'tab');
    await app.tap('Next day');
    await app.see('Tomorrow, Fri 15 Jan');
    await app.see('Nothing planned');
    await app.tap('Go to today');
    await app.see('Today, Thu 14 Jan');
    await app.tap('Previous day');
    await app.see('Yesterday, Wed 13 Jan');
    expect(await app.rows()).toEqual(['Swim']);
  },
};

module.exports = { CHECKS };
