import type { SlicedWork } from "@/lib/slices";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { dot, length, normalise, type Vector } from "@skyglint/astro/geometry/vectors";
import { STANDARD_RANGE_KM } from "@skyglint/astro/light/brightness";
import { listNaturalLights } from "@skyglint/astro/light/natural-lights";
import { isDark } from "@skyglint/astro/light/visibility";
import { isInside, project } from "@skyglint/astro/pointing/projection";
import { forEachInSky, locateInSky } from "@skyglint/astro/sky/sky-queries";
import { advanceSky } from "@skyglint/astro/sky/sky-tracker";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import type { CameraView } from "./label-placement";
import { type GridCell, type SkySatellite, findSatellite, type Sky } from "./sky";

/** The fastest objects move a degree a second, so none strays more than a cell between snapshots. */
const SNAPSHOT_INTERVAL_MS = 10 * SECOND_MS;
const LIGHTS_INTERVAL_MS = 5 * MINUTE_MS;
/** Cells are where the sky's unit sphere cuts a grid of cubes, this many to its radius. */
const CUBES_PER_RADIUS = 6;
const CUBES_ACROSS = 2 * CUBES_PER_RADIUS + 1;
const EASILY_SEEN_MAGNITUDE = 5.5;
/** How much brighter than half lit an object gets, with the Sun not far below the horizon. */
const PHASE_GAIN_MAGNITUDE = 1;

const CROSSHAIR_DEG = 2;
/** That, and the furthest that a dot lies from its cell's centre. */
const CROSSHAIR_CELLS_DEG = 10;
const SCREEN_RADIUS_DEG = 42;
const CANDIDATE_COUNT = 70;

function listBrightest(sky: Sky, rows: number[], nowMs: number): SkySatellite[] {
  if (!isDark(sky.observer, nowMs)) return [];
  return rows
    .flatMap((row) => findSatellite(sky, row, nowMs) ?? [])
    .filter(({ visible, magnitude }) => visible && magnitude <= EASILY_SEEN_MAGNITUDE)
    .sort((a, b) => a.magnitude - b.magnitude);
}

function* takeSnapshot(sky: Sky, nowMs: number): SlicedWork {
  const { tracker } = sky;
  const { shown, standardMagnitude } = sky.styles;
  const { slotOf } = tracker.slots;
  const cells = new Map<number, GridCell>();
  const maybeBright: number[] = [];

  forEachInSky(tracker, nowMs + SNAPSHOT_INTERVAL_MS / 2, (row, localKm) => {
    const slot = slotOf[row]!;
    if (!shown[slot]) return;
    const rangeKm = length(localKm);
    const halfLit = standardMagnitude[slot]! + 5 * Math.log10(rangeKm / STANDARD_RANGE_KM);
    if (halfLit - PHASE_GAIN_MAGNITUDE <= EASILY_SEEN_MAGNITUDE) maybeBright.push(row);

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

  const brightest = listBrightest(sky, maybeBright, nowMs);
  sky.snapshot.setState({ atMs: nowMs, cells: [...cells.values()], brightest });
}

/** Does whatever is due. Run it every second. */
export function* catchUpSky(sky: Sky, readClock: () => number): SlicedWork {
  // The lights come first, so that Align has them while the satellites are still being found.
  const startMs = readClock();
  if (Math.abs(startMs - sky.snapshot.getState().lightsAtMs) >= LIGHTS_INTERVAL_MS) {
    sky.snapshot.setState({
      lights: listNaturalLights(sky.observer, startMs),
      lightsAtMs: startMs,
    });
    yield;
  }
  while (advanceSky(sky.tracker, readClock())) yield;

  const { atMs } = sky.snapshot.getState();
  const nowMs = readClock();
  if (Math.abs(nowMs - atMs) >= SNAPSHOT_INTERVAL_MS) yield* takeSnapshot(sky, nowMs);
}

export function listBrightestInView(sky: Sky, { axes }: CameraView): SkySatellite[] {
  const minCosine = Math.cos(SCREEN_RADIUS_DEG * RAD_PER_DEG);
  const { brightest } = sky.snapshot.getState();
  return brightest.filter(({ direction }) => dot(direction, axes.forward) >= minCosine);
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
 * Every dot that is all but under the crosshair, and a few from each cell on the screen. A cell has
 * room for only a label or two, so the rest need not be looked at.
 */
export function listRowsToLabel(sky: Sky, view: CameraView): number[] {
  const aim = view.axes.forward;
  const cells = keepOnScreen(sky.snapshot.getState().cells, view);
  const perCell = Math.max(1, Math.round(CANDIDATE_COUNT / cells.length));
  const minCosine = Math.cos(CROSSHAIR_DEG * RAD_PER_DEG);
  const aimed = keepWithin(cells, aim, CROSSHAIR_CELLS_DEG)
    .flatMap(({ rows }) => rows)
    .filter((row) => {
      const localKm = locateInSky(sky.tracker, row, view.nowMs);
      return localKm !== null && dot(localKm, aim) >= minCosine * length(localKm);
    });
  return aimed.concat(cells.flatMap(({ rows }) => rows.slice(0, perCell)));
}
