const { TestEnvironment } = require('jest-environment-node');

/** Exposes the worker's real `process.env.TZ`; a test's own `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = 'UTC';
  }
};
