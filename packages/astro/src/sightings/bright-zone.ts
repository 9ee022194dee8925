// Where an object must be to look bright enough, from its mean orbit alone, without SGP4.
//
// An object shows from furthest when it is opposite the Sun, so the places at which it is bright enough
// fill an egg that points that way, and a sphere holds the egg. It must also be 10° up. At radius r
// and range ρ it is (r² − R² − ρ²) / 2R above the horizon plane, so both give the zone a level floor.
import { DEG_PER_RAD, RAD_PER_DEG } from "../geometry/angles";
import { EARTH_RADIUS_KM } from "../geometry/earth";
import type { Observer, Site } from "../geometry/frames";
import { STANDARD_RANGE_KM } from "../light/brightness";
import { MAX_ALTITUDE_KM, staysTooHigh } from "../light/visibility";
import { createMeanOrbit, type MeanOrbit } from "../orbit/mean-orbit";
import { maxLatitudeDeg, type OrbitElements } from "../orbit/orbit";
import { slantRangeKm } from "../passes/low-passes";
import type { Span } from "../passes/spans";
import { DAY_MS } from "../time";
import { MIN_SIGHTING_ELEVATION_DEG } from "./sightings";

export const SIN_MIN_ELEVATION = Math.sin(MIN_SIGHTING_ELEVATION_DEG * RAD_PER_DEG);
/** In units of the range at which the object is just bright enough when half lit. */
const SPHERE_RADIUS = 1.21;
const SPHERE_OFFSET = 0.6;

/** For SGP4's periodic terms, and for a zenith that does not point away from the Earth's centre. */
const MARGIN_KM = 20;
const MARGIN_DEG = 0.5;
/** The most that the Moon and Sun move the perigee of a very eccentric orbit, and tilt it. */
const PERIGEE_DRIFT_KM_DAY = 15;
const TILT_DRIFT_DEG_DAY = 0.05;
/** SGP4's air thickens as a fourth power, so an orbit sinks at most five times its first rate. */
const MAX_DRAG_GROWTH = 5;

export interface BrightQuery extends Span {
  observer: Observer;
  maxMagnitude: number;
}

export interface BrightZone {
  meanOrbit: MeanOrbit | null;
  sphereRadiusKm: number;
  /** How far the sphere's centre is from the observer, away from the Sun. */
  sphereOffsetKm: number;
  /** The height of the zone's floor above the horizon plane. */
  floorKm: number;
  /** The object is above the zone while its mean orbit is this far from the Earth's centre. */
  ceilingKm: number;
  /** With the Sun further below the horizon, the whole zone is in shadow. */
  maxSunDepthDeg: number;
}

/** How far above or below its mean orbit an object may be, so many days from its epoch. */
function maxHeightErrorKm(orbit: MeanOrbit, days: number): number {
  const sinkKmDay = (2 * orbit.semiMajorKm * orbit.dragRadDay2) / (3 * orbit.motionRadDay);
  const driftKmDay = PERIGEE_DRIFT_KM_DAY * orbit.elements.eccentricity;
  return MARGIN_KM + (MAX_DRAG_GROWTH * sinkKmDay + driftKmDay) * days;
}

/** Null if the object is too small, too high or too far north or south ever to be bright enough. */
export function findBrightZone(
  elements: OrbitElements,
  standardMagnitude: number,
  site: Site,
  { observer, maxMagnitude, fromMs, toMs }: BrightQuery,
): BrightZone | null {
  const meanOrbit = createMeanOrbit(elements);
  if (!meanOrbit && staysTooHigh({ elements })) return null;

  const { epochMs, eccentricity } = elements;
  const days = Math.max(toMs - epochMs, epochMs - fromMs) / DAY_MS;
  const errorKm = meanOrbit ? maxHeightErrorKm(meanOrbit, days) : 0;
  const halfLitKm = STANDARD_RANGE_KM * 10 ** ((maxMagnitude - standardMagnitude) / 5);
  const sphereRadiusKm = SPHERE_RADIUS * halfLitKm;
  const sphereOffsetKm = SPHERE_OFFSET * halfLitKm;
  const reachKm = sphereRadiusKm + sphereOffsetKm;

  // These are all distances from the Earth's centre.
  const groundKm = -site.earthCentreKm[2];
  const perigeeKm = meanOrbit ? meanOrbit.semiMajorKm * (1 - eccentricity) : 0;
  const apogeeKm = meanOrbit ? meanOrbit.semiMajorKm * (1 + eccentricity) : Infinity;
  const topKm = Math.min(groundKm + reachKm, EARTH_RADIUS_KM + MAX_ALTITUDE_KM);
  if (perigeeKm - errorKm > topKm) return null;
  const lowestKm = Math.max(perigeeKm - errorKm, groundKm);
  const highestKm = Math.min(apogeeKm + errorKm, topKm);

  const rangeKm = Math.min(reachKm, slantRangeKm(site, lowestKm, SIN_MIN_ELEVATION));
  const floorKm = (lowestKm ** 2 - groundKm ** 2 - rangeKm ** 2) / (2 * groundKm) - MARGIN_KM;
  const footprintDeg = Math.acos((groundKm + floorKm) / highestKm) * DEG_PER_RAD + MARGIN_DEG;
  const maxLatDeg = maxLatitudeDeg(elements) + TILT_DRIFT_DEG_DAY * eccentricity * days;
  if (Math.abs(observer.latDeg) > maxLatDeg + footprintDeg) return null;

  // The sphere rises as the Sun sinks, but the shadow may get to the floor before it does.
  const sunsetDeg = Math.acos(Math.min(1, EARTH_RADIUS_KM / highestKm)) * DEG_PER_RAD;
  const maxSunDepthDeg = footprintDeg + sunsetDeg;
  if (sphereRadiusKm + sphereOffsetKm * Math.sin(maxSunDepthDeg * RAD_PER_DEG) < floorKm)
    return null;

  const ceilingKm = topKm + errorKm;
  return { meanOrbit, sphereRadiusKm, sphereOffsetKm, floorKm, ceilingKm, maxSunDepthDeg };
}
