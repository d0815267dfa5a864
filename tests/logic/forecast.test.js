import * as fc from 'fast-check';

import { wallTimeOf } from '@/logic/days';
import { cacheTimes } from '@/logic/forecast';
import { readForecastReply } from '@/logic/forecastReply';
import { outlookAt } from '@/logic/outlook';
import { describeSky } from '@/logic/sky';
import { temperature } from '@/logic/weatherWords';
import { HOUR, MINUTE, MORNING, reply } from '../support/records';

test('the current hour is the last one that has begun, followed by enough to reach midnight', () => {
  const answer = reply(MORNING, { rain: [9, 1, 3] });
  answer.properties.timeseries[1].data.instant.details = { air_temperature: -5.8, wind_speed: 6 };
  const { current, hourly } = readForecastReply(answer, MORNING + HOUR + 45 * MINUTE);
  expect(current).toEqual({ tempC: -5.8, windMs: 6, symbol: 'fair_day', precipNextHourMm: 2.5 });
  expect(hourly).toHaveLength(27);
  expect(hourly[0]).toEqual({
    time: '2027-01-13T22:00:00.000Z',
    tempC: -5.8,
    windMs: 6,
    symbol: 'fair_day',
    precipMm: 1,
  });
});

test('a series that starts within the hour is used, and one further off or stale is not', () => {
  const answer = reply(MORNING, { rain: [0.6, 4] });
  expect(readForecastReply(answer, MORNING - 20 * MINUTE).current.precipNextHourMm).toBe(0.6);
  expect(readForecastReply(answer, MORNING - 61 * MINUTE)).toBeNull();
  expect(readForecastReply(answer, MORNING + 31 * HOUR)).toBeNull();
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

test('a cached forecast gives what a new fetch would, at every minute of its hour', () => {
  const hours = (value) => fc.array(value, { minLength: 30, maxLength: 30 });
  const anyWeather = fc.record({
    tempC: hours(fc.constantFrom(4.9, 20, 20, 20, 35, 36.5)),
    windMs: hours(fc.constantFrom(2, 2, 10, 12)),
    rain: hours(fc.constantFrom(0, 0, 0, 0.3, 0.5, 4)),
    symbol: hours(fc.constantFrom(...Array(12).fill('cloudy'), 'snow', 'rainandthunder')),
  });
  const property = fc.property(anyWeather, fc.nat(24 * 60), (weather, minutes) => {
    const fetchedAt = MORNING + minutes * MINUTE;
    const answer = reply(fetchedAt, weather);
    const fetchAt = (now) => ({ lat: -33.87, lon: 151.21, ...cacheTimes(now), ...readForecastReply(answer, now) });
    const cached = fetchAt(fetchedAt);
    for (let now = fetchedAt; now < fetchedAt + HOUR; now += MINUTE) {
      const outlook = outlookAt(cached, now, wallTimeOf);
      expect(outlook).toEqual(outlookAt(fetchAt(now), now, wallTimeOf));
      const hour = Math.floor(now / HOUR) - Math.floor(fetchedAt / HOUR);
      expect(outlook.conditions).toMatchObject({
        tempC: weather.tempC[hour],
        windMs: weather.windMs[hour],
        symbol: weather.symbol[hour],
      });
    }
    expect(outlookAt(cached, fetchedAt + HOUR, wallTimeOf)).toBeNull();
  });
  fc.assert(property, { seed: 6, numRuns: 40 });
});
