// Builds stored data from the documented format alone, so that tests do not lean on the code they test.
const AT = '2027-01-01T00:00:00.000Z';
const LEVELS = ['energized', 'okay', 'low', 'overwhelmed'];
const TODAY = '2027-01-14';
/** 08:00 on TODAY in Sydney, where it is still yesterday in UTC. */
const MORNING = Date.parse('2027-01-14T08:00:00+11:00');
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

let serial = 0;

const daysFrom = (day, by) => new Date(Date.parse(day) + by * 24 * HOUR).toISOString().slice(0, 10);

const activity = (name, more) => ({
  id: `activity-${++serial}`,
  emoji: '📖',
  name,
  description: '',
  energyLevels: LEVELS,
  outdoor: false,
  durationMin: 15,
  category: 'Other',
  favorite: false,
  sortOrder: serial,
  archived: false,
  createdAt: AT,
  updatedAt: AT,
  ...more,
});

const item = (of, more) => ({
  id: `item-${++serial}`,
  date: TODAY,
  activityId: of.id,
  nameSnapshot: of.name,
  emojiSnapshot: of.emoji,
  startTime: null,
  durationMin: of.durationMin,
  sortOrder: serial,
  status: 'planned',
  rating: null,
  completedAt: null,
  source: 'manual',
  ...more,
});

const doneItem = (of, date, rating = null) => item(of, { date, status: 'done', rating, completedAt: AT });

const checkIn = (level, more) => ({ id: `check-in-${++serial}`, date: TODAY, level, note: '', createdAt: AT, ...more });

/** Monday is 0. */
const repeat = (of, { weekdays = [0, 1, 2, 3, 4, 5, 6], ...more } = {}) => ({
  id: `repeat-${++serial}`,
  activityId: of.id,
  periods: [
    {
      from: TODAY,
      weekdays: weekdays.map((weekday) => ({ weekday, sortOrder: serial })),
      nameSnapshot: of.name,
      emojiSnapshot: of.emoji,
      startTime: null,
      durationMin: of.durationMin,
      ...more,
    },
  ],
  removed: [],
});

const WEATHER_ON = { locationEnabled: true, locationAsked: true };

const hoursFrom = (now, count) =>
  Array.from({ length: count }, (_, index) => new Date((Math.floor(now / HOUR) + index) * HOUR).toISOString());

/** Each value is one for all hours, or a list by the hour. After its list, rain stops and the rest stay as they were. */
function hourly(now, { tempC = 21, windMs = 3, rain = 0, symbol = 'fair_day' } = {}) {
  const at = (value, hour) => (Array.isArray(value) ? (value[hour] ?? value.at(-1)) : value);
  return hoursFrom(now, 30).map((time, hour) => ({
    time,
    tempC: at(tempC, hour),
    windMs: at(windMs, hour),
    symbol: at(symbol, hour),
    precipMm: Array.isArray(rain) ? (rain[hour] ?? 0) : rain,
  }));
}

/** A stored forecast. */
function forecast(fetchedAt, weather) {
  const hours = hourly(fetchedAt, weather).slice(0, 27);
  const { tempC, windMs, symbol, precipMm } = hours[0];
  return {
    lat: -33.87,
    lon: 151.21,
    fetchedAt: new Date(fetchedAt).toISOString(),
    expiresAt: new Date(fetchedAt + HOUR).toISOString(),
    current: { tempC, windMs, symbol, precipNextHourMm: precipMm },
    hourly: hours,
  };
}

/** A reply in the provider's form. */
const reply = (now, weather) => ({
  properties: {
    timeseries: hourly(now, weather).map(({ time, tempC, windMs, symbol, precipMm }) => ({
      time,
      data: {
        instant: { details: { air_temperature: tempC, wind_speed: windMs } },
        next_1_hours: { summary: { symbol_code: symbol }, details: { precipitation_amount: precipMm } },
      },
    })),
  },
});

/** Storage's texts by key, for someone past the welcome. */
function toStorage({ activities = [], items = [], checkIns = [], repeats, settings, weather } = {}) {
  const rows = {
    'planner:format': 2,
    'planner:activities': activities,
    ...(repeats && { 'planner:repeats': repeats }),
    'planner:settings': {
      unit: 'C',
      locationEnabled: false,
      locationAsked: false,
      displayName: '',
      shareIncludeDescriptions: false,
      onboardingDone: true,
      ...(weather && WEATHER_ON),
      ...settings,
    },
    ...(weather && { 'planner:weather': weather }),
  };
  for (const [slice, records] of Object.entries({ items, checkIns })) {
    for (const record of records) (rows[`planner:${slice}:${record.date.slice(0, 7)}`] ??= []).push(record);
  }
  return Object.fromEntries(Object.entries(rows).map(([key, value]) => [key, JSON.stringify(value)]));
}

/** The text of a saved copy. */
function copyOf(data) {
  const rows = Object.entries(toStorage(data)).map(([key, text]) => [key.replace('planner:', ''), JSON.parse(text)]);
  const { format, ...rest } = Object.fromEntries(rows);
  return JSON.stringify({ app: 'mood-based-day-planner', format, savedAt: AT, rows: rest });
}

function fromStorage(texts) {
  const rowsOf = (name) =>
    Object.keys(texts)
      .filter((key) => key.startsWith(`planner:${name}`))
      .sort()
      .flatMap((key) => JSON.parse(texts[key]));
  return {
    activities: rowsOf('activities'),
    items: rowsOf('items'),
    checkIns: rowsOf('checkIns'),
    repeats: rowsOf('repeats'),
    settings: rowsOf('settings')[0],
    weather: rowsOf('weather')[0],
  };
}

module.exports = {
  ...{ LEVELS, TODAY, MORNING, MINUTE, HOUR, WEATHER_ON },
  ...{ daysFrom, activity, item, doneItem, checkIn, repeat, forecast, reply, copyOf, toStorage, fromStorage },
};
