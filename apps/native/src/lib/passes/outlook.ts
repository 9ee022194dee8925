import { upperFirst } from "es-toolkit";

import type { SlicedWork } from "@/lib/slices";
import type { TimeFormat } from "@/lib/time-format";
import { DAY_MS } from "@skyglint/astro/time";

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
  listSightings,
  type ObjectSighting,
  showsToEye,
  SIGHTING_WINDOW_MS,
  nakedEyeSightingOf,
  stageOfSighting,
} from "./sightings";

/** When the eye can next see an object, or why it cannot. */
export type Outlook = ObjectSighting | "too-far" | "too-faint" | "not-soon";

const NO_SIGHTING = {
  "too-far": "Too far away to see by eye",
  "too-faint": "Too faint to see by eye",
  "not-soon": "Not visible in the next two weeks",
};

/** Every sighting of the next 14 days, however faint. */
export function* searchSightings(
  object: ObservedObject,
  fromMs: number,
): SlicedWork<ObjectSighting[]> {
  const sightings: ObjectSighting[] = [];
  if (isTooFar(object)) return sightings;
  for (let dayMs = fromMs; dayMs < fromMs + SIGHTING_WINDOW_MS; dayMs += DAY_MS) {
    sightings.push(...listSightings(object, { fromMs: dayMs, toMs: dayMs + DAY_MS }));
    yield;
  }
  return sightings;
}

/** Prefers the first sighting that suits the user's sky, and failing that, one for a darker sky. */
export function chooseOutlook(
  object: ObservedObject,
  sightings: ObjectSighting[],
  { nowMs, maxMagnitude }: { nowMs: number; maxMagnitude: number },
): Outlook {
  if (isTooFar(object)) return "too-far";
  const coming = sightings.filter(({ toMs }) => toMs > nowMs);
  const next = coming.find(({ magnitude }) => magnitude <= maxMagnitude) ?? coming.find(showsToEye);
  return next ?? (coming.length > 0 ? "too-faint" : "not-soon");
}

function describeDay(sighting: ObjectSighting, times: TimeFormat, nowMs: number): string {
  if (stageOfSighting(sighting, nowMs) === "up") return "Visible now";
  const day = times.day(sighting.fromMs, nowMs);
  const isNear = times.dayNumber(sighting.fromMs) - times.dayNumber(nowMs) <= 1;
  return `Next visible ${isNear ? day.toLowerCase() : `on ${day}`}`;
}

/** `brief` is the detail cut to when and where. */
export function describeOutlook(
  outlook: Outlook,
  times: TimeFormat,
  nowMs: number,
): PassText & { brief: string } {
  if (typeof outlook === "string") return { headline: NO_SIGHTING[outlook], detail: "", brief: "" };
  return {
    headline: describeDay(outlook, times, nowMs),
    detail: upperFirst(`${describeSighting(outlook, times)}.`),
    brief: upperFirst(
      `${formatSightingTime(outlook, times)}, ${describeSkyPoint(outlook.highest)}.`,
    ),
  };
}

/** Why a pass that is shown beside an outlook cannot be seen. Null if it can, or if the outlook says why. */
export function explainNextPass(pass: ObjectPass, outlook: Outlook): string | null {
  const isExplained = outlook === "too-far" || outlook === "too-faint";
  return isExplained || nakedEyeSightingOf(pass) ? null : explainUnseen(pass).sentence;
}
