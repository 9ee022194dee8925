// What an operator is told who is looking at the sky and not at the screen.

import { capitalize } from "es-toolkit";

import { formatCompassName } from "@/lib/format";
import { lookAtObject, type ObjectPass, stageOfPass } from "@/lib/passes/passes";
import type { Clock } from "@/services/clock";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import { type Channel, findChannelIndex, findHigherLink } from "./dials";
import { DIAL_LABELS, formatMegahertz } from "./format";

/** The voice must leave room to hear the radio. */
const MIN_POSITION_GAP_MS = 15 * SECOND_MS;
/** A hand-held antenna's beam is several times as wide. */
const HEIGHT_STEP_DEG = 10;

/** Two sentences for one moment. Either can be empty. */
export interface Cue {
  /** It changes when the operator has to act: at the rise, at each channel and at the set. */
  step: string;
  position: string;
}

function describePosition(pass: ObjectPass, timeMs: number): string {
  const look = lookAtObject(pass, timeMs);
  if (!look) return "";
  const heightDeg = Math.round(look.elevationDeg / HEIGHT_STEP_DEG) * HEIGHT_STEP_DEG;
  const height = heightDeg > 0 ? `${heightDeg} degrees up` : "on the horizon";
  return `${capitalize(formatCompassName(look.azimuthDeg))}, ${height}.`;
}

function describeChannel(channels: Channel[], timeMs: number): string | null {
  const index = findChannelIndex(channels, timeMs);
  const channel = channels[index];
  if (!channel) return null;
  // By the first channel, since on a simplex frequency the two links change places halfway.
  const link = findHigherLink(channels[0]!);
  return `Channel ${index + 1}. ${DIAL_LABELS[link]} ${formatMegahertz(channel[link] ?? 0)}.`;
}

export function cueAt(pass: ObjectPass, channels: Channel[], nowMs: number): Cue {
  const { riseMs } = pass;
  if (stageOfPass(pass, nowMs) === "over") return { step: "It has set.", position: "" };
  if (riseMs === null || riseMs <= nowMs) {
    const step = describeChannel(channels, nowMs) ?? "It is up.";
    return { step, position: describePosition(pass, nowMs) };
  }
  return riseMs - nowMs > MINUTE_MS
    ? { step: "", position: "" }
    : { step: "It is about to rise.", position: describePosition(pass, riseMs) };
}

export function formatCue({ step, position }: Cue): string {
  return `${step} ${position}`.trim();
}

interface CueListeners {
  onStep(cue: Cue): void;
  /** Between two steps, when the antenna should move. */
  onMove(cue: Cue): void;
}

/** Reads the cue each second, and reports its changes until the returned function is called. */
export function watchCues(
  clock: Clock,
  readCue: () => Cue,
  { onStep, onMove }: CueListeners,
): () => void {
  let last = { ...readCue(), atMs: clock.nowMs() };
  return clock.every(SECOND_MS, () => {
    const cue = readCue();
    const isStep = cue.step !== last.step;
    const isMove =
      cue.position !== last.position && clock.nowMs() - last.atMs >= MIN_POSITION_GAP_MS;
    if (!isStep && !isMove) return;
    last = { ...cue, atMs: clock.nowMs() };
    if (isStep) onStep(cue);
    else onMove(cue);
  });
}
