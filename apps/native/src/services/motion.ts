import { noop } from "es-toolkit";
import { DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

import type { Lifecycle } from "./lifecycle";

/** Android waits for more than the interval, so 16 would skip some frames at 60 Hz. */
const UPDATE_INTERVAL_MS = 15;
/** JavaScript can hear of a return to the front before the sensors' module does. */
const RESTART_WAIT_MS = 500;

/** The phone's attitude as the sensor gives it: Euler angles in radians, from magnetic north. */
interface MotionReading {
  alpha: number;
  beta: number;
  gamma: number;
  /** How far the screen has followed the device anticlockwise. Large Androids ignore the lock. */
  screenRotationDeg: number;
  /** On the sensor's own clock, which is not Unix time. */
  timestampS: number;
}

export interface Motion {
  /** Whose convention the angles follow. The two differ by a quarter turn. */
  platform: "ios" | "android";
  isAvailable(): Promise<boolean>;
  /** Runs the sensors until the returned function is called. Each reading is new and finite. */
  subscribe(onReading: (reading: MotionReading) => void): () => void;
}

// DeviceMotion's permission is for counting steps. Reading the attitude needs none.
function subscribe(onReading: (reading: MotionReading) => void): () => void {
  let lastTimestampS: number | undefined;
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ rotation, orientation }) => {
    // Android's first events have no rotation, and it repeats a sample until it has the next.
    if (!rotation || rotation.timestamp === lastTimestampS) return;
    const { alpha, beta, gamma, timestamp: timestampS } = rotation;
    lastTimestampS = timestampS;
    if (!Number.isFinite(alpha + beta + gamma)) return;
    // On iOS, `orientation` is how the phone is held, and the screen stays upright.
    const screenRotationDeg = Platform.OS === "android" ? orientation : 0;
    onReading({ alpha, beta, gamma, screenRotationDeg, timestampS });
  });
  return () => subscription.remove();
}

/** Removing the last listener stops the sensors. While there is another, this changes nothing. */
function stopUnusedSensors(): void {
  DeviceMotion.addListener(noop).remove();
}

export function startMotion(lifecycle: Lifecycle): Motion {
  // DeviceMotionModule.kt never resets `isObserving`, so once its five sensors have been used it
  // starts them at every return to the front.
  if (Platform.OS === "android") {
    lifecycle.onChange((active) => {
      if (active) setTimeout(stopUnusedSensors, RESTART_WAIT_MS);
    });
  }
  return {
    platform: Platform.OS === "ios" ? "ios" : "android",
    isAvailable: () => DeviceMotion.isAvailableAsync(),
    subscribe,
  };
}
