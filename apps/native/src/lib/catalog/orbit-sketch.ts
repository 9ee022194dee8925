import { range } from "es-toolkit";

import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { type OrbitElements, orbitShape } from "@skyglint/astro/orbit/orbit";
import type { ScreenPoint } from "@skyglint/astro/pointing/projection";

const STEP_DEG = 3;
/** How far the Earth's glow reaches. */
const GLOW_RADII = 1.15;
/** The orbit is seen from a little above its plane. */
const FORESHORTENING = 0.36;
/** Leans the whole drawing, so that no orbit lies flat along the page. */
export const AXIS_TILT_DEG = -23;

export type SketchedOrbit = Pick<OrbitElements, "meanMotion" | "eccentricity" | "inclination">;

export interface OrbitSketch {
  earth: ScreenPoint & { radius: number };
  /** The half that passes in front of the Earth, in the direction of travel. */
  near: ScreenPoint[];
  far: ScreenPoint[];
}

/** In Earth radii. To scale, a low orbit would vanish into the Earth's rim. */
export function toDrawnRadius(altitudeKm: number): number {
  return 1 + 1.2 * Math.sqrt(Math.max(altitudeKm, 0) / EARTH_RADIUS_KM);
}

/** Once round from perigee, with the Earth at the origin. */
function traceRing(orbit: SketchedOrbit): ScreenPoint[] {
  const { perigeeKm, apogeeKm } = orbitShape(orbit);
  const lowest = toDrawnRadius(perigeeKm);
  const highest = toDrawnRadius(apogeeKm);
  const tiltRad = (AXIS_TILT_DEG + orbit.inclination) * RAD_PER_DEG;
  const [sinTilt, cosTilt] = [Math.sin(tiltRad), Math.cos(tiltRad)];

  return range(0, 360 + STEP_DEG, STEP_DEG).map((anomalyDeg) => {
    const anomalyRad = anomalyDeg * RAD_PER_DEG;
    const along = (highest - lowest - (highest + lowest) * Math.cos(anomalyRad)) / 2;
    const across = Math.sqrt(lowest * highest) * Math.sin(anomalyRad) * FORESHORTENING;
    return { x: along * cosTilt - across * sinTilt, y: along * sinTilt + across * cosTilt };
  });
}

/** Along one axis, of the ring together with the Earth. */
function measure(positions: number[]): { middle: number; extent: number } {
  const min = Math.min(-GLOW_RADII, ...positions);
  const max = Math.max(GLOW_RADII, ...positions);
  return { middle: (min + max) / 2, extent: max - min };
}

/** An orbit with its own tilt and stretch, filling a box that is centred on the origin. */
export function sketchOrbit(
  orbit: SketchedOrbit,
  box: { width: number; height: number },
): OrbitSketch {
  const ring = traceRing(orbit);
  const across = measure(ring.map(({ x }) => x));
  const down = measure(ring.map(({ y }) => y));
  const radius = Math.min(box.width / across.extent, box.height / down.extent);
  const earth = { x: -across.middle * radius, y: -down.middle * radius, radius };

  const points = ring.map(({ x, y }) => ({ x: earth.x + x * radius, y: earth.y + y * radius }));
  const apogeeIndex = 180 / STEP_DEG;
  return { earth, near: points.slice(0, apogeeIndex + 1), far: points.slice(apogeeIndex) };
}
