import type { SlicedWork } from "@/lib/slices";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { dot, scale, subtract, type Vector } from "@skyglint/astro/geometry/vectors";
import { arcTimeS, readArc } from "@skyglint/astro/orbit/arcs";

import type { GlobeCamera, Point } from "./camera";
import { focalLengthOf, cameraFrameAt } from "./camera-geometry";
import type { GlobeDots } from "./dots";

/** Half of a 44-point target. */
const HIT_RADIUS = 22;
/** In a crowd, a finger this near to a favourite means the favourite. */
const FAVOURITE_BIAS = 8;
/** A station comes before the craft docked to it, which must be this much nearer to win. */
const TIE_MARGIN = 0.25;

function isBehindEarth(positionKm: Vector, eyeKm: Vector): boolean {
  const rayKm = subtract(positionKm, eyeKm);
  const share = -dot(eyeKm, rayKm) / dot(rayKm, rayKm);
  const missSquared = dot(eyeKm, eyeKm) + share * dot(eyeKm, rayKm);
  return share < 1 && missSquared < EARTH_RADIUS_KM ** 2;
}

/** The test gives how many points from `tap` a position is drawn, or Infinity for a miss. */
function createHitTest(camera: GlobeCamera, tap: Point, nowMs: number): (km: Vector) => number {
  const { pose, size } = camera;
  const { position, right, up, forward } = cameraFrameAt(pose, nowMs);
  const eyeKm = scale(position, EARTH_RADIUS_KM);
  const centreDepthKm = pose.distance * EARTH_RADIUS_KM;
  const focalLength = focalLengthOf(size);
  const tapRight = tap.x - size.width / 2;
  const tapUp = size.height * (0.5 - pose.lift) - tap.y;

  return (positionKm) => {
    const pointsPerKm = focalLength / (centreDepthKm + dot(positionKm, forward));
    const offsetX = dot(positionKm, right) * pointsPerKm - tapRight;
    if (pointsPerKm < 0 || offsetX > HIT_RADIUS || offsetX < -HIT_RADIUS) return Infinity;
    const distance = Math.hypot(offsetX, dot(positionKm, up) * pointsPerKm - tapUp);
    return distance > HIT_RADIUS || isBehindEarth(positionKm, eyeKm) ? Infinity : distance;
  };
}

/** The row of the dot nearest to a tap. Reading pixels back from expo-gl would stall the thread. */
export function* pickDot(
  dots: GlobeDots,
  camera: GlobeCamera,
  tap: Point,
  nowMs: number,
): SlicedWork<number | null> {
  const hitTest = createHitTest(camera, tap, nowMs);
  const timeS = arcTimeS(dots, nowMs);
  const positionKm: Vector = [0, 0, 0];
  let nearestRow: number | null = null;
  let minDistance = Infinity;

  for (const { rows, arcs, styles } of dots.blocks) {
    yield;
    styles.shown.forEach((shown, slot) => {
      if (!shown || !readArc(arcs, slot, timeS, positionKm)) return;
      const distance = hitTest(positionKm) - (styles.favourite[slot] ? FAVOURITE_BIAS : 0);
      if (distance + TIE_MARGIN < minDistance) {
        minDistance = distance;
        nearestRow = rows[slot]!;
      }
    });
  }
  return nearestRow;
}
