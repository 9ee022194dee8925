import type { NextPass } from "@skyglint/astro/pass-list";

import { formatRelative } from "./durations";
import { formatDegrees } from "./numbers";
import type { TimeFormat } from "./times";

export interface NextPassWords {
  headline: string;
  detail: string;
}

export function formatNextPass(next: NextPass, times: TimeFormat, nowMs: number): NextPassWords {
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
