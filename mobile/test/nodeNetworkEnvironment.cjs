const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Passes Node's `fetch` to the tests, since jest-expo replaces the global one with a mock. */
module.exports = class NodeNetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
