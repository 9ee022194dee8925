import {
  formatCompassName,
  formatCompassPoint,
  formatDegrees,
  formatDuration,
  formatNumber,
  formatRelative,
  UNKNOWN,
} from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import { NAKED_EYE_MAGNITUDE } from "@skyglint/astro/light/brightness";
import { isSunlit } from "@skyglint/astro/light/sun";
import { isDark } from "@skyglint/astro/light/visibility";
import { stateAt } from "@skyglint/astro/orbit/orbit";
import type { NextPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import { findShadowTimes } from "@skyglint/astro/passes/sightings";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@skyglint/astro/time";

import { BRIGHT_MAGNITUDE, estimateMagnitude, lookAtObject, type ObjectPass } from "./passes";

const RATINGS = [
  { faintest: BRIGHT_MAGNITUDE, word: "Bright", ease: "Easy to spot, even in a town" },
  { faintest: 4.5, word: "Visible", ease: "Like a modest star" },
  { faintest: NAKED_EYE_MAGNITUDE, word: "Faint", ease: "It needs a dark sky" },
];
const TOO_FAINT = { word: "Very faint", ease: "It needs binoculars or more" };
/** In a longer pass, a time of day alone could be on either of two days. */
const MAX_UNDATED_PASS_MS = 6 * HOUR_MS;

interface PassText {
  headline: string;
  detail: string;
}

/** Infinite if an end is not known. */
function lengthMsOf({ riseMs, setMs }: Pass): number {
  return (setMs ?? Infinity) - (riseMs ?? -Infinity);
}

/** "at 21:04", or in a long pass "on 2 Jan 2027 at 21:04". */
function formatWhen(pass: Pass, timeMs: number, times: TimeFormat, clock = times.time): string {
  return `${needsDates(pass) ? `on ${times.date(timeMs)} ` : ""}at ${clock(timeMs)}`;
}

function explainNotVisible(pass: ObjectPass): string {
  const { orbit, observer, peakMs } = pass;
  if (lengthMsOf(pass) > DAY_MS) return "It is too far away.";
  if (!isDark(observer, peakMs)) return "The sky is too bright.";
  const state = stateAt(orbit, peakMs);
  const isLit = state !== null && isSunlit(state.positionKm, peakMs);
  return isLit ? "It is too far away." : "It is in the Earth’s shadow.";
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

/** How easy a pass is to see, in a word and in a sentence. Null if it is not visible. */
export function rateBrightness(pass: ObjectPass): { word: string; sentence: string } | null {
  const magnitude = estimateMagnitude(pass);
  if (magnitude === null) return null;
  const { word, ease } = RATINGS.find(({ faintest }) => magnitude <= faintest) ?? TOO_FAINT;
  return { word, sentence: `${ease}: about magnitude ${formatNumber(magnitude)}.` };
}

export function describeVisibility(pass: ObjectPass, times: TimeFormat): PassText {
  const { sighting } = pass;
  const rating = rateBrightness(pass);
  if (!sighting || !rating) return { headline: "Not visible", detail: explainNotVisible(pass) };
  const format = needsDates(pass) ? times.dateAndTime : times.time;
  return {
    headline: `Visible from ${format(sighting.fromMs)} to ${format(sighting.toMs)}`,
    detail: rating.sentence,
  };
}

/** For a reminder or a calendar, where there is no screen beside it to say when to look. */
export function summarisePass(pass: ObjectPass, times: TimeFormat): string {
  const path = describePass(pass, times);
  return pass.sighting ? `${path} ${describeVisibility(pass, times).headline}.` : path;
}

/** Each time that the object crosses the edge of the Earth's shadow, in order. */
export function describeShadow(pass: ObjectPass, times: TimeFormat): PassText[] {
  // In a pass of days it can do so daily, and is too far away to be seen doing it.
  if (lengthMsOf(pass) > DAY_MS) return [];
  const { entersShadowMs, leavesShadowMs } = findShadowTimes(pass.orbit, pass);
  const crossingsMs = [entersShadowMs, leavesShadowMs].filter((timeMs) => timeMs !== null);
  return crossingsMs
    .sort((a, b) => a - b)
    .flatMap((timeMs) => {
      const look = lookAtObject(pass, timeMs);
      if (!look) return [];
      return {
        headline: `${timeMs === entersShadowMs ? "Enters" : "Leaves"} shadow ${formatWhen(pass, timeMs, times, times.exactTime)}`,
        detail: `${formatDegrees(look.elevationDeg)} high in the ${formatCompassName(look.azimuthDeg)}.`,
      };
    });
}

export function formatNextPass(next: NextPass, times: TimeFormat, nowMs: number): PassText {
  switch (next.kind) {
    case "upcoming": {
      const { riseMs, peakElevationDeg } = next.pass;
      return {
        headline: `${times.day(riseMs, nowMs)}, ${times.exactTime(riseMs)}`,
        detail: `Rises ${formatRelative(riseMs, nowMs)} and peaks at ${formatDegrees(peakElevationDeg)}.`,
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
        headline: "None high enough",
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
