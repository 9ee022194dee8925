import { lowerFirst } from "es-toolkit";

import { formatDistance, formatNumber } from "@/lib/format";
import { OBJECT_TYPES, type ObjectType } from "@skyglint/api/catalog/objects";
import { isGeostationary, type OrbitElements, orbitShape } from "@skyglint/astro/orbit/orbit";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { ObjectDetail } from "./object-detail";
import { describeWhereabouts } from "./whereabouts";

export const TYPE_LABELS: Record<ObjectType, string> = {
  payload: "Payload",
  rocket_body: "Rocket body",
  debris: "Debris",
  unknown: "Unknown",
};

/** An orbit whose highest point is within this factor of its lowest has one height. */
const ROUND_ENOUGH = 1.1;

export function describeOrbit(elements: OrbitElements): string {
  const { periodMs, perigeeKm, apogeeKm } = orbitShape(elements);
  const height =
    apogeeKm < perigeeKm * ROUND_ENOUGH
      ? `about ${formatDistance(Math.round((perigeeKm + apogeeKm) / 20) * 10)} up`
      : `between ${formatDistance(perigeeKm)} and ${formatDistance(apogeeKm)} up`;
  if (isGeostationary(elements)) return `It hangs over one spot on the equator, ${height}.`;

  const period =
    periodMs < 3 * HOUR_MS
      ? `${formatNumber(periodMs / MINUTE_MS)} minutes`
      : `${formatNumber(periodMs / HOUR_MS)} hours`;
  return `It circles the Earth every ${period}, ${height}.`;
}

/** A newer server may have types that this build lacks. */
export function toKnownType(type: string): ObjectType {
  return OBJECT_TYPES.find((known) => known === type) ?? "unknown";
}

/** Why an object with no position cannot be tracked. */
export function explainNoOrbit(object: ObjectDetail): string {
  const { decayedAt, inOrbit, orbitStatus } = object;
  if (decayedAt) return `It ${lowerFirst(describeWhereabouts(object))}.`;
  if (inOrbit === false) return `It is ${lowerFirst(describeWhereabouts(object))}.`;
  if (orbitStatus === "probably-down") {
    return "It has probably come down, though its re-entry is not confirmed yet.";
  }
  if (orbitStatus === "no-position") {
    return "Its last known orbit was changing too fast to tell where it is now.";
  }
  return "No orbit is published for it, so it cannot be tracked.";
}
