import { createStore, type StoreApi } from "zustand/vanilla";

import type { Clock } from "@/services/clock";
import type { Motion } from "@/services/motion";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { cross, type SkyPoint, toDirection, rotateTowards } from "@skyglint/astro/geometry/vectors";
import {
  type Attitude,
  type CameraAxes,
  type SensorPlatform,
} from "@skyglint/astro/pointing/pointing";
import { SECOND_MS } from "@skyglint/astro/time";

const READING_INTERVAL_MS = 20;

/** Where the camera points. As on a real compass, its azimuth is from magnetic north. */
export interface Pose extends SkyPoint {
  /** Positive when the top edge leans to the right. */
  rollDeg: number;
}

export interface StandInMotion extends Motion {
  pose: StoreApi<Pose>;
  /** Turns the phone, which gives a reading at once. */
  aim(pose: Partial<Pose>): void;
  available: boolean;
  screenRotationDeg: number;
  /** A stalled sensor gives no readings. */
  stalled: boolean;
  subscriberCount: number;
}

export function axesOfPose(pose: Pose): CameraAxes {
  const forward = toDirection(pose);
  const levelRight = toDirection({ azimuthDeg: pose.azimuthDeg + 90, elevationDeg: 0 });
  const up = rotateTowards(cross(levelRight, forward), levelRight, pose.rollDeg * RAD_PER_DEG);
  return { right: cross(forward, up), up, forward };
}

/** The raw angles that a phone in this pose reports. */
export function toAttitude(pose: Pose, platform: SensorPlatform): Attitude {
  const { right, up, forward } = axesOfPose(pose);
  const gamma = Math.atan2(-right[2], -forward[2]);
  // Yaw comes from the unrolled right edge, which stays level even when the phone is upright.
  const [east, north] = rotateTowards(right, forward, -gamma);
  return {
    alpha: platform === "ios" ? Math.atan2(-east, north) : Math.atan2(north, east),
    beta: Math.atan2(up[2], Math.hypot(up[0], up[1])),
    gamma,
  };
}

export function createStandInMotion(platform: SensorPlatform, clock: Clock): StandInMotion {
  const pose = createStore<Pose>(() => ({ azimuthDeg: 180, elevationDeg: 22, rollDeg: 0 }));

  const motion: StandInMotion = {
    platform,
    pose,
    aim: (change) => pose.setState(change),
    available: true,
    screenRotationDeg: 0,
    stalled: false,
    subscriberCount: 0,
    isAvailable: async () => motion.available,
    subscribe(onReading) {
      function read(): void {
        if (motion.stalled) return;
        onReading({
          ...toAttitude(pose.getState(), platform),
          screenRotationDeg: motion.screenRotationDeg,
          timestampS: clock.nowMs() / SECOND_MS,
        });
      }

      const stops = [clock.every(READING_INTERVAL_MS, read), pose.subscribe(read)];
      motion.subscriberCount++;
      read();
      return () => {
        for (const stop of stops) stop();
        motion.subscriberCount--;
      };
    },
  };
  return motion;
}
