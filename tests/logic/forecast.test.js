import { readForecastReply } from '@/logic/forecastReply';
import { describeSky, temperature } from '@/logic/weatherWords';
import { HOUR, MINUTE, MORNING, reply } from '../support/records';

test('the current hour is the last one that has begun, followed by eleven more', () => {
  const answer = reply(MORNING, { rain: [9, 1, 3] });
  answer.properties.timeseries[1].data.instant.details = { air_temperature: -5.8, wind_speed: 6 };
  const { current, hourly } = readForecastReply(answer, MORNING + HOUR + 45 * MINUTE);
  expect(current).toEqual({ tempC: -5.8, windMs: 6, symbol: 'fair_day', precipNextHourMm: 2.5 });
  expect(hourly).toHaveLength(12);
  expect(hourly[0]).toEqual({ time: '2027-01-13T22:00:00.000Z', tempC: -5.8, symbol: 'fair_day', precipMm: 1 });
});

test('a series that starts within the hour is used, and one further off or stale is not', () => {
  const answer = reply(MORNING, { rain: [0.6, 4] });
  expect(readForecastReply(answer, MORNING - 20 * MINUTE).current.precipNextHourMm).toBe(0.6);
  expect(readForecastReply(answer, MORNING - 61 * MINUTE)).toBeNull();
  expect(readForecastReply(answer, MORNING + 15 * HOUR)).toBeNull();
});

test.each([
  ['temperature', ([first]) => delete first.data.instant.details.air_temperature],
  ['wind', ([first]) => delete first.data.instant.details.wind_speed],
  ['rain', ([first]) => delete first.data.next_1_hours.details.precipitation_amount],
  ['coming hour', ([first]) => delete first.data.next_1_hours],
  ['second hour', ([, second]) => (second.data = {})],
])('a missing %s is a failure, never a zero', (_, damage) => {
  const answer = reply(MORNING);
  damage(answer.properties.timeseries);
  expect(readForecastReply(answer, MORNING + 10 * MINUTE)).toBeNull();
});

test.each([null, '', '<html>', 7, {}, { properties: { timeseries: [null, 3, { time: 5 }] } }])(
  '%j is no forecast',
  (answer) => expect(readForecastReply(answer, MORNING)).toBeNull(),
);

test.each([
  ['clearsky_night', 'Clear'],
  ['partlycloudy_polartwilight', 'Partly cloudy'],
  ['snow', 'Snow'],
  ['heavyrainshowersandthunder_day', 'Heavy rain showers and thunder'],
  ['lightssleetshowersandthunder_day', 'Light sleet showers and thunder'],
  ['lightssnowshowersandthunder_night', 'Light snow showers and thunder'],
  ['constructor', 'No description'],
])('%s reads "%s"', (symbol, label) => expect(describeSky(symbol).label).toBe(label));

test.each([
  [-0.3, 'C', '0°C'],
  [-5.8, 'C', '−6°C'],
  [35, 'F', '95°F'],
  [-40, 'F', '−40°F'],
])('%d °C in %s is %s', (tempC, unit, shown) => expect(temperature(tempC, unit)).toBe(shown));
