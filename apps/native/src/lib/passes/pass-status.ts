import { clamp, compact, upperFirst } from "es-toolkit";

import { formatCompassName, formatCountdown, formatDegrees, formatRelative } from "@/lib/format";
import type { TimeFormat } from "@/lib/time-format";
import type { SkyPoint } from "@skyglint/astro/geometry/vectors";
import { MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

import {
  describeAppearance,
  describeLights,
  describeSkyPoint,
  explainUnseen,
  formatSightingTime,
} from "./describe-sighting";
import type { PassText } from "./format";
import { lookAtObject, type ObjectPass, type PassStage, stageOfPass } from "./passes";
import {
  endsInShadow,
  isApproximate,
  type ObjectSighting,
  spanOfSighting,
  stageOfSighting,
  startsInShadow,
} from "./sightings";

/** Time enough to go outside and let the eyes adjust, with the phone in hand. */
const AWAKE_LEAD_MS = 5 * MINUTE_MS;
/** A highest point nearer than this to either end would repeat what the end says. */
const MIN_STEP_MS = 20 * SECOND_MS;

/** A pass, and what the eye can see of it. */
export interface PassWithSighting {
  pass: ObjectPass;
  sighting: ObjectSighting | null;
}

interface Timing {
  /** "Visible in", before a countdown, or a whole phrase such as "Ended 2 minutes ago". */
  timing: string;
  countdown?: string;
}

export interface PassStatus extends PassText, Timing {}

/** That of the sighting if there is one, so a pass can be over for a watcher while it is still up. */
export function stageForWatcher({ pass, sighting }: PassWithSighting, nowMs: number): PassStage {
  return sighting ? stageOfSighting(sighting, nowMs) : stageOfPass(pass, nowMs);
}

export function needsScreenAwake(watched: PassWithSighting, nowMs: number): boolean {
  const isNear = stageForWatcher(watched, nowMs + AWAKE_LEAD_MS) !== "coming";
  return isNear && stageForWatcher(watched, nowMs) !== "over";
}

function timeUnseenPass(pass: ObjectPass, nowMs: number): Timing {
  const stage = stageOfPass(pass, nowMs);
  const endMs = stage === "coming" ? pass.riseMs : pass.setMs;
  if (endMs === null) return { timing: "Stays up for days" };
  if (stage === "over") return { timing: `Ended ${formatRelative(endMs, nowMs)}` };
  const countdown = formatCountdown(endMs - nowMs);
  return { timing: stage === "up" ? "Sets in" : "Rises in", countdown };
}

function describeSightingStatus(
  sighting: ObjectSighting,
  times: TimeFormat,
  nowMs: number,
): PassStatus {
  const { fromMs, toMs } = spanOfSighting(sighting);
  const stage = stageOfSighting(sighting, nowMs);
  if (stage === "up") {
    // The middle of a train is where its leader was half the train's length ago.
    const trackMs = clamp(nowMs - (toMs - sighting.toMs) / 2, fromMs, sighting.toMs);
    return {
      timing: "Visible now · gone in",
      countdown: formatCountdown(toMs - nowMs),
      headline: `Look ${describeSkyPoint(lookAtObject(sighting, trackMs) ?? sighting.end)}`,
      detail: `${upperFirst(describeLights(sighting))}.`,
    };
  }

  const text = {
    headline: `${times.day(fromMs, nowMs)}, ${formatSightingTime(sighting, times)}`,
    detail: `${upperFirst(describeAppearance(sighting))}.`,
  };
  if (stage === "over") return { ...text, timing: `Ended ${formatRelative(toMs, nowMs)}` };
  if (isApproximate(sighting))
    return { ...text, timing: `Visible ${formatRelative(fromMs, nowMs)}` };
  return { ...text, timing: "Visible in", countdown: formatCountdown(fromMs - nowMs) };
}

/** Whether, when and where to look, as of this second. */
export function describePassStatus(
  { pass, sighting }: PassWithSighting,
  times: TimeFormat,
  nowMs: number,
): PassStatus {
  if (sighting) return describeSightingStatus(sighting, times, nowMs);
  const when = pass.riseMs === null ? "" : `${times.dayAndTime(pass.riseMs, nowMs)}. `;
  return {
    ...timeUnseenPass(pass, nowMs),
    headline: "Not visible",
    detail: when + explainUnseen(pass).sentence,
  };
}

/** "14° up in the south-east, out of the Earth’s shadow". */
function describePlace({ azimuthDeg, elevationDeg }: SkyPoint, shadow?: string | false): string {
  const place = `${formatDegrees(elevationDeg)} up in the ${formatCompassName(azimuthDeg)}`;
  return compact([place, shadow]).join(", ");
}

/** Where it appears, is highest and is lost. A train's places are those of its leader. */
export function describeSteps(sighting: ObjectSighting, times: TimeFormat): PassText[] {
  const { orbit, fromMs, highestMs, toMs, start, highest, end, train } = sighting;

  function at(timeMs: number): string {
    return isApproximate(sighting)
      ? `at about ${times.time(timeMs)}`
      : `at ${times.exactTime(timeMs)}`;
  }

  const peaksBetween = highestMs - fromMs > MIN_STEP_MS && toMs - highestMs > MIN_STEP_MS;
  const fades = endsInShadow(orbit, sighting);
  const lastVerb = fades ? "fades" : "drops from sight";
  return compact([
    {
      headline: `${train ? "The first appears" : "Appears"} ${at(fromMs)}`,
      detail: describePlace(start, startsInShadow(orbit, sighting) && "out of the Earth’s shadow"),
    },
    peaksBetween && { headline: `Highest ${at(highestMs)}`, detail: describePlace(highest) },
    {
      headline: `${train ? `The last ${lastVerb}` : upperFirst(lastVerb)} ${at(spanOfSighting(sighting).toMs)}`,
      detail: describePlace(end, fades && "into the Earth’s shadow"),
    },
  ]);
}
