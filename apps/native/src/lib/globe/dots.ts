// The Globe's dots. Each follows an arc in the vertex shader, and the arcs are renewed in turn, so
// that JavaScript touches a few dozen of them a second.

import { type Catalog, findBrightRows, findRows, hasOrbit, orbitAt } from "@/lib/catalog/catalog";
import type { SlicedWork } from "@/lib/slices";
import { altitudeKmOf } from "@skyglint/astro/geometry/earth";
import type { Vector } from "@skyglint/astro/geometry/vectors";
import {
  ARC_FLOATS,
  type ArcSlot,
  arcTimeS,
  GLOBE_ARC_MS,
  readArc,
  writeGlobeArc,
} from "@skyglint/astro/orbit/arcs";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import type { DotFilter } from "./dot-filter";

/** A block is one draw call, and is uploaded whole when any of its arcs changes. */
const BLOCK_SIZE = 4096;
const NO_DOT = -1;
/** An arc outlasts its turn for renewal by this much, so that a busy moment makes no dot blink. */
const RENEWAL_MARGIN_MS = 30 * SECOND_MS;
const RENEWAL_PERIOD_MS = GLOBE_ARC_MS - RENEWAL_MARGIN_MS;
/** An arc can be followed for a few seconds before its start, and no longer. */
const MAX_REWIND_MS = 2 * SECOND_MS;

export interface Block {
  rows: Uint32Array;
  arcs: Float32Array;
  /** Vertex attributes, by slot. A flag is 0 or 1. */
  styles: Record<"shown" | "typeIndex" | "favourite", Float32Array>;
  /** The filter that `styles` came from. */
  filter: DotFilter;
  /** Rises whenever `arcs` or `styles` change. */
  version: number;
}

export interface GlobeDots {
  catalog: Catalog;
  blocks: Block[];
  size: number;
  /** By row: the dot's index among all the blocks' slots, or `NO_DOT` until it has had an arc. */
  dotOf: Int32Array;
  /** Replace it to change which dots show. */
  filter: DotFilter;
  shownCount: number;
  /** Rises whenever a dot comes or goes. */
  revision: number;
  /** Arcs count their time from here, as 32 bits cannot hold a date. */
  originMs: number;
  /** How many arcs have been written since `originMs`. */
  written: number;
  advancedAtMs: number;
}

/**
 * Those that people look for come first, so that they are the first to appear. Every host comes
 * early too, so that a tap picks it and not the craft docked to it.
 */
function orderRows(catalog: Catalog, favouriteIds: number[]): Uint32Array {
  const { size, hostId } = catalog;
  const ordered = new Uint32Array(size);
  const isTaken = new Uint8Array(size);
  let count = 0;

  function take(row: number): void {
    if (!isTaken[row] && hasOrbit(catalog, row)) ordered[count++] = row;
    isTaken[row] = 1;
  }

  findRows(catalog, [...favouriteIds, ...hostId.filter(Boolean)]).forEach(take);
  findBrightRows(catalog).forEach(take);
  for (let row = 0; row < size; row++) take(row);
  return ordered.subarray(0, count);
}

export function createDots(
  catalog: Catalog,
  favouriteIds: number[],
  filter: DotFilter,
  nowMs: number,
): GlobeDots {
  const ordered = orderRows(catalog, favouriteIds);
  const blocks: Block[] = [];
  for (let start = 0; start < ordered.length; start += BLOCK_SIZE) {
    const rows = ordered.subarray(start, start + BLOCK_SIZE);
    const arcs = new Float32Array(rows.length * ARC_FLOATS);
    const styles = {
      shown: new Float32Array(rows.length),
      typeIndex: new Float32Array(rows.length),
      favourite: new Float32Array(rows.length),
    };
    blocks.push({ rows, arcs, styles, filter, version: 0 });
  }
  return {
    catalog,
    blocks,
    size: ordered.length,
    dotOf: new Int32Array(catalog.size).fill(NO_DOT),
    filter,
    shownCount: 0,
    revision: 0,
    originMs: nowMs,
    written: 0,
    advancedAtMs: nowMs,
  };
}

export function findDotArc({ blocks, dotOf, originMs }: GlobeDots, row: number): ArcSlot | null {
  const dot = dotOf[row]!;
  if (dot === NO_DOT) return null;
  return { arcs: blocks[Math.floor(dot / BLOCK_SIZE)]!.arcs, slot: dot % BLOCK_SIZE, originMs };
}

/** A dot with no position is hidden. */
function styleDot(dots: GlobeDots, block: Block, slot: number, positionKm: Vector | null): void {
  const { filter, catalog } = dots;
  const { styles } = block;
  const row = block.rows[slot]!;
  const shown = positionKm && filter.isShown(row, altitudeKmOf(positionKm)) ? 1 : 0;
  if (shown !== styles.shown[slot]) {
    dots.shownCount += shown ? 1 : -1;
    dots.revision++;
  }
  styles.shown[slot] = shown;
  styles.typeIndex[slot] = catalog.type[row]!;
  styles.favourite[slot] = filter.favouriteRows.has(row) ? 1 : 0;
}

function restyle(dots: GlobeDots, block: Block, nowMs: number): void {
  const timeS = arcTimeS(dots, nowMs);
  const positionKm: Vector = [0, 0, 0];
  block.rows.forEach((_, slot) => {
    styleDot(dots, block, slot, readArc(block.arcs, slot, timeS, positionKm) ? positionKm : null);
  });
  block.filter = dots.filter;
  block.version++;
}

/** The first arcs end one after another, which spreads every later renewal evenly. */
function nextArcEndMs({ originMs, written, size }: GlobeDots): number {
  return originMs + ((written + 1) * RENEWAL_PERIOD_MS) / size + RENEWAL_MARGIN_MS;
}

function isArcDue(dots: GlobeDots, nowMs: number): boolean {
  return dots.written < dots.size || nextArcEndMs(dots) - nowMs <= GLOBE_ARC_MS;
}

function writeNextArc(dots: GlobeDots, nowMs: number): void {
  const dot = dots.written % dots.size;
  const block = dots.blocks[Math.floor(dot / BLOCK_SIZE)]!;
  const slot = dot % BLOCK_SIZE;
  const row = block.rows[slot]!;
  const orbit = orbitAt(dots.catalog, row)!;
  const target = { arcs: block.arcs, slot, originMs: dots.originMs };
  const positionKm = writeGlobeArc(target, orbit, { fromMs: nowMs, toMs: nextArcEndMs(dots) });
  styleDot(dots, block, slot, positionKm);
  block.version++;
  dots.dotOf[row] = dot;
  dots.written++;
}

/** After the clock has gone back, every arc has run out, or the origin has grown too old. */
function mustRestart(dots: GlobeDots, nowMs: number): boolean {
  return (
    nowMs < dots.advancedAtMs - MAX_REWIND_MS ||
    nowMs >= nextArcEndMs(dots) ||
    nowMs > dots.originMs + DAY_MS
  );
}

function restart(dots: GlobeDots, nowMs: number): void {
  Object.assign(dots, { originMs: nowMs, advancedAtMs: nowMs, written: 0 });
  for (const block of dots.blocks) {
    block.arcs.fill(0);
    block.version++;
  }
}

/** Does whatever is due. Start it afresh every second. */
export function* catchUpDots(dots: GlobeDots, nowMs: number): SlicedWork {
  if (mustRestart(dots, nowMs)) restart(dots, nowMs);
  dots.advancedAtMs = Math.max(dots.advancedAtMs, nowMs);

  for (const block of dots.blocks.filter(({ filter }) => filter !== dots.filter)) {
    restyle(dots, block, nowMs);
    yield;
  }
  while (isArcDue(dots, nowMs)) {
    writeNextArc(dots, nowMs);
    yield;
  }
}

export function listShownRows(dots: GlobeDots): number[] {
  const shown: number[] = [];
  for (const { rows, styles } of dots.blocks) {
    rows.forEach((row, slot) => {
      if (styles.shown[slot]) shown.push(row);
    });
  }
  return shown;
}
