// An arc is the cubic Hermite curve through two SGP4 samples of position and velocity. It is kept in
// a slot of a Float32Array, where a vertex shader can evaluate it.
import type { State } from "../geometry/frames";
import type { Vector } from "../geometry/vectors";
import { SECOND_MS } from "../time";

export const ARC_FLOATS = 14;
const START = 12;
const SPAN = 13;
/** As a share of the span. The error goes as u²(1 − u)², which is less at u = 1.2 than at u = 0.5. */
const EXTRAPOLATION = 0.2;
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
    float beyondS = ${EXTRAPOLATION} * arcTime.y + ${GRACE_S}.0;
    return arcTime.y > 0.0 && sinceS >= -beyondS && sinceS <= arcTime.y + beyondS;
  }
`;

/** Where an arc is kept. */
export interface ArcSlot {
  arcs: Float32Array;
  slot: number;
  /** Arcs count their seconds from here. Keep it within a day: 32 bits hold that to 8 ms. */
  originMs: number;
}

export interface ArcSamples {
  start: State;
  end: State;
  startMs: number;
  endMs: number;
}

/** A time as `readArc` takes it. */
export function arcTimeS({ originMs }: { originMs: number }, timeMs: number): number {
  return (timeMs - originMs) / SECOND_MS;
}

/** Until when an arc through these samples holds. */
export function arcExpiryMs({ startMs, endMs }: ArcSamples): number {
  return endMs + EXTRAPOLATION * (endMs - startMs);
}

export function writeArc({ arcs, slot, originMs }: ArcSlot, samples: ArcSamples): void {
  const { start, end, startMs, endMs } = samples;
  const spanS = (endMs - startMs) / SECOND_MS;
  const at = slot * ARC_FLOATS;
  for (let axis = 0; axis < 3; axis++) {
    const from = start.positionKm[axis]!;
    const chord = end.positionKm[axis]! - from;
    const startTangent = start.velocityKmS[axis]! * spanS;
    const endTangent = end.velocityKmS[axis]! * spanS;
    arcs[at + axis] = from;
    arcs[at + axis + 3] = startTangent;
    arcs[at + axis + 6] = 3 * chord - 2 * startTangent - endTangent;
    arcs[at + axis + 9] = startTangent + endTangent - 2 * chord;
  }
  arcs[at + START] = (startMs - originMs) / SECOND_MS;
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
  const beyondS = EXTRAPOLATION * spanS + GRACE_S;
  if (!(spanS > 0 && sinceS >= -beyondS && sinceS <= spanS + beyondS)) return false;
  const u = sinceS / spanS;
  for (let axis = 0; axis < 3; axis++) {
    const i = at + axis;
    positionKm[axis] = arcs[i]! + u * (arcs[i + 3]! + u * (arcs[i + 6]! + u * arcs[i + 9]!));
  }
  return true;
}
