import type { ElementSet } from "@skyglint/api/objects";
import { isGeosynchronous, orbitShape } from "@skyglint/astro/orbit";
import { HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { describeObject } from "../describe-object";
import { formatDistance, formatNumber } from "../format/numbers";
import { UTC_FORMAT } from "../format/times";
import type { KnownObject } from "./known-object";

/** An orbit whose highest point is within this factor of its lowest has one height. */
const ROUND_ENOUGH = 1.1;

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

/** Why an object with no position cannot be tracked. */
export function explainNoOrbit({ decayedAt, inOrbit, orbitStatus }: KnownObject): string {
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
export function summariseObject(object: KnownObject): string {
  const kind = `${describeObject(object)}.`;
  return object.elements ? `${kind} ${describeOrbit(object.elements)}` : kind;
}
