import {
  formatCompassName,
  formatCompassPoint,
  formatDegrees,
  formatDuration,
  formatRelative,
  UNKNOWN,
} from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import type { NextPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import { findShadowTimes } from "@skyglint/astro/sightings/sightings";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { lookAtObject, type ObjectPass } from "./passes";

/** In a longer pass, a time of day alone could be on either of two days. */
const MAX_UNDATED_PASS_MS = 6 * HOUR_MS;

export interface PassText {
  headline: string;
  detail: string;
}

/** Infinite if an end is not known. */
function lengthMsOf({ riseMs, setMs }: Pass): number {
  return (setMs ?? Infinity) - (riseMs ?? -Infinity);
}

/** "at 21:04", or in a long pass "on 2 Jan 2027 at 21:04". */
function formatWhen(pass: Pass, timeMs: number, times: TimeFormat): string {
  return `${needsDates(pass) ? `on ${times.date(timeMs)} ` : ""}at ${times.time(timeMs)}`;
}

export function needsDates(pass: Pass): boolean {
  return lengthMsOf(pass) > MAX_UNDATED_PASS_MS;
}

/** "248° WSW". */
export function formatBearing(azimuthDeg: number | undefined): string {
  if (azimuthDeg === undefined) return UNKNOWN;
  return `${formatDegrees(Math.round(azimuthDeg) % 360)} ${formatCompassPoint(azimuthDeg)}`;
}

/** Where a pass rises and sets, each written by `format`. */
export function formatEnds(
  pass: ObjectPass,
  format: (azimuthDeg: number) => string,
): { rise: string; set: string } {
  function formatAt(timeMs: number | null): string {
    const look = timeMs === null ? null : lookAtObject(pass, timeMs);
    return look ? format(look.azimuthDeg) : UNKNOWN;
  }
  return { rise: formatAt(pass.riseMs), set: formatAt(pass.setMs) };
}

/** "Rises at 21:04 in the west, peaks at 59° and sets at 21:14 in the south-east." */
export function describePass(pass: ObjectPass, times: TimeFormat): string {
  const { riseMs, setMs } = pass;
  const { rise, set } = formatEnds(pass, formatCompassName);
  const start =
    riseMs === null
      ? "Has been up for days"
      : `Rises ${formatWhen(pass, riseMs, times)} in the ${rise}`;
  const end =
    setMs === null ? "stays up for days" : `sets ${formatWhen(pass, setMs, times)} in the ${set}`;
  return `${start}, peaks at ${formatDegrees(pass.peakElevationDeg)} and ${end}.`;
}

/** In whole minutes, and at least one. */
export function formatPassLength(pass: Pass): string {
  const minutes = Math.max(1, Math.round(lengthMsOf(pass) / MINUTE_MS));
  return minutes === Infinity ? "over 3 days" : formatDuration(minutes * MINUTE_MS);
}

/** Each time that the object crosses the edge of the Earth's shadow, in order. */
export function describeShadow(
  pass: ObjectPass,
  times: TimeFormat,
): { label: string; value: string }[] {
  // In a pass of days it can do so daily, and is too far away to be seen doing it.
  if (lengthMsOf(pass) > DAY_MS) return [];
  const { entersShadowMs, leavesShadowMs } = findShadowTimes(pass.orbit, pass);
  const crossingsMs = [entersShadowMs, leavesShadowMs].filter((timeMs) => timeMs !== null);
  return crossingsMs
    .sort((a, b) => a - b)
    .map((timeMs) => ({
      label: timeMs === entersShadowMs ? "Enters shadow" : "Leaves shadow",
      value: needsDates(pass) ? times.dateAndTime(timeMs) : times.exactTime(timeMs),
    }));
}

export function formatNextPass(next: NextPass, times: TimeFormat, nowMs: number): PassText {
  switch (next.kind) {
    case "upcoming": {
      const { riseMs, peakElevationDeg } = next.pass;
      return {
        headline: `Next pass: ${times.dayAndTime(riseMs, nowMs)}`,
        detail: `Climbs to ${formatDegrees(peakElevationDeg)}.`,
      };
    }
    case "up-now": {
      const { setMs } = next.pass;
      return {
        headline: "Up now",
        detail: setMs === null ? "It stays up for days." : `Sets ${formatRelative(setMs, nowMs)}.`,
      };
    }
    case "always-up":
      return { headline: "Always up", detail: "It never sets where you are." };
    case "stays-low": {
      // 44.7° must not be rounded up to a limit of 45°.
      const peak = formatDegrees(Math.min(next.highestPeakDeg, next.minPeakDeg - 1));
      return {
        headline: "No pass high enough",
        detail: `Its highest pass in the next three days peaks at ${peak}, under your ${formatDegrees(next.minPeakDeg)} limit.`,
      };
    }
    case "does-not-rise":
      return { headline: "Does not rise here", detail: "It stays below your horizon." };
    case "no-position":
      return {
        headline: "No position",
        detail: "It has come down, or has left its last known orbit.",
      };
  }
}
