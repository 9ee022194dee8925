import { findBrightRows } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { dot, length, normalise, type Vector } from "@skyglint/astro/geometry/vectors";
import { STANDARD_RANGE_KM } from "@skyglint/astro/light/brightness";
import { isDark } from "@skyglint/astro/light/visibility";
import { isInside, project } from "@skyglint/astro/pointing/projection";
import { forEachInSky, locateInSky } from "@skyglint/astro/sky/sky-queries";
import { advanceSky, isCaughtUp } from "@skyglint/astro/sky/sky-tracker";
import { SECOND_MS } from "@skyglint/astro/time";

import type { CameraView } from "./label-placement";
import { type GridCell, type SkySatellite, findSatellite, passesFilters, type Sky } from "./sky";
import { measureLighting } from "./visible-lights";

/** The fastest objects move a degree a second, so none strays more than a cell between snapshots. */
const SNAPSHOT_INTERVAL_MS = 10 * SECOND_MS;
/** Cells are where the sky's unit sphere cuts a grid of cubes, this many to its radius. */
const CUBES_PER_RADIUS = 6;
const CUBES_ACROSS = 2 * CUBES_PER_RADIUS + 1;
/** How much brighter than half lit an object gets, with the Sun not far below the horizon. */
const PHASE_GAIN_MAGNITUDE = 1;

const CROSSHAIR_DEG = 2;
/** That, and the furthest that a dot lies from its cell's centre. */
const CROSSHAIR_CELLS_DEG = 10;
const SCREEN_RADIUS_DEG = 42;
export const MIN_SCREEN_COSINE = Math.cos(SCREEN_RADIUS_DEG * RAD_PER_DEG);
const CANDIDATE_COUNT = 70;

/** Those of the rows that the eye can see, brightest first. */
export function listBrightest(sky: Sky, rows: number[], timeMs: number): SkySatellite[] {
  const { faintestMagnitude } = measureLighting(sky, timeMs);
  return rows
    .flatMap((row) => findSatellite(sky, row, timeMs) ?? [])
    .filter(({ sunlit, magnitude }) => sunlit && magnitude <= faintestMagnitude)
    .sort((a, b) => a.magnitude - b.magnitude);
}

function* takeSnapshot(sky: Sky, timeMs: number): SlicedWork {
  const { tracker } = sky;
  const { standardMagnitude } = sky.catalog;
  const { faintestMagnitude } = measureLighting(sky, timeMs);
  const cells = new Map<number, GridCell>();
  const maybeBright: number[] = [];

  forEachInSky(tracker, timeMs + SNAPSHOT_INTERVAL_MS / 2, (row, localKm) => {
    if (!passesFilters(sky, row, localKm)) return;
    const rangeKm = length(localKm);
    const halfLit = standardMagnitude[row]! + 5 * Math.log10(rangeKm / STANDARD_RANGE_KM);
    if (halfLit - PHASE_GAIN_MAGNITUDE <= faintestMagnitude) maybeBright.push(row);

    const cubesPerKm = CUBES_PER_RADIUS / rangeKm;
    const east = Math.round(localKm[0] * cubesPerKm);
    const north = Math.round(localKm[1] * cubesPerKm);
    const up = Math.round(localKm[2] * cubesPerKm);
    const key = (up * CUBES_ACROSS + north) * CUBES_ACROSS + east;
    const cell = cells.get(key);
    if (!cell) {
      cells.set(key, { centre: normalise([east, north, up]), rows: [row], magnitude: halfLit });
    } else if (halfLit < cell.magnitude) {
      cell.rows.unshift(row);
      cell.magnitude = halfLit;
    } else {
      cell.rows.push(row);
    }
  });
  yield;

  const brightest = listBrightest(sky, maybeBright, timeMs);
  sky.snapshot.setState({ atMs: timeMs, cells: [...cells.values()], brightest });
}

/** Does whatever is due. Run it every second. */
export function* catchUpSky(sky: Sky, readTime: () => number): SlicedWork {
  while (advanceSky(sky.tracker, readTime())) yield;

  const { atMs } = sky.snapshot.getState();
  const timeMs = readTime();
  if (Math.abs(timeMs - atMs) >= SNAPSHOT_INTERVAL_MS) yield* takeSnapshot(sky, timeMs);
}

function hasSnapshot({ snapshot, tracker }: Sky, timeMs: number): boolean {
  const ageMs = Math.abs(timeMs - snapshot.getState().atMs);
  return ageMs < 2 * SNAPSHOT_INTERVAL_MS && isCaughtUp(tracker, timeMs);
}

/** With no snapshot, as while time is dragged, it looks through the catalog's list of bright objects. */
export function listBrightestInView(sky: Sky, { axes, timeMs }: CameraView): SkySatellite[] {
  const brightest = hasSnapshot(sky, timeMs)
    ? sky.snapshot.getState().brightest
    : listBrightest(sky, findBrightRows(sky.catalog), timeMs);
  return brightest.filter(({ direction }) => dot(direction, axes.forward) >= MIN_SCREEN_COSINE);
}

function keepWithin(cells: GridCell[], aim: Vector, withinDeg: number): GridCell[] {
  const minCosine = Math.cos(withinDeg * RAD_PER_DEG);
  return cells.filter(({ centre }) => dot(centre, aim) >= minCosine);
}

function keepOnScreen(cells: GridCell[], { axes, frame }: CameraView): GridCell[] {
  const { left, top, right, bottom } = frame.clear;
  const margin = frame.viewport.focalLength / CUBES_PER_RADIUS / 2;
  const box = {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
  return keepWithin(cells, axes.forward, SCREEN_RADIUS_DEG).filter(({ centre }) =>
    isInside(project(centre, axes, frame.viewport)!, box),
  );
}

/**
 * Every dot that is all but under the crosshair, and by day a few from each cell on the screen. A
 * cell has room for only a label or two, so the rest need not be looked at.
 */
export function listRowsToLabel(sky: Sky, view: CameraView): number[] {
  if (!hasSnapshot(sky, view.timeMs)) return [];
  const aim = view.axes.forward;
  const { cells } = sky.snapshot.getState();
  const minCosine = Math.cos(CROSSHAIR_DEG * RAD_PER_DEG);
  const aimed = keepWithin(cells, aim, CROSSHAIR_CELLS_DEG)
    .flatMap(({ rows }) => rows)
    .filter((row) => {
      const localKm = locateInSky(sky.tracker, row, view.timeMs);
      return localKm !== null && dot(localKm, aim) >= minCosine * length(localKm);
    });
  if (isDark(sky.observer, view.timeMs)) return aimed;

  const onScreen = keepOnScreen(cells, view);
  const perCell = Math.max(1, Math.round(CANDIDATE_COUNT / onScreen.length));
  return aimed.concat(onScreen.flatMap(({ rows }) => rows.slice(0, perCell)));
}
