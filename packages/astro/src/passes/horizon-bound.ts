// A lower bound on the time to a rise or set, from one SGP4 state.
//
// An object at r is h = r·z − d above the horizon plane, which is d from the Earth's centre. The
// zenith z turns with the Earth at ω, so |z′| = ω cos(lat) and |z″| = ω² cos(lat). Differentiating,
//   h′ = r′·z + r·z′
//   h″ = r″·z + 2r′·z′ + r·z″     so  |h″| ≤ GM/|r|² + (2ω|r′| + ω²|r|) cos(lat)
import { RAD_PER_DEG } from "../geometry/angles";
import { EARTH_GM_KM3_S2, EARTH_RADIUS_KM, EARTH_ROTATION_RAD_S } from "../geometry/earth";
import type { Site } from "../geometry/frames";
import { orbitShape, type OrbitElements, semiMajorAxisKm } from "../orbit/orbit";
import { SECOND_MS } from "../time";

/** For the perturbations that two-body motion leaves out. */
const MARGIN = 1.1;
/** SGP4's velocity leaves out the drift that the Moon and the Sun give its positions. */
const SPEED_MARGIN_KM_S = 0.0002;
/** More than the Moon and the Sun change these in a year, near the geostationary belt. */
const ECCENTRICITY_MARGIN = 0.002;
const INCLINATION_MARGIN_DEG = 1;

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
 * The same bound, as seen from the turning Earth. There, gravity and the centrifugal force all but
 * cancel for an object near the geostationary belt, which hardly moves, so this one is far lower.
 */
export function maxBeltAccelerationKmS2(elements: OrbitElements, site: Site): number {
  const semiMajorKm = semiMajorAxisKm(elements.meanMotion);
  const eccentricity = elements.eccentricity + ECCENTRICITY_MARGIN;
  const tiltRad = (elements.inclination + INCLINATION_MARGIN_DEG) * RAD_PER_DEG;
  const momentumKm2S = Math.sqrt(EARTH_GM_KM3_S2 * semiMajorKm * (1 - eccentricity ** 2));
  const apsidesKm = [semiMajorKm * (1 - eccentricity), semiMajorKm * (1 + eccentricity)];
  /** Each term is greatest at perigee or at apogee. */
  const maxOf = (term: (km: number) => number): number =>
    Math.max(...apsidesKm.map((km) => Math.abs(term(km))));

  const outwardKmS = (EARTH_GM_KM3_S2 * eccentricity) / momentumKm2S;
  const alongKmS = maxOf((km) => momentumKm2S / km - EARTH_ROTATION_RAD_S * km);
  const acrossKmS = maxOf((km) => EARTH_ROTATION_RAD_S * km * tiltRad);
  const coriolis = 2 * EARTH_ROTATION_RAD_S * (outwardKmS + alongKmS + acrossKmS);
  const fromAxis = maxOf((km) => EARTH_ROTATION_RAD_S ** 2 * km - EARTH_GM_KM3_S2 / km ** 2);
  const toEquator = maxOf((km) => (EARTH_GM_KM3_S2 / km ** 2) * tiltRad);
  return MARGIN * (toEquator + (coriolis + fromAxis) * site.cosLat);
}

/**
 * From above or below. With speed v away from the plane and |h″| ≤ A, the distance after a time t is
 * at least |h| + vt − At²/2, which reaches zero at t = (v + √(v² + 2A|h|)) / A.
 */
export function minTimeToHorizonMs(upKm: number, upKmS: number, maxKmS2: number): number {
  const awayKmS = (upKm > 0 ? upKmS : -upKmS) - SPEED_MARGIN_KM_S;
  const arrivalKmS = Math.sqrt(awayKmS * awayKmS + 2 * maxKmS2 * Math.abs(upKm));
  return ((awayKmS + arrivalKmS) / maxKmS2) * SECOND_MS;
}
