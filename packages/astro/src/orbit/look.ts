import { createSite, toLocalState, type Observer, type Site, type State } from "../geometry/frames";
import { dot, length, toSkyPoint, type SkyPoint } from "../geometry/vectors";
import { stateAt, type Orbit } from "./orbit";

export interface Look extends SkyPoint {
  rangeKm: number;
  /** Positive while the object moves away. */
  rangeRateKmS: number;
}

export function localStateAt(orbit: Orbit, site: Site, timeMs: number): State | null {
  const teme = stateAt(orbit, timeMs);
  return teme && toLocalState(site, teme, timeMs);
}

/** Where to look, without refraction. Null when the object has no position. */
export function lookAt(orbit: Orbit, observer: Observer, timeMs: number): Look | null {
  const local = localStateAt(orbit, createSite(observer), timeMs);
  if (!local) return null;
  const { azimuthDeg, elevationDeg } = toSkyPoint(local.positionKm);
  const rangeKm = length(local.positionKm);
  const rangeRateKmS = dot(local.positionKm, local.velocityKmS) / rangeKm;
  return { azimuthDeg, elevationDeg, rangeKm, rangeRateKmS };
}
