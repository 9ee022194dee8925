import { formatCompassName, formatDegrees, formatRelative } from "@/lib/format";
import { formatNextPass } from "@/lib/passes/format";
import type { TimeFormat } from "@/lib/time-format";
import { isVisibleAt } from "@skyglint/astro/light/visibility";
import { lookAt } from "@skyglint/astro/orbit/look";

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
