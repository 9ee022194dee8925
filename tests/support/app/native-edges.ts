// Libraries whose native half Jest lacks. None of our own modules is mocked.
import "react-native-gesture-handler/jestSetup";
import { Platform } from "react-native";

// Babel writes this into the libraries that it compiles, and the rest read it here.
process.env.EXPO_OS = Platform.OS;

// As on a phone, where the app must supply it for three.
process.emitWarning = undefined;

// React Native's preset makes this a mock, which would record each of React's millions of calls.
performance.now = Date.now;

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

jest.mock("uniwind", () => {
  const { memoize } = require("es-toolkit");
  const { useMemo } = require("react");
  const { readColour } = require("@skyglint/native/build-settings");
  const uniwind = jest.requireActual("uniwind");
  const readerOf = memoize((theme) =>
    memoize((name) => readColour(name.replace("--color-", ""), theme)),
  );

  function useCSSVariable(names) {
    const read = readerOf(uniwind.useUniwind().theme === "night" ? "night" : "dark");
    return useMemo(() => (Array.isArray(names) ? names.map(read) : read(names)), [names, read]);
  }
  return { ...uniwind, useCSSVariable };
});
