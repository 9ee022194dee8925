// Puts the native half of each Expo library in a test's hands, and leaves its JavaScript real.
// `requireNativeModule(name)` gives the object that the library holds: set its functions, and
// `emit` what the Swift or Kotlin code sends.
import { memoize } from "es-toolkit";

const core = require("expo-modules-core");

core.requireNativeModule = memoize((name) => {
  if (name === "ExpoGo") throw new Error("The app is a build of its own");
  const module = core.requireOptionalNativeModule(name) ?? new core.NativeModule();
  // jest-expo hides the real event emitter behind a function that does nothing.
  delete module.addListener;
  return Object.assign(module, { __expo_module_name__: name });
});

afterEach(() => {
  jest.useRealTimers();
});
