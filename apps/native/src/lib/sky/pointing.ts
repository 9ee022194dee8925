import { createStore } from "zustand/vanilla";

import { oncePerApp } from "@/lib/once-per-app";
import type { Services } from "@/services/services";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { magneticDeclinationDeg } from "@skyglint/astro/pointing/declination";
import {
  applyScreenRotation,
  type CameraAxes,
  smoothAxes,
  toCameraAxes,
} from "@skyglint/astro/pointing/pointing";

export interface Pointing {
  /** From true north. Null while the sensors are off, and until their first reading. */
  axes: CameraAxes | null;
  /** On the sensor's own clock. */
  timestampS: number;
}

/** It changes with every reading, so subscribe to it rather than render from it. */
export const pointingStore = oncePerApp(() =>
  createStore<Pointing>(() => ({ axes: null, timestampS: 0 })),
);

/** The user's correction to the compass. It is not stored: the error depends on what metal is near. */
export const alignmentStore = oncePerApp(() => createStore(() => ({ offsetDeg: 0 })));

/** Runs the sensors until the returned function is called. */
export function followMotion(services: Services, observer: Observer): () => void {
  const { motion, clock } = services;
  const pointing = pointingStore(services);
  const alignment = alignmentStore(services);
  const declinationDeg = magneticDeclinationDeg(observer, clock.nowMs());

  const unsubscribe = motion.subscribe((reading) => {
    const offsetDeg = declinationDeg + alignment.getState().offsetDeg;
    const device = toCameraAxes(reading, motion.platform, offsetDeg);
    const raw = applyScreenRotation(device, reading.screenRotationDeg);
    const { axes, timestampS } = pointing.getState();
    pointing.setState({
      axes: axes ? smoothAxes(axes, raw, reading.timestampS - timestampS) : raw,
      timestampS: reading.timestampS,
    });
  });

  return () => {
    unsubscribe();
    pointing.setState({ axes: null });
  };
}
