import { NAKED_EYE_MAGNITUDE } from "@skyglint/astro/brightness";
import { stateAt } from "@skyglint/astro/orbit";
import { findShadowTimes } from "@skyglint/astro/pass-light";
import { spanOfPass } from "@skyglint/astro/pass-list";
import type { Pass } from "@skyglint/astro/passes";
import { isSunlit } from "@skyglint/astro/sun";
import { MINUTE_MS } from "@skyglint/astro/time";
import { isDark } from "@skyglint/astro/visibility";

import {
  BRIGHT_MAGNITUDE,
  estimateMagnitude,
  type Forecast,
  lookAtSubject,
} from "../passes/forecast";
import { formatCompassName, formatCompassPoint } from "./directions";
import { formatDuration } from "./durations";
import { formatDegrees, formatNumber, UNKNOWN } from "./numbers";
import type { TimeFormat } from "./times";

const RATINGS = [
  { faintest: BRIGHT_MAGNITUDE, word: "Bright", ease: "Easy to spot, even in a town" },
  { faintest: 4.5, word: "Visible", ease: "Like a modest star" },
  { faintest: NAKED_EYE_MAGNITUDE, word: "Faint", ease: "It needs a dark sky" },
];
const TOO_FAINT = { word: "Very faint", ease: "It needs binoculars or more" };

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

/** How easy a pass is to see, in a word and in a sentence. Null if it is not visible. */
export function rateSighting(forecast: Forecast): { word: string; sentence: string } | null {
  const magnitude = estimateMagnitude(forecast);
  if (magnitude === null) return null;
  const { word, ease } = RATINGS.find(({ faintest }) => magnitude <= faintest) ?? TOO_FAINT;
  return { word, sentence: `${ease}: about magnitude ${formatNumber(magnitude)}.` };
}

function explainUnseen({ orbit, observer, peakMs }: Forecast): string {
  if (!isDark(observer, peakMs)) return "The sky is too bright.";
  const state = stateAt(orbit, peakMs);
  const isLit = state !== null && isSunlit(state.positionKm, peakMs);
  return isLit ? "It is too far away." : "It is in the Earth’s shadow.";
}

interface LightWords {
  headline: string;
  detail: string;
}

export function describeLight(forecast: Forecast, times: TimeFormat): LightWords {
  const { sighting } = forecast;
  const rating = rateSighting(forecast);
  if (!sighting || !rating) return { headline: "Not visible", detail: explainUnseen(forecast) };
  return {
    headline: `Visible from ${times.time(sighting.fromMs)} to ${times.time(sighting.toMs)}`,
    detail: rating.sentence,
  };
}

/** For a reminder or a calendar, where there is no screen beside it to say when to look. */
export function summarisePass(forecast: Forecast, times: TimeFormat): string {
  const path = describePass(forecast, times);
  return forecast.sighting ? `${path} ${describeLight(forecast, times).headline}.` : path;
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
