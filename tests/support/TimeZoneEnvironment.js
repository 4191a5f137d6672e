const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const DEFAULT_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Exposes setTimeZone. A test cannot set the zone itself: its process.env is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
  }
};
