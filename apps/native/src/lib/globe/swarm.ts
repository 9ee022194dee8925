import { type Catalog, findBrightRows, findRows, hasOrbit, orbitAt } from "@/lib/catalog/catalog";
import { altitudeKmOf } from "@skyglint/astro/geometry/earth";
import type { Vector } from "@skyglint/astro/geometry/vectors";
// The Globe's dots. Each follows an arc in the vertex shader, and the arcs are renewed in turn, so
// that JavaScript touches a few dozen of them a second.
import {
  ARC_FLOATS,
  type ArcPlace,
  GLOBE_ARC_MS,
  readArc,
  writeGlobeArc,
} from "@skyglint/astro/orbit/arcs";
import { estimateOrbitWork } from "@skyglint/astro/orbit/orbit";
import { DAY_MS, SECOND_MS } from "@skyglint/astro/time";

import { type DotStyler, HIDDEN } from "./dot-styles";

/** A block is one draw call, and is uploaded whole when any of its arcs changes. */
const BLOCK_SIZE = 4096;
/** As `estimateOrbitWork` counts it. */
const SLICE_WORK = 170;
const NO_DOT = -1;
/** An arc outlasts its turn for renewal by this much, so that a busy moment makes no dot blink. */
const SPARE_MS = 30 * SECOND_MS;
const ROUND_MS = GLOBE_ARC_MS - SPARE_MS;
/** An arc can be followed for a few seconds before its start, and no longer. */
const CLOCK_SLIP_MS = 2 * SECOND_MS;

export interface Block {
  rows: Uint32Array;
  arcs: Float32Array;
  styles: Float32Array;
  /** The styler that `styles` came from. */
  styler: DotStyler;
  /** Rises whenever `arcs` or `styles` change. */
  version: number;
}

export interface Swarm {
  catalog: Catalog;
  blocks: Block[];
  size: number;
  /** By row: the dot's place among all the blocks' slots, or `NO_DOT` until it has had an arc. */
  dotOf: Int32Array;
  /** Replace it to change which dots show. */
  styler: DotStyler;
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

export function createSwarm(
  catalog: Catalog,
  favouriteIds: number[],
  styler: DotStyler,
  nowMs: number,
): Swarm {
  const ordered = orderRows(catalog, favouriteIds);
  const blocks: Block[] = [];
  for (let start = 0; start < ordered.length; start += BLOCK_SIZE) {
    const rows = ordered.subarray(start, start + BLOCK_SIZE);
    const arcs = new Float32Array(rows.length * ARC_FLOATS);
    blocks.push({ rows, arcs, styles: new Float32Array(rows.length), styler, version: 0 });
  }
  return {
    catalog,
    blocks,
    size: ordered.length,
    dotOf: new Int32Array(catalog.size).fill(NO_DOT),
    styler,
    shownCount: 0,
    revision: 0,
    originMs: nowMs,
    written: 0,
    advancedAtMs: nowMs,
  };
}

export function swarmTimeS(swarm: Swarm, nowMs: number): number {
  return (nowMs - swarm.originMs) / SECOND_MS;
}

export function findSwarmArc({ blocks, dotOf, originMs }: Swarm, row: number): ArcPlace | null {
  const dot = dotOf[row]!;
  if (dot === NO_DOT) return null;
  return { arcs: blocks[Math.floor(dot / BLOCK_SIZE)]!.arcs, slot: dot % BLOCK_SIZE, originMs };
}

function setStyle(swarm: Swarm, block: Block, slot: number, style: number): void {
  const wasShown = block.styles[slot] !== HIDDEN;
  block.styles[slot] = style;
  if (wasShown === (style !== HIDDEN)) return;
  swarm.shownCount += wasShown ? -1 : 1;
  swarm.revision++;
}

function restyle(swarm: Swarm, block: Block, nowMs: number): void {
  const { styler } = swarm;
  const timeS = swarmTimeS(swarm, nowMs);
  const positionKm: Vector = [0, 0, 0];
  block.rows.forEach((row, slot) => {
    const isPlaced = readArc(block.arcs, slot, timeS, positionKm);
    setStyle(swarm, block, slot, isPlaced ? styler(row, altitudeKmOf(positionKm)) : HIDDEN);
  });
  block.styler = styler;
  block.version++;
}

/** The first arcs end one after another, which spreads every later round evenly. */
function nextArcEndMs({ originMs, written, size }: Swarm): number {
  return originMs + ((written + 1) * ROUND_MS) / size + SPARE_MS;
}

function isArcDue(swarm: Swarm, nowMs: number): boolean {
  return swarm.written < swarm.size || nextArcEndMs(swarm) - nowMs <= GLOBE_ARC_MS;
}

/** Returns the work that it took. */
function writeNextArc(swarm: Swarm, nowMs: number): number {
  const dot = swarm.written % swarm.size;
  const block = swarm.blocks[Math.floor(dot / BLOCK_SIZE)]!;
  const slot = dot % BLOCK_SIZE;
  const row = block.rows[slot]!;
  const orbit = orbitAt(swarm.catalog, row)!;
  const place = { arcs: block.arcs, slot, originMs: swarm.originMs };
  const positionKm = writeGlobeArc(place, orbit, { fromMs: nowMs, toMs: nextArcEndMs(swarm) });
  setStyle(swarm, block, slot, positionKm ? swarm.styler(row, altitudeKmOf(positionKm)) : HIDDEN);
  block.version++;
  swarm.dotOf[row] = dot;
  swarm.written++;
  return estimateOrbitWork(orbit.elements);
}

/** After the clock has gone back, every arc has run out, or the origin has grown too old. */
function mustRestart(swarm: Swarm, nowMs: number): boolean {
  return (
    nowMs < swarm.advancedAtMs - CLOCK_SLIP_MS ||
    nowMs >= nextArcEndMs(swarm) ||
    nowMs > swarm.originMs + DAY_MS
  );
}

function restart(swarm: Swarm, nowMs: number): void {
  Object.assign(swarm, { originMs: nowMs, advancedAtMs: nowMs, written: 0 });
  for (const block of swarm.blocks) {
    block.arcs.fill(0);
    block.version++;
  }
}

/** Does one slice of whatever is due, and gives whether more is left. Call it once a second. */
export function advanceSwarm(swarm: Swarm, nowMs: number): boolean {
  if (mustRestart(swarm, nowMs)) restart(swarm, nowMs);
  swarm.advancedAtMs = Math.max(swarm.advancedAtMs, nowMs);

  const outdated = swarm.blocks.find(({ styler }) => styler !== swarm.styler);
  if (outdated) {
    restyle(swarm, outdated, nowMs);
    return true;
  }

  let work = 0;
  while (work < SLICE_WORK && isArcDue(swarm, nowMs)) work += writeNextArc(swarm, nowMs);
  return isArcDue(swarm, nowMs);
}

export function listShownRows(swarm: Swarm): number[] {
  const shown: number[] = [];
  for (const { rows, styles } of swarm.blocks) {
    rows.forEach((row, slot) => {
      if (styles[slot] !== HIDDEN) shown.push(row);
    });
  }
  return shown;
}
