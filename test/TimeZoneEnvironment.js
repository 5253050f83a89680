const preset = require('@react-native/jest-preset/jest-preset');

const ReactNativeEnvironment = require(preset.testEnvironment);

/**
 * Runs a test file in the IANA zone of its `@time-zone` docblock pragma. A test sees only a copy of
 * `process.env`, so `TZ` has to be set here, on the real process.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = context.docblockPragmas['time-zone'];
    if (typeof this.timeZone !== 'string') {
      throw new Error(`@time-zone must name one IANA zone, received ${this.timeZone}`);
    }
  }

  async setup() {
    await super.setup();
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = this.timeZone;
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
