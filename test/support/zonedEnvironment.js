const { TestEnvironment } = require('jest-environment-node');

// A test sees only a copy of process.env, so the time zone has to be changed from out here.
module.exports = class ZonedEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('Europe/Amsterdam');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') this.global.setTimeZone('Europe/Amsterdam');
  }
};
