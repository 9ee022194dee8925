// Where dots fall on the screen, for labels and taps. Reading pixels back from expo-gl would stall
// the thread.
import { inRange } from "es-toolkit";

import { findRow } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import { EARTH_RADIUS_KM } from "@skyglint/astro/geometry/earth";
import { dot, type Vector } from "@skyglint/astro/geometry/vectors";
import { ellipseTimeS } from "@skyglint/astro/orbit/ellipses";

import type { GlobeCamera, Point } from "./camera";
import { focalLengthOf, cameraFrameAt } from "./camera-geometry";
import { type GlobeDots, readDot } from "./dots";
import { type DotLabel, LABEL_HEIGHT } from "./labels";

/** Half of a 44-point target. */
const HIT_RADIUS = 22;
/** In a crowd, a finger this near to a favourite or a station means that one. */
const PROMINENT_BIAS = 8;
const ROWS_PER_STEP = 512;

/** Gives where a row's dot is drawn. Null if it has none, or if that is out of sight. */
function createDotLocator(
  dots: GlobeDots,
  { pose, size }: GlobeCamera,
  timeMs: number,
): (row: number) => Point | null {
  const { right, up, forward } = cameraFrameAt(pose, timeMs);
  const timeS = ellipseTimeS(dots.ellipses, timeMs);
  const centreDepthKm = pose.distance * EARTH_RADIUS_KM;
  const focalLength = focalLengthOf(size);
  const limbSquared = focalLength ** 2 / (pose.distance ** 2 - 1);
  const centre = { x: size.width / 2, y: size.height * (0.5 - pose.lift) };
  const temeKm: Vector = [0, 0, 0];

  return (row) => {
    if (!readDot(dots, row, timeS, temeKm)) return null;
    const beyondCentreKm = dot(temeKm, forward);
    const pointsPerKm = focalLength / (centreDepthKm + beyondCentreKm);
    const x = dot(temeKm, right) * pointsPerKm;
    const y = dot(temeKm, up) * pointsPerKm;
    const isBehindEarth =
      x * x + y * y < limbSquared && dot(temeKm, temeKm) + centreDepthKm * beyondCentreKm > 0;
    return pointsPerKm < 0 || isBehindEarth ? null : { x: centre.x + x, y: centre.y - y };
  };
}

/** The dot of each of `dots.labels`. */
export function locateLabels(
  dots: GlobeDots,
  camera: GlobeCamera,
  timeMs: number,
): (Point | null)[] {
  const locate = createDotLocator(dots, camera, timeMs);
  return dots.labels.map(({ noradId }) => {
    const row = findRow(dots.catalog, noradId);
    return row === undefined ? null : locate(row);
  });
}

/** The catalog number of the object whose label is under a tap. */
export function pickLabel(
  labels: DotLabel[],
  points: (Point | null)[],
  tap: Point,
): number | undefined {
  return labels.find(({ width, top }, index) => {
    const point = points[index];
    return (
      point && Math.abs(tap.x - point.x) < width / 2 && inRange(tap.y - point.y - top, LABEL_HEIGHT)
    );
  })?.noradId;
}

/** The catalog number of the object whose dot is nearest to a tap. */
export function* pickObject(
  dots: GlobeDots,
  camera: GlobeCamera,
  tap: Point,
  timeMs: number,
): SlicedWork<number | null> {
  const { catalog, styles } = dots;
  const locate = createDotLocator(dots, camera, timeMs);
  let nearestRow: number | null = null;
  let minDistance = Infinity;

  function consider(row: number): void {
    const point = locate(row);
    if (!point || Math.abs(point.x - tap.x) > HIT_RADIUS) return;
    const distance = Math.hypot(point.x - tap.x, point.y - tap.y);
    const biased = distance - PROMINENT_BIAS * styles.prominent[row]!;
    if (distance > HIT_RADIUS || biased >= minDistance) return;
    minDistance = biased;
    nearestRow = row;
  }

  for (let row = 0; row < catalog.size; row++) {
    if (row % ROWS_PER_STEP === 0) yield;
    consider(row);
  }
  if (nearestRow === null) return null;

  // A host comes before the craft docked to it, unless the filters hide it.
  const hostRow = findRow(catalog, catalog.hostId[nearestRow]!);
  return catalog.noradId[hostRow !== undefined && locate(hostRow) ? hostRow : nearestRow]!;
}
