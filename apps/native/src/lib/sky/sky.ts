import { mapValues } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type Catalog, elementsAt } from "@/lib/catalog/catalog";
import { countFilters } from "@/lib/catalog/filters";
import {
  type AltitudeBand,
  ANY_ALTITUDE,
  createRowFilter,
  isInBand,
  toAltitudeBand,
} from "@/lib/catalog/row-filter";
import type { Filters } from "@skyglint/api/catalog/filters";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { altitudeKmOf } from "@skyglint/astro/geometry/earth";
import { J2000_MS, type Observer, toTemeKm } from "@skyglint/astro/geometry/frames";
import { dot, length, type Vector } from "@skyglint/astro/geometry/vectors";
import { estimateSatelliteMagnitude } from "@skyglint/astro/light/brightness";
import { listNaturalLights, type NaturalLight } from "@skyglint/astro/light/natural-lights";
import { type Constellation, listConstellations } from "@skyglint/astro/light/stars";
import { localSunDirection } from "@skyglint/astro/light/sun";
import { ARC_FLOATS } from "@skyglint/astro/orbit/arcs";
import {
  findInSky,
  forEachInSky,
  locateInSky,
  type SkyObject,
} from "@skyglint/astro/sky/sky-queries";
import { growArray, NONE } from "@skyglint/astro/sky/sky-slots";
import { createSkyTracker, type SkyTracker } from "@skyglint/astro/sky/sky-tracker";

/** The dots in a part of the sky about ten degrees across. */
export interface GridCell {
  centre: Vector;
  /** The most prominent comes first. */
  rows: number[];
  /** Of that one, were it half lit. */
  magnitude: number;
}

/** A spatial index of the dots, rebuilt every few seconds, so that labelling need not scan them all. */
interface SkySnapshot {
  atMs: number;
  cells: GridCell[];
  /** The dots that the eye can see, brightest first. */
  brightest: SkySatellite[];
}

/** Vertex attributes. `shown` leaves out the altitude filter, which depends on the time. */
type DotStyles = Record<"shown" | "typeIndex" | "standardMagnitude", Float32Array>;

/** Everything above one observer's horizon, whatever the filters. It changes in place. */
export interface Sky {
  catalog: Catalog;
  observer: Observer;
  tracker: SkyTracker;
  band: AltitudeBand;
  /** For the ellipses. */
  rowStyles: DotStyles;
  /** For the tracker's arcs. Larger arrays replace them when the tracker's grows. */
  slotStyles: DotStyles;
  /** Rises whenever the filters change. */
  rowRevision: number;
  /** Rises whenever the arcs or their styles change. */
  slotRevision: number;
  /** A cache for `listLights`. */
  lights: NaturalLight[];
  lightsAtMs: number;
  constellations: Constellation[];
  snapshot: StoreApi<SkySnapshot>;
}

export interface SkySatellite extends SkyObject {
  row: number;
  /** If it is sunlit. */
  magnitude: number;
}

function styleSlot(sky: Sky, slot: number, row: number): void {
  const capacity = sky.tracker.slots.arcs.length / ARC_FLOATS;
  if (sky.slotStyles.shown.length < capacity) {
    sky.slotStyles = mapValues(sky.slotStyles, (values) => growArray(values, capacity));
  }
  const { slotStyles, rowStyles } = sky;
  slotStyles.shown[slot] = rowStyles.shown[row]!;
  slotStyles.typeIndex[slot] = rowStyles.typeIndex[row]!;
  slotStyles.standardMagnitude[slot] = rowStyles.standardMagnitude[row]!;
  sky.slotRevision++;
}

/** Its dots are hidden until `applyFilters`, and follow their ellipses until `catchUpSky` is done. */
export function createSky(catalog: Catalog, observer: Observer, timeMs: number): Sky {
  const tracker = createSkyTracker(
    {
      count: catalog.size,
      observer,
      elementsAt: (row) => (catalog.hostId[row] ? null : elementsAt(catalog, row)),
      onArc: (slot, row) => styleSlot(sky, slot, row),
    },
    timeMs,
  );
  const rowStyles = {
    shown: new Float32Array(catalog.size),
    typeIndex: catalog.type,
    standardMagnitude: catalog.standardMagnitude,
  };
  const sky: Sky = {
    catalog,
    observer,
    tracker,
    band: ANY_ALTITUDE,
    rowStyles,
    slotStyles: mapValues(
      rowStyles,
      () => new Float32Array(tracker.slots.arcs.length / ARC_FLOATS),
    ),
    rowRevision: 0,
    slotRevision: 0,
    lights: listNaturalLights(observer, timeMs),
    lightsAtMs: timeMs,
    constellations: listConstellations(timeMs),
    snapshot: createStore<SkySnapshot>(() => ({ atMs: -Infinity, cells: [], brightest: [] })),
  };
  return sky;
}

export function applyFilters(
  sky: Sky,
  filters: Filters,
  favouriteIds: number[],
  nowMs: number,
): void {
  sky.band = toAltitudeBand(filters);

  const { catalog } = sky;
  const { shown } = sky.rowStyles;
  const passes =
    countFilters(filters) > 0 && createRowFilter(catalog, filters, favouriteIds, nowMs);
  const { hostId, size } = catalog;
  shown.fill(1);
  for (let row = 0; row < size; row++) {
    if (hostId[row] || (passes && !passes(row))) shown[row] = 0;
  }
  sky.rowRevision++;

  sky.tracker.slots.objectIndexes.forEach((row, slot) => row !== NONE && styleSlot(sky, slot, row));
  sky.snapshot.setState({ atMs: -Infinity });
}

/** For an object that is at this place in the sky. */
export function passesFilters(sky: Sky, row: number, localKm: Vector): boolean {
  if (!sky.rowStyles.shown[row]) return false;
  if (sky.band === ANY_ALTITUDE) return true;
  // The Earth's turn changes no altitude, so any time will do.
  const altitudeKm = altitudeKmOf(toTemeKm(sky.tracker.site, localKm, J2000_MS));
  return isInBand(altitudeKm, sky.band);
}

export function hasDot(sky: Sky, row: number, timeMs: number): boolean {
  const localKm = locateInSky(sky.tracker, row, timeMs);
  return localKm !== null && passesFilters(sky, row, localKm);
}

export function findSatellite(
  { tracker, catalog }: Sky,
  row: number,
  timeMs: number,
): SkySatellite | null {
  const object = findInSky(tracker, row, timeMs);
  if (!object) return null;
  const magnitude = estimateSatelliteMagnitude(
    catalog.standardMagnitude[row]!,
    object,
    localSunDirection(tracker.site, timeMs),
  );
  return { ...object, row, magnitude };
}

/** Every object within an angle of a direction, whatever the filters, nearest first. */
export function listRowsNear(
  sky: Sky,
  direction: Vector,
  withinDeg: number,
  timeMs: number,
): number[] {
  const minCosine = Math.cos(withinDeg * RAD_PER_DEG);
  const near: { row: number; cosine: number }[] = [];
  forEachInSky(sky.tracker, timeMs, (row, localKm) => {
    const cosine = dot(localKm, direction) / length(localKm);
    if (cosine >= minCosine) near.push({ row, cosine });
  });
  return near.sort((a, b) => b.cosine - a.cosine).map(({ row }) => row);
}
