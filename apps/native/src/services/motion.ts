import { DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

/** Android waits for more than the interval, so 16 would skip some frames at 60 Hz. */
const UPDATE_INTERVAL_MS = 15;

/** The phone's attitude as the sensor gives it: Euler angles in radians, from magnetic north. */
export interface MotionReading {
  alpha: number;
  beta: number;
  gamma: number;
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
export const deviceMotion: Motion = {
  platform: Platform.OS === "ios" ? "ios" : "android",
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  subscribe(onReading) {
    let lastTimestampS: number | undefined;
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Android's first events have no rotation, and it repeats a sample until it has the next.
      if (!rotation || rotation.timestamp === lastTimestampS) return;
      const { alpha, beta, gamma, timestamp: timestampS } = rotation;
      lastTimestampS = timestampS;
      if (Number.isFinite(alpha + beta + gamma)) onReading({ alpha, beta, gamma, timestampS });
    });
    return () => subscription.remove();
  },
};
