import { requireNativeModule } from "expo";

import { deviceLocation } from "@/services/location";

const POSITION = { coords: { latitude: 52, longitude: 5, altitude: 12 }, timestamp: Date.now() };
const GRANTED = { status: "granted", granted: true, canAskAgain: true };

const native = requireNativeModule("ExpoLocation");

beforeEach(() => {
  native.getForegroundPermissionsAsync = async () => GRANTED;
  native.getLastKnownPositionAsync = async () => null;
  native.getCurrentPositionAsync = jest.fn(async () => POSITION);
});

test("with no recent position, a fresh one is taken", async () => {
  expect(await deviceLocation.locate()).toEqual({
    latDeg: 52,
    lonDeg: 5,
    heightM: 12,
    approximate: false,
  });
});

test("a recent position spares the GPS", async () => {
  native.getLastKnownPositionAsync = async () => POSITION;

  expect(await deviceLocation.locate()).toMatchObject({ latDeg: 52, lonDeg: 5 });
  expect(native.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a position with no altitude is at sea level", async () => {
  native.getCurrentPositionAsync = async () => ({ coords: { ...POSITION.coords, altitude: null } });

  expect(await deviceLocation.locate()).toMatchObject({ heightM: 0 });
});

test.each([
  [{ ios: { accuracy: "reduced" } }, true],
  [{ ios: { accuracy: "full" } }, false],
  [{ android: { accuracy: "coarse" } }, true],
  [{ android: { accuracy: "fine" } }, false],
])("under the permission %j a fix is approximate: %s", async (details, approximate) => {
  native.getForegroundPermissionsAsync = async () => ({ ...GRANTED, ...details });

  expect(await deviceLocation.locate()).toMatchObject({ approximate });
});

test("there is no fix when location is switched off", async () => {
  native.getCurrentPositionAsync.mockRejectedValue(new Error("Current location is unavailable"));

  expect(await deviceLocation.locate()).toBeNull();
});

test("there is no fix when the permission has lapsed", async () => {
  native.getLastKnownPositionAsync = () => Promise.reject(new Error("Not authorized"));

  expect(await deviceLocation.locate()).toBeNull();
});

test("a fix that never comes is given up on", async () => {
  jest.useFakeTimers();
  native.getCurrentPositionAsync = () => new Promise(() => {});

  const fix = deviceLocation.locate();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await fix).toBeNull();
});

test("a final refusal at the prompt blocks location", async () => {
  native.requestForegroundPermissionsAsync = async () => ({
    status: "denied",
    granted: false,
    canAskAgain: false,
  });

  expect(await deviceLocation.permission.request()).toBe("blocked");
});
