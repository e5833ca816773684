const { TestEnvironment } = require('jest-environment-node');

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** The Node environment, plus a way to change the real process's time zone for one test. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setProcessTimeZone(initialTimeZone);
  }
};
