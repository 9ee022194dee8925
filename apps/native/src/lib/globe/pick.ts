import type { SlicedWork } from "@/lib/slices";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { dot, scale, subtract, type Vector } from "@skyglint/astro/geometry/vectors";
import { readArc } from "@skyglint/astro/orbit/arcs";

import type { GlobeCamera, Point } from "./camera";
import { HIDDEN } from "./dot-styles";
import { type Swarm, swarmTimeS } from "./swarm";
import { focalLengthOf, lensAt } from "./viewpoint";

/** Half of a 44-point target. */
const REACH = 22;
/** In a crowd, a finger this near to a favourite means the favourite. */
const FAVOURITE_PULL = 8;
/** Longer slices than background work has, as each costs the user a frame of waiting. */
const BLOCKS_PER_SLICE = 4;

function isBehindEarth(positionKm: Vector, eyeKm: Vector): boolean {
  const sightKm = subtract(positionKm, eyeKm);
  const share = -dot(eyeKm, sightKm) / dot(sightKm, sightKm);
  const missSquared = dot(eyeKm, eyeKm) + share * dot(eyeKm, sightKm);
  return share < 1 && missSquared < EARTH_RADIUS_KM ** 2;
}

/** Gives a function for how many points from `tap` a position is drawn, if it is within reach. */
function createRuler(camera: GlobeCamera, tap: Point, nowMs: number): (km: Vector) => number {
  const { pose, size } = camera;
  const { position, right, up, forward } = lensAt(pose, nowMs);
  const eyeKm = scale(position, EARTH_RADIUS_KM);
  const centreDepthKm = pose.distance * EARTH_RADIUS_KM;
  const focalLength = focalLengthOf(size);
  const tapRight = tap.x - size.width / 2;
  const tapUp = size.height * (0.5 - pose.lift) - tap.y;

  return (positionKm) => {
    const pointsPerKm = focalLength / (centreDepthKm + dot(positionKm, forward));
    const offRight = dot(positionKm, right) * pointsPerKm - tapRight;
    if (pointsPerKm < 0 || offRight > REACH || offRight < -REACH) return Infinity;
    const off = Math.hypot(offRight, dot(positionKm, up) * pointsPerKm - tapUp);
    return off > REACH || isBehindEarth(positionKm, eyeKm) ? Infinity : off;
  };
}

/** The row of the dot nearest to a tap. Reading pixels back from expo-gl would stall the thread. */
export function* pickDot(
  swarm: Swarm,
  camera: GlobeCamera,
  tap: Point,
  nowMs: number,
): SlicedWork<number | null> {
  const measure = createRuler(camera, tap, nowMs);
  const timeS = swarmTimeS(swarm, nowMs);
  const positionKm: Vector = [0, 0, 0];
  let nearestRow: number | null = null;
  let nearestOff = Infinity;

  for (const [index, { rows, arcs, styles }] of swarm.blocks.entries()) {
    if (index > 0 && index % BLOCKS_PER_SLICE === 0) yield;
    styles.forEach((style, slot) => {
      if (style === HIDDEN || !readArc(arcs, slot, timeS, positionKm)) return;
      const off = measure(positionKm) - (style < 0 ? FAVOURITE_PULL : 0);
      // A station comes before the craft docked to it, which must be clearly nearer to win.
      if (off + 0.25 < nearestOff) {
        nearestOff = off;
        nearestRow = rows[slot]!;
      }
    });
  }
  return nearestRow;
}
