import {
  checkInAs,
  comeBackAt,
  doubleTap,
  goBack,
  labels,
  launch,
  notSee,
  pause,
  restart,
  rows,
  screen,
  see,
  serveWeather,
  stored,
  tap,
  type,
} from '../support/app';
import { device, gate } from '../support/device';
import {
  activity,
  checkIn,
  daysFrom,
  doneItem,
  forecast,
  HOUR,
  item,
  MINUTE,
  MORNING,
  reply,
  TODAY,
  WEATHER_ON,
} from '../support/records';

const YESTERDAY = daysFrom(TODAY, -1);
const openList = (level, data) => launch({ checkIns: [checkIn(level)], ...data }, '/suggestions');

test('a new user plans a day in three taps, and finds it after a restart', async () => {
  await launch();
  await doubleTap('Add starter activities');
  await tap('Low energy');
  await doubleTap('Save');
  see('4 ticked, about 1 hour 5 minutes');
  await doubleTap('Add to today');
  await restart('/schedule');
  expect(rows()).toEqual(['Quiet break', 'Drink and snack', 'Short walk', 'Listen to music']);
  expect([stored().activities.length, stored().checkIns.length, stored().items.length]).toEqual([12, 1, 4]);
});

describe('check-in', () => {
  test('needs a level, and keeps a note that is too long until it is shortened', async () => {
    await launch();
    await tap('Check in');
    await tap('Save');
    see('Choose how you feel, then save.');
    await tap('Okay', 'radio');
    await type('Note (optional)', '🇦🇺'.repeat(281));
    await tap('Save');
    see('Use 280 characters or fewer. This has 281.');
    expect(stored().checkIns).toEqual([]);
    await type('Note (optional)', '🇦🇺'.repeat(280));
    see('280 of 280');
    await tap('Save');
    expect(stored().checkIns).toMatchObject([{ level: 'okay', date: TODAY, note: '🇦🇺'.repeat(280) }]);
  });

  test('asks before a typed note is lost', async () => {
    await launch({});
    await tap('Okay');
    await type('Note (optional)', 'Slept badly');
    await goBack();
    await tap('Keep editing');
    see('11 of 280');
    await tap('Back');
    await tap('Discard');
    see('Thursday 14 January');
  });

  test('"Edit check-in" opens the level and the note, and saves over them', async () => {
    await launch({ activities: [activity('Read')] });
    await tap('Energized');
    await type('Note (optional)', 'Slept badly');
    await tap('Save');
    const [before] = stored().checkIns;
    await tap('Edit check-in');
    expect(labels('radio', { checked: true })).toEqual(['Energized']);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Slept badly');
    await tap('Overwhelmed', 'radio');
    await tap('Save');
    see('One small thing, or none at all, is enough today.');
    expect(stored().checkIns).toEqual([{ ...before, level: 'overwhelmed' }]);
  });

  test('"Check in again" makes a second record, which becomes the current one', async () => {
    await launch({ activities: [activity('Read')], checkIns: [checkIn('okay', { note: 'First' })] });
    await tap(/Check in again$/);
    await tap('Low energy', 'radio');
    await tap('Save');
    await tap('Skip');
    see('Feeling low energy');
    expect(stored().checkIns).toMatchObject([
      { level: 'okay', note: 'First' },
      { level: 'low', note: '' },
    ]);
  });
});

describe('the ticked list', () => {
  test('keeps count, and says what to do with nothing ticked', async () => {
    await openList('okay', {
      activities: [activity('Read', { durationMin: 45 }), activity('Rest', { durationMin: null })],
    });
    see('2 ticked, at least 45 minutes');
    await tap(/^Rest/, 'checkbox');
    see('1 ticked, about 45 minutes');
    await tap(/^Read/, 'checkbox');
    expect(device.spoken).toContain('Nothing to add');
    await tap("See today's plan");
    see('Nothing planned');
  });

  test('gives each row a true reason, and shows the workings on request', async () => {
    const [liked, favorite, plain, disliked, planned] = ['Liked', 'Fav', 'Plain', 'Disliked', 'Planned'].map((name) =>
      activity(name, {
        favorite: name === 'Fav',
        outdoor: name === 'Plain',
        description: name === 'Liked' ? 'Nice.' : '',
      }),
    );
    const items = [
      doneItem(liked, YESTERDAY, 4),
      doneItem(liked, YESTERDAY, 5),
      doneItem(disliked, YESTERDAY, 2),
      item(planned),
    ];
    await openList('okay', {
      activities: [liked, favorite, plain, disliked, planned],
      items,
      weather: forecast(MORNING, { tempC: 3, windMs: 12 }),
    });
    expect(labels('checkbox', { checked: true })).toEqual([
      'Liked. 15 minutes. You rated this 4.5. Nice.',
      'Fav. 15 minutes. A favorite',
      'Disliked. 15 minutes. Suits feeling okay',
      "Planned. 15 minutes. Already on today's plan",
      'Plain. 15 minutes. 3°, cold and wind. Suits feeling okay. Outdoors, with a warning',
    ]);
    notSee(/score/);
    await tap('How this list was chosen');
    for (const line of ['Liked: score 9', 'Your rating of 4.5: +9', 'Favorite: +3', 'No rating in 30 days: +5'])
      see(line);
    for (const line of ['Already scheduled today: −2', 'Outdoors in cold and wind: −3', /^Okay shows up to 6/])
      see(line);
    notSee(/2\.5/);
  });

  test('lands on today even if the Schedule was left on another day', async () => {
    await launch({ activities: [activity('Read')] }, '/schedule');
    await tap('Next day');
    await tap('Check in');
    await tap('Okay', 'radio');
    await tap('Save');
    await tap('Add to today');
    see('Today, Thu 14 Jan');
  });

  test('refuses, whole, to take a day past 100 items', async () => {
    const filler = activity('Filler', { archived: true });
    await openList('okay', {
      activities: [activity('Read'), activity('Cook')],
      items: Array.from({ length: 99 }, () => item(filler)),
    });
    await tap('Add to today');
    see('A day can hold 100 items, and this one has 99. Nothing was added.');
    expect(stored().items).toHaveLength(99);
  });
});

describe('when nothing fits', () => {
  test.each([
    [[{ energyLevels: ['okay'] }], 'None of your activities is marked “Overwhelmed” yet'],
    [[{ archived: true }], 'Your “Overwhelmed” activities are all archived'],
    [[{ suggest: false }, { archived: true }], 'Your “Overwhelmed” activities are all archived or switched off'],
    [[{ durationMin: 31 }], 'Your “Overwhelmed” activities are all over 30 minutes'],
    [[{ durationMin: 31 }, { archived: true }], 'Your “Overwhelmed” activities are all archived or over 30 minutes'],
  ])('it says why, and the Editor opens on that level: %j', async (library, why) => {
    await openList('overwhelmed', { activities: library.map((fields) => activity('Hike', fields)) });
    see(why);
    await tap('Add activity');
    expect(labels('checkbox', { checked: true })).toEqual(['Overwhelmed']);
    await type('Name', 'Hum');
    await tap('Save');
    expect(rows()).toEqual(['Hum']);
  });

  test('the starters fill the list, leaving out names that are already there', async () => {
    await openList('overwhelmed', { activities: [activity(' QUIET  bréak', { archived: true })] });
    await tap('Add starter activities');
    expect(rows()).toEqual(['Drink and snack', 'Listen to music', 'Stretch']);
    expect(stored().activities).toHaveLength(12);
  });
});

describe('weather', () => {
  const library = () => [
    activity('Short walk', { outdoor: true }),
    ...['A', 'B', 'C', 'D'].map((name) => activity(name)),
  ];

  async function openBeforeForecast(activities) {
    const network = gate();
    device.provider = () => network.opened;
    await openList('low', { activities, settings: WEATHER_ON });
    return async (weather) => {
      network.open({ status: 200, data: reply(MORNING, weather) });
      await pause();
    };
  }

  test('a late forecast changes the badge at once, and the list only on request, keeping the ticks', async () => {
    const arrive = await openBeforeForecast(library());
    see('weather unknown');
    await tap(/^B\./, 'checkbox');
    await arrive({ rain: 2 });
    see('21°, rain');
    expect(rows()).toEqual(['Short walk', 'A', 'B', 'C']);
    await tap('Update list');
    expect(rows({ checked: true })).toEqual(['A', 'C', 'D']);
    see('Short walk is left out because of rain');
    notSee('Update list');
  });

  test('a late forecast that moves no row offers nothing, and the workings take it in', async () => {
    const arrive = await openBeforeForecast([activity('Read'), activity('Walk', { outdoor: true })]);
    await arrive({ tempC: 38 });
    notSee('Update list');
    await tap('How this list was chosen');
    see('Outdoors in heat: −3');
  });

  test('a check-in just before the hour sees the rain that is due on it', async () => {
    device.provider = async () => ({ status: 200, data: reply(MORNING, { rain: [0, 2] }) });
    await launch({ activities: library(), settings: WEATHER_ON });
    see('Outdoor-friendly');
    jest.setSystemTime(MORNING + 55 * MINUTE);
    await checkInAs('Low energy');
    see('Short walk is left out because of rain. Better from 10:00');
    expect(device.requests).toHaveLength(1);
  });

  test('the penalty, the card and the table all follow the hour of the check-in, not of the fetch', async () => {
    serveWeather({ tempC: [33, 36.5], windMs: [3, 12] }, MORNING + 2 * HOUR);
    jest.setSystemTime(MORNING + 175 * MINUTE);
    await launch({ activities: library(), settings: WEATHER_ON });
    see('33°C, Mostly clear');
    await comeBackAt(MORNING + 230 * MINUTE);
    await checkInAs('Low energy');
    see('Short walk is left out because of heat and wind');
    await tap(/^37°C, Mostly clear. Not outdoor-friendly: heat and wind/);
    see('Wind: 43 km/h');
    notSee('10:00');
    expect(screen.getAllByText(/^\d\d:00$/)).toHaveLength(12);
    expect(device.requests).toHaveLength(1);
  });

  const THUNDER = 'rainandthunder';
  test.each([
    [
      '15:00',
      { tempC: 34.4, rain: [0, 0, 14], symbol: ['cloudy', 'cloudy', THUNDER] },
      'warning: 34°, storm from 17:00',
      'Warning: thunderstorm from 17:00. Rain from 17:00',
    ],
    ['15:00', { rain: 0.2, symbol: THUNDER }, 'warning: 21°, storm now', 'Warning: thunderstorm now'],
    ['22:30', {}, 'Dark now', 'Dark now'],
    ['23:00', { rain: [0, 0, 9], symbol: ['cloudy', THUNDER] }, 'Dark now', 'Dark now'],
    ['08:00', { tempC: [30, 33, 36] }, '30°, heat from 10:00', 'Heat from 10:00'],
    [
      '08:00',
      { tempC: -2, rain: 1, symbol: 'snow' },
      'warning: −2°, snow and cold',
      'Not outdoor-friendly: snow and cold',
    ],
    ['08:00', { tempC: 6, rain: 0.2, symbol: 'lightsleet' }, '6°, light sleet', 'Outdoor-friendly'],
    ['12:00', { rain: [2, 1] }, 'warning: 21°, rain. Better from 14:00', 'Better from 14:00'],
    ['19:00', { rain: [2, 1] }, 'warning: 21°, rain', 'Not outdoor-friendly: rain'],
    ['08:00', {}, '21°, dry', 'Outdoor-friendly'],
  ])('at %s, %j gives the badge "%s"', async (time, weather, badge, onCard) => {
    jest.setSystemTime(new Date(`${TODAY}T${time}`));
    await openList('low', {
      activities: [activity('Walk', { outdoor: true })],
      weather: forecast(Date.now(), weather),
    });
    const [words, warning] = badge.split('warning: ').reverse();
    expect(labels('checkbox')).toEqual([
      `Walk. 15 minutes. ${words}. Suits low energy. Outdoors${warning === '' ? ', with a warning' : ''}`,
    ]);
    see(onCard);
  });

  test('the line about what was left out says when it gets better', async () => {
    await openList('low', { activities: library(), weather: forecast(MORNING, { rain: [2, 2, 2] }) });
    see('Short walk is left out because of rain. Better from 11:00');
  });

  test('a forecast that runs out under the list is not called the latest weather', async () => {
    serveWeather('offline');
    await openList('low', { activities: library(), weather: forecast(MORNING, { rain: 2 }) });
    await comeBackAt(MORNING + 2 * HOUR);
    see('This list used a forecast that is now out of date.');
    expect(device.spoken.join()).not.toMatch(/latest weather/);
    await tap('Update list');
    expect(rows()[0]).toBe('Short walk');
  });

  test('an expired forecast is shown, but scores as no data', async () => {
    device.provider = () => Promise.reject(new Error('Network Error'));
    await openList('low', { activities: library(), weather: forecast(MORNING - 600 * MINUTE, { rain: 5 }) });
    see('Updated Wed 13 Jan, 22:00');
    see('weather unknown');
    expect(rows()[0]).toBe('Short walk');
  });
});
