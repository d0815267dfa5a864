// Takes the docs' pictures from the web export: a new user's wet morning, which starts well and turns hard.
import { chromium } from '@playwright/test';
import { drive } from '../tests/support/browser.js';
import { chromiumOptions } from './chromium.js';
import { serve } from './serve.js';

const server = await serve(0);
const baseURL = `http://127.0.0.1:${server.address().port}`;
const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage({
  baseURL,
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
  timezoneId: 'Australia/Sydney',
  geolocation: { latitude: -33.87, longitude: 151.21 },
  permissions: ['geolocation'],
});
const app = await drive(page, baseURL);
app.setWeather({ tempC: 17, rain: 2, symbol: 'rain' });
await app.launch();

for (const [name, ...taps] of [
  ['today', 'Add starter activities', /^Tap to see the weather/],
  ['check-in', 'Okay'],
  ['suggestions', 'Save'],
  ['lighten', 'Add to today', ['Today', 'tab'], /Check in again$/, ['Overwhelmed', 'radio'], 'Save'],
  ['swap', /^Swap/],
]) {
  for (const tap of taps) await app.tap(...[tap].flat());
  await app.rest();
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}
await browser.close();
server.close();
