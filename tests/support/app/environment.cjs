const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

module.exports = class extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    // Expo replaces `fetch` with a stub here. Node's own lets the app talk to a real server.
    this.global.nodeFetch = fetch;
    this.global.setTimeout = (...args) => {
      // The query cache sets timers for a day ahead, which must not keep Jest from ending.
      const timer = setTimeout(...args).unref();
      this.#timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};
