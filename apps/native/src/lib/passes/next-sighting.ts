import { upperFirst } from "es-toolkit";

import type { TimeFormat } from "@/lib/time-format";

import {
  describeSighting,
  describeSkyPoint,
  explainUnseen,
  formatSightingTime,
} from "./describe-sighting";
import type { PassText } from "./format";
import type { ObjectPass, ObservedObject } from "./passes";
import {
  isTooFar,
  type ObjectSighting,
  isNakedEyeSighting,
  nakedEyeSightingOf,
  stageOfSighting,
} from "./sightings";

/** When the eye can next see an object, or why it cannot. */
export type NextSighting = ObjectSighting | "too-far" | "too-faint" | "not-soon";

const NO_SIGHTING = {
  "too-far": "Too far away to see by eye",
  "too-faint": "Too faint to see by eye",
  "not-soon": "Not visible in the next two weeks",
};

/** Prefers the first sighting that suits the user's sky, and failing that, one for a darker sky. */
export function chooseNextSighting(
  object: ObservedObject,
  sightings: ObjectSighting[],
  { nowMs, maxMagnitude }: { nowMs: number; maxMagnitude: number },
): NextSighting {
  if (isTooFar(object)) return "too-far";
  const coming = sightings.filter(({ toMs }) => toMs > nowMs);
  const next =
    coming.find(({ magnitude }) => magnitude <= maxMagnitude) ?? coming.find(isNakedEyeSighting);
  return next ?? (coming.length > 0 ? "too-faint" : "not-soon");
}

function describeDay(sighting: ObjectSighting, times: TimeFormat, nowMs: number): string {
  if (stageOfSighting(sighting, nowMs) === "up") return "Visible now";
  const day = times.day(sighting.fromMs, nowMs);
  const isNear = times.dayNumber(sighting.fromMs) - times.dayNumber(nowMs) <= 1;
  return `Next visible ${isNear ? day.toLowerCase() : `on ${day}`}`;
}

/** `brief` is the detail cut to when and where. */
export function describeNextSighting(
  next: NextSighting,
  times: TimeFormat,
  nowMs: number,
): PassText & { brief: string } {
  if (typeof next === "string") return { headline: NO_SIGHTING[next], detail: "", brief: "" };
  return {
    headline: describeDay(next, times, nowMs),
    detail: upperFirst(`${describeSighting(next, times)}.`),
    brief: upperFirst(`${formatSightingTime(next, times)}, ${describeSkyPoint(next.highest)}.`),
  };
}

/** Why a pass that is shown beside the next sighting cannot be seen. Null if it can, or if that says why. */
export function explainNextPass(pass: ObjectPass, next: NextSighting): string | null {
  const isExplained = next === "too-far" || next === "too-faint";
  return isExplained || nakedEyeSightingOf(pass) ? null : explainUnseen(pass).sentence;
}
