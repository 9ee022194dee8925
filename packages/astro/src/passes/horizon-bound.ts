// A lower bound on the time to a rise or set, from one SGP4 state.
//
// An object at r is h = r·z − d above the horizon plane, which is d from the Earth's centre. The
// zenith z turns with the Earth at ω, so |z′| = ω cos(lat) and |z″| = ω² cos(lat). Differentiating,
//   h′ = r′·z + r·z′
//   h″ = r″·z + 2r′·z′ + r·z″     so  |h″| ≤ GM/|r|² + (2ω|r′| + ω²|r|) cos(lat)
import { EARTH_GM_KM3_S2, EARTH_RADIUS_KM, EARTH_ROTATION_RAD_S } from "../geometry/earth";
import type { Site } from "../geometry/frames";
import { orbitShape, type OrbitElements } from "../orbit/orbit";
import { SECOND_MS } from "../time";

/** For the perturbations that two-body motion leaves out. */
const MARGIN = 1.1;

/** The bound on |h″|, with gravity and speed taken at perigee, and distance at apogee. */
export function maxAccelerationKmS2(elements: OrbitElements, site: Site): number {
  const { perigeeKm, apogeeKm } = orbitShape(elements);
  const nearestKm = EARTH_RADIUS_KM + Math.max(0, perigeeKm);
  const fastestKmS = Math.sqrt((EARTH_GM_KM3_S2 * (1 + elements.eccentricity)) / nearestKm);
  const gravity = EARTH_GM_KM3_S2 / (nearestKm * nearestKm);
  const coriolis = 2 * EARTH_ROTATION_RAD_S * fastestKmS;
  const centrifugal = EARTH_ROTATION_RAD_S * EARTH_ROTATION_RAD_S * (EARTH_RADIUS_KM + apogeeKm);
  return MARGIN * (gravity + (coriolis + centrifugal) * site.cosLat);
}

/**
 * From above or below. With speed v away from the plane and |h″| ≤ A, the distance after a time t is
 * at least |h| + vt − At²/2, which reaches zero at t = (v + √(v² + 2A|h|)) / A.
 */
export function minTimeToHorizonMs(upKm: number, upKmS: number, maxKmS2: number): number {
  const awayKmS = upKm > 0 ? upKmS : -upKmS;
  const arrivalKmS = Math.sqrt(upKmS * upKmS + 2 * maxKmS2 * Math.abs(upKm));
  return ((awayKmS + arrivalKmS) / maxKmS2) * SECOND_MS;
}
