const ReactNativeEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);

/** Lets a test move the device to another time zone. Inside a test, `process.env` is only a copy. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = this.global.systemTimeZone = zone);
    this.global.setTimeZone('Australia/Sydney');
  }
};
