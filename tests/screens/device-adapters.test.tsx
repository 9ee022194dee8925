// The real adapters, fed what each platform's native code is known to send.
import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { DeviceMotion } from "expo-sensors";

import { deviceLocation } from "@/services/location";
import { deviceMotion } from "@/services/motion";
import { startNotifications } from "@/services/notifications";

jest.mock("expo-sensors", () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const TAP = {
  notification: {
    date: 1,
    request: { identifier: "n1", content: { data: { url: "/conjunction/c1" } } },
  },
};

afterEach(() => {
  jest.useRealTimers();
});

test("motion readings that are missing, repeated or not numbers are dropped", () => {
  const onReading = jest.fn();
  deviceMotion.subscribe(onReading);
  const [send] = DeviceMotion.addListener.mock.lastCall;
  const rotation = { alpha: 1, beta: 0.5, gamma: 3, timestamp: 10 };

  send({});
  send({ rotation });
  send({ rotation });
  send({ rotation: { ...rotation, beta: NaN, timestamp: 11 } });

  expect(onReading.mock.calls).toEqual([[{ alpha: 1, beta: 0.5, gamma: 3, timestampS: 10 }]]);
});

test.each([
  [{ ios: { accuracy: "reduced" } }, true],
  [{ android: { accuracy: "coarse" } }, true],
  [{ android: { accuracy: "fine" } }, false],
])("under the permission %j a fix is approximate: %s", async (permission, approximate) => {
  Location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 52, longitude: 5, altitude: null },
  });
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await deviceLocation.locate()).toEqual({ latDeg: 52, lonDeg: 5, heightM: 0, approximate });
});

test("a fix that never comes is given up on", async () => {
  jest.useFakeTimers();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fix = deviceLocation.locate();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await fix).toBeNull();
});

test("notifications that Android calls denied before any prompt can still be asked for", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: true,
  });

  expect(await startNotifications().permission.check()).toBe("askable");
});

test("a build that is not set up for pushes has no token", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error("No Firebase app"));

  expect(await startNotifications().getPushToken()).toBeNull();
});

test("the tap that opened the app is reported once, though it arrives twice", () => {
  Notifications.getLastNotificationResponse.mockReturnValue(TAP);
  const onTap = jest.fn();
  startNotifications().onTap(onTap);
  expect(onTap).toHaveBeenCalledWith("/conjunction/c1");

  const [send] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  send(TAP);

  expect(onTap).toHaveBeenCalledTimes(1);
});
