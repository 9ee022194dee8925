import { partition } from "es-toolkit";

import { factsAt } from "@/lib/catalog/catalog";
import { describeTrain } from "@/lib/catalog/describe-object";
import { findTrains } from "@/lib/catalog/trains";
import { formatDistance } from "@/lib/format";
import type { Aircraft } from "@skyglint/api/sky";
import type { Vector } from "@skyglint/astro/geometry/vectors";
import {
  estimateAircraftMagnitude,
  satelliteLimitingMagnitude,
} from "@skyglint/astro/light/brightness";
import { MAX_MATCH_DEG, type Light, rankLights } from "@skyglint/astro/light/identify";
import type { NaturalLight } from "@skyglint/astro/light/natural-lights";
import { sunElevationDeg } from "@skyglint/astro/light/sun";

import { aircraftId, findAircraft, nameAircraft } from "./aircraft";
import { listRowsNear, findSatellite, type Sky } from "./sky";
import { describeLight, findSun, listVisibleLights } from "./visible-lights";

export interface Answer extends Light {
  /** For a satellite, its catalog number, and for a train that of the likeliest member. */
  id: number | string;
  kind: "satellite" | "train" | "aircraft" | "sun" | NaturalLight["kind"];
  name: string;
  description: string;
}

/** The sky as it was when the user asked. Aircraft are added when the server has named them. */
export interface IdentifyQuery {
  aim: Vector;
  atMs: number;
  candidates: Answer[];
}

const SUN: Omit<Answer, "direction"> = {
  id: "Sun",
  kind: "sun",
  name: "Sun",
  description: "Never look at it: it can blind you",
  magnitude: -26.7,
};

function listSun(sky: Sky, atMs: number): Answer[] {
  const direction = findSun(sky, atMs);
  return direction ? [{ ...SUN, direction }] : [];
}

function listSatellites(sky: Sky, aim: Vector, atMs: number): Answer[] {
  const faintest = satelliteLimitingMagnitude(sunElevationDeg(sky.observer, atMs));
  return listRowsNear(sky, aim, MAX_MATCH_DEG, atMs)
    .flatMap((row) => findSatellite(sky, row, atMs) ?? [])
    .filter(({ sunlit, magnitude }) => sunlit && magnitude <= faintest)
    .map(({ row, direction, magnitude }) => {
      const object = factsAt(sky.catalog, row);
      return {
        id: object.noradId,
        kind: "satellite",
        name: object.displayName,
        description: object.summary,
        direction,
        magnitude,
      };
    });
}

/** One answer takes the place of a train's members, which would crowd out every other. */
function mergeTrains({ catalog }: Sky, satellites: Answer[], aim: Vector, atMs: number): Answer[] {
  return findTrains(catalog, atMs).reduce((answers, train) => {
    const [members, others] = partition(answers, ({ id }) =>
      train.rows.some((row) => catalog.noradId[row] === id),
    );
    const [best] = rankLights(members, aim);
    if (!best) return others;
    return [
      ...others,
      { ...best, kind: "train", name: train.name, description: describeTrain(train) },
    ];
  }, satellites);
}

export function createIdentifyQuery(sky: Sky, aim: Vector, atMs: number): IdentifyQuery {
  const lights = listVisibleLights(sky, atMs).map((light) => ({
    ...light,
    id: light.name,
    description: describeLight(light),
  }));
  const satellites = mergeTrains(sky, listSatellites(sky, aim, atMs), aim, atMs);
  return { aim, atMs, candidates: [...satellites, ...lights, ...listSun(sky, atMs)] };
}

/** The three likeliest, best first, or fewer if no more are plausible. */
export function identifyLight(sky: Sky, query: IdentifyQuery, aircraft: Aircraft[]): Answer[] {
  const planes = aircraft.flatMap((plane): Answer[] => {
    const position = findAircraft(plane, sky.observer, query.atMs);
    if (!position) return [];
    const { direction, rangeKm } = position;
    return [
      {
        id: aircraftId(plane),
        kind: "aircraft",
        name: nameAircraft(plane),
        description: `An aircraft, ${formatDistance(rangeKm)} away`,
        direction,
        magnitude: estimateAircraftMagnitude(rangeKm),
      },
    ];
  });
  return rankLights([...query.candidates, ...planes], query.aim);
}
