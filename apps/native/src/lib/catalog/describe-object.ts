import { formatDistance, formatNumber } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import { type ElementSet, OBJECT_TYPES, type ObjectType } from "@skyglint/api/catalog/objects";
import { isGeosynchronous, orbitShape } from "@skyglint/astro/orbit/orbit";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import type { ObjectDetail } from "./object-detail";

const ISS_ID = 25544;
const TIANGONG_ID = 48274;

const STATIONS: Record<number, string> = {
  [ISS_ID]: "The International Space Station",
  [TIANGONG_ID]: "China's space station, Tiangong",
};

export const TYPE_LABELS: Record<ObjectType, string> = {
  payload: "Payload",
  rocket_body: "Rocket body",
  debris: "Debris",
  unknown: "Unknown",
};

/** An orbit whose highest point is within this factor of its lowest has one height. */
const ROUND_ENOUGH = 1.1;

interface Described {
  noradId: number;
  name: string;
  type: ObjectType;
  active: boolean;
  /** As `YYYY-MM-DD`. */
  launchDate: string | null;
}

function describeKind({ noradId, name, type, active }: Described): string {
  if (type === "rocket_body") return "A spent rocket stage";
  if (type === "debris") return "A piece of debris";
  if (type === "unknown") return "An object not yet identified";
  if (name.startsWith("STARLINK")) return "A Starlink internet satellite";
  return STATIONS[noradId] ?? (active ? "A working satellite" : "A satellite no longer in use");
}

function isGeostationary(elements: ElementSet): boolean {
  return isGeosynchronous(elements) && elements.inclination < 1 && elements.eccentricity < 0.01;
}

function describeOrbit(elements: ElementSet): string {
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

/** "A spent rocket stage, launched in 1992". */
export function describeObject(object: Described): string {
  const kind = describeKind(object);
  const year = object.launchDate?.slice(0, 4);
  if (!year) return kind;
  // Debris carries the launch date of whatever it came off.
  return object.type === "debris"
    ? `${kind} from a launch in ${year}`
    : `${kind}, launched in ${year}`;
}

/** A newer server may have types that this build lacks. */
export function toKnownType(type: string): ObjectType {
  return OBJECT_TYPES.find((known) => known === type) ?? "unknown";
}

/** Why an object with no position cannot be tracked. */
export function explainNoOrbit({ decayedAt, inOrbit, orbitStatus }: ObjectDetail): string {
  if (decayedAt) return `It came down on ${UTC_FORMAT.date(Date.parse(decayedAt))}.`;
  if (inOrbit === false) return "It is not in orbit around the Earth.";
  if (orbitStatus === "probably-down") {
    return "It has probably come down, though its re-entry is not confirmed yet.";
  }
  if (orbitStatus === "no-position") {
    return "Its last known orbit was changing too fast to tell where it is now.";
  }
  return "No orbit is published for it, so it cannot be tracked.";
}

/** For the many objects that no article describes. */
export function summariseObject(object: ObjectDetail): string {
  const kind = `${describeObject(object)}.`;
  return object.elements ? `${kind} ${describeOrbit(object.elements)}` : kind;
}
