import type { Aircraft } from "@skyglint/api/aircraft";
import { estimateAircraftMagnitude, NAKED_EYE_MAGNITUDE } from "@skyglint/astro/brightness";
import { FURTHEST_MATCH_DEG, type Light, rankLights } from "@skyglint/astro/identify";
import type { NaturalLight } from "@skyglint/astro/natural-lights";
import type { Vector } from "@skyglint/astro/vectors";

import { factsAt } from "../catalog/catalog";
import { describeObject } from "../describe-object";
import { formatDistance } from "../format/numbers";
import { findAircraft, nameAircraft } from "./aircraft";
import { listRowsNear, sightRow, type Sky } from "./sky";
import { listVisibleLights } from "./visible-lights";

export interface Answer extends Light {
  /** For a satellite, its catalog number. */
  id: number | string;
  kind: "satellite" | "aircraft" | NaturalLight["kind"];
  name: string;
  description: string;
}

/** The sky as it was when the user asked. Aircraft are added when the server has named them. */
export interface Question {
  aim: Vector;
  atMs: number;
  suspects: Answer[];
}

function describeLight(light: NaturalLight): string {
  if (light.kind === "star") return `A star in ${light.constellation}`;
  return light.kind === "moon"
    ? "The Earth's own natural satellite"
    : "A planet, which shines without twinkling";
}

function listSatellites(sky: Sky, aim: Vector, atMs: number): Answer[] {
  return listRowsNear(sky, aim, FURTHEST_MATCH_DEG, atMs)
    .flatMap((row) => sightRow(sky, row, atMs) ?? [])
    .filter(({ visible, magnitude }) => visible && magnitude <= NAKED_EYE_MAGNITUDE)
    .map(({ row, direction, magnitude }) => {
      const object = factsAt(sky.catalog, row);
      const description = describeObject(object);
      return {
        id: object.noradId,
        kind: "satellite",
        name: object.name,
        description,
        direction,
        magnitude,
      };
    });
}

export function askAbout(sky: Sky, aim: Vector, atMs: number): Question {
  const lights = listVisibleLights(sky, atMs).map((light) => ({
    ...light,
    id: light.name,
    description: describeLight(light),
  }));
  return { aim, atMs, suspects: [...listSatellites(sky, aim, atMs), ...lights] };
}

/** The three likeliest, best first, or fewer if no more are plausible. */
export function answerQuestion(sky: Sky, question: Question, aircraft: Aircraft[]): Answer[] {
  const planes = aircraft.flatMap((plane): Answer[] => {
    const sighting = findAircraft(plane, sky.observer, question.atMs);
    if (!sighting) return [];
    const { direction, rangeKm } = sighting;
    return [
      {
        id: `aircraft ${plane.icao24}`,
        kind: "aircraft",
        name: nameAircraft(plane),
        description: `An aircraft, ${formatDistance(rangeKm)} away`,
        direction,
        magnitude: estimateAircraftMagnitude(rangeKm),
      },
    ];
  });
  return rankLights([...question.suspects, ...planes], question.aim);
}
