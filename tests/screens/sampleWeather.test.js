import { launch, screen, see, wait } from '../support/app';
import { device } from '../support/device';
import { WEATHER_ON } from '../support/records';

// The swap that metro.config.js makes.
jest.mock('@/services/forecast', () => require('../../dev/weatherStandIn'));

test.each([
  ['fine', 'Outdoor-friendly'],
  ...['rain', 'cold', 'heat', 'wind'].map((kind) => [kind, `Not outdoor-friendly: ${kind}`]),
  ['delay', 'Not outdoor-friendly: rain'],
  ['error', 'Weather unavailable offline.'],
])('the %s stand-in gives "%s", and says that it is a sample', async (kind, text) => {
  process.env.EXPO_PUBLIC_WEATHER_STAND_IN = kind;
  await launch({ settings: WEATHER_ON });
  expect(screen.queryAllByText('Getting the weather…')).toHaveLength(kind === 'delay' ? 1 : 0);
  await wait(5000);
  see(text);
  expect(screen.queryAllByText(/^Sample weather/)).toHaveLength(kind === 'error' ? 0 : 1);
  expect(device.requests).toEqual([]);
});
