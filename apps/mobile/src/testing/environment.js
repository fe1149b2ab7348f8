const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Lets a test change the time zone. Jest gives tests a copy of `process.env`, so only the environment can. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    this.global.setTimeZone('UTC');
  }
};
