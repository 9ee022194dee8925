import { magvar } from "magvar";

import type { Observer } from "../geometry/frames";

/** How far east of true north a compass points, by the World Magnetic Model for 2025 to 2030. */
export function magneticDeclinationDeg(observer: Observer, timeMs: number): number {
  return magvar(observer.latDeg, observer.lonDeg, observer.heightM / 1000, new Date(timeMs));
}
