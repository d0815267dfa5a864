export const APP_NAME = 'Mood Based Day Planner';
/** The same as in app.json and package.json; a test holds them together. */
export const APP_VERSION = '1.1.0';
export const FORECAST_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';
