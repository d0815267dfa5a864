// Two walks that between them reach every screen and dialog. Each calls `stop(name)` once a place is showing.
const { history } = require('./history');
const { activity, forecast, MORNING, TODAY } = require('./records');

const visitor = (app, stop) =>
  async function visit(name, sign, ...taps) {
    for (const tap of taps) await app.tap(...(Array.isArray(tap) ? tap : [tap]));
    await app.see(sign);
    await stop(name);
  };

const tab = (name) => [name, 'tab'];

async function emptyTour(app, stop) {
  const visit = visitor(app, stop);
  await app.launch();
  await visit('welcome', 'Add my first activity');
  await visit('editor errors', /^Not saved yet/, 'Add my first activity', 'Save');
  await visit('today empty', 'Nothing planned yet.', 'Back');
  await visit('check-in error', /^Choose how you feel/, 'How are you feeling?', 'Save');
  await visit('suggestions empty', 'Add activities to get suggestions', ['Okay', 'radio'], 'Save');
  await visit('schedule empty', 'Nothing planned', 'Skip', tab('Schedule'));
  await visit('picker empty', 'No activities yet', 'Add');
  await visit('library empty', 'No activities yet', 'Back', tab('Library'));
  await visit('statistics empty', 'Not enough check-ins yet', tab('Statistics'));
  await app.restart('/weather');
  await visit('weather unasked', 'Tap to see the weather');
  await app.restart('/day/never/add');
  await visit('dead end', 'Go to Today');
  await app.launch({ 'planner:format': '1', 'planner:items:2026-03': 'damaged' }, '/suggestions');
  await visit('damage notice', /^Could not be read/);
  await app.launch({ 'planner:format': '99' });
  await visit('newer data', 'Please update the app');
}

function fullData(withWeather) {
  const data = history({ days: 90, activityCount: 10, gaps: 0.3, itemsPerDay: 8 });
  const [first, second, third] = data.items.filter(({ date }) => date === TODAY);
  Object.assign(first, { status: 'done', rating: 4, durationMin: 60 });
  Object.assign(second, { startTime: '10:30' });
  Object.assign(third, { status: 'skipped' });
  const awkward = {
    description: 'A long description that runs on. '.repeat(5),
    favorite: true,
    outdoor: true,
    sortOrder: -2,
  };
  data.activities.push(activity('Physiotherapyappointmentattheclinic 👩🏽‍🦽', awkward));
  data.activities.push(activity('Put away', { archived: true }));
  const weather = forecast(MORNING, { rain: 2, windMs: 12, symbol: 'heavyrainshowersandthunder_day' });
  return withWeather ? { ...data, weather } : data;
}

async function fullTour(app, stop, { weather = true, settings } = {}) {
  const visit = visitor(app, stop);
  await app.launch({ ...fullData(weather), settings });
  await visit('today', '1/8');
  if (weather) {
    await visit('weather', 'Hour by hour', /Updated/);
    await app.tap('Back');
  }
  await visit('check-in', 'Note (optional)', /Check in again$/, ['Overwhelmed', 'radio']);
  await visit('suggestions overwhelmed', /is enough today/, 'Save');
  await visit(
    'suggestions',
    /^Okay shows up to/,
    'Change how I feel',
    ['Okay', 'radio'],
    'Save',
    'How this list was chosen',
  );
  await visit('schedule', 'Overlaps', 'Skip', tab('Schedule'), /is rated 4 of 5$/);
  await visit('untick question', 'Keep it done', [/10:00 to/, 'checkbox']);
  await visit('item options', 'Change time and duration', 'Keep it done', /^Options for/);
  await visit('remove question', 'Keep it', 'Remove');
  await visit('item time', 'Start time', 'Keep it', /^Options for/, 'Change time and duration');
  await visit('discard question', 'Keep editing', '+ 1 hour', 'Back');
  await visit('reorder day', 'Anytime', 'Discard', 'Reorder');
  await visit('picker', 'Add to the plan', 'Back', 'Add');
  await app.tap('Back');
  await app.withoutShareSheet();
  await visit('share text', 'Copy', 'Share');
  await visit('library', 'Favorites', 'Close', tab('Library'));
  await visit('activity options', 'Move down', /^Options for/);
  await visit('delete question', 'Keep it', 'Delete');
  await visit('editor', 'Delete activity', 'Keep it', /^Physio/);
  await visit('reorder library', /Physio/, 'Back', 'Reorder');
  await visit('statistics 7', 'Energy over time', 'Back', tab('Statistics'), 'Show as text: Check-ins by day');
  await visit('statistics 90', '17 Oct', 'Show as text: Check-ins by day', ['90 days', 'radio']);
  await visit('settings', 'Privacy', tab('Today'), 'Settings');
  await visit('clear question', /^Nothing was cleared/, 'Clear all data', 'Clear everything');
}

module.exports = { emptyTour, fullTour };
