// The horizon bound: from an object's height over the horizon plane, its speed toward the plane and
// a ceiling on its acceleration follows a time before which it cannot rise or set.
import { EARTH_GM_KM3_S2, EARTH_RADIUS_KM, EARTH_SPIN_RAD_S } from "../geometry/earth";
import type { Site } from "../geometry/frames";
import { orbitShape, type OrbitElements } from "../orbit/orbit";
import { SECOND_MS } from "../time";

const MARGIN = 1.1;
const ESCAPE_KM_S = Math.sqrt((2 * EARTH_GM_KM3_S2) / EARTH_RADIUS_KM);

/** The fastest that anything in orbit this far from the Earth's centre nears the turning horizon. */
export function speedCeilingKmS(radiusKm: number): number {
  return MARGIN * (ESCAPE_KM_S + EARTH_SPIN_RAD_S * radiusKm);
}

/** The most that an object can accelerate towards a horizon that turns with the Earth. */
export function accelerationCeilingKmS2(elements: OrbitElements, site: Site): number {
  const { perigeeKm, apogeeKm } = orbitShape(elements);
  const nearestKm = EARTH_RADIUS_KM + Math.max(0, perigeeKm);
  const fastestKmS = Math.sqrt((EARTH_GM_KM3_S2 * (1 + elements.eccentricity)) / nearestKm);
  const gravity = EARTH_GM_KM3_S2 / (nearestKm * nearestKm);
  const coriolis = 2 * EARTH_SPIN_RAD_S * fastestKmS;
  const centrifugal = EARTH_SPIN_RAD_S * EARTH_SPIN_RAD_S * (EARTH_RADIUS_KM + apogeeKm);
  return MARGIN * (gravity + (coriolis + centrifugal) * site.cosLat);
}

/** The least time in which an object can reach the horizon, from above or below. */
export function timeToHorizonMs(upKm: number, upKmS: number, ceilingKmS2: number): number {
  const awayKmS = upKm > 0 ? upKmS : -upKmS;
  const arrivalKmS = Math.sqrt(upKmS * upKmS + 2 * ceilingKmS2 * Math.abs(upKm));
  return ((awayKmS + arrivalKmS) / ceilingKmS2) * SECOND_MS;
}
