const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

module.exports = class ScreenTestEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    // jest-expo replaces the global `fetch` with a mock, and the tests talk to a real server.
    this.global.nodeFetch = fetch;
    // A test's `process.env` is a copy, which Node does not read. The zone lasts until the test ends.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    // Some libraries leave timers running after unmount, which would fire during a later test.
    this.global.setTimeout = (callback, delayMs, ...args) => {
      const timer = setTimeout(callback, delayMs, ...args);
      this.timers.push({ timer, delayMs });
      return timer;
    };
  }

  handleTestEvent({ name }) {
    if (name !== 'test_done') return;
    process.env.TZ = INITIAL_TIME_ZONE;
    // One of these would store this test's replies for the next. A timer without a delay is an
    // animation frame, which Reanimated waits for before it requests another.
    for (const { timer, delayMs } of this.timers) if (delayMs > 0) clearTimeout(timer);
  }

  async teardown() {
    for (const { timer } of this.timers) clearTimeout(timer);
    await super.teardown();
  }
};
