const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// Their worklets must go through Babel from source, as they do in Metro.
const LOADED_FROM_SOURCE = new Set(["@gorhom/bottom-sheet", "react-native-gesture-handler"]);

module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    defaultResolver: (path, inner) =>
      resolveWorklets(path, { ...inner, defaultResolver: options.defaultResolver }),
    packageFilter: (manifest) =>
      LOADED_FROM_SOURCE.has(manifest.name)
        ? { ...manifest, main: manifest["react-native"] }
        : manifest,
  });
