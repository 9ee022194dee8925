import { lookAt } from "@skyglint/astro/look";
import { isVisibleAt } from "@skyglint/astro/visibility";

import { formatCompassName } from "../format/directions";
import { formatRelative } from "../format/durations";
import { formatNextPass } from "../format/next-pass";
import { formatDegrees } from "../format/numbers";
import type { TimeFormat } from "../format/times";
import type { Course } from "./course";

/** Where to look for the object, or when and where it will rise. */
export function describeCourse(
  { orbit, observer, next, track }: Course,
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
