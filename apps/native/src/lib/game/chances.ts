// When each piece that a set lacks can next be caught from a place.
import { range } from "es-toolkit";

import { type Catalog, elementsAt, factsAt, findBrightRows } from "@/lib/catalog/catalog";
import { isScorable } from "@/lib/catalog/own-catalog";
import { MIN_FROM_SUN_DEG } from "@/lib/sky/visible-lights";
import type { SlicedWork } from "@/lib/slices";
import type { TimeFormat } from "@/lib/time-format";
import type { ObjectSummary } from "@skyglint/api/catalog/objects";
import { findNewPiece, type Piece } from "@skyglint/api/game/collection";
import type { CollectionSet } from "@skyglint/api/game/sets";
import { createSite, type Observer } from "@skyglint/astro/geometry/frames";
import { angleBetweenDeg, toDirection } from "@skyglint/astro/geometry/vectors";
import { localSunDirection } from "@skyglint/astro/light/sun";
import { createOrbitUntilDecay } from "@skyglint/astro/orbit/decay";
import { lookAt } from "@skyglint/astro/orbit/look";
import { maxReachDeg, type Orbit } from "@skyglint/astro/orbit/orbit";
import { PASS_WINDOW_MS } from "@skyglint/astro/passes/pass-list";
import { findPasses, spanWithin } from "@skyglint/astro/passes/passes";
import { findPositiveSpans, type Span } from "@skyglint/astro/passes/spans";
import { isOverhead, OVERHEAD_DEG } from "@skyglint/astro/pointing/scoring";
import { findSightings } from "@skyglint/astro/sightings/sightings";
import { MINUTE_MS } from "@skyglint/astro/time";

import { toCatch } from "./catches";

/** Time enough to open the Sky, find the object and hold. */
const MIN_CHANCE_MS = MINUTE_MS;
/** A search goes this far past the best start so far, so that an earlier chance is not cut short. */
const LOOK_PAST_MS = 15 * MINUTE_MS;
const STEPS_PER_PASS = 16;
/** Stands for the next piece of a set that takes any different ones. */
const ANY_PIECE = "any";

export interface Chance extends Span {
  object: ObjectSummary;
}

export interface MissingPiece {
  id: string;
  name: string;
}

export interface NextChance {
  chance: Chance | null;
  /** What to say if there is no chance. */
  obstacle: keyof typeof OBSTACLES;
}

const OBSTACLES = {
  "none-in-orbit": "There is none in orbit just now.",
  "out-of-reach": "None rises high enough where you are.",
  "none-overhead": "None is overhead here in the next three days.",
  "none-visible": "Nothing bright is visible here in the next three days.",
};

export function listMissingPieces(set: CollectionSet, held: Piece[]): MissingPiece[] {
  if (held.length >= set.size) return [];
  const named = Object.entries(set.namedPieces).map(([id, name]) => ({ id, name }));
  if (named.length === 0) return [{ id: ANY_PIECE, name: "Your next chance" }];
  return named.filter(({ id }) => !held.some((piece) => piece.id === id));
}

/** When it is high enough for a check-in, and clear of the Sun. */
function findTargetSpans(orbit: Orbit, observer: Observer, fromMs: number, toMs: number): Span[] {
  const site = createSite(observer);

  function marginDeg(timeMs: number): number {
    const look = lookAt(orbit, observer, timeMs);
    if (!look) return -OVERHEAD_DEG;
    const fromSunDeg = angleBetweenDeg(toDirection(look), localSunDirection(site, timeMs));
    return Math.min(look.elevationDeg - OVERHEAD_DEG, fromSunDeg - MIN_FROM_SUN_DEG);
  }

  return findPasses(orbit, observer, fromMs, toMs)
    .filter(({ peakElevationDeg }) => isOverhead(peakElevationDeg))
    .flatMap((pass) => {
      const up = spanWithin(pass, { fromMs, toMs });
      return findPositiveSpans(marginDeg, up, (up.toMs - up.fromMs) / STEPS_PER_PASS);
    });
}

/** By the id of each missing piece. For what must be visible, it offers only what is bright. */
export function* findNextChances(
  catalog: Catalog,
  observer: Observer,
  set: CollectionSet,
  held: Piece[],
  nowMs: number,
): SlicedWork<Record<string, NextChance>> {
  const nextChances: Record<string, NextChance> = {};
  for (const { id } of listMissingPieces(set, held)) {
    nextChances[id] = {
      chance: null,
      obstacle: set.visibleOnly ? "none-visible" : "none-in-orbit",
    };
  }

  function consider(row: number): void {
    const object = factsAt(catalog, row);
    const elements = elementsAt(catalog, row);
    if (!elements || object.hostId || !isScorable(catalog, object.noradId)) return;

    const findEntryAt = (atMs: number): NextChance | undefined => {
      const atBest = { atMs, lonDeg: observer.lonDeg, elevationDeg: 90, visible: true };
      const id = findNewPiece(set, held, toCatch(catalog, object, elements, atBest));
      return id ? (nextChances[id] ?? nextChances[ANY_PIECE]) : undefined;
    };

    let toMs = nowMs + PASS_WINDOW_MS;
    if (!set.visibleOnly) {
      const next = findEntryAt(nowMs);
      if (!next || next.chance?.fromMs === nowMs) return;
      if (next.obstacle === "none-in-orbit") next.obstacle = "out-of-reach";
      if (Math.abs(observer.latDeg) > maxReachDeg(elements, OVERHEAD_DEG)) return;
      next.obstacle = "none-overhead";
      if (next.chance) toMs = next.chance.fromMs + LOOK_PAST_MS;
    }

    const findSpans = set.visibleOnly ? findSightings : findTargetSpans;
    for (const span of findSpans(createOrbitUntilDecay(elements), observer, nowMs, toMs)) {
      const fromMs = Math.max(span.fromMs, nowMs);
      const next = span.toMs - fromMs >= MIN_CHANCE_MS && findEntryAt(fromMs);
      if (next && fromMs < (next.chance?.fromMs ?? Infinity)) {
        next.chance = { object, fromMs, toMs: span.toMs };
      }
    }
  }

  const all = Object.values(nextChances);
  for (const row of set.visibleOnly ? findBrightRows(catalog) : range(catalog.size)) {
    if (all.every(({ chance }) => chance?.fromMs === nowMs)) break;
    consider(row);
    yield;
  }
  return nextChances;
}

export function describeNextChance(
  { chance, obstacle }: NextChance,
  times: TimeFormat,
  nowMs: number,
): string {
  if (!chance) return OBSTACLES[obstacle];
  return chance.fromMs <= nowMs ? "Overhead now" : times.dayAndTime(chance.fromMs, nowMs);
}
