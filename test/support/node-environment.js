const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone`: a test only sees a copy of `process.env`, so it cannot set TZ itself. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
  }
};
