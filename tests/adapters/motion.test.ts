import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { startMotion } from "@/services/motion";
import { createStandInLifecycle } from "@skyglint/dev-app/stand-ins/lifecycle";

const EVENT = "deviceMotionDidUpdate";
const ROTATION = { alpha: 1, beta: 0.5, gamma: 3, timestamp: 10 };

const native = requireNativeModule("ExponentDeviceMotion");

afterEach(() => native.removeAllListeners(EVENT));

/** Starts and stops the sensors as DeviceMotionModule.kt and .swift do. */
function startPhone() {
  const lifecycle = createStandInLifecycle();
  let isObserving = false;
  const phone = {
    motion: startMotion(lifecycle),
    sensorsRun: false,
    leaveAndReturn() {
      jest.useFakeTimers();
      lifecycle.setActive(false);
      lifecycle.setActive(true);
      if (Platform.OS === "android") phone.sensorsRun = isObserving;
      jest.runOnlyPendingTimers();
    },
  };
  native.startObserving = () => (phone.sensorsRun = isObserving = true);
  native.stopObserving = () => (phone.sensorsRun = false);
  return phone;
}

function collectReadings(events) {
  const readings = [];
  startPhone().motion.subscribe((reading) => readings.push(reading));
  for (const event of events) native.emit(EVENT, { interval: 15, orientation: 0, ...event });
  return readings;
}

test("readings that are missing, repeated or not numbers are dropped", () => {
  const readings = collectReadings([
    {},
    { rotation: ROTATION },
    { rotation: ROTATION },
    { rotation: { ...ROTATION, beta: NaN, timestamp: 11 } },
  ]);

  expect(readings).toEqual([
    { alpha: 1, beta: 0.5, gamma: 3, screenRotationDeg: 0, timestampS: 10 },
  ]);
});

test("only Android's orientation means that the screen has turned", () => {
  const [reading] = collectReadings([{ rotation: ROTATION, orientation: -90 }]);

  expect(reading.screenRotationDeg).toBe(Platform.select({ ios: 0, android: -90 }));
});

test("the sensors run from subscribing to unsubscribing", () => {
  const phone = startPhone();
  const unsubscribe = phone.motion.subscribe(() => {});
  expect(phone.sensorsRun).toBe(true);

  unsubscribe();

  expect(phone.sensorsRun).toBe(false);
});

test("sensors that were once used stay off after a return to the front", () => {
  const phone = startPhone();
  const unsubscribe = phone.motion.subscribe(() => {});
  unsubscribe();

  phone.leaveAndReturn();

  expect(phone.sensorsRun).toBe(false);
});

test("sensors that are in use go on after a return to the front", () => {
  const phone = startPhone();
  phone.motion.subscribe(() => {});

  phone.leaveAndReturn();

  expect(phone.sensorsRun).toBe(true);
});

test("a phone that lacks a sensor has no motion", async () => {
  native.isAvailableAsync = async () => false;

  expect(await startPhone().motion.isAvailable()).toBe(false);
});
