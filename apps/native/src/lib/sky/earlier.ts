// Names a light from memory. As in `identify.ts`, a satellite need only outshine the sky, so the ISS
// can be the answer in twilight, before it counts as visible.
import { minBy, range, sortBy, uniqBy } from "es-toolkit";

import { type Catalog, findRow } from "@/lib/catalog/catalog";
import { findTrains, type Train } from "@/lib/catalog/trains";
import { formatCompassName } from "@/lib/format";
import { searchBrightPasses } from "@/lib/passes/bright-passes";
import { describeSkyPoint, rateMagnitude } from "@/lib/passes/describe-sighting";
import type { ObservedObject } from "@/lib/passes/passes";
import type { SlicedWork } from "@/lib/slices";
import type { TimeFormat } from "@/lib/time-format";
import { createSite, type Observer, toLocalState } from "@skyglint/astro/geometry/frames";
import {
  angleBetweenDeg,
  elevationDegOf,
  length,
  normalise,
  type SkyPoint,
  toDirection,
  toSkyPoint,
} from "@skyglint/astro/geometry/vectors";
import {
  estimateSatelliteMagnitude,
  NAKED_EYE_MAGNITUDE,
  satelliteLimitingMagnitude,
} from "@skyglint/astro/light/brightness";
import type { Light } from "@skyglint/astro/light/identify";
import { isSunlit, localSunDirection, sunElevationDeg } from "@skyglint/astro/light/sun";
import { stateAt } from "@skyglint/astro/orbit/orbit";
import { spanOfPass } from "@skyglint/astro/passes/pass-list";
import type { Pass } from "@skyglint/astro/passes/passes";
import type { Span } from "@skyglint/astro/passes/spans";
import { MIN_SIGHTING_ELEVATION_DEG } from "@skyglint/astro/sightings/sightings";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@skyglint/astro/time";

const JUST_NOW_MS = 10 * MINUTE_MS;
/** The step between the times to choose from, and how far off a memory of one may be. */
const HALF_HOUR_MS = 30 * MINUTE_MS;
/** The Sky replays up to a day back. */
const MAX_AGE_MS = 23 * HOUR_MS;
/** How far outside the remembered time a pass is followed. A high object's lasts for hours. */
const MAX_OVERRUN_MS = 10 * MINUTE_MS;
const STEP_MS = 10 * SECOND_MS;
/** Enough for the eight points of the compass and "overhead" to cover the sky between them. */
const MAX_OFF_DEG = 32;
const COMPASS_ELEVATION_DEG = 33;
/** In magnitudes: what it costs a light to be as far off as it may be, in direction and in time. */
const DIRECTION_PENALTY = 2;
const TIME_PENALTY = 1;
const MAX_MATCHES = 4;

export const PLACES_IN_SKY: { label: string; value: SkyPoint | null }[] = [
  { label: "Not sure", value: null },
  { label: "Overhead", value: { azimuthDeg: 0, elevationDeg: 90 } },
  ...range(0, 360, 45).map((azimuthDeg) => ({
    label: `In the ${formatCompassName(azimuthDeg)}`,
    value: { azimuthDeg, elevationDeg: COMPASS_ELEVATION_DEG },
  })),
];

export interface Observation extends Span {
  observer: Observer;
  /** Null if it could have been anywhere. */
  where: SkyPoint | null;
  isLine: boolean;
  maxMagnitude: number;
}

interface LightSample extends Light {
  timeMs: number;
}

/** Its span is that for which it could be seen. */
export interface Match extends Span {
  noradId: number;
  name: string;
  summary: string;
  isTrain: boolean;
  /** Where it fits the observation best. */
  best: LightSample;
  /** Less is likelier. */
  cost: number;
}

export function isDaylight(observer: Observer, { fromMs, toMs }: Span): boolean {
  return sunElevationDeg(observer, fromMs) > 0 && sunElevationDeg(observer, toMs) > 0;
}

/** The last few minutes, then each half hour of the past day that was not in daylight. */
export function listEarlierTimes(
  observer: Observer,
  times: TimeFormat,
  nowMs: number,
): { label: string; value: Span }[] {
  const latestMs = nowMs - ((nowMs + times.utcOffsetMs(nowMs)) % HALF_HOUR_MS);
  const halfHours = range(latestMs, nowMs - MAX_AGE_MS, -HALF_HOUR_MS).map((timeMs) => ({
    label: `${times.day(timeMs, nowMs)}, about ${times.time(timeMs)}`,
    value: { fromMs: timeMs - HALF_HOUR_MS, toMs: Math.min(timeMs + HALF_HOUR_MS, nowMs) },
  }));
  return [
    { label: "In the last ten minutes", value: { fromMs: nowMs - JUST_NOW_MS, toMs: nowMs } },
    ...halfHours.filter(({ value }) => !isDaylight(observer, value)),
  ];
}

/** Null unless the object is sunlit, clear of the horizon and brighter than the sky. */
function sampleLight(
  object: ObservedObject,
  timeMs: number,
  maxMagnitude: number,
): LightSample | null {
  const teme = stateAt(object.orbit, timeMs);
  if (!teme || !isSunlit(teme.positionKm, timeMs)) return null;
  const site = createSite(object.observer);
  const { positionKm } = toLocalState(site, teme, timeMs);
  const sun = localSunDirection(site, timeMs);
  const position = { direction: normalise(positionKm), rangeKm: length(positionKm) };
  const magnitude = estimateSatelliteMagnitude(object.standardMagnitude, position, sun);
  const shows =
    elevationDegOf(positionKm) >= MIN_SIGHTING_ELEVATION_DEG &&
    magnitude <= Math.min(maxMagnitude, satelliteLimitingMagnitude(elevationDegOf(sun)));
  return shows ? { timeMs, direction: position.direction, magnitude } : null;
}

/** Infinite if it is too far from what is remembered. */
function measureCost(
  { timeMs, direction, magnitude }: LightSample,
  observation: Observation,
): number {
  const { fromMs, toMs, where } = observation;
  const directionShare = where ? angleBetweenDeg(direction, toDirection(where)) / MAX_OFF_DEG : 0;
  const timeShare = Math.abs(2 * timeMs - fromMs - toMs) / (toMs - fromMs);
  if (directionShare > 1 || timeShare > 1) return Infinity;
  return magnitude + DIRECTION_PENALTY * directionShare ** 2 + TIME_PENALTY * timeShare ** 2;
}

function matchPass(object: ObservedObject, pass: Pass, observation: Observation): Match | null {
  const { fromMs, toMs } = spanOfPass(pass);
  const samples = range(
    Math.max(fromMs, observation.fromMs - MAX_OVERRUN_MS),
    Math.min(toMs, observation.toMs + MAX_OVERRUN_MS),
    STEP_MS,
  ).flatMap((timeMs) => sampleLight(object, timeMs, observation.maxMagnitude) ?? []);
  const best = minBy(samples, (sample) => measureCost(sample, observation));
  const cost = best ? measureCost(best, observation) : Infinity;
  if (!best || cost === Infinity) return null;
  return {
    noradId: object.noradId,
    name: object.displayName,
    summary: object.summary,
    isTrain: false,
    fromMs: samples[0]!.timeMs,
    toMs: samples[samples.length - 1]!.timeMs,
    best,
    cost,
  };
}

/** Its best member stands for a train, from when the first that fits appears until the last is gone. */
function toTrainMatch({ name, rows }: Train, members: Match[]): Match {
  return {
    ...members[0]!,
    name,
    summary: `${rows.length} newly launched satellites, one behind another.`,
    isTrain: true,
    fromMs: Math.min(...members.map(({ fromMs }) => fromMs)),
    toMs: Math.max(...members.map(({ toMs }) => toMs)),
  };
}

/** The few satellites and trains that fit, likeliest first. */
export function* matchObservation(catalog: Catalog, reported: Observation): SlicedWork<Match[]> {
  // A train can flare far above its estimate, and nothing else looks like one.
  const observation = reported.isLine
    ? { ...reported, maxMagnitude: NAKED_EYE_MAGNITUDE }
    : reported;
  const trains = findTrains(catalog, observation.toMs);
  const query = {
    ...observation,
    rows: observation.isLine ? trains.flatMap(({ rows }) => rows) : undefined,
  };
  const found = yield* searchBrightPasses(catalog, query, (object, pass) =>
    matchPass(object, pass, observation),
  );

  const ranked = sortBy(found, ["cost"]);
  const trainOf = ({ noradId }: Match): Train | undefined =>
    trains.find(({ rows }) => rows.includes(findRow(catalog, noradId)!));
  return uniqBy(ranked, (match) => trainOf(match) ?? match)
    .slice(0, MAX_MATCHES)
    .map((match) => {
      const train = trainOf(match);
      if (!train) return match;
      const members = ranked.filter((other) => trainOf(other) === train);
      return toTrainMatch(train, members);
    });
}

/** "20:42 to 20:46, high in the west, like a bright star". */
export function describeMatch({ fromMs, toMs, best }: Match, times: TimeFormat): string {
  const start = times.shortTime(fromMs);
  const when =
    start === times.shortTime(toMs) ? times.time(toMs) : `${start} to ${times.time(toMs)}`;
  const where = describeSkyPoint(toSkyPoint(best.direction));
  return `${when}, ${where}, ${rateMagnitude(best.magnitude).phrase}`;
}
