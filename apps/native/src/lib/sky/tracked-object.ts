import { type Catalog, findHostOrOwnRow, shortNameOf } from "@/lib/catalog/catalog";
import { formatCompassName, formatDegrees, formatRelative } from "@/lib/format";
import { explainUnseen } from "@/lib/passes/describe-sighting";
import { formatNextPass } from "@/lib/passes/format";
import {
  listMarkTimes,
  type ObjectPass,
  type ObservedObject,
  observedObjectAt,
  toObjectPass,
} from "@/lib/passes/passes";
import { nakedEyeSightingOf } from "@/lib/passes/sightings";
import type { TimeFormat } from "@/lib/time-format";
import type { Observer } from "@skyglint/astro/geometry/frames";
import { toDirection, type Vector } from "@skyglint/astro/geometry/vectors";
import { lookAt } from "@skyglint/astro/orbit/look";
import { traceSkyTrack, type TrackPoint } from "@skyglint/astro/orbit/tracks";
import { findNextPass, type NextPass } from "@skyglint/astro/passes/pass-list";
import { findPasses } from "@skyglint/astro/passes/passes";
import { HOUR_MS } from "@skyglint/astro/time";

import type { Marker } from "./markers";

type MinuteMark = Pick<TrackPoint, "timeMs" | "direction">;

/** The object that Sky follows: the selected one, or SatSpot's target. */
export interface TrackedObject extends ObservedObject {
  /** The pass under way, or else the next. */
  next: NextPass;
  /** The same pass, with its sighting. */
  pass: ObjectPass | null;
  /** From rise to set. Empty if there is no pass. */
  track: TrackPoint[];
  /** Where it is on the track at whole minutes of the clock. */
  minuteMarks: MinuteMark[];
  /** When it must be computed again: as the object rises or sets, or in an hour. */
  untilMs: number;
}

interface TrackRequest {
  noradId: number;
  observer: Observer;
  minPeakDeg: number;
}

function listMinuteMarks({ orbit, observer }: ObservedObject, track: TrackPoint[]): MinuteMark[] {
  if (track.length === 0) return [];
  const span = { fromMs: track[0]!.timeMs, toMs: track[track.length - 1]!.timeMs };
  return listMarkTimes(span).flatMap((timeMs) => {
    const look = lookAt(orbit, observer, timeMs);
    return look ? { timeMs, direction: toDirection(look) } : [];
  });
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
  const pass = "pass" in next ? toObjectPass(object, next.pass) : null;
  const track = pass ? traceSkyTrack(orbit, observer, pass) : [];
  return {
    ...object,
    next,
    pass,
    track,
    minuteMarks: listMinuteMarks(object, track),
    untilMs: soonest?.riseMs ?? soonest?.setMs ?? nowMs + HOUR_MS,
  };
}

/** Marks the object, or while it is down, the point where it will rise. */
export function markTrackedObject(object: TrackedObject): Marker {
  const { noradId, orbit, observer, next, track } = object;
  const riseDirection = next.kind === "upcoming" ? track[0]?.direction : undefined;

  function locate(timeMs: number): Vector | null {
    if (riseDirection) return riseDirection;
    const look = lookAt(orbit, observer, timeMs);
    return look && look.elevationDeg > 0 ? toDirection(look) : null;
  }

  return {
    id: noradId,
    kind: "target",
    name: riseDirection ? "Rises here" : shortNameOf(object),
    locate,
  };
}

export function markMinutes({ minuteMarks }: TrackedObject, times: TimeFormat): Marker[] {
  return minuteMarks.map(({ timeMs, direction }) => ({
    id: `minute ${timeMs}`,
    kind: "minute",
    name: times.shortTime(timeMs),
    locate: () => direction,
  }));
}

/** Null if none of the pass is left to see. It can fade long before it sets. */
function describeVisibility(pass: ObjectPass, times: TimeFormat, nowMs: number): string | null {
  const sighting = nakedEyeSightingOf(pass);
  if (!sighting || nowMs >= sighting.toMs) return null;
  return nowMs < sighting.fromMs
    ? `Visible from ${times.time(sighting.fromMs)}.`
    : `Visible until ${times.time(sighting.toMs)}.`;
}

/** Where to look for the object, or when and where it will rise. */
export function describeTrackedObject(
  { orbit, observer, next, pass, track }: TrackedObject,
  times: TimeFormat,
  nowMs: number,
): string {
  const rise = next.kind === "upcoming" && track[0];
  if (rise && pass) {
    const when = `${formatRelative(rise.timeMs, nowMs)}, at ${times.time(rise.timeMs)}`;
    const visibility =
      describeVisibility(pass, times, nowMs) ??
      `Not visible: ${explainUnseen(pass).word.toLowerCase()}.`;
    return `Rises in the ${formatCompassName(rise.azimuthDeg)} ${when}. ${visibility}`;
  }
  const { detail } = formatNextPass(next, times, nowMs);
  const look = lookAt(orbit, observer, nowMs);
  if (!look || look.elevationDeg < 0) return detail;
  const where = `${formatDegrees(look.elevationDeg)} up in the ${formatCompassName(look.azimuthDeg)}`;
  return `${where}. ${(pass && describeVisibility(pass, times, nowMs)) ?? detail}`;
}
