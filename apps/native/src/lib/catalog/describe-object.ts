import { lowerFirst } from "es-toolkit";

import { formatCount, formatDistance, formatNumber, formatRelative } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import { OBJECT_TYPES, type ObjectType, type SpaceObject } from "@skyglint/api/catalog/objects";
import { isGeostationary, type OrbitElements, orbitShape } from "@skyglint/astro/orbit/orbit";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { type Catalog, findObject, shortNameOf } from "./catalog";
import type { ObjectDetail } from "./object-detail";
import { findIdOfSet, hasOwnElements } from "./own-catalog";
import type { OwnSet } from "./own-elements";
import type { Train } from "./trains";

/** By CelesTrak's codes for an orbit's centre. */
const BODIES: Record<string, string> = {
  AS: "an asteroid",
  CO: "a comet",
  JU: "Jupiter",
  MA: "Mars",
  ME: "Mercury",
  MO: "the Moon",
  NE: "Neptune",
  PL: "Pluto",
  SA: "Saturn",
  SU: "the Sun",
  UR: "Uranus",
  VE: "Venus",
};

const OTHER_PLACES: Record<string, string> = {
  EL1: "Near L1, 1.5 million km towards the Sun",
  EL2: "Near L2, 1.5 million km from Earth",
  EM: "Orbiting both the Earth and the Moon",
  SS: "Leaving the solar system",
};

/** Where an object is that is not in Earth orbit: "Orbiting Mars", "Came down on 23 Mar 2001". */
export function describeFate({
  decayedAt,
  orbitCentre,
}: Partial<Pick<SpaceObject, "decayedAt" | "orbitCentre">>): string {
  const body = BODIES[orbitCentre ?? ""];
  if (decayedAt) {
    const day = UTC_FORMAT.date(Date.parse(decayedAt));
    return body ? `Ended its flight at ${body} on ${day}` : `Came down on ${day}`;
  }
  return body ? `Orbiting ${body}` : (OTHER_PLACES[orbitCentre ?? ""] ?? "Beyond Earth orbit");
}

export const TYPE_LABELS: Record<ObjectType, string> = {
  payload: "Satellite",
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

export function describeTrain({ rows, launchDate }: Train): string {
  return `${rows.length} satellites, launched ${UTC_FORMAT.date(Date.parse(launchDate))}`;
}

export function describeSpread({ lengthMs }: Train): string {
  const minutes = Math.round(lengthMs / MINUTE_MS);
  const lag = minutes > 0 ? formatCount(minutes, "minute") : "only seconds";
  return `They fly in a line, the last ${lag} after the first, and drift apart day by day.`;
}

/** How old a set of the user's is, and whether it is in use. */
export function describeOwnSet(catalog: Catalog | null, set: OwnSet, nowMs: number): string {
  const epoch = `Epoch ${formatRelative(set.elements.epochMs, nowMs)}`;
  if (!catalog) return `${epoch} · Waiting for the catalog`;
  if (findIdOfSet(catalog, set) === set.ownId) return `${epoch} · Not in the catalog`;
  const name = shortNameOf(findObject(catalog, set.noradId)!);
  return hasOwnElements(catalog, set.noradId)
    ? `${epoch} · In use for ${name}`
    : "Not in use: the catalog has caught up";
}

/** A newer server may have types that this build lacks. */
export function toKnownType(type: string): ObjectType {
  return OBJECT_TYPES.find((known) => known === type) ?? "unknown";
}

/** Why an object with no position cannot be tracked. */
export function explainNoOrbit(object: ObjectDetail): string {
  const { decayedAt, inOrbit, orbitStatus } = object;
  if (decayedAt) return `It ${lowerFirst(describeFate(object))}.`;
  if (inOrbit === false) return `It is ${lowerFirst(describeFate(object))}.`;
  if (orbitStatus === "probably-down") {
    return "It has probably come down, though its re-entry is not confirmed yet.";
  }
  if (orbitStatus === "no-position") {
    return "Its last known orbit was changing too fast to tell where it is now.";
  }
  return "No orbit is published for it, so it cannot be tracked.";
}
