import { mapValues } from "es-toolkit";
import { createStore, type StoreApi } from "zustand/vanilla";

import { type Catalog, elementsAt } from "@/lib/catalog/catalog";
import type { RowFilter } from "@/lib/catalog/row-filter";
import { findDotArc, type GlobeDots } from "@/lib/globe/dots";
import { RAD_PER_DEG } from "@skyglint/astro/geometry/angles";
import { altitudeKmOf } from "@skyglint/astro/geometry/earth";
import { type Observer, toTemeKm } from "@skyglint/astro/geometry/frames";
import { dot, length, type Vector } from "@skyglint/astro/geometry/vectors";
import { estimateSatelliteMagnitude } from "@skyglint/astro/light/brightness";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";
import { ARC_FLOATS, type ArcSlot, arcTimeS, readArc } from "@skyglint/astro/orbit/arcs";
import {
  findInSky,
  forEachInSky,
  localSunDirection,
  type SkyObject,
} from "@skyglint/astro/sky/sky-queries";
import { growArray } from "@skyglint/astro/sky/sky-slots";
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
  lights: NaturalLight[];
  lightsAtMs: number;
}

/** Everything above one observer's horizon, whatever the filters. It changes in place. */
export interface Sky {
  catalog: Catalog;
  observer: Observer;
  tracker: SkyTracker;
  filter: RowFilter;
  /** Vertex attributes, by the tracker's slot. Larger arrays replace them when the tracker's grows. */
  styles: Record<"shown" | "typeIndex" | "standardMagnitude", Float32Array>;
  /** Rises whenever the arcs or the styles change. */
  revision: number;
  snapshot: StoreApi<SkySnapshot>;
}

export interface SkySatellite extends SkyObject {
  row: number;
  /** If it is sunlit. */
  magnitude: number;
}

function styleDot(sky: Sky, slot: number, row: number, altitudeKm: number): void {
  const capacity = sky.tracker.slots.arcs.length / ARC_FLOATS;
  if (sky.styles.shown.length < capacity) {
    sky.styles = mapValues(sky.styles, (values) => growArray(values, capacity));
  }
  const { styles, catalog } = sky;
  styles.shown[slot] = sky.filter(row, altitudeKm) ? 1 : 0;
  styles.typeIndex[slot] = catalog.type[row]!;
  styles.standardMagnitude[slot] = catalog.standardMagnitude[row]!;
  sky.revision++;
}

/**
 * It is empty until `catchUpSky` has filled it, which is quicker if the Globe has just been in use.
 * Its dots are hidden until it has a filter.
 */
export function createSky(
  catalog: Catalog,
  observer: Observer,
  readDots: () => GlobeDots | null,
  nowMs: number,
): Sky {
  function globeArcAt(row: number): ArcSlot | null {
    const dots = readDots();
    return dots?.catalog === catalog && !catalog.hostId[row] ? findDotArc(dots, row) : null;
  }

  const tracker = createSkyTracker(
    {
      count: catalog.size,
      observer,
      elementsAt: (row) => (catalog.hostId[row] ? null : elementsAt(catalog, row)),
      globeArcAt,
      onArc: (slot, row, altitudeKm) => styleDot(sky, slot, row, altitudeKm),
    },
    nowMs,
  );
  const sky: Sky = {
    catalog,
    observer,
    tracker,
    filter: () => false,
    styles: {
      shown: new Float32Array(),
      typeIndex: new Float32Array(),
      standardMagnitude: new Float32Array(),
    },
    revision: 0,
    snapshot: createStore<SkySnapshot>(() => ({
      atMs: -Infinity,
      cells: [],
      brightest: [],
      lights: [],
      lightsAtMs: -Infinity,
    })),
  };
  return sky;
}

export function restyleSky(sky: Sky, filter: RowFilter, nowMs: number): void {
  const { site, slots } = sky.tracker;
  const localKm: Vector = [0, 0, 0];
  sky.filter = filter;
  slots.objectIndexes.forEach((row, slot) => {
    // An arc that has run out is styled when it is renewed.
    if (!readArc(slots.arcs, slot, arcTimeS(sky.tracker, nowMs), localKm)) return;
    styleDot(sky, slot, row, altitudeKmOf(toTemeKm(site, localKm, nowMs)));
  });
  sky.snapshot.setState({ atMs: -Infinity });
}

export function hasDot(sky: Sky, row: number): boolean {
  return sky.styles.shown[sky.tracker.slots.slotOf[row]!] === 1;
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
    localSunDirection(tracker, timeMs),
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
