import { compact } from "es-toolkit";

import { toKnownType, TYPE_LABELS } from "@/lib/catalog/describe-object";
import { formatCount, formatNumber } from "@/lib/format";
import { type TimeFormat, UTC_FORMAT } from "@/lib/time-format";
import type { DecayPrediction } from "@skyglint/api/events/decays";
import type { Span } from "@skyglint/astro/passes/spans";
import { DAY_MS, HOUR_MS } from "@skyglint/astro/time";

const KG_PER_TONNE = 1000;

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

/** "30 hours", "6 days". */
function formatRoughly(durationMs: number): string {
  return durationMs < 2 * DAY_MS
    ? formatCount(Math.round(durationMs / HOUR_MS), "hour")
    : formatCount(Math.round(durationMs / DAY_MS), "day");
}

/** How far to either side of its most likely time the re-entry may fall. */
export function formatLeeway({ windowHours }: DecayPrediction): string {
  return formatRoughly(windowHours * HOUR_MS);
}

/** To the nearest step of the user's clock, since more would be false precision. */
export function roundTimeMs(timeMs: number, stepMs: number, format: TimeFormat): number {
  const offsetMs = format.utcOffsetMs(timeMs);
  return Math.round((timeMs + offsetMs) / stepMs) * stepMs - offsetMs;
}

/** "In about 3 days", or what became of the prediction. */
export function formatDecayTime(decay: DecayPrediction, nowMs: number): string {
  if (decay.decayedAt) return `Came down on ${UTC_FORMAT.date(Date.parse(decay.decayedAt))}`;
  if (decay.status === "withdrawn") return "No longer predicted";
  if (decayStatusAt(decay, nowMs) === "unconfirmed") return "Probably down";
  const leftMs = Date.parse(decay.predictedAt) - nowMs;
  return leftMs < HOUR_MS ? "Any time now" : `In about ${formatRoughly(leftMs)}`;
}

export function describeDecay(decay: DecayPrediction, nowMs: number): string {
  switch (decayStatusAt(decay, nowMs)) {
    case "predicted":
      return `${decay.displayName} is falling out of orbit, as objects do every day. Most burn up, and most of what is left lands in the sea.`;
    case "unconfirmed":
      return `The window has closed, but the re-entry of ${decay.displayName} is not confirmed yet.`;
    case "decayed":
      return `${decay.displayName} has re-entered the atmosphere.`;
    case "withdrawn":
      return `Its latest orbit no longer shows ${decay.displayName} coming down within a month.`;
  }
}

/** A decimal only where it says something: "4.3", but "3" and "29". */
function formatFigure(value: number): string {
  return formatNumber(value, value < 10 && !Number.isInteger(value) ? 1 : 0);
}

function formatMass(massKg: number): string {
  return massKg > KG_PER_TONNE
    ? `${formatFigure(massKg / KG_PER_TONNE)}\u00a0tonnes`
    : `${formatFigure(massKg)}\u00a0kg`;
}

/** "1.8 tonnes · 13 m across". Empty if neither is known. */
export function formatSize({ massKg, spanM }: DecayPrediction): string {
  const span = spanM && `${formatFigure(spanM)}\u00a0m\u00a0across`;
  return compact([massKg && formatMass(massKg), span]).join(" · ");
}

export function formatSizeOrType(decay: DecayPrediction): string {
  return formatSize(decay) || `${TYPE_LABELS[toKnownType(decay.type)]} · size not known`;
}
