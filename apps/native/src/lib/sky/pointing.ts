import { createStore, type StoreApi } from "zustand/vanilla";

import type { Services } from "@/services/services";
import type { Observer } from "@skyglint/astro/geometry/frames";
import {
  applyScreenRotation,
  type CameraAxes,
  magneticDeclinationDeg,
  smoothAxes,
  toCameraAxes,
} from "@skyglint/astro/pointing/pointing";

interface Pointing {
  /** From true north. Null while the sensors are off, and until their first reading. */
  axes: CameraAxes | null;
  /** On the sensor's own clock. */
  timestampS: number;
  /** The user's correction to the compass. It is not stored: the error depends on what metal is near. */
  offsetDeg: number;
}

/** It changes with every reading, so subscribe to its axes rather than render from them. */
export interface PointingStore extends StoreApi<Pointing> {
  sensors: StoreApi<{ available: boolean }>;
  /** Runs the sensors until the returned function is called. */
  start(observer: Observer): () => void;
}

export function createPointingStore({
  motion,
  clock,
  crashReporter,
}: Pick<Services, "motion" | "clock" | "crashReporter">): PointingStore {
  const store = createStore<Pointing>(() => ({ axes: null, timestampS: 0, offsetDeg: 0 }));
  // Nearly every phone has them, so assuming so spares nearly everyone a tab bar that jumps.
  const sensors = createStore(() => ({ available: true }));
  motion.isAvailable().then((available) => sensors.setState({ available }), crashReporter.report);

  function start(observer: Observer): () => void {
    const declinationDeg = magneticDeclinationDeg(observer, clock.nowMs());
    const unsubscribe = motion.subscribe((reading) => {
      const { axes, timestampS, offsetDeg } = store.getState();
      const device = toCameraAxes(reading, motion.platform, declinationDeg + offsetDeg);
      const raw = applyScreenRotation(device, reading.screenRotationDeg);
      store.setState({
        axes: axes ? smoothAxes(axes, raw, reading.timestampS - timestampS) : raw,
        timestampS: reading.timestampS,
      });
    });
    return () => {
      unsubscribe();
      store.setState({ axes: null });
    };
  }

  return { ...store, sensors, start };
}
