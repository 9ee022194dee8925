import { DEG_PER_RAD } from "../geometry/angles";
import { createSite, localOffsetKm, type Observer } from "../geometry/frames";
import {
  angleBetweenDeg,
  cross,
  dot,
  length,
  normalise,
  type SkyPoint,
  toSkyPoint,
  type Vector,
} from "../geometry/vectors";
import { localStateAt } from "../orbit/look";
import type { Orbit } from "../orbit/orbit";
import { SECOND_MS } from "../time";
import { locateBodyKm, type Transit } from "./transits";

const DIAMETERS_KM = { sun: 1_391_400, moon: 3474.8 };
const ZENITH: Vector = [0, 0, 1];

/** A transit as seen from its centre line. Angles on the disc run clockwise from straight up. */
export interface TransitView extends SkyPoint {
  /** From one edge of the disc to the other. */
  durationMs: number;
  discDeg: number;
  /** To the object. */
  rangeKm: number;
  /** The way that the object moves across the disc. */
  headingDeg: number;
  /** The way to the Sun, which is the Moon's lit side. */
  sunwardDeg: number;
  /** Between the disc and the Sun, which gives the Moon's phase. */
  elongationDeg: number;
  /** The ground from which the object touches the disc at all. */
  stripWidthKm: number;
  /** From the observer to the centre line. */
  bearingDeg: number;
  /** For the observer, the path lies this many disc radii to the right of `headingDeg`. */
  offsetRadii: number;
}

/** Null if the object has no position. */
export function viewTransit(
  orbit: Orbit,
  observer: Observer,
  { body, atMs, centre }: Transit,
): TransitView | null {
  const local = localStateAt(orbit, createSite(centre), atMs);
  if (!local) return null;
  const bodyKm = locateBodyKm(body, centre, atMs);
  const sunKm = locateBodyKm("sun", centre, atMs);
  const forward = normalise(bodyKm);
  const right = normalise(cross(forward, ZENITH));
  const up = cross(right, forward);
  const toDiscAngleDeg = (vector: Vector): number =>
    Math.atan2(dot(vector, right), dot(vector, up)) * DEG_PER_RAD;

  const rangeKm = length(local.positionKm);
  const discRad = DIAMETERS_KM[body] / length(bodyKm);
  const discAtObjectKm = discRad * rangeKm;
  // The rays that the object crosses form a slab as thick as the disc, which the ground cuts aslant.
  const sidewaysKmS = cross(forward, local.velocityKmS);
  const slabNormal = normalise(sidewaysKmS);
  return {
    ...toSkyPoint(bodyKm),
    durationMs: (discAtObjectKm / length(sidewaysKmS)) * SECOND_MS,
    discDeg: discRad * DEG_PER_RAD,
    rangeKm,
    headingDeg: toDiscAngleDeg(local.velocityKmS),
    sunwardDeg: toDiscAngleDeg(sunKm),
    elongationDeg: angleBetweenDeg(bodyKm, sunKm),
    stripWidthKm: discAtObjectKm / Math.hypot(slabNormal[0], slabNormal[1]),
    bearingDeg: toSkyPoint(localOffsetKm(observer, centre)).azimuthDeg,
    offsetRadii: -dot(localOffsetKm(centre, observer), slabNormal) / (discAtObjectKm / 2),
  };
}
