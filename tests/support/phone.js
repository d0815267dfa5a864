// The Jest twin of the browser's driver, for checks that are written once and run in both.
import { Share } from 'react-native';

import * as statistics from '@/logic/statistics';
import * as app from './app';
import { device, failStorage, gate } from './device';

let heldWeather;

const READ_FAULTS = {
  fail: () => failStorage(['get']),
  hang: () => (device.beforeStorage = () => gate().opened),
  // As on iOS, where a key whose file fails to read is dropped from the list.
  lose() {
    device.beforeStorage = (operation, key) => {
      if (operation !== 'get' || key !== 'planner:activities' || !device.texts[key]) return;
      delete device.texts[key];
      throw new Error('Failed to read storage file.');
    };
  },
};

export const phone = {
  ...app,
  shared: () => device.shared,
  requests: () => device.requests,
  dialogCount: () => app.screen.queryAllByTestId('dialog').length,
  denyLocation: () => (device.promptAnswer = { status: 'denied', canAskAgain: true }),
  setWeather: app.serveWeather,
  holdWeather: () => app.serveWeather((heldWeather = gate()).opened),
  async releaseWeather(weather) {
    heldWeather.open(weather);
    await app.pause();
  },
  withoutShareSheet: () => (Share.share = () => Promise.reject(new Error('Not supported'))),
  offerFile: (contents) => (device.fileToPick = contents),
  failWrites: () => failStorage(['set']),
  breakReads: (how) => READ_FAULTS[how](),
  breakStatistics() {
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(statistics, 'computeStatistics').mockImplementation(() => null.crash),
    ];
    device.mend = () => spies.forEach((spy) => spy.mockRestore());
  },
};
