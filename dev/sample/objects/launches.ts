import { chunk, range, round } from "es-toolkit";

import { DAY_MS } from "@skyglint/astro/time";

import { FALCON, type Family, type FamilyOrbit, type Launcher } from "./families";
import { drawElements } from "./orbits";
import { createRandom, type Random, type Spread } from "./random";
import type { SampleElements, SampleObject } from "./types";

/** An object that has no number or designator yet. */
export type Piece = Pick<
  SampleObject,
  "name" | "type" | "active" | "bright" | "decayDate" | "rcsM2" | "elements"
>;

export interface SampleLaunch {
  timeMs: number;
  launcher: Launcher;
  pieces: Piece[];
}

/** Catalog numbers jumped to six digits soon after this. */
const HISTORY_END_MS = Date.parse("2026-06-01");

const ACTIVE_SINCE_MS = Date.parse("2005-01-01");

/** Since about then, spent stages are brought down and radar sizes are not published. */
const MODERN_SINCE_MS = Date.parse("2017-01-01");

/** The golden angle, which keeps the members of neighbouring planes from lining up. */
const PLANE_STAGGER_DEG = 137.5;

const RCS_M2: Record<Piece["type"], Spread> = {
  payload: [0.3, 8],
  rocket_body: [4, 14],
  debris: [0.005, 0.15],
  unknown: [0.01, 0.5],
};

export function toDay(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

function placeMember(
  orbit: FamilyOrbit,
  member: number,
  count: number,
  random: Random,
): SampleElements {
  if (!orbit.planes) return drawElements(orbit, random);
  const plane = member % orbit.planes;
  const raanDeg = (360 * plane) / orbit.planes;
  const meanAnomalyDeg = (360 * member) / count + PLANE_STAGGER_DEG * plane;
  return drawElements({ ...orbit, raanDeg, meanAnomalyDeg }, random);
}

function drawPiece(family: Family, member: number, launchMs: number, random: Random): Piece {
  const { name, type, orbit, count } = family;
  const elements = typeof orbit === "string" ? null : placeMember(orbit, member, count, random);
  const rcsM2 = launchMs < MODERN_SINCE_MS ? round(random(RCS_M2[type]), 4) : undefined;
  const lifeMs = type === "rocket_body" ? DAY_MS : random([0, HISTORY_END_MS - launchMs]);
  return {
    name,
    type,
    active: type === "payload" && orbit !== "decayed" && launchMs > ACTIVE_SINCE_MS,
    bright: (rcsM2 ?? 0) > 12.5 && (elements?.meanMotion ?? 0) > 12,
    decayDate: orbit === "decayed" ? toDay(launchMs + lifeMs) : null,
    rcsM2,
    elements,
  };
}

function drawStage(family: Family, launchMs: number, random: Random): Piece {
  const { launcher, orbit } = family;
  const adrift = typeof orbit === "string" ? orbit : { ...orbit, planes: undefined };
  const stages: Family = {
    ...family,
    name: launcher.stageName,
    type: "rocket_body",
    orbit: launchMs < MODERN_SINCE_MS ? adrift : "decayed",
  };
  return drawPiece(stages, 0, launchMs, random);
}

export function drawLaunches(family: Family, random: Random): SampleLaunch[] {
  const [firstYear, lastYear] = family.years;
  const endMs = Math.min(Date.UTC(lastYear + 1, 0), HISTORY_END_MS);
  return chunk(range(family.count), family.perLaunch).map((members) => {
    const timeMs = random([Date.UTC(firstYear, 0), endMs]);
    const pieces = members.map((member) => drawPiece(family, member, timeMs, random));
    if (family.type !== "rocket_body") pieces.push(drawStage(family, timeMs, random));
    return { timeMs, launcher: family.launcher, pieces };
  });
}

/** A string of new satellites, which climbs and spreads out in the weeks after its launch. */
export function drawTrain(timeMs: number, ageDays: number, serials: number[]): SampleLaunch {
  const random = createRandom(timeMs / DAY_MS);
  const orbit = {
    perigeeKm: 330 + 3 * ageDays,
    climbKm: 2,
    inclinationDeg: 53.1,
    raanDeg: random([0, 360]),
    argPerigeeDeg: random([0, 360]),
    ageDays: 0.3,
  };
  const pieces = serials.map((serial, place): Piece => ({
    name: `STARLINK-${serial}`,
    type: "payload",
    active: true,
    bright: false,
    decayDate: null,
    elements: drawElements({ ...orbit, meanAnomalyDeg: place * ageDays * 0.2 }, random),
  }));
  const stage: Piece = {
    name: FALCON.stageName,
    type: "rocket_body",
    active: false,
    bright: false,
    decayDate: toDay(timeMs),
    elements: null,
  };
  return { timeMs, launcher: FALCON, pieces: [...pieces, stage] };
}
