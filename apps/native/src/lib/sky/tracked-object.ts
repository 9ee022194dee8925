import { type Catalog, findHostOrOwnRow } from "@/lib/catalog/catalog";
import { formatCompassName, formatDegrees, formatRelative } from "@/lib/format";
import { formatNextPass } from "@/lib/passes/format";
import { type ObservedObject, observedObjectAt } from "@/lib/passes/passes";
import type { TimeFormat } from "@/lib/time-format";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { toDirection, type Vector } from "@skyglint/astro/geometry/vectors";
import { isVisibleAt } from "@skyglint/astro/light/visibility";
import { lookAt } from "@skyglint/astro/orbit/look";
import { traceSkyTrack, type TrackPoint } from "@skyglint/astro/orbit/tracks";
import { findNextPass, type NextPass } from "@skyglint/astro/passes/pass-list";
import { findPasses } from "@skyglint/astro/passes/passes";
import { HOUR_MS } from "@skyglint/astro/time";

import type { Marker } from "./markers";

/** The object that Sky follows: the selected one, or SatSpot's target. */
export interface TrackedObject extends ObservedObject {
  /** The pass under way, or else the next. */
  next: NextPass;
  /** From rise to set. Empty if there is no pass. */
  track: TrackPoint[];
  /** When it must be computed again: as the object rises or sets, or in an hour. */
  untilMs: number;
}

interface TrackRequest {
  noradId: number;
  observer: Observer;
  minPeakDeg: number;
}

/** Null for an object that has no orbit. */
export function trackObject(
  catalog: Catalog,
  request: TrackRequest,
  nowMs: number,
): TrackedObject | null {
  const { noradId, observer, minPeakDeg } = request;
  const object = observedObjectAt(catalog, findHostOrOwnRow(catalog, noradId), observer);
  if (!object) return null;

  const { orbit } = object;
  const [soonest] = findPasses(orbit, observer, nowMs, nowMs + HOUR_MS);
  const isUp = soonest?.riseMs === null;
  // A pass too low to wait for is still followed while it is under way.
  const next = findNextPass(orbit, observer, nowMs, isUp ? 0 : minPeakDeg);
  return {
    ...object,
    next,
    track: "pass" in next ? traceSkyTrack(orbit, observer, next.pass) : [],
    untilMs: soonest?.riseMs ?? soonest?.setMs ?? nowMs + HOUR_MS,
  };
}

/** Marks the object, or while it is down, the point where it will rise. */
export function markTrackedObject({
  noradId,
  name,
  orbit,
  observer,
  next,
  track,
}: TrackedObject): Marker {
  const riseDirection = next.kind === "upcoming" ? track[0]?.direction : undefined;

  function locate(timeMs: number): Vector | null {
    if (riseDirection) return riseDirection;
    const look = lookAt(orbit, observer, timeMs);
    return look && look.elevationDeg > 0 ? toDirection(look) : null;
  }

  return { id: noradId, kind: "target", name: riseDirection ? "Rises here" : name, locate };
}

/** Where to look for the object, or when and where it will rise. */
export function describeTrackedObject(
  { orbit, observer, next, track }: TrackedObject,
  times: TimeFormat,
  nowMs: number,
): string {
  const rise = next.kind === "upcoming" && track[0];
  if (rise) {
    const when = `${formatRelative(rise.timeMs, nowMs)}, at ${times.time(rise.timeMs)}`;
    return `Rises in the ${formatCompassName(rise.azimuthDeg)} ${when}.`;
  }
  const { detail } = formatNextPass(next, times, nowMs);
  const look = lookAt(orbit, observer, nowMs);
  if (!look || look.elevationDeg < 0) return detail;
  const where = `${formatDegrees(look.elevationDeg)} up in the ${formatCompassName(look.azimuthDeg)}`;
  return `${where}${isVisibleAt(orbit, observer, nowMs) ? ", visible" : ""}. ${detail}`;
}
