import { NAKED_EYE_MAGNITUDE } from "@skyglint/astro/brightness";
import { stateAt } from "@skyglint/astro/orbit";
import { findShadowTimes } from "@skyglint/astro/pass-light";
import { spanOfPass } from "@skyglint/astro/pass-list";
import type { Pass } from "@skyglint/astro/passes";
import { isSunlit } from "@skyglint/astro/sun";
import { MINUTE_MS } from "@skyglint/astro/time";
import { isDark } from "@skyglint/astro/visibility";

import { estimateMagnitude, type Forecast, lookAtSubject } from "../passes/forecast";
import { formatCompassName, formatCompassPoint } from "./directions";
import { formatDuration } from "./durations";
import { formatDegrees, formatNumber, UNKNOWN } from "./numbers";
import type { TimeFormat } from "./times";

/** About as bright as the stars of the Plough, which show from a town. */
const BRIGHT_MAGNITUDE = 2.5;

/** "248° WSW". */
export function formatBearing(azimuthDeg: number | undefined): string {
  if (azimuthDeg === undefined) return UNKNOWN;
  return `${formatDegrees(Math.round(azimuthDeg) % 360)} ${formatCompassPoint(azimuthDeg)}`;
}

/** Where a pass rises and sets, each written by `format`. */
export function formatEnds(
  forecast: Forecast,
  format: (azimuthDeg: number) => string,
): { rise: string; set: string } {
  function formatAt(timeMs: number): string {
    const look = lookAtSubject(forecast, timeMs);
    return look ? format(look.azimuthDeg) : UNKNOWN;
  }
  const { fromMs, toMs } = spanOfPass(forecast);
  return { rise: formatAt(fromMs), set: formatAt(toMs) };
}

/** "Rises at 21:04 in the west, peaks at 59° and sets at 21:14 in the south-east." */
export function describePass(forecast: Forecast, times: TimeFormat): string {
  const { fromMs, toMs } = spanOfPass(forecast);
  const { rise, set } = formatEnds(forecast, formatCompassName);
  const peak = formatDegrees(forecast.peakElevationDeg);
  return `Rises at ${times.time(fromMs)} in the ${rise}, peaks at ${peak} and sets at ${times.time(toMs)} in the ${set}.`;
}

/** In whole minutes, and at least one. */
export function formatPassLength(pass: Pass): string {
  const { fromMs, toMs } = spanOfPass(pass);
  return formatDuration(Math.max(1, Math.round((toMs - fromMs) / MINUTE_MS)) * MINUTE_MS);
}

export function rateSighting(forecast: Forecast): "Bright" | "Visible" | null {
  const magnitude = estimateMagnitude(forecast);
  if (magnitude === null) return null;
  return magnitude <= BRIGHT_MAGNITUDE ? "Bright" : "Visible";
}

function describeBrightness(magnitude: number | null): string {
  if (magnitude === null || magnitude > NAKED_EYE_MAGNITUDE) {
    return "It is probably too faint to see without binoculars.";
  }
  const ease = magnitude <= BRIGHT_MAGNITUDE ? "easy to spot" : "best seen from a dark place";
  return `At about magnitude ${formatNumber(magnitude)}, it is ${ease}.`;
}

function explainUnseen({ orbit, observer, peakMs }: Forecast): string {
  if (!isDark(observer, peakMs)) return "The sky is too bright.";
  const state = stateAt(orbit, peakMs);
  const isLit = state !== null && isSunlit(state.positionKm, peakMs);
  return isLit ? "It is too far away." : "It is in the Earth's shadow.";
}

export interface LightWords {
  headline: string;
  detail: string;
}

export function describeLight(forecast: Forecast, times: TimeFormat): LightWords {
  const { sighting } = forecast;
  if (!sighting) return { headline: "Not visible", detail: explainUnseen(forecast) };
  return {
    headline: `Visible from ${times.time(sighting.fromMs)} to ${times.time(sighting.toMs)}`,
    detail: describeBrightness(estimateMagnitude(forecast)),
  };
}

/** Each time that the object crosses the edge of the Earth's shadow, in order. */
export function describeShadow(forecast: Forecast, times: TimeFormat): LightWords[] {
  const { entersShadowMs, leavesShadowMs } = findShadowTimes(forecast.orbit, forecast);
  const crossingsMs = [entersShadowMs, leavesShadowMs].filter((timeMs) => timeMs !== null);
  return crossingsMs
    .sort((a, b) => a - b)
    .flatMap((timeMs) => {
      const look = lookAtSubject(forecast, timeMs);
      if (!look) return [];
      return {
        headline: `${timeMs === entersShadowMs ? "Enters" : "Leaves"} shadow at ${times.exactTime(timeMs)}`,
        detail: `${formatDegrees(look.elevationDeg)} high in the ${formatCompassName(look.azimuthDeg)}.`,
      };
    });
}
