import { EARTH_RADIUS_KM } from "../geometry/earth";
import { toTemeKm } from "../geometry/frames";
import { elevationDegOf, length, normalise, type Vector } from "../geometry/vectors";
import { isSunlit } from "../light/sun";
import { isVisible } from "../light/visibility";
import { arcTimeS, readArc } from "../orbit/arcs";
import { createOrbitUntilDecay } from "../orbit/decay";
import { localStateAt } from "../orbit/look";
import { NONE } from "./sky-slots";
import { isCaughtUp, SKY_FLOOR_KM, type SkyTracker } from "./sky-tracker";

/** `isSunlit` for a vertex shader. All three vectors are in the local frame. */
export const SUNLIT_GLSL = `
  bool isSunlit(vec3 positionKm, vec3 earthCentreKm, vec3 sunDirection) {
    vec3 fromCentreKm = positionKm - earthCentreKm;
    float behindKm = min(0.0, dot(fromCentreKm, sunDirection));
    return length(fromCentreKm - behindKm * sunDirection) > ${EARTH_RADIUS_KM};
  }
`;

export interface SkyObject {
  direction: Vector;
  elevationDeg: number;
  rangeKm: number;
  sunlit: boolean;
  visible: boolean;
}

function locateOnArc(sky: SkyTracker, index: number, timeMs: number): Vector | undefined {
  const slot = sky.slots.slotOf[index] ?? NONE;
  const localKm: Vector = [0, 0, 0];
  const hasArc = slot !== NONE && readArc(sky.slots.arcs, slot, arcTimeS(sky, timeMs), localKm);
  return hasArc ? localKm : undefined;
}

function locateOnOrbit(sky: SkyTracker, index: number, timeMs: number): Vector | undefined {
  if (!sky.orbits.has(index)) {
    const elements = sky.source.elementsAt(index);
    sky.orbits.set(index, elements && createOrbitUntilDecay(elements));
  }
  const orbit = sky.orbits.get(index);
  return orbit ? localStateAt(orbit, sky.site, timeMs)?.positionKm : undefined;
}

/** Where SGP4 puts an object at any time, in kilometres from the observer. Null unless it is up. */
export function locateInSky(sky: SkyTracker, index: number, timeMs: number): Vector | null {
  const localKm = isCaughtUp(sky, timeMs)
    ? locateOnArc(sky, index, timeMs)
    : locateOnOrbit(sky, index, timeMs);
  return localKm && localKm[2] > SKY_FLOOR_KM ? localKm : null;
}

export function findInSky(sky: SkyTracker, index: number, timeMs: number): SkyObject | null {
  const localKm = locateInSky(sky, index, timeMs);
  if (!localKm) return null;
  const temeKm = toTemeKm(sky.site, localKm, timeMs);
  return {
    direction: normalise(localKm),
    elevationDeg: Math.max(0, elevationDegOf(localKm)),
    rangeKm: length(localKm),
    sunlit: isSunlit(temeKm, timeMs),
    visible: isVisible(temeKm, sky.source.observer, timeMs),
  };
}

/** Visits every object that is up and has an arc. The one vector is reused, so copy it to keep it. */
export function forEachInSky(
  sky: SkyTracker,
  timeMs: number,
  visit: (index: number, localKm: Vector) => void,
): void {
  const { arcs, objectIndexes } = sky.slots;
  const timeS = arcTimeS(sky, timeMs);
  const localKm: Vector = [0, 0, 0];
  for (let slot = 0; slot < objectIndexes.length; slot++) {
    if (readArc(arcs, slot, timeS, localKm) && localKm[2] > SKY_FLOOR_KM)
      visit(objectIndexes[slot]!, localKm);
  }
}
