// Every screen, dialog, notice and offer, each with its own way there from a launch.
// The accessibility, layout, double-tap, keyboard and privacy tests all visit these.
const { history } = require('./history');
const {
  activity,
  checkIn,
  copyOf,
  doneItem,
  forecast,
  HOUR,
  item,
  MORNING,
  repeat,
  TODAY,
  toStorage,
  WEATHER_ON,
} = require('./records');

const tab = (name) => [name, 'tab'];
const STORM = {
  rain: [2, 2, 2],
  windMs: [12, 12, 3],
  symbol: ['heavyrainshowersandthunder_day', 'rain', 'rain', 'cloudy'],
};

function fullData() {
  const data = history({ days: 90, activityCount: 10, gaps: 0.3, itemsPerDay: 7 });
  const [first, second, third] = data.items.filter(({ date }) => date === TODAY);
  Object.assign(first, { status: 'done', rating: 4, durationMin: 60 });
  Object.assign(second, { startTime: '10:30' });
  Object.assign(third, { status: 'skipped' });
  const description = 'A long description that runs on. '.repeat(5);
  const physio = activity('Physiotherapyappointmentattheclinic 👩🏽‍🦽', {
    description,
    favorite: true,
    outdoor: true,
    sortOrder: -2,
  });
  data.activities.push(physio, activity('Put away', { archived: true }));
  data.checkIns.push(checkIn('okay', { note: 'A note\nof many lines. '.repeat(10) }));
  return {
    ...data,
    repeats: [repeat(physio, { weekdays: [1, 3], startTime: '09:00' })],
    weather: forecast(MORNING, STORM),
  };
}

const full = fullData();
const [rest, tablets, hum, run, walk] = [
  activity('Rest', { favorite: true }),
  activity('Tablets', { favorite: true }),
  activity('Hum'),
  activity('Run', { energyLevels: ['energized'] }),
  activity('Walk', { outdoor: true, sortOrder: -1 }),
];
const hardDay = {
  activities: [rest, tablets, hum, run, activity('Draw')],
  items: [item(rest), doneItem(tablets, TODAY, 5), item(run, { source: 'suggestion' })],
  checkIns: [checkIn('overwhelmed')],
};
const small = { activities: [rest, hum], items: [doneItem(hum, '2025-03-01'), item(rest)] };
const archived = { activities: [activity('Put away', { archived: true })] };
const long = { activities: Array.from({ length: 27 }, (_, index) => activity(`Thing ${index}`)) };

const RESTORE = 'Restore from a copy';
const OPTIONS = /^Options for Physio/;
const CHANGE = 'Change time, duration and repeat';

/** A step is the name of a button, a name and a role, or a function of the driver. `before` runs ahead of the launch. */
const place = (data, link, steps, sign, before) => ({ data, link, steps, sign, before });

const PLACES = {
  welcome: place(undefined, '/', [], 'Add my first activity'),
  'today empty': place({}, '/', [], 'Nothing planned yet.'),
  today: place(full, '/', [], '1/8'),
  'weather unasked': place({}, '/weather', [], 'Tap to see the weather'),
  weather: place(full, '/weather', [], 'Hour by hour'),
  'weather out of date': place({ weather: forecast(MORNING - 20 * HOUR) }, '/weather', [], 'Tap to try again.', (app) =>
    app.setWeather('offline'),
  ),
  'check-in': place(small, '/', ['Overwhelmed'], 'Note (optional)'),
  'check-in error': place({}, '/check-in', ['Save'], /^Choose how you feel/),
  'edit check-in': place(full, '/suggestions', ['Edit check-in'], 'Note (optional)'),
  'suggestions empty': place({ checkIns: [checkIn('okay')] }, '/suggestions', [], 'Add activities to get suggestions'),
  suggestions: place(full, '/suggestions', ['How this list was chosen'], /^Okay shows up to/),
  'suggestions overwhelmed': place(hardDay, '/suggestions', [], 'Lighten my day'),
  lightened: place(hardDay, '/suggestions', ['Lighten my day'], 'Undo'),
  swap: place(full, '/suggestions', [/^Swap Physio/], 'Stop suggesting this'),
  'update offer': place(
    { activities: [walk, hum], checkIns: [checkIn('low')], settings: WEATHER_ON },
    '/suggestions',
    [(app) => app.releaseWeather(STORM)],
    'Update list',
    (app) => app.holdWeather(),
  ),
  'new day': place(hardDay, '/suggestions', [(app) => app.comeBackAt(MORNING + 24 * HOUR)], "It's a new day"),
  'schedule empty': place({}, '/schedule', ['Next day'], 'Nothing planned'),
  schedule: place(full, '/schedule', [/is rated 4 of 5$/], 'Overlaps'),
  'schedule undo': place(full, '/schedule', [[/10:00 to/, 'checkbox']], 'Undo'),
  'check-ins': place({ checkIns: full.checkIns }, '/schedule', ['3 check-ins'], 'Edit'),
  'check-in question': place(hardDay, '/schedule', ['1 check-in', /^Remove check-in/], 'Keep it'),
  calendar: place(full, '/schedule', [/Open the calendar$/], 'January 2027'),
  'item options': place(full, '/schedule', [OPTIONS], CHANGE),
  'remove question': place(full, '/schedule', [OPTIONS, 'Remove'], 'This day only'),
  'item time': place(full, '/schedule', [OPTIONS, CHANGE], 'Start time'),
  'change question': place(full, '/schedule', [OPTIONS, CHANGE, 'Save'], 'This day only'),
  'discard question': place({}, '/activity/new', [['Okay', 'checkbox'], 'Back'], 'Keep editing'),
  'reorder day': place(full, `/day/${TODAY}/reorder`, [], 'Anytime'),
  picker: place(full, '/schedule', ['Add'], 'Add to the plan'),
  'picker empty': place({}, `/day/${TODAY}/add`, [], 'No activities yet'),
  'picker all archived': place(archived, `/day/${TODAY}/add`, [], 'Go to Library'),
  'share text': place(full, '/schedule', [(app) => app.withoutShareSheet(), 'Share'], 'Copy'),
  'library empty': place({}, '/library', [], 'No activities yet'),
  library: place(full, '/library', [], /^Physio/),
  'library undo': place(small, '/library', ['Options for Hum', 'Archive'], 'Undo'),
  'activity options': place(full, '/library', [OPTIONS], 'Move down'),
  'delete question': place(full, '/library', [OPTIONS, 'Delete'], 'Keep it'),
  editor: place(full, '/library', [/^Physio/], 'Delete activity'),
  'editor archived': place(archived, '/library', [/^Put away/], 'This activity is archived.'),
  'editor errors': place({}, '/activity/new', ['Save'], /^Not saved yet/),
  'reorder library': place(long, '/reorder-library', [['Thing 1', 'radio']], 'Thing 1: 2 of 27'),
  'statistics empty': place({}, '/statistics', [], 'Not enough check-ins yet'),
  'statistics 7': place(full, '/', [tab('Statistics'), 'Show as text: Check-ins by day'], 'Energy over time'),
  'statistics 90': place(full, '/statistics', [['90 days', 'radio']], 'Energy over time'),
  settings: place(full, '/settings', [], 'Privacy'),
  'save a copy': place(small, '/settings', ['Save a copy'], 'Save the file'),
  'restore question': place(small, '/settings', [RESTORE], 'Keep what I have', (app) => app.offerFile(copyOf(hardDay))),
  'restore refused': place(undefined, '/', [RESTORE], /^That file is empty/, (app) => app.offerFile('')),
  'clear question': place(small, '/settings', ['Clear all data', 'Clear everything'], /^Nothing was cleared/),
  'make room': place(small, '/make-room', [], 'Remove 2025'),
  'remove year question': place(small, '/make-room', ['Save a copy', 'Remove 2025'], 'Keep it'),
  'dead end': place({}, '/day/never/add', [], 'Go to Today'),
  crash: place(small, '/', [(app) => app.breakStatistics(), tab('Statistics')], 'Something went wrong'),
  'damage notice': place({ ...toStorage(), 'planner:items:2026-03': 'damaged' }, '/suggestions', [], /^Partly damaged/),
  'unsaved notice': place(small, '/schedule', [(app) => app.failWrites(), [/^Rest/, 'checkbox']], 'Try saving again'),
  'newer data': place({ 'planner:format': '99' }, '/', [], 'Please update the app'),
  'failed read': place(small, '/', [], 'Your data could not be opened', (app) => app.breakReads('fail')),
  'unread row': place(small, '/', [], 'Your activity library', (app) => app.breakReads('lose')),
  'unread row question': place(small, '/', ['Open without it'], 'Lose it and open', (app) => app.breakReads('lose')),
  'slow read': place(small, '/', [(app) => app.wait(6000)], 'Opening is taking a while', (app) =>
    app.breakReads('hang'),
  ),
};

const nearlyFull = {
  checkIns: [1, 2, 3].map((month) => checkIn('okay', { date: `2025-0${month}-01`, note: 'x'.repeat(1_550_000) })),
};

const BROWSER_PLACES = {
  ...PLACES,
  'nearly full notice': place(nearlyFull, '/', [], 'Later'),
  'second tab': place(undefined, '/', [], 'The planner is open in another tab', (app) => app.openOtherTab()),
};

async function visit(app, { data, link, steps, sign, before }) {
  await before?.(app);
  await app.launch(data, link);
  for (const step of steps) await (typeof step === 'function' ? step(app) : app.tap(...[step].flat()));
  await app.see(sign);
}

module.exports = { PLACES, BROWSER_PLACES, visit };
