const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Expo replaces `fetch` with a stub here. Node's own lets the app talk to a real server. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
