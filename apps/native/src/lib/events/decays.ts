import { formatCount, formatDegrees } from "@/lib/format";
import { UTC_FORMAT } from "@/lib/time-format";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Span } from "@skyglint/astro/passes/spans";
import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";

export function spanOfWindow({ predictedAt, windowHours }: DecayPrediction): Span {
  const predictedMs = Date.parse(predictedAt);
  return { fromMs: predictedMs - windowHours * HOUR_MS, toMs: predictedMs + windowHours * HOUR_MS };
}

/** A saved copy may still call a re-entry predicted after its window has closed. */
export function decayStatusAt(decay: DecayPrediction, nowMs: number): DecayPrediction["status"] {
  return decay.status === "predicted" && spanOfWindow(decay).toMs < nowMs
    ? "unconfirmed"
    : decay.status;
}

function formatTimeLeft(leftMs: number): string {
  return leftMs < 2 * DAY_MS
    ? `In about ${formatCount(Math.round(leftMs / HOUR_MS), "hour")}`
    : `In about ${formatCount(Math.round(leftMs / DAY_MS), "day")}`;
}

/** "In about 3 days", or what became of the prediction. */
export function formatOutlook(decay: DecayPrediction, nowMs: number): string {
  if (decay.decayedAt) return `Came down on ${UTC_FORMAT.date(Date.parse(decay.decayedAt))}`;
  if (decay.status === "withdrawn") return "No longer predicted";
  if (decayStatusAt(decay, nowMs) === "unconfirmed") return "Probably down";
  if (spanOfWindow(decay).fromMs <= nowMs) return "Any time now";
  return formatTimeLeft(Date.parse(decay.predictedAt) - nowMs);
}

export function describeDecay(decay: DecayPrediction, nowMs: number): string {
  switch (decayStatusAt(decay, nowMs)) {
    case "predicted":
      return `The upper air is slowing ${decay.displayName}, which will soon fall out of orbit.`;
    case "unconfirmed":
      return `The window has closed, but the re-entry of ${decay.displayName} is not confirmed yet.`;
    case "decayed":
      return `${decay.displayName} has re-entered the atmosphere.`;
    case "withdrawn":
      return `Its latest orbit no longer shows ${decay.displayName} coming down within a month.`;
  }
}

export function describeLatitudeRange(inclinationDeg: number): string {
  const latitude = formatDegrees(Math.min(inclinationDeg, 180 - inclinationDeg));
  return `It laps the Earth every 90 minutes, so it could come down anywhere from ${latitude} north to ${latitude} south.`;
}
