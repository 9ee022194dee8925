import { DeviceEventEmitter } from "react-native";

import { deviceLifecycle } from "@/services/lifecycle";

jest.unmock("react-native/Libraries/AppState/AppState");
jest.mock("react-native/Libraries/AppState/NativeAppState", () => ({
  getConstants: () => ({ initialAppState: "background" }),
  getCurrentAppState() {},
  addListener() {},
  removeListeners() {},
}));

function moveTo(state) {
  DeviceEventEmitter.emit("appStateDidChange", { app_state: state });
}

test("an app that starts in the background is active once it comes to the front", () => {
  expect(deviceLifecycle.isActive()).toBe(false);

  moveTo("active");

  expect(deviceLifecycle.isActive()).toBe(true);
});

test.each(["inactive", "background"])("a spell as %s is a leaving and a return", (state) => {
  const changes = [];
  deviceLifecycle.onChange((active) => changes.push(active));

  moveTo(state);
  moveTo("active");

  expect(changes).toEqual([false, true]);
});

test("a listener that was removed hears no more", () => {
  const listener = jest.fn();
  const remove = deviceLifecycle.onChange(listener);

  remove();
  moveTo("background");

  expect(listener).not.toHaveBeenCalled();
});
