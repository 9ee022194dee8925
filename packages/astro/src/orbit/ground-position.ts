import { eciToGeodetic } from "satellite.js";

import { DEG_PER_RAD } from "../geometry/angles";
import { altitudeKmOf } from "../geometry/earth";
import { siderealRad } from "../geometry/frames";
import type { GroundPoint } from "../geometry/ground";
import { length } from "../geometry/vectors";
import { stateAt, type Orbit } from "./orbit";

export interface GroundPosition extends GroundPoint {
  altitudeKm: number;
  /** Along the orbit, not over the turning ground. */
  speedKmS: number;
}

export function groundPositionAt(orbit: Orbit, timeMs: number): GroundPosition | null {
  const state = stateAt(orbit, timeMs);
  if (!state) return null;
  const [x, y, z] = state.positionKm;
  const { latitude, longitude } = eciToGeodetic({ x, y, z }, siderealRad(timeMs));
  return {
    latDeg: latitude * DEG_PER_RAD,
    lonDeg: longitude * DEG_PER_RAD,
    altitudeKm: altitudeKmOf(state.positionKm),
    speedKmS: length(state.velocityKmS),
  };
}
