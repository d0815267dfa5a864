import { CHECKS } from '../support/acceptance';
import * as phone from '../support/app';
import { device } from '../support/device';
import { reply } from '../support/records';

const app = {
  ...phone,
  shared: () => device.shared,
  requests: () => device.requests,
  dialogCount: () => phone.screen.queryAllByTestId('modal').length,
  denyLocation: () => (device.promptAnswer = { status: 'denied', canAskAgain: true }),
  setWeather(weather) {
    device.provider = async () => {
      if (weather === 'offline') throw new Error('Network Error');
      return { status: 200, data: reply(Date.now(), weather) };
    };
  },
};

test.each(Object.entries(CHECKS))('Acceptance check %s', (_, check) => check(app, expect));
