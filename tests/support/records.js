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

const WEATHER_ON = { locationEnabled: true, locationAsked: true };

const hoursFrom = (now, count) =>
  Array.from({ length: count }, (_, index) => new Date((Math.floor(now / HOUR) + index) * HOUR).toISOString());

/** A stored forecast. */
const forecast = (fetchedAt, { tempC = 21, windMs = 3, rain = 0, symbol = 'fair_day' } = {}) => ({
  lat: -33.87,
  lon: 151.21,
  fetchedAt: new Date(fetchedAt).toISOString(),
  expiresAt: new Date(fetchedAt + HOUR).toISOString(),
  current: { tempC, windMs, symbol, precipNextHourMm: rain },
  hourly: hoursFrom(fetchedAt, 12).map((time) => ({ time, tempC, symbol, precipMm: rain })),
});

/** A reply in the provider's form. `rain` is one amount, or one for each hour. */
const reply = (now, { tempC = 21, windMs = 3, rain = 0, symbol = 'fair_day' } = {}) => ({
  properties: {
    timeseries: hoursFrom(now, 14).map((time, hour) => ({
      time,
      data: {
        instant: { details: { air_temperature: tempC, wind_speed: windMs } },
        next_1_hours: {
          summary: { symbol_code: symbol },
          details: { precipitation_amount: Array.isArray(rain) ? (rain[hour] ?? 0) : rain },
        },
      },
    })),
  },
});

/** Storage's texts by key, for someone past the welcome. */
function toStorage({ activities = [], items = [], checkIns = [], settings, weather } = {}) {
  const rows = {
    'planner:format': 1,
    'planner:activities': activities,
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
    settings: rowsOf('settings')[0],
    weather: rowsOf('weather')[0],
  };
}

module.exports = {
  ...{ LEVELS, TODAY, MORNING, MINUTE, HOUR, WEATHER_ON },
  ...{ daysFrom, activity, item, doneItem, checkIn, forecast, reply, toStorage, fromStorage },
};
