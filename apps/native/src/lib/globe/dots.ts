// The Globe's dots. The vertex shader places each on its ellipse, and hides it outside the altitude
// band. To count and list them, JavaScript places only the few that can come or go.

import { chunk } from "es-toolkit";

import { type Catalog, findBrightRows, findRows, hasOrbit } from "@/lib/catalog/catalog";
import { prepareEllipses } from "@/lib/catalog/ellipses";
import { type AltitudeBand, ANY_ALTITUDE, isInBand } from "@/lib/catalog/row-filter";
import type { SlicedWork } from "@/lib/slices";
import { STATION_IDS } from "@skyglint/api/catalog/objects";
import { altitudeKmOf } from "@skyglint/astro/geometry/earth";
import type { Vector } from "@skyglint/astro/geometry/vectors";
import {
  type Ellipses,
  ellipseTimeS,
  findAltitudeRangeKm,
  hasLastingEllipse,
  readEllipse,
} from "@skyglint/astro/orbit/ellipses";

import { createDotFilter, type FilterInputs } from "./dot-filter";
import { chooseDotLabels, type DotLabel } from "./labels";

/** Even close up, a dot moves less than a pixel in this time, so more frames would show nothing. */
export const IDLE_FRAME_MS = 200;
const ROWS_PER_STEP = 1024;

/** It never changes: another catalog, filter or count makes a new one. */
export interface GlobeDots {
  catalog: Catalog;
  inputs: FilterInputs;
  ellipses: Ellipses;
  /** The fit of the ellipses that the rows were sorted by. */
  fittedAtMs: number;
  band: AltitudeBand;
  /** Vertex attributes, by row. A flag is 0 or 1. Favourites and stations are `prominent`. */
  styles: Record<"eligible" | "typeIndex" | "prominent", Float32Array>;
  labels: DotLabel[];
  /** An eligible row has a dot whenever it has a position in the band. */
  eligibleCount: number;
  /** The eligible rows that may cross an edge of the band, or come down. */
  borderlineRows: number[];
  /** Those of them that had no dot at the last count. */
  hiddenRows: number[];
}

function markEligible(dots: GlobeDots, matches: (row: number) => boolean, fromRow: number): void {
  const { catalog, ellipses, band, borderlineRows } = dots;
  const { eligible } = dots.styles;
  const toRow = Math.min(fromRow + ROWS_PER_STEP, catalog.size);
  for (let row = fromRow; row < toRow; row++) {
    if (!matches(row)) continue;
    if (!hasLastingEllipse(ellipses, row)) {
      if (!hasOrbit(catalog, row)) continue;
      borderlineRows.push(row);
    } else if (band !== ANY_ALTITUDE) {
      const { minKm, maxKm } = findAltitudeRangeKm(ellipses, row);
      if (maxKm < band[0] || minKm > band[1]) continue;
      if (minKm < band[0] || maxKm > band[1]) borderlineRows.push(row);
    }
    eligible[row] = 1;
    dots.eligibleCount++;
  }
}

/** Puts a dot's position into `temeKm`, as the shader finds it. False if the row has no dot then. */
export function readDot(dots: GlobeDots, row: number, timeS: number, temeKm: Vector): boolean {
  const { styles, ellipses, band } = dots;
  if (!styles.eligible[row] || !readEllipse(ellipses, row, timeS, temeKm)) return false;
  return band === ANY_ALTITUDE || isInBand(altitudeKmOf(temeKm), band);
}

/** The dots as they stand at a time. It gives the same object if none has come or gone. */
export function* recountDots(dots: GlobeDots, timeMs: number): SlicedWork<GlobeDots> {
  const timeS = ellipseTimeS(dots.ellipses, timeMs);
  const temeKm: Vector = [0, 0, 0];
  const hiddenRows: number[] = [];
  for (const rows of chunk(dots.borderlineRows, ROWS_PER_STEP / 2)) {
    hiddenRows.push(...rows.filter((row) => !readDot(dots, row, timeS, temeKm)));
    yield;
  }
  const isSame =
    hiddenRows.length === dots.hiddenRows.length &&
    hiddenRows.every((row, index) => row === dots.hiddenRows[index]);
  return isSame ? dots : { ...dots, hiddenRows };
}

/** "Added within" counts back from `nowMs`, whatever the time shown. */
export function* createDots(
  catalog: Catalog,
  inputs: FilterInputs,
  nowMs: number,
  timeMs: number,
): SlicedWork<GlobeDots> {
  const ellipses = yield* prepareEllipses(catalog, timeMs);
  const { matches, band } = createDotFilter(catalog, inputs, nowMs);
  const styles = {
    eligible: new Float32Array(catalog.size),
    typeIndex: catalog.type,
    prominent: new Float32Array(catalog.size),
  };
  for (const row of findRows(catalog, [...inputs.favouriteIds, ...STATION_IDS])) {
    styles.prominent[row] = 1;
  }

  const dots: GlobeDots = {
    catalog,
    inputs,
    ellipses,
    fittedAtMs: ellipses.fittedAtMs,
    band,
    styles,
    labels: chooseDotLabels(catalog, inputs.subset),
    eligibleCount: 0,
    borderlineRows: [],
    hiddenRows: [],
  };
  for (let row = 0; row < catalog.size; row += ROWS_PER_STEP) {
    yield;
    markEligible(dots, matches, row);
  }
  return yield* recountDots(dots, timeMs);
}

export function countDots({ eligibleCount, hiddenRows }: GlobeDots): number {
  return eligibleCount - hiddenRows.length;
}

/** Those that people look for come first: favourites, the stations, and then the brightest. */
export function listShownRows({ catalog, inputs, styles, hiddenRows }: GlobeDots): number[] {
  const unlisted = styles.eligible.slice();
  for (const row of hiddenRows) unlisted[row] = 0;
  const rows: number[] = [];

  function take(row: number): void {
    if (unlisted[row]) rows.push(row);
    unlisted[row] = 0;
  }

  findRows(catalog, [...inputs.favouriteIds, ...STATION_IDS]).forEach(take);
  findBrightRows(catalog)
    .sort((a, b) => catalog.standardMagnitude[a]! - catalog.standardMagnitude[b]!)
    .forEach(take);
  for (let row = 0; row < catalog.size; row++) take(row);
  return rows;
}
