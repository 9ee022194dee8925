// Two samples of position and velocity fix a cubic Hermite curve between them. An arc holds that
// curve in a slot of a Float32Array, where a vertex shader can follow it with no help from us.
import type { State } from "./frames";
import { stateAt, type Orbit } from "./orbit";
import { SECOND_MS } from "./time";
import type { Vector } from "./vectors";

/** Samples 600 s apart, and the overhang at both ends. That keeps every orbit within 15 km. */
export const GLOBE_ARC_MS = 840 * SECOND_MS;
export const ARC_FLOATS = 14;
const START = 12;
const SPAN = 13;
/** Out to this share of the span beyond a sample, the curve is no worse than midway between the two. */
const OVERHANG = 0.2;
/** An arc is followed this much further still, so that a late renewal does not make a dot blink. */
const GRACE_S = 5;

/** A slot's floats as interleaved attributes: the cubic's four terms, then its start and span. */
export const ARC_ATTRIBUTES = [
  { name: "arc0", size: 3, offset: 0 },
  { name: "arc1", size: 3, offset: 3 },
  { name: "arc2", size: 3, offset: 6 },
  { name: "arc3", size: 3, offset: 9 },
  { name: "arcTime", size: 2, offset: START },
] as const;

/** `readArc` for a vertex shader. */
export const ARC_GLSL = `
  attribute vec3 arc0, arc1, arc2, arc3;
  attribute vec2 arcTime;

  bool readArc(float timeS, out vec3 positionKm) {
    float sinceS = timeS - arcTime.x;
    float u = sinceS / max(arcTime.y, 0.001);
    positionKm = arc0 + u * (arc1 + u * (arc2 + u * arc3));
    float beyondS = ${OVERHANG} * arcTime.y + ${GRACE_S}.0;
    return arcTime.y > 0.0 && sinceS >= -beyondS && sinceS <= arcTime.y + beyondS;
  }
`;

/** Times count from an origin of the caller's. Keep it within a day: 32 bits hold that to 8 ms. */
export function writeArc(
  arcs: Float32Array,
  slot: number,
  start: State,
  end: State,
  startS: number,
  spanS: number,
): void {
  const at = slot * ARC_FLOATS;
  for (let axis = 0; axis < 3; axis++) {
    const from = start.positionKm[axis]!;
    const chord = end.positionKm[axis]! - from;
    const leaving = start.velocityKmS[axis]! * spanS;
    const arriving = end.velocityKmS[axis]! * spanS;
    arcs[at + axis] = from;
    arcs[at + axis + 3] = leaving;
    arcs[at + axis + 6] = 3 * chord - 2 * leaving - arriving;
    arcs[at + axis + 9] = leaving + arriving - 2 * chord;
  }
  arcs[at + START] = startS;
  arcs[at + SPAN] = spanS;
}

export function clearArc(arcs: Float32Array, slot: number): void {
  arcs[slot * ARC_FLOATS + SPAN] = 0;
}

/** Puts the position into `positionKm`. False if the slot is empty or its arc is for another time. */
export function readArc(
  arcs: Float32Array,
  slot: number,
  timeS: number,
  positionKm: Vector,
): boolean {
  const at = slot * ARC_FLOATS;
  const spanS = arcs[at + SPAN]!;
  const sinceS = timeS - arcs[at + START]!;
  const beyondS = OVERHANG * spanS + GRACE_S;
  if (!(spanS > 0 && sinceS >= -beyondS && sinceS <= spanS + beyondS)) return false;
  const u = sinceS / spanS;
  for (let axis = 0; axis < 3; axis++) {
    const i = at + axis;
    positionKm[axis] = arcs[i]! + u * (arcs[i + 3]! + u * (arcs[i + 6]! + u * arcs[i + 9]!));
  }
  return true;
}

/**
 * Writes an arc in TEME that lasts at most `GLOBE_ARC_MS`, and returns where it starts.
 * If the object has no position or decays first, it empties the slot and returns null.
 */
export function writeGlobeArc(
  arcs: Float32Array,
  slot: number,
  orbit: Orbit,
  originMs: number,
  startMs: number,
  spanMs: number,
): { positionKm: Vector } | null {
  const apartMs = spanMs / (1 + 2 * OVERHANG);
  const firstMs = startMs + OVERHANG * apartMs;
  const first = stateAt(orbit, firstMs);
  const second = stateAt(orbit, firstMs + apartMs);
  if (!first || !second) {
    clearArc(arcs, slot);
    return null;
  }
  writeArc(arcs, slot, first, second, (firstMs - originMs) / SECOND_MS, apartMs / SECOND_MS);
  const positionKm: Vector = [0, 0, 0];
  readArc(arcs, slot, (startMs - originMs) / SECOND_MS, positionKm);
  return { positionKm };
}
