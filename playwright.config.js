const { defineConfig } = require('@playwright/test');

const { chromiumOptions } = require('./scripts/chromium');

const PORT = 4173;

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  webServer: { command: `node scripts/serve.js ${PORT}`, port: PORT },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 10_000,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    timezoneId: 'Australia/Sydney',
    geolocation: { latitude: -33.868821, longitude: 151.209296 },
    permissions: ['geolocation'],
  },
});
