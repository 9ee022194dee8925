import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { add, scale, type Vector } from "@skyglint/astro/geometry/vectors";
import { type OrbitElements, orbitShape } from "@skyglint/astro/orbit/orbit";

import type { GroupSummary } from "./groups";

/** From a little north of the equator, so that a ring over it is not a bare line. */
const VIEW_LAT_RAD = 20 * RAD_PER_DEG;
/** How far along its tangents a cubic Bézier curve's controls lie to make a quarter of an ellipse. */
const KAPPA = 0.5523;

/** The strings are SVG paths about the Earth's centre. North is up. */
export interface GroupSketch {
  earthRadius: number;
  /** The halves that pass in front of the Earth. */
  near: string;
  far: string;
}

/** An orbit as drawn, in Earth radii: x is right, y is down and z is towards the viewer. */
interface Ring {
  centre: Vector;
  /** From the centre to the point nearest the viewer. */
  front: Vector;
  /** From the centre to the point a quarter of a turn further on. */
  side: Vector;
}

/** In Earth radii. To scale, a low orbit would vanish into the Earth's rim. */
function toDrawnRadius(altitudeKm: number): number {
  return 1 + 1.2 * Math.sqrt(Math.max(altitudeKm, 0) / EARTH_RADIUS_KM);
}

function mix(a: Vector, aShare: number, b: Vector, bShare: number): Vector {
  return add(scale(a, aShare), scale(b, bShare));
}

/** The unit vector in an orbit's plane that is this far round from its perigee. */
function directionAt(orbit: OrbitElements, anomalyDeg: number): Vector {
  const nodeRad = orbit.raan * RAD_PER_DEG;
  const tiltRad = orbit.inclination * RAD_PER_DEG;
  const fromNodeRad = (orbit.argPerigee + anomalyDeg) * RAD_PER_DEG;
  const along = Math.cos(fromNodeRad);
  const across = Math.sin(fromNodeRad) * Math.cos(tiltRad);
  const north = Math.sin(fromNodeRad) * Math.sin(tiltRad);
  const outward = along * Math.cos(nodeRad) - across * Math.sin(nodeRad);
  return [
    along * Math.sin(nodeRad) + across * Math.cos(nodeRad),
    outward * Math.sin(VIEW_LAT_RAD) - north * Math.cos(VIEW_LAT_RAD),
    outward * Math.cos(VIEW_LAT_RAD) + north * Math.sin(VIEW_LAT_RAD),
  ];
}

function toRing(orbit: OrbitElements): Ring {
  const { perigeeKm, apogeeKm } = orbitShape(orbit);
  const lowest = toDrawnRadius(perigeeKm);
  const highest = toDrawnRadius(apogeeKm);
  const toPerigee = directionAt(orbit, 0);
  const major = scale(toPerigee, (highest + lowest) / 2);
  const minor = scale(directionAt(orbit, 90), Math.sqrt(lowest * highest));
  const frontRad = Math.atan2(minor[2], major[2]);
  return {
    centre: scale(toPerigee, (lowest - highest) / 2),
    front: mix(major, Math.cos(frontRad), minor, Math.sin(frontRad)),
    side: mix(major, -Math.sin(frontRad), minor, Math.cos(frontRad)),
  };
}

/** `facing` is 1 for the near half and -1 for the far one. */
function traceHalf({ centre, front, side }: Ring, facing: number, earthRadius: number): string {
  function point(sideShare: number, frontShare: number): string {
    const [x, y] = add(centre, mix(side, sideShare, front, facing * frontShare));
    return `${(x * earthRadius).toFixed(1)},${(y * earthRadius).toFixed(1)}`;
  }
  const first = `C${point(-1, KAPPA)} ${point(-KAPPA, 1)} ${point(0, 1)}`;
  return `M${point(-1, 0)} ${first} S${point(1, KAPPA)} ${point(1, 0)}`;
}

/** A group's orbits in their real planes, filling a circle of this radius. */
export function sketchGroup({ orbits, apogeeKm }: GroupSummary, radius: number): GroupSketch {
  const rings = orbits.map(toRing);
  const earthRadius = radius / toDrawnRadius(apogeeKm);
  return {
    earthRadius,
    near: rings.map((ring) => traceHalf(ring, 1, earthRadius)).join(" "),
    far: rings.map((ring) => traceHalf(ring, -1, earthRadius)).join(" "),
  };
}
